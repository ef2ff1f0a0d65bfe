import {
  buildPlacedEvent,
  buildReport,
  buildResultEvent,
  buildUnlock,
  completeCommand,
  listAllPages,
  timeOutCommand,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let zone;
let vehicle;

const listEntries = (query, supervisor = zone.supervisor) =>
  listAllPages(supervisor, `/audit?limit=2&${query}`);
const listActions = async query =>
  (await listEntries(query)).map(entry => entry.action);

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
});

test('an unlock is one entry, with its actor, reason, location and steps', async () => {
  await completeCommand(
    zone.agent,
    buildUnlock(vehicle, { lat: 28.5, lng: 77.2 }),
  );
  const entries = await listEntries(`vehicle=${vehicle.id}`);
  expect(entries).toMatchObject([
    {
      action: 'battery.unlock',
      actorId: zone.agent.id,
      reason: 'swap',
      lat: 28.5,
      command: { state: 'acknowledged' },
      labels: {
        [zone.agent.id]: zone.agent.name,
        [vehicle.id]: vehicle.registration,
      },
    },
  ]);
  expect(
    entries[0].steps.find(step => step.entityType === 'battery'),
  ).toMatchObject({
    before: { lockState: 'locked' },
    after: { lockState: 'unlocked' },
  });
});

test('a timed-out unlock that is confirmed late is still one entry', async () => {
  await server.sendBatteryEvents(
    buildResultEvent(
      await timeOutCommand(server, zone.agent, buildUnlock(vehicle)),
    ),
  );
  expect(await listEntries(`vehicle=${vehicle.id}`)).toMatchObject([
    {
      action: 'battery.unlock',
      command: { state: 'timed_out', lateConfirmedAt: expect.any(String) },
    },
  ]);
});

describe('filters', () => {
  beforeEach(async () => {
    const { serial } = vehicle.batteries[0];
    await completeCommand(zone.agent, buildUnlock(vehicle));
    await zone.agent.post(`/batteries/${serial}/removal`, {
      vehicleId: vehicle.id,
      status: 'faulty',
    });
    await zone.supervisor.patch(`/keyfobs/${vehicle.keyfob.uid}`, {
      status: 'disabled',
      reason: 'Lost',
    });
    await zone.agent.post('/issues', buildReport(await zone.createVehicle()));
  });

  test.each([
    [
      'none',
      () => '',
      [
        'issue.report',
        'keyfob.disable',
        'battery.remove',
        'battery.unlock',
        'session.sign_in',
        'session.sign_in',
      ],
    ],
    [
      'agent',
      () => `agent=${zone.supervisor.id}`,
      ['keyfob.disable', 'session.sign_in'],
    ],
    [
      'vehicle',
      () => `vehicle=${vehicle.id}`,
      ['keyfob.disable', 'battery.remove', 'battery.unlock'],
    ],
    ['action', () => 'action=battery.remove&agent=&from=', ['battery.remove']],
    [
      'battery',
      () => `battery=${vehicle.batteries[0].serial.toLowerCase()}`,
      ['battery.remove', 'battery.unlock'],
    ],
    [
      'keyfob and system',
      () => `keyfob=${vehicle.keyfob.uid}&system=true`,
      ['keyfob.disable', 'keyfob.create'],
    ],
  ])('%s', async (_name, buildQuery, expectedActions) => {
    expect(await listActions(buildQuery())).toEqual(expectedActions);
  });
});

test.each([
  ['2027-01-07', 1],
  ['2027-01-06', 0],
])(
  'an unlock at 19:00 UTC on 6 January is listed under %s %i times',
  async (day, expectedCount) => {
    await server.insertRow('audit_entries', {
      at: '2027-01-06T19:00:00Z',
      action: 'battery.unlock',
      entityType: 'command',
      entityId: '1',
      after: {},
      actorId: zone.agent.id,
      zoneId: zone.id,
    });
    expect(
      await listEntries(`action=battery.unlock&from=${day}&to=${day}`),
    ).toHaveLength(expectedCount);
  },
);

test("after a battery moves between zones, neither log shows the other zone's vehicle or rider", async () => {
  const otherZone = await server.createStaffedZone();
  const otherVehicle = await otherZone.createVehicle();
  await server.sendBatteryEvents(
    buildPlacedEvent(vehicle.batteries[0], otherVehicle),
  );

  for (const [{ supervisor }, own, foreign] of [
    [zone, vehicle, otherVehicle],
    [otherZone, otherVehicle, vehicle],
  ]) {
    const [move] = await listEntries(
      `battery=${vehicle.batteries[0].serial}&system=true`,
      supervisor,
    );
    expect(move).toMatchObject({ source: 'battery', vehicleId: own.id });
    const log = JSON.stringify(await listEntries('system=true', supervisor));
    expect(
      [
        foreign.id,
        foreign.registration,
        foreign.riderId,
        foreign.rider.name,
      ].filter(value => log.includes(value)),
    ).toEqual([]);
  }
});

test('a vehicle that arrives from another zone does not reveal its former rider', async () => {
  const newZone = await server.createStaffedZone();
  await server.database.queryRows(
    'UPDATE vehicles SET zone_id = $2, rider_id = NULL WHERE id = $1',
    [vehicle.id, newZone.id],
  );
  const log = JSON.stringify(
    await listEntries('system=true', newZone.supervisor),
  );
  expect([log.includes(vehicle.id), log.includes(vehicle.riderId)]).toEqual([
    true,
    false,
  ]);
});
