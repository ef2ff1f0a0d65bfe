import { randomUUID } from 'node:crypto';
import { createRandom } from '../random';
import { createFeed } from './feed';

const RIDERS_PER_BATCH = 5;
const MAX_AMOUNT_PAISE = 50_000;

/** Sends wallet entries and stated balances in random order, and keeps each rider's true balance. */
export function createBillingFeed(system) {
  const { seed, fleet, journal } = system;
  const random = createRandom(seed, 'billing feed');
  const balancesByRiderRef = new Map();
  let lastTimeMs = 0;

  /** No two entries share a time, because a stated balance counts all entries up to its own. */
  function getNextTime() {
    lastTimeMs = Math.max(lastTimeMs + 1, Date.now());
    return new Date(lastTimeMs);
  }

  function buildRiderEvents() {
    const riderRef = random.pickItem(fleet.vehicles).rider.ref;
    const id = randomUUID();
    const at = getNextTime();
    const amountPaise = random.drawInteger(-MAX_AMOUNT_PAISE, MAX_AMOUNT_PAISE);
    const statesBalance =
      !balancesByRiderRef.has(riderRef) || random.drawBoolean(0.05);
    const balancePaise = (balancesByRiderRef.get(riderRef) ?? 0) + amountPaise;
    balancesByRiderRef.set(riderRef, balancePaise);
    journal.recordWrite('walletEntry', id, { riderRef, amountPaise });

    const kind = amountPaise > 0 ? 'top_up' : 'swap';
    const entry = { type: 'wallet.entry', id, riderRef, kind, amountPaise, at };
    return statesBalance
      ? [entry, { type: 'wallet.balance', riderRef, balancePaise, at }]
      : [entry];
  }

  const buildBatch = () => [
    ...random.shuffleItems(
      Array.from({ length: RIDERS_PER_BATCH }, buildRiderEvents).flat(),
    ),
    { type: 'wallet.checkpoint', at: getNextTime() },
  ];

  return {
    balancesByRiderRef,
    sendBatch: createFeed(system, 'billing', buildBatch),
  };
}
