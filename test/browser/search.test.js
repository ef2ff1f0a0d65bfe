import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toBuffer as drawQrCode } from 'qrcode';
import sharp from 'sharp';
import { setUpPhones } from '../support/browserTest';
import { setUpTestServer } from '../support/testServer';

const FRAME_SIZE = 480;

/** Makes Chromium's fake camera play a one-frame video of a battery's QR code. */
async function getChromiumArguments() {
  const qrCode = await drawQrCode(
    'https://id.example.com/01/09520123456788/21/BX77120',
  );
  const luma = await sharp(qrCode)
    .resize(FRAME_SIZE, FRAME_SIZE, { kernel: 'nearest' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const path = join(server.temporaryDirectory, 'camera.y4m');
  await writeFile(path, [header, luma, Buffer.alloc(luma.length / 2, 128)]);
  return [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${path}`,
  ];
}

const server = setUpTestServer();
const { openHome } = setUpPhones(server, { getChromiumArguments });

let zone;

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

test('check 2: searching a registration shows both charges and the wallet balance', async () => {
  const vehicle = await zone.createVehicle({
    registration: 'DL 1ER 0123',
    charges: [80, 15],
  });
  await server.sendWalletEvents({
    type: 'wallet.balance',
    riderRef: vehicle.rider.ref,
    balancePaise: 12345650,
  });
  const phone = await openHome(zone.agent);
  await phone.searchFor('dl-1er-123');
  for (const text of [vehicle.rider.name, '80%', '15%', '₹1,23,456.50'])
    await phone.expectText(text);
});

test('check 10: searching a vehicle in another zone shows "No result"', async () => {
  const vehicle = await server.createVehicle({
    zoneId: (await server.createZone()).id,
  });
  const phone = await openHome(zone.agent);
  await phone.searchFor(vehicle.registration);
  await phone.expectText('No result');
});

test('several matches are listed, and one opens when tapped', async () => {
  await zone.createVehicle({ rider: { phoneLast4: '6789' } });
  const vehicle = await zone.createVehicle({
    rider: { phoneLast4: '6789' },
    charges: [37],
  });
  const phone = await openHome(zone.agent);
  await phone.searchFor('६७८९');
  await phone.expectText('2 vehicles match');
  await phone.tapButton(vehicle.rider.name);
  await phone.expectText('37%');
});

test('the camera reads a real QR code, and shows a battery that is in no vehicle', async () => {
  await server.createBattery({ serial: 'BX77120', socPercent: 91 });
  const phone = await openHome(zone.agent, {
    controls: { camera: 'webcam' },
    permissions: ['camera'],
  });
  await phone.tapButton('Scan');
  for (const text of ['BX77120', '91%', 'At station'])
    await phone.expectText(text);
});

test('with the camera denied, the scanner takes a typed code', async () => {
  const vehicle = await zone.createVehicle();
  const phone = await openHome(zone.agent, { controls: { camera: 'denied' } });
  await phone.tapButton('Scan');
  await phone.fillField(
    'Registration, battery serial or fob UID',
    vehicle.keyfob.uid,
  );
  await phone.tapButton('Continue');
  await phone.expectText(vehicle.rider.name);
});

test('a corrected search wins over the slow one before it', async () => {
  const [mistyped, intended] = [
    await zone.createVehicle(),
    await zone.createVehicle(),
  ];
  const phone = await openHome(zone.agent);
  await phone.page.route('**/search?*', () => {}, { times: 1 });
  await phone.searchFor(mistyped.registration);
  await phone.searchFor(intended.registration);
  await phone.expectText(intended.rider.name);
});
