import { setUpTestServer } from '../../../test/support/testServer';
import { listRoutes } from '../../src/openapi/listRoutes';
import { StaffService } from '../../src/staff/staff.service';
import { buildRouteRequests, createRecords } from './routeRequests';

const server = setUpTestServer();

/** For each caller: the kinds of access that succeed, those that answer 404, and the status of the rest. */
const EXPECTATIONS = {
  nobody: { allowed: [], refusal: 401 },
  deactivatedAgent: { allowed: [], refusal: 401 },
  agent: { allowed: ['staff', 'zoneStaff'], refusal: 403, isOwner: true },
  supervisor: {
    allowed: ['staff', 'zoneStaff', 'supervisors'],
    refusal: 403,
    isOwner: true,
  },
  otherZoneAgent: { allowed: ['staff'], hidden: 'zoneStaff', refusal: 403 },
  otherZoneSupervisor: {
    allowed: ['staff', 'supervisors'],
    hidden: 'zoneStaff',
    refusal: 403,
  },
  batteryKey: { allowed: ['eventKeys'], refusal: 403 },
  billingKey: { allowed: ['eventKeys'], refusal: 403 },
  partnerKey: {
    allowed: ['partnerKeys', 'ownPartnerKey'],
    refusal: 403,
    isOwner: true,
  },
  otherPartnerKey: {
    allowed: ['partnerKeys'],
    hidden: 'ownPartnerKey',
    refusal: 403,
  },
};

let zone;
let partner;
let callers;

beforeAll(async () => {
  zone = await server.createStaffedZone();
  partner = await server.createPartner();
  const otherZone = await server.createStaffedZone();
  const deactivatedAgent = await server.createSignedInStaff({
    zoneId: zone.id,
  });
  await server.app
    .get(StaffService)
    .setActive(deactivatedAgent.authSubject, false);
  const createPartnerKey = ({ name }) =>
    server.createKeyClient('partner', {
      partnerName: name,
      grants: ['personal', 'location', 'photos'],
    });
  callers = {
    nobody: server.anonymous,
    deactivatedAgent,
    agent: zone.agent,
    supervisor: zone.supervisor,
    otherZoneAgent: otherZone.agent,
    otherZoneSupervisor: otherZone.supervisor,
    batteryKey: await server.createKeyClient('battery'),
    billingKey: await server.createKeyClient('billing'),
    partnerKey: await createPartnerKey(partner),
    otherPartnerKey: await createPartnerKey(await server.createPartner()),
  };
});

test('every route of the running app has its access stated in routeRequests.js', async () => {
  const statedRoutes = Object.keys(
    buildRouteRequests(await createRecords(server, zone, partner)),
  );
  const runningRoutes = listRoutes(server.app).map(
    ({ method, path }) => `${method} ${path}`,
  );
  expect(runningRoutes.sort()).toEqual(statedRoutes.sort());
});

describe.each(Object.entries(EXPECTATIONS))(
  'called as %s',
  (callerName, { allowed, hidden, refusal, isOwner = false }) => {
    const results = [];
    let vehicle;

    function getExpectedStatus({ access, successStatus = '2xx' }) {
      if (access === 'anyone' || allowed.includes(access)) return successStatus;
      return access === hidden ? 404 : refusal;
    }

    beforeAll(async () => {
      const records = await createRecords(server, zone, partner);
      vehicle = records.vehicle;
      for (const [route, request] of Object.entries(
        buildRouteRequests(records),
      )) {
        const [method, routePath] = route.split(' ');
        results.push({
          route,
          request,
          response: await callers[callerName].send(
            method,
            request.path ?? routePath,
            request.body,
          ),
        });
      }
    });

    test('each route answers with the status that its access implies', () => {
      const actual = results.map(({ route, response }) => [
        route,
        response.status < 300 ? '2xx' : response.status,
      ]);
      expect(actual).toEqual(
        results.map(({ route, request }) => [
          route,
          getExpectedStatus(request),
        ]),
      );
    });

    test(`the vehicle and its rider are ${isOwner ? 'shown' : 'never shown'}`, () => {
      const text = JSON.stringify(results.map(({ response }) => response.body));
      expect(
        [vehicle.id, vehicle.registration, vehicle.rider.name].map(value =>
          text.includes(value),
        ),
      ).toEqual([isOwner, isOwner, isOwner]);
    });
  },
);
