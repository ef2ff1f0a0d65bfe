import {
  buildIssue,
  buildPlacedEvent,
  buildProvision,
  buildResultEvent,
  buildUnlock,
  completeCommand,
  startCommand,
  timeOutCommand,
  waitForCommand,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';

const server = setUpTestServer();

let zone;

/** Confirms a timed-out command and resolves to its vehicle's detail. */
async function confirmLate(command) {
  await server.sendBatteryEvents(buildResultEvent(command));
  return (await zone.agent.get(`/vehicles/${command.vehicleId}`)).body;
}

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

test('a late unlock takes effect and is mentioned, while the command stays timed out', async () => {
  const command = await timeOutCommand(
    server,
    zone.agent,
    buildUnlock(await zone.createVehicle({ charges: [50] })),
  );
  expect(await confirmLate(command)).toMatchObject({
    batteries: [{ lockState: 'unlocked' }],
    lateCommand: { id: command.id, applied: true },
  });
  expect((await waitForCommand(zone.agent, command)).state).toBe('timed_out');
});

test('a late unlock leaves alone a battery that has been out and back since', async () => {
  const vehicle = await zone.createVehicle({ charges: [50] });
  const command = await timeOutCommand(
    server,
    zone.agent,
    buildUnlock(vehicle),
  );
  await server.sendBatteryEvents(buildPlacedEvent(vehicle.batteries[0]));
  await server.sendBatteryEvents(
    buildPlacedEvent(vehicle.batteries[0], vehicle),
  );
  expect(await confirmLate(command)).toMatchObject({
    batteries: [{ lockState: 'locked' }],
    lateCommand: { applied: false },
  });
});

test('a late issue does not displace a battery that filled the slot since', async () => {
  const vehicle = await zone.createVehicle({ charges: [] });
  const command = await timeOutCommand(
    server,
    zone.agent,
    buildIssue(vehicle, await server.createBattery()),
  );
  const { targetId } = await completeCommand(
    zone.agent,
    buildIssue(vehicle, await server.createBattery()),
  );
  expect((await confirmLate(command)).batteries).toMatchObject([
    { serial: targetId },
  ]);
});

test('a late issue does not take back a battery that went to another vehicle since', async () => {
  const battery = await server.createBattery();
  const command = await timeOutCommand(
    server,
    zone.agent,
    buildIssue(await zone.createVehicle({ charges: [] }), battery),
  );
  await server.sendBatteryEvents(
    buildPlacedEvent(battery, await zone.createVehicle({ charges: [] })),
  );
  expect((await confirmLate(command)).batteries).toEqual([]);
});

test("a late provisioning yields to the rider's newer fob, and the stations are told", async () => {
  const vehicle = await zone.createVehicle({ keyfob: null });
  const command = await timeOutCommand(
    server,
    zone.agent,
    buildProvision(vehicle, await server.createKeyfob({ status: 'validated' })),
  );
  const newer = await completeCommand(
    zone.agent,
    buildProvision(vehicle, await server.createKeyfob({ status: 'validated' })),
  );

  expect((await confirmLate(command)).keyfob.uid).toBe(newer.targetId);
  const notice = await waitUntil(() =>
    server.batteryBackend.receivedNotices.find(
      ({ uid }) => uid === command.targetId,
    ),
  );
  expect(notice).toMatchObject({
    type: 'keyfob.status',
    status: 'validated',
    riderRef: null,
  });
});

test('an issue whose placement is reported before its confirmation still succeeds', async () => {
  const vehicle = await zone.createVehicle({ charges: [] });
  const battery = await server.createBattery();
  server.batteryBackend.mode = 'down';
  const command = await startCommand(zone.agent, buildIssue(vehicle, battery));
  await server.sendBatteryEvents(buildPlacedEvent(battery, vehicle));
  server.batteryBackend.mode = 'acknowledge';
  expect(await waitForCommand(zone.agent, command)).toMatchObject({
    state: 'acknowledged',
    applied: true,
  });
});

test('a late issue into a slot that no longer exists is recorded and changes nothing', async () => {
  const vehicle = await zone.createVehicle({ charges: [] });
  const command = await timeOutCommand(
    server,
    zone.agent,
    buildIssue(vehicle, await server.createBattery(), 2),
  );
  await server.database.queryRows(
    'UPDATE vehicles SET slot_count = 1 WHERE id = $1',
    [vehicle.id],
  );
  expect(await confirmLate(command)).toMatchObject({
    batteries: [],
    lateCommand: { applied: false },
  });
});

test('a fob that is provisioned behind an undelivered correction gets a newer notice', async () => {
  const keyfob = await server.createKeyfob({ status: 'validated' });
  await server.insertRow('notices', {
    type: 'keyfob.status',
    recordId: keyfob.uid,
    payload: { status: 'validated' },
    nextAttemptAt: 'infinity',
  });
  await completeCommand(
    zone.agent,
    buildProvision(await zone.createVehicle({ keyfob: null }), keyfob),
  );
  const notices = await server.database.queryRows(
    'SELECT payload FROM notices WHERE record_id = $1 ORDER BY sequence_number',
    [keyfob.uid],
  );
  expect(notices.map(({ payload }) => payload.status)).toEqual([
    'validated',
    'active',
  ]);
});

describe('when two placements after an unlock arrive in reverse order', () => {
  test.each([
    ['at a station', { status: 'at_station' }, 'locked'],
    ['in the same slot', {}, 'unlocked'],
  ])(
    'and the earlier one is %s, a late confirmation acts as in time order',
    async (_description, earlierValues, expectedLockState) => {
      const vehicle = await zone.createVehicle({ charges: [50] });
      const command = await timeOutCommand(
        server,
        zone.agent,
        buildUnlock(vehicle),
      );
      const buildEvent = (delayMs, values) =>
        buildPlacedEvent(vehicle.batteries[0], vehicle, {
          ...values,
          at: new Date(Date.parse(command.createdAt) + delayMs),
        });
      await server.sendBatteryEvents(buildEvent(2));
      await server.sendBatteryEvents(buildEvent(1, earlierValues));
      expect((await confirmLate(command)).batteries).toMatchObject([
        { lockState: expectedLockState },
      ]);
    },
  );
});
