import { setTimeout as sleep } from 'node:timers/promises';
import { waitUntil } from '../../support/waitUntil';
import { injectFaults } from '../injectFaults';
import { createAgent } from './agent';
import { createBatteryFeed } from './batteryFeed';
import { createBillingFeed } from './billingFeed';

const FEED_INTERVAL_MS = 200;
const DRAIN_TIMEOUT_MS = 60_000;

/** Waits for outboxes, commands and notices to finish. The checks name whatever has not. */
async function drainQueues({ queryRows }, agents, signal) {
  const deadlineMs = Date.now() + DRAIN_TIMEOUT_MS;
  while (Date.now() < deadlineMs && !signal.aborted) {
    await Promise.all(
      agents.map(({ app }) => app.updateConnectivity({ isForeground: true })),
    );
    const unfinishedRows = await queryRows(
      `SELECT id FROM commands WHERE state = 'pending'
       UNION ALL SELECT id FROM notices WHERE delivered_at IS NULL`,
    );
    const unsentItems = agents.flatMap(({ app }) => app.outbox.getItems());
    if (unfinishedRows.length + unsentItems.length === 0) return;
    await sleep(FEED_INTERVAL_MS);
  }
}

/** Runs agents and feeds until both counts are reached, and resolves to them once the queues are empty. */
export async function runWorkload(system, options) {
  const { operationCount, signal } = options;
  const agents = await Promise.all(
    system.fleet.staff.map(staff => createAgent(system, staff)),
  );
  const batteryFeed = createBatteryFeed(system);
  const billingFeed = createBillingFeed(system);
  let hasFaultsLeft = true;
  let isDrained = false;

  async function runFaults() {
    await injectFaults(system, options);
    hasFaultsLeft = false;
  }

  async function runAgent(agent) {
    const hasOperationsLeft = () =>
      system.journal.sumCounts('operations') < operationCount;
    while (!signal.aborted && (hasFaultsLeft || hasOperationsLeft()))
      await agent.runOperation();
  }

  async function runAgents() {
    await Promise.all(agents.map(runAgent));
    await drainQueues(system, agents, signal);
    isDrained = true;
  }

  async function runFeed({ sendBatch }) {
    while (!isDrained) {
      await sendBatch();
      await sleep(FEED_INTERVAL_MS);
    }
    if (!signal.aborted) await waitUntil(sendBatch);
  }

  await Promise.all([
    runFaults(),
    runAgents(),
    runFeed(batteryFeed),
    runFeed(billingFeed),
  ]);
  signal.throwIfAborted();
  return { agents, batteryFeed, billingFeed };
}
