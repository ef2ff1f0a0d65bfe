import { searchVehicles } from '@badlo/domain/search';
import { listAllPages } from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

const MATCHING_QUERIES = [
  ['dl-1er-123', 'registration'],
  ['DL01ER0123', 'registration'],
  ['dl1er0123', 'registration'],
  ['123', 'registration_suffix'],
  ['6789', 'phone'],
  ['+91 81234 56789', 'phone'],
  ['६७८९', 'phone'],
  ['bx-77120', 'battery'],
  ['https://id.example.com/01/09520123456788/21/BX77120', 'battery'],
  ['04:a1:b2:c3', 'keyfob'],
];

let zone;
let vehicle;

const searchFor = async (query, staff = zone.agent) =>
  (await staff.get(`/search?q=${encodeURIComponent(query)}`)).body.items;

beforeAll(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle({
    registration: 'DL 1ER 0123',
    rider: { phoneLast4: '6789' },
    keyfob: { uid: '04A1B2C3' },
    charges: [],
  });
  await server.createBattery({
    serial: 'BX77120',
    status: 'in_vehicle',
    vehicleId: vehicle.id,
    slot: 1,
  });
});

test.each(MATCHING_QUERIES)(
  '%s finds the vehicle by %s',
  async (query, matchedBy) => {
    expect(await searchFor(query)).toEqual([
      {
        id: vehicle.id,
        registration: 'DL 1ER 0123',
        type: 'e_rickshaw',
        riderName: vehicle.rider.name,
        matchedBy,
      },
    ]);
  },
);

test.each(MATCHING_QUERIES)(
  'the offline search for %s gives the same result',
  async query => {
    const { body: detail } = await zone.agent.get(`/vehicles/${vehicle.id}`);
    expect(searchVehicles([detail], query)).toEqual(await searchFor(query));
  },
);

test('simultaneous searches from two zones each get their own answer', async () => {
  const { agent: outsider } = await server.createStaffedZone();
  const searches = MATCHING_QUERIES.flatMap(([query]) => [
    searchFor(query),
    searchFor(query, outsider),
  ]);
  const matchKinds = (await Promise.all(searches)).map(
    items => items[0]?.matchedBy,
  );
  expect(matchKinds).toEqual(
    MATCHING_QUERIES.flatMap(([, matchedBy]) => [matchedBy, undefined]),
  );
});

test('a phone suffix keeps its leading zeros', async () => {
  const { id } = await zone.createVehicle({ rider: { phoneLast4: '0042' } });
  expect(await searchFor('0042')).toMatchObject([{ id, matchedBy: 'phone' }]);
});

test('riders whose phone ends in the digits come before plates that do', async () => {
  const { id } = await zone.createVehicle({ rider: { phoneLast4: '0123' } });
  expect(await searchFor('0123')).toMatchObject([{ id }, { id: vehicle.id }]);
});

test('a vehicle that matches twice is listed once', async () => {
  await zone.createVehicle({
    registration: 'DL 2ER 7777',
    rider: { phoneLast4: '7777' },
  });
  expect(await searchFor('7777')).toMatchObject([{ matchedBy: 'phone' }]);
});

test("a rider's new phone number is found", async () => {
  const { id, riderId } = await zone.createVehicle();
  await server.database.queryRows(
    `UPDATE riders SET phone_last4 = '3141' WHERE id = $1`,
    [riderId],
  );
  expect(await searchFor('3141')).toMatchObject([{ id }]);
});

test('results are paged', async () => {
  for (let count = 0; count < 3; count += 1)
    await zone.createVehicle({ rider: { phoneLast4: '5555' } });
  const items = await listAllPages(zone.agent, '/search?q=5555&limit=2');
  expect(new Set(items.map(item => item.id)).size).toBe(3);
});

test.each(['%', "' OR 1=1 --", 'DL'])('%s matches nothing', async query => {
  expect(await searchFor(query)).toEqual([]);
});
