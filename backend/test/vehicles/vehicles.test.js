import { addDays, toIndianDay } from '@badlo/domain/days';
import { buildReport, getMinutesAgo } from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let zone;

const getDetail = async ({ id }) =>
  (await zone.agent.get(`/vehicles/${id}`)).body;
const buildRefusal = (uid, at) => ({
  type: 'keyfob.refused',
  uid,
  station: 'Okhla',
  reason: 'no credit',
  at,
});

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

describe('the detail', () => {
  test('has the rider, partner, keyfob and batteries in slot order', async () => {
    const partner = await server.createPartner();
    const vehicle = await zone.createVehicle({
      charges: [80, 15],
      rider: { partnerId: partner.id },
    });
    expect(await getDetail(vehicle)).toMatchObject({
      rider: { name: vehicle.rider.name, partnerName: partner.name },
      keyfob: { uid: vehicle.keyfob.uid },
      batteries: [
        { slot: 1, socPercent: 80 },
        { slot: 2, socPercent: 15 },
      ],
    });
  });

  test('has null for what is unknown', async () => {
    expect(
      await getDetail(
        await zone.createVehicle({ rider: null, charges: [null] }),
      ),
    ).toMatchObject({
      rider: null,
      keyfob: null,
      wallet: { balancePaise: null, updatedAt: null },
      batteries: [{ socPercent: null, socUpdatedAt: null }],
    });
  });

  test('goes to the right caller among simultaneous requests', async () => {
    const { agent: outsider } = await server.createStaffedZone();
    const vehicles = await Promise.all(
      Array.from({ length: 8 }, () => zone.createVehicle()),
    );
    const responses = await Promise.all(
      vehicles.flatMap(({ id }) => [
        zone.agent.get(`/vehicles/${id}`),
        outsider.get(`/vehicles/${id}`),
      ]),
    );
    expect(responses.map(({ body }) => body.id ?? body.code)).toEqual(
      vehicles.flatMap(({ id }) => [id, 'not_found']),
    );
  });

  test("has a station's refusal of the rider's fob", async () => {
    const vehicle = await zone.createVehicle();
    await server.sendBatteryEvents(
      buildRefusal(vehicle.keyfob.uid.toLowerCase(), getMinutesAgo(60)),
    );
    expect((await getDetail(vehicle)).keyfobRefusal).toMatchObject({
      station: 'Okhla',
      reason: 'no credit',
    });
  });

  test('omits a refusal older than a day', async () => {
    const vehicle = await zone.createVehicle();
    await server.sendBatteryEvents(
      buildRefusal(vehicle.keyfob.uid, getMinutesAgo(25 * 60)),
    );
    expect((await getDetail(vehicle)).keyfobRefusal).toBeNull();
  });

  test("omits the issues that the vehicle's former zone reported", async () => {
    const formerZone = await server.createStaffedZone();
    const vehicle = await formerZone.createVehicle();
    await formerZone.agent.post('/issues', buildReport(vehicle));
    await server.database.queryRows(
      'UPDATE vehicles SET zone_id = $2 WHERE id = $1',
      [vehicle.id, zone.id],
    );
    const { body: issue } = await zone.agent.post(
      '/issues',
      buildReport(vehicle),
    );
    expect((await getDetail(vehicle)).openIssues).toMatchObject([
      { id: issue.id },
    ]);
  });
});

describe('the redeployment date', () => {
  const today = toIndianDay(Date.now());

  test('can be a later day, and changes no status', async () => {
    const { id } = await zone.createVehicle({ status: 'in_repair' });
    const redeploymentDate = addDays(today, 1);
    expect(
      (await zone.agent.patch(`/vehicles/${id}`, { redeploymentDate })).body,
    ).toMatchObject({ redeploymentDate, status: 'in_repair' });
  });

  test('cannot be yesterday', async () => {
    const { id } = await zone.createVehicle();
    const { body } = await zone.agent.patch(`/vehicles/${id}`, {
      redeploymentDate: addDays(today, -1),
    });
    expect(body).toMatchObject({ status: 400, code: 'redeployment_date_past' });
  });
});

describe('a status change', () => {
  test.each([
    ['agent', 'active', 'in_repair', 200],
    ['agent', 'in_repair', 'awaiting_redeploy', 200],
    ['agent', 'awaiting_redeploy', 'active', 200],
    ['agent', 'active', 'awaiting_redeploy', 409],
    ['agent', 'active', 'blocked', 403],
    ['agent', 'blocked', 'active', 403],
    ['supervisor', 'in_repair', 'blocked', 200],
    ['supervisor', 'blocked', 'active', 200],
  ])(
    'by the %s from %s to %s gets %i',
    async (role, from, to, expectedStatus) => {
      const vehicle = await zone.createVehicle({ status: from });
      expect(
        (
          await zone[role].patch(`/vehicles/${vehicle.id}`, {
            status: to,
            reason: 'Test',
          })
        ).status,
      ).toBe(expectedStatus);
      expect((await getDetail(vehicle)).status).toBe(
        expectedStatus === 200 ? to : from,
      );
    },
  );

  test('needs a reason', async () => {
    const { id } = await zone.createVehicle();
    expect(
      (
        await zone.agent.patch(`/vehicles/${id}`, {
          status: 'in_repair',
          reason: ' ',
        })
      ).body.detail,
    ).toBe('reason is required.');
  });
});
