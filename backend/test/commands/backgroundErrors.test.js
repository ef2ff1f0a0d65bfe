import { pino } from 'pino';
import { startFakeBatteryBackend } from '../../../dev/fakes/batteryBackend';
import { createBatteryBackendClient } from '../../src/adapters/batteryBackendClient';
import { Scheduler } from '../../src/background/scheduler';

async function readTaskLog(task) {
  const logLines = [];
  const logger = pino({}, { write: line => logLines.push(line) });
  await new Scheduler(logger).runTask('send command', task);
  return logLines.join();
}

test('a task that throws synchronously is logged', async () => {
  const log = await readTaskLog(() => {
    throw new Error('synchronous failure');
  });
  expect(log).toContain('synchronous failure');
});

test("a failed send is logged without the battery backend's token", async () => {
  const backend = await startFakeBatteryBackend();
  const log = await readTaskLog(() =>
    createBatteryBackendClient(backend).sendCommand({}, AbortSignal.abort()),
  );
  await backend.close();

  expect(log).toContain(new URL(backend.url).host);
  expect(log).not.toContain(backend.token);
});
