import { randomUUID } from 'node:crypto';
import { buildUnlock, completeCommand } from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let zone;
let vehicle;

const removeBattery = (staff, values) =>
  staff.post(`/batteries/${vehicle.batteries[0].serial}/removal`, {
    vehicleId: vehicle.id,
    status: 'in_transit',
    ...values,
  });

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
});

test('a battery in no vehicle can be read by its serial, however typed', async () => {
  await server.createBattery({ serial: 'BAT-77/120' });
  expect((await zone.agent.get('/batteries/bat%2077120')).body.serial).toBe(
    'BAT-77/120',
  );
});

test.each([
  ['', 'battery_unknown'],
  ['?purpose=issue', 'battery_in_use'],
])(
  'reading another zone\'s battery with "%s" gives %s',
  async (query, expectedCode) => {
    const { agent: outsider } = await server.createStaffedZone();
    expect(
      (await outsider.get(`/batteries/${vehicle.batteries[0].serial}${query}`))
        .body.code,
    ).toBe(expectedCode);
  },
);

test.each(['in_transit', 'faulty'])(
  'an agent records an unlocked battery as removed and %s',
  async status => {
    await completeCommand(zone.agent, buildUnlock(vehicle));
    expect((await removeBattery(zone.agent, { status })).body).toMatchObject({
      status,
      vehicleId: null,
      slot: null,
    });
  },
);

test('an agent cannot remove a locked battery', async () => {
  expect(
    (await removeBattery(zone.agent, { reason: 'Jammed' })).body.code,
  ).toBe('battery_locked');
});

test.each([
  [undefined, 400],
  ['Jammed', 201],
])(
  'a supervisor who removes a locked battery with the reason %s gets %i',
  async (reason, expectedStatus) => {
    expect((await removeBattery(zone.supervisor, { reason })).status).toBe(
      expectedStatus,
    );
  },
);

test('a repeated removal succeeds and queues one notice', async () => {
  const removal = { id: randomUUID(), reason: 'Jammed' };
  await removeBattery(zone.supervisor, removal);
  expect((await removeBattery(zone.supervisor, removal)).status).toBe(201);

  const { serial } = vehicle.batteries[0];
  const notices = await server.database.queryRows(
    'SELECT type, payload FROM notices WHERE record_id = $1',
    [serial],
  );
  expect(notices).toEqual([
    { type: 'battery.removed', payload: { serial, status: 'in_transit' } },
  ]);
});
