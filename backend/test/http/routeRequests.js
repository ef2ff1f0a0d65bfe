import {
  buildPhotoForm,
  createJpegImage,
  uploadPhoto,
} from '../../../test/support/photos';
import {
  buildReport,
  buildUnlock,
  completeCommand,
} from '../../../test/support/requests';
import { TEST_PASSWORD } from '../../../test/support/testServer';

/** Creates one record of each kind in `zone`, under a rider who consents to sharing with `partner`. */
export async function createRecords(server, zone, partner) {
  const vehicle = await zone.createVehicle({
    rider: { partnerId: partner.id },
  });
  await server.insertRow('rider_consents', {
    riderId: vehicle.riderId,
    partnerId: partner.id,
    granted: true,
  });
  const command = await completeCommand(zone.agent, buildUnlock(vehicle));
  const photo = await uploadPhoto(zone.agent);
  const { body: issue } = await zone.agent.post(
    '/issues',
    buildReport(vehicle, { photoPaths: [photo.path] }),
  );
  const colleague = await server.createSignedInStaff({ zoneId: zone.id });
  return {
    vehicle,
    command,
    photo,
    issue,
    colleague,
    jpeg: await createJpegImage().toBuffer(),
  };
}

/** For every route, who may call it and a valid request. `successStatus` is given where it is not 2xx. */
export function buildRouteRequests({
  vehicle,
  command,
  photo,
  issue,
  colleague,
  jpeg,
}) {
  const { authSubject: email, refreshToken } = colleague;
  const vehiclePath = `/vehicles/${vehicle.id}`;
  const batteryPath = `/batteries/${vehicle.batteries[0].serial}`;
  const issuePath = `/issues/${issue.id}`;
  return {
    'GET /health': { access: 'anyone' },
    'GET /ready': { access: 'anyone' },
    'POST /auth/codes': { access: 'anyone', body: { email } },
    'POST /auth/password': {
      access: 'anyone',
      body: { email, code: '00000000', password: TEST_PASSWORD },
      successStatus: 400,
    },
    'POST /auth/sign-in': {
      access: 'anyone',
      body: { email, password: TEST_PASSWORD },
    },
    'POST /auth/refresh': { access: 'anyone', body: { refreshToken } },
    'POST /auth/sign-out': { access: 'anyone', body: { refreshToken } },
    'GET /search': {
      access: 'staff',
      path: `/search?q=${vehicle.registration}`,
    },
    'GET /vehicles/:id': { access: 'zoneStaff', path: vehiclePath },
    'PATCH /vehicles/:id': {
      access: 'zoneStaff',
      path: vehiclePath,
      body: { redeploymentDate: '2099-01-01' },
    },
    'GET /vehicles/:id/wallet': {
      access: 'zoneStaff',
      path: `${vehiclePath}/wallet`,
    },
    'GET /vehicles/:id/statement': {
      access: 'zoneStaff',
      path: `${vehiclePath}/statement`,
    },
    'GET /batteries/:serial': { access: 'zoneStaff', path: batteryPath },
    'POST /commands': {
      access: 'zoneStaff',
      body: buildUnlock(vehicle, { targetId: vehicle.batteries[1].serial }),
    },
    'GET /commands/:id': {
      access: 'zoneStaff',
      path: `/commands/${command.id}`,
    },
    'POST /batteries/:serial/removal': {
      access: 'zoneStaff',
      path: `${batteryPath}/removal`,
      body: { vehicleId: vehicle.id, status: 'faulty' },
    },
    'POST /keyfobs/validate': { access: 'staff', body: { uid: 'C0FFEE01' } },
    'PATCH /keyfobs/:uid': {
      access: 'zoneStaff',
      path: `/keyfobs/${vehicle.keyfob.uid}`,
      body: { status: 'disabled', reason: 'Lost' },
    },
    'POST /photos': { access: 'staff', body: buildPhotoForm(jpeg) },
    'GET /photos/:id': { access: 'zoneStaff', path: photo.path },
    'POST /issues': { access: 'zoneStaff', body: buildReport(vehicle) },
    'GET /issues': { access: 'staff', path: '/issues?scope=zone' },
    'GET /issues/counts': { access: 'staff' },
    'GET /issues/:id': { access: 'zoneStaff', path: issuePath },
    'PATCH /issues/:id': {
      access: 'zoneStaff',
      path: issuePath,
      body: { status: 'in_progress' },
    },
    'POST /issues/:id/notes': {
      access: 'zoneStaff',
      path: `${issuePath}/notes`,
      body: { text: 'On my way.' },
    },
    'GET /staff': { access: 'supervisors' },
    'GET /audit': { access: 'supervisors', path: '/audit?system=true' },
    'POST /events': { access: 'eventKeys', body: { events: [] } },
    'GET /partner/vehicles': { access: 'partnerKeys' },
    'GET /partner/issues': { access: 'partnerKeys' },
    'GET /partner/photos/:id': {
      access: 'ownPartnerKey',
      path: `/partner${photo.path}`,
    },
  };
}
