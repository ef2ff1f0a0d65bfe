import { startBuiltServer } from '../../../test/support/builtServer';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';

const server = setUpTestServer();

let zone;
let vehicle;

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
  server.batteryBackend.mode = 'down';
});

test('the vehicle shows a disabled fob as unknown to stations until its notice is accepted', async () => {
  const { uid } = vehicle.keyfob;
  const getDisabledKeyfob = async () =>
    (await zone.agent.get(`/vehicles/${vehicle.id}`)).body.disabledKeyfob;
  await zone.agent.patch(`/keyfobs/${uid}`, {
    status: 'disabled',
    reason: 'Lost',
  });
  expect(await getDisabledKeyfob()).toEqual({ uid, stationsUpdated: false });

  server.batteryBackend.mode = 'acknowledge';
  await waitUntil(async () => (await getDisabledKeyfob()).stationsUpdated);
  expect(server.batteryBackend.receivedNotices).toMatchObject([
    {
      type: 'keyfob.status',
      uid,
      status: 'disabled',
      riderRef: vehicle.rider.ref,
    },
  ]);
});

test("one record's notices arrive in order after an outage and the death of the process that wrote them", async () => {
  const statuses = ['in_repair', 'awaiting_redeploy', 'active', 'blocked'];
  const doomedServer = await startBuiltServer(server.environment);
  const supervisor = server.createClient(
    zone.supervisor.token,
    doomedServer.url,
  );
  for (const status of statuses)
    await supervisor.patch(`/vehicles/${vehicle.id}`, {
      status,
      reason: 'Test',
    });
  await doomedServer.stop('SIGKILL');

  server.batteryBackend.mode = 'acknowledge';
  const listNotices = () =>
    server.batteryBackend.receivedNotices.filter(
      notice => notice.registration === vehicle.registration,
    );
  await waitUntil(() => listNotices().length >= statuses.length);
  expect(listNotices().map(notice => notice.status)).toEqual(statuses);
});
