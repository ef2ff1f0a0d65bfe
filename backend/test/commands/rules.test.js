import { randomUUID } from 'node:crypto';
import {
  buildIssue,
  buildProvision,
  buildUnlock,
  completeCommand,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let zone;

const getRefusalCode = async request =>
  (await zone.agent.post('/commands', request)).body.code;
const getDetail = async ({ id }) =>
  (await zone.agent.get(`/vehicles/${id}`)).body;

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

describe('unlock', () => {
  test('is refused on a blocked vehicle', async () => {
    expect(
      await getRefusalCode(
        buildUnlock(await zone.createVehicle({ status: 'blocked' })),
      ),
    ).toBe('vehicle_blocked');
  });

  test("is refused for another vehicle's battery", async () => {
    const { id: vehicleId } = await zone.createVehicle();
    expect(
      await getRefusalCode(
        buildUnlock(await zone.createVehicle(), { vehicleId }),
      ),
    ).toBe('battery_not_in_vehicle');
  });

  test.each([
    [undefined, 'field_required'],
    ['bored', 'field_not_allowed'],
  ])('with the reason %s gives %s', async (reason, expectedCode) => {
    expect(
      await getRefusalCode(buildUnlock(await zone.createVehicle(), { reason })),
    ).toBe(expectedCode);
  });
});

describe('issue', () => {
  test.each(['at_station', 'in_transit'])(
    'puts a battery that is %s at 20%% into the slot, locked',
    async status => {
      const vehicle = await zone.createVehicle({ charges: [] });
      const battery = await server.createBattery({
        status,
        socPercent: 20,
        lockState: 'unlocked',
      });
      await completeCommand(
        zone.agent,
        buildIssue(vehicle, { serial: battery.serial.toLowerCase() }, 2),
      );
      expect((await getDetail(vehicle)).batteries).toMatchObject([
        {
          serial: battery.serial,
          slot: 2,
          status: 'in_vehicle',
          lockState: 'locked',
        },
      ]);
    },
  );

  test.each([
    [{ socPercent: 19 }, 'battery_charge_low'],
    [{ socPercent: null }, 'battery_charge_unknown'],
    [{ status: 'faulty' }, 'battery_faulty'],
  ])('of the battery %j gives %s', async (values, expectedCode) => {
    expect(
      await getRefusalCode(
        buildIssue(
          await zone.createVehicle({ charges: [] }),
          await server.createBattery(values),
        ),
      ),
    ).toBe(expectedCode);
  });

  test.each([
    [1, 'slot_taken'],
    [2, 'slot_unknown'],
  ])(
    'into slot %i of a full one-slot vehicle gives %s',
    async (slot, expectedCode) => {
      const vehicle = await zone.createVehicle({ slotCount: 1, charges: [50] });
      expect(
        await getRefusalCode(
          buildIssue(vehicle, await server.createBattery(), slot),
        ),
      ).toBe(expectedCode);
    },
  );

  test('of a battery in another zone says "in use"', async () => {
    const { batteries } = await server.createVehicle({
      zoneId: (await server.createZone()).id,
    });
    expect(
      await getRefusalCode(
        buildIssue(await zone.createVehicle({ charges: [] }), batteries[0]),
      ),
    ).toBe('battery_in_use');
  });
});

describe('provision_fob', () => {
  const createValidatedKeyfob = () =>
    server.createKeyfob({ status: 'validated' });

  test('activates a validated fob for the rider', async () => {
    const vehicle = await zone.createVehicle({ keyfob: null });
    const { uid } = await createValidatedKeyfob();
    await completeCommand(
      zone.agent,
      buildProvision(vehicle, { uid: uid.toLowerCase() }),
    );
    expect((await getDetail(vehicle)).keyfob).toMatchObject({
      uid,
      status: 'active',
      provisionedAt: expect.any(String),
    });
  });

  test.each([
    ['unassigned', 'keyfob_not_validated'],
    ['disabled', 'keyfob_disabled'],
  ])('of a fob that is %s gives %s', async (status, expectedCode) => {
    expect(
      await getRefusalCode(
        buildProvision(
          await zone.createVehicle({ keyfob: null }),
          await server.createKeyfob({ status }),
        ),
      ),
    ).toBe(expectedCode);
  });

  test.each([
    [{}, 'rider_has_keyfob'],
    [{ rider: null }, 'vehicle_without_rider'],
  ])('for the vehicle %j gives %s', async (values, expectedCode) => {
    expect(
      await getRefusalCode(
        buildProvision(
          await zone.createVehicle(values),
          await createValidatedKeyfob(),
        ),
      ),
    ).toBe(expectedCode);
  });

  test('is refused if the rider is not the one whom the agent saw', async () => {
    const request = buildProvision(
      await zone.createVehicle({ keyfob: null }),
      await createValidatedKeyfob(),
    );
    expect(await getRefusalCode({ ...request, riderId: randomUUID() })).toBe(
      'vehicle_rider_changed',
    );
  });
});
