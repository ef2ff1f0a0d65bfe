import { setUpPhones } from '../support/browserTest';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const { openVehicle } = setUpPhones(server);

let zone;

const listRiderKeyfobs = ({ riderId }) =>
  server.database.queryRows(
    'SELECT uid, status, source FROM keyfobs WHERE rider_id = $1 ORDER BY status',
    [riderId],
  );

async function openProvisioning(vehicle, uid) {
  const phone = await openVehicle(zone.agent, vehicle);
  await phone.tapButton('Provision Keyfob');
  await phone.tapButton('Scan the fob');
  await phone.showCode(uid);
  return phone;
}

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

test('check 6: a fob scanned in lowercase is validated, then active in uppercase for the rider', async () => {
  await server.createKeyfob({ uid: '04D5E6F7' });
  const vehicle = await zone.createVehicle({ keyfob: null });
  const phone = await openProvisioning(vehicle, '04d5e6f7');
  await phone.tapButton('Validate');
  await phone.tapButton('Provision');
  await phone.expectToast('Fob 04D5E6F7 is active');
  expect(await listRiderKeyfobs(vehicle)).toEqual([
    { uid: '04D5E6F7', status: 'active', source: 'own' },
  ]);
});

test('check 7: validating another rider\'s active fob shows "Fob already in use"', async () => {
  const { keyfob } = await zone.createVehicle();
  const phone = await openProvisioning(
    await zone.createVehicle({ keyfob: null }),
    keyfob.uid,
  );
  await phone.tapButton('Validate');
  await phone.expectText('Fob already in use');
});

test('a replacement that fails says that the rider has no working fob, and a retry completes it', async () => {
  const vehicle = await zone.createVehicle();
  const phone = await openProvisioning(vehicle, 'ed:b:a9:96');
  await phone.chooseOption('Partner fleet');
  await phone.tapButton('Validate');
  await phone.tapButton('Provision');
  server.batteryBackend.mode = 'refuse';
  await phone.tapButton('Disable and replace');
  await phone.expectText(/the rider has no working fob/);

  server.batteryBackend.mode = 'acknowledge';
  await phone.tapButton('Provision');
  await phone.expectToast('Fob ED0BA996 is active');
  expect(await listRiderKeyfobs(vehicle)).toMatchObject([
    { uid: 'ED0BA996', status: 'active', source: 'partner' },
    { uid: vehicle.keyfob.uid, status: 'disabled' },
  ]);
});

test('a lost fob is disabled on its own, and the vehicle says that stations do not know yet', async () => {
  const vehicle = await zone.createVehicle();
  server.batteryBackend.mode = 'down';
  const phone = await openVehicle(zone.agent, vehicle);
  await phone.tapButton('Disable a lost fob');
  await phone.fillField('Reason', 'Lost');
  await phone.tapButton('Disable for good');
  await phone.expectText(
    `${vehicle.keyfob.uid} is disabled, but stations are not yet updated.`,
  );
});

test('a replacement whose disabling loses its reply says that the rider has no working fob', async () => {
  const vehicle = await zone.createVehicle();
  const phone = await openProvisioning(vehicle, 'C0FFEE01');
  await phone.tapButton('Validate');
  await phone.tapButton('Provision');
  await phone.loseNextReply(`/keyfobs/${vehicle.keyfob.uid}`);
  await phone.tapButton('Disable and replace');
  await phone.expectText(/the rider has no working fob/);
});
