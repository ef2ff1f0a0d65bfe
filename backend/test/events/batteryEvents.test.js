import fc from 'fast-check';
import {
  buildPlacedEvent,
  buildUnlock,
  completeCommand,
  getMinutesAgo,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let zone;

const getBattery = async ({ serial }) =>
  (await zone.agent.get(`/batteries/${serial}`)).body;
const buildReading = ({ serial }, socPercent, at = new Date()) => ({
  type: 'battery.reading',
  serial,
  socPercent,
  at,
});

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

describe('readings', () => {
  let battery;
  beforeEach(async () => {
    battery = await server.createBattery({ socPercent: null });
  });

  test('an older reading that arrives later is accepted and changes nothing', async () => {
    await server.sendBatteryEvents(buildReading(battery, 40, getMinutesAgo(1)));
    expect(
      await server.sendBatteryEvents(
        buildReading(battery, 80, getMinutesAgo(6)),
      ),
    ).toEqual({ accepted: 1, rejected: [] });
    expect((await getBattery(battery)).socPercent).toBe(40);
  });

  test('a decimal charge rounds down', async () => {
    await server.sendBatteryEvents(buildReading(battery, 19.6));
    expect((await getBattery(battery)).socPercent).toBe(19);
  });

  test('a reading dated slightly ahead does not block the next one', async () => {
    await server.sendBatteryEvents(
      buildReading(battery, 90, getMinutesAgo(-4)),
    );
    await server.sendBatteryEvents(buildReading(battery, 30));
    expect((await getBattery(battery)).socPercent).toBe(30);
  });

  test('a batch is audited as one operator-only entry', async () => {
    const other = await server.createBattery({ socPercent: 50 });
    await server.sendBatteryEvents(
      buildReading(battery, 70),
      buildReading(other, 49),
    );

    const [entry, ...rest] = await server.database.queryRows(
      `SELECT * FROM audit_entries WHERE after -> 'serials' ? $1`,
      [other.serial],
    );
    const changes = entry.after.serials.map((serial, index) => [
      serial,
      entry.before.soc_percents[index],
      entry.after.soc_percents[index],
    ]);
    expect(changes.sort()).toEqual([
      [battery.serial, null, 70],
      [other.serial, 50, 49],
    ]);
    expect([entry.zone_id, rest]).toEqual([null, []]);
  });
});

describe('placements', () => {
  test('one registers a new serial, which a reading in the same batch can name', async () => {
    const battery = { serial: 'NEW-001' };
    await server.sendBatteryEvents(
      buildReading(battery, 55),
      buildPlacedEvent(battery),
    );
    expect(await getBattery(battery)).toMatchObject({
      serial: 'NEW-001',
      status: 'at_station',
      socPercent: 55,
    });
  });

  test('a displaced battery becomes in_transit', async () => {
    const vehicle = await zone.createVehicle();
    await server.sendBatteryEvents(
      buildPlacedEvent(await server.createBattery(), vehicle),
    );
    expect(await getBattery(vehicle.batteries[0])).toMatchObject({
      status: 'in_transit',
      vehicleId: null,
    });
  });

  test('a late entry does not displace a battery that entered after it', async () => {
    const vehicle = await zone.createVehicle({ charges: [] });
    const [early, late] = [
      await server.createBattery(),
      await server.createBattery(),
    ];
    await server.sendBatteryEvents(
      buildPlacedEvent(late, vehicle, { at: getMinutesAgo(5) }),
    );
    await server.sendBatteryEvents(
      buildPlacedEvent(early, vehicle, { at: getMinutesAgo(10) }),
    );
    expect([
      (await getBattery(early)).status,
      (await getBattery(late)).status,
    ]).toEqual(['in_transit', 'in_vehicle']);
  });

  test.each([
    ['older than an unlock', 1, 'unlocked'],
    ['newer than an unlock', -1, 'locked'],
  ])(
    'an event %s leaves the newer lock state',
    async (_description, age, expected) => {
      const vehicle = await zone.createVehicle();
      await completeCommand(zone.agent, buildUnlock(vehicle));
      await server.sendBatteryEvents(
        buildPlacedEvent(vehicle.batteries[0], vehicle, {
          at: getMinutesAgo(age),
        }),
      );
      expect((await getBattery(vehicle.batteries[0])).lockState).toBe(expected);
    },
  );

  test('the repeat of an event dated ahead does not undo an unlock', async () => {
    const vehicle = await zone.createVehicle();
    const event = buildPlacedEvent(vehicle.batteries[0], vehicle, {
      at: getMinutesAgo(-2),
    });
    await server.sendBatteryEvents(event);
    await completeCommand(zone.agent, buildUnlock(vehicle));
    await server.sendBatteryEvents(event);
    expect((await getBattery(vehicle.batteries[0])).lockState).toBe('unlocked');
  });
});

test('bad events are rejected one by one and do not sink their batch', async () => {
  const vehicle = await zone.createVehicle({ slotCount: 1, charges: [] });
  const battery = await server.createBattery();
  const { accepted, rejected } = await server.sendBatteryEvents(
    buildReading(battery, 101),
    buildReading({ serial: 'UNKNOWN' }, 50),
    buildReading(battery, 50, getMinutesAgo(-6)),
    buildReading(battery, 50, '2027-01-01 10:00'),
    buildPlacedEvent(battery, { registration: 'XX 0000' }),
    buildPlacedEvent(battery, vehicle, { slot: 2 }),
    { type: 'wallet.checkpoint' },
    { type: 'battery.exploded' },
    buildReading(battery, 33),
  );

  expect(rejected.map(({ index, code }) => `${index} ${code}`)).toEqual([
    '0 field_too_large',
    '1 battery_unknown',
    '2 event_in_future',
    '3 field_not_time',
    '4 vehicle_unknown',
    '5 slot_unknown',
    '6 event_type_not_allowed',
    '7 field_not_allowed',
  ]);
  expect([accepted, (await getBattery(battery)).socPercent]).toEqual([1, 33]);
});

test.each([
  [5000, { accepted: 5000 }],
  [5001, { status: 413, code: 'event_batch_too_large' }],
])('a batch of %i events gives %j', async (eventCount, expected) => {
  const reading = buildReading(await server.createBattery(), 50);
  expect(
    await server.sendBatteryEvents(...Array(eventCount).fill(reading)),
  ).toMatchObject(expected);
});

test('battery events give the same state in any order, batching and repetition', async () => {
  const startMs = getMinutesAgo(60).getTime();
  // Few distinct times, so that ties are common.
  const anyEvent = fc.record({
    kind: fc.constantFrom(
      'reading',
      'in_vehicle',
      'in_vehicle',
      'at_station',
      'faulty',
    ),
    batteryIndex: fc.nat(2),
    vehicleIndex: fc.nat(1),
    slot: fc.constantFrom(1, 2),
    lockState: fc.constantFrom('locked', 'unlocked'),
    socPercent: fc.nat(100),
    minute: fc.nat(4),
  });
  const anyDeliveries = fc
    .array(anyEvent, { minLength: 2, maxLength: 10 })
    .chain(events =>
      fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray([...events, ...events], {
          minLength: 2 * events.length,
        }),
      ),
    );

  async function deliverBatches(batches) {
    const vehicles = [
      await zone.createVehicle({ rider: null, charges: [] }),
      await zone.createVehicle({ rider: null, charges: [] }),
    ];
    const batteries = [];
    while (batteries.length < 3)
      batteries.push(await server.createBattery({ socPercent: null }));

    function buildEvent({
      kind,
      batteryIndex,
      vehicleIndex,
      socPercent,
      minute,
      ...position
    }) {
      const at = new Date(startMs + minute * 60_000);
      if (kind === 'reading')
        return buildReading(batteries[batteryIndex], socPercent, at);
      return buildPlacedEvent(batteries[batteryIndex], vehicles[vehicleIndex], {
        ...position,
        status: kind,
        at,
      });
    }

    for (const batch of batches)
      expect(
        (await server.sendBatteryEvents(...batch.map(buildEvent))).rejected,
      ).toEqual([]);
    const states = await Promise.all(batteries.map(getBattery));
    return states.map(state => ({
      ...state,
      serial: null,
      vehicleId: vehicles.findIndex(({ id }) => id === state.vehicleId),
    }));
  }

  await fc.assert(
    fc.asyncProperty(anyDeliveries, async ([events, shuffled]) => {
      expect(await deliverBatches(shuffled.map(event => [event]))).toEqual(
        await deliverBatches([events]),
      );
    }),
    { numRuns: 50 },
  );
});
