import { randomUUID } from 'node:crypto';
import { COMMAND_TIMEOUT_MS } from '@badlo/domain/commandRules';
import Fastify from 'fastify';

const LATE_ANSWER_DELAY_MS = COMMAND_TIMEOUT_MS + 5000;

/** How the fake answers a command in each mode. */
const COMMAND_RESPONSES = {
  acknowledge: { status: 200, body: { state: 'acknowledged' } },
  refuse: { status: 200, body: { state: 'failed', errorCode: 'latch_jammed' } },
  late: { status: 202 },
  never: { status: 202 },
  down: { status: 503 },
};

/**
 * Serves the battery backend's routes from memory. Set `mode`, or a target's entry
 * in `modesByTarget`. In the mode 'late', `onLateResult(event)` is called after the timeout.
 */
export async function startFakeBatteryBackend() {
  const fastify = Fastify({ forceCloseConnections: true });
  const backend = {
    token: randomUUID(),
    mode: 'acknowledge',
    modesByTarget: {},
    receivedCommands: [],
    receivedNotices: [],
    onLateResult: null,
    close: () => fastify.close(),
  };

  fastify.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${backend.token}`)
      await reply.status(401).send();
  });

  fastify.post('/commands', ({ body: command }, reply) => {
    const mode = backend.modesByTarget[command.targetId] ?? backend.mode;
    if (mode !== 'down') backend.receivedCommands.push(command);
    if (mode === 'late') {
      const sendResult = () =>
        backend.onLateResult({
          type: 'command.result',
          commandId: command.id,
          state: 'acknowledged',
          at: new Date(),
        });
      setTimeout(sendResult, LATE_ANSWER_DELAY_MS).unref();
    }
    reply
      .status(COMMAND_RESPONSES[mode].status)
      .send(COMMAND_RESPONSES[mode].body);
  });

  fastify.post('/notices', ({ body: notice }, reply) => {
    if (backend.mode !== 'down') backend.receivedNotices.push(notice);
    reply.status(backend.mode === 'down' ? 503 : 204).send();
  });

  backend.url = await fastify.listen({ host: '127.0.0.1', port: 0 });
  return backend;
}
