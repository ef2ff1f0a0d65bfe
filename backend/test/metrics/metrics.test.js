import { MINUTE_MS } from '@badlo/domain/durations';
import { findFreePort } from '../../../test/support/ports';
import { startTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';

let server;
let metricsUrl;
let zone;

beforeAll(async () => {
  const port = await findFreePort();
  metricsUrl = `http://127.0.0.1:${port}/metrics`;
  server = await startTestServer({ metrics: { host: '127.0.0.1', port } });
  zone = await server.createStaffedZone();
});
afterAll(() => server.close());

/** Resolves to the value of one series, or to undefined if it is absent. */
async function readMetric(series) {
  const lines = (await (await fetch(metricsUrl)).text()).split('\n');
  const line = lines.find(candidate => candidate.startsWith(`${series} `));
  return line && Number(line.slice(series.length));
}

test('the metrics port answers in the Prometheus text format', async () => {
  const response = await fetch(metricsUrl);
  expect(response.headers.get('content-type')).toContain(
    'text/plain; version=0.0.4',
  );
  expect(await response.text()).toContain('process_resident_memory_bytes');
});

test('the API has no metrics route', async () => {
  expect((await zone.supervisor.get('/metrics')).status).toBe(404);
});

test('request times are labelled by route pattern', async () => {
  const vehicle = await zone.createVehicle();
  await zone.agent.get(`/vehicles/${vehicle.id}`);
  expect(
    await readMetric(
      'badlo_request_duration_seconds_count{method="GET",route="/vehicles/:id",status="200"}',
    ),
  ).toBe(1);
});

test.each([
  ['acknowledged', 'acknowledge'],
  ['failed', 'refuse'],
])('a command that resolves as %s is counted', async (state, mode) => {
  server.batteryBackend.mode = mode;
  const { id, batteries } = await zone.createVehicle();
  await zone.agent.post('/commands', {
    type: 'unlock',
    vehicleId: id,
    targetId: batteries[0].serial,
    reason: 'swap',
  });
  expect(
    await waitUntil(() =>
      readMetric(`badlo_commands_total{type="unlock",state="${state}"}`),
    ),
  ).toBe(1);
});

test("the event age follows the newest event's own time", async () => {
  for (const ageMinutes of [60, 180]) {
    await server.sendWalletEvents({
      type: 'wallet.checkpoint',
      at: new Date(Date.now() - ageMinutes * MINUTE_MS),
    });
  }
  const ageSeconds = await readMetric(
    'badlo_newest_event_age_seconds{scope="billing"}',
  );
  expect(Math.round(ageSeconds / 3600)).toBe(1);
});

test('a notice counts as undelivered until the battery backend accepts it', async () => {
  server.batteryBackend.mode = 'down';
  const { keyfob } = await zone.createVehicle();
  await zone.agent.patch(`/keyfobs/${keyfob.uid}`, {
    status: 'disabled',
    reason: 'lost',
  });
  expect(await readMetric('badlo_undelivered_notices')).toBe(1);

  server.batteryBackend.mode = 'acknowledge';
  await waitUntil(
    async () => (await readMetric('badlo_undelivered_notices')) === 0,
  );
});
