import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { COMMAND_TIMEOUT_MS } from '@badlo/domain/commandRules';
import Fastify from 'fastify';
import { startArrivalClock } from './arrivalClock';

// Longer than the leases on commands and notices.
const MAX_REPLY_DELAY_MS = 12_000;
const WRONG_COMMAND_REPLIES = [
  [200, '<html>Welcome</html>'],
  [200, { state: 'done' }],
  [200, { state: 'acknowledged', at: 'yesterday' }],
  [200, { state: 'failed', errorCode: '\0' }],
  [200, 'x'.repeat(100_000)],
  [400, { errorCode: { nested: true } }],
  [302],
  [429],
  [500],
];
const WRONG_NOTICE_STATUSES = [302, 400, 429, 500];

/**
 * A battery backend whose `mode` is 'healthy', 'slow', 'wrong', 'late' (confirms by event
 * after the deadline) or 'failing' (a command received in it gets 503 on every retry too).
 */
export async function startBatteryBackend(random) {
  const fastify = Fastify({ forceCloseConnections: true });
  const getArrivalTime = startArrivalClock();
  const failingCommandIds = new Set();
  const backend = {
    token: randomUUID(),
    mode: 'healthy',
    commandArrivals: [],
    confirmedCommandIds: new Set(),
    acceptedNoticeIds: [],
    unsentResults: [],
    close: () => fastify.close(),
  };

  async function delayIfSlow() {
    if (backend.mode === 'slow')
      await sleep(random.drawInteger(0, MAX_REPLY_DELAY_MS));
  }

  function queueResult(commandId) {
    backend.unsentResults.push({
      type: 'command.result',
      commandId,
      state: 'acknowledged',
      at: new Date(),
    });
  }

  async function answerCommand({ id }) {
    if (backend.mode === 'failing') failingCommandIds.add(id);
    if (failingCommandIds.has(id)) return [503];
    if (backend.mode === 'wrong') return random.pickItem(WRONG_COMMAND_REPLIES);

    backend.confirmedCommandIds.add(id);
    const isLate = backend.mode === 'late';
    if (isLate || random.drawBoolean(0.2)) {
      setTimeout(queueResult, isLate ? COMMAND_TIMEOUT_MS : 0, id);
      return [202];
    }
    await delayIfSlow();
    return [200, { state: 'acknowledged' }];
  }

  fastify.post('/commands', async ({ body: command }, reply) => {
    backend.commandArrivals.push({ id: command.id, atMs: getArrivalTime() });
    const [status, body] = await answerCommand(command);
    return reply.status(status).send(body);
  });

  fastify.post('/notices', async ({ body: notice }, reply) => {
    if (['wrong', 'failing'].includes(backend.mode))
      return reply.status(random.pickItem(WRONG_NOTICE_STATUSES)).send();
    backend.acceptedNoticeIds.push(notice.id);
    await delayIfSlow();
    return reply.status(204).send();
  });

  backend.url = await fastify.listen({ host: '127.0.0.1', port: 0 });
  return backend;
}
