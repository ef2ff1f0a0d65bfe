import { setUpPhones } from '../support/browserTest';
import { buildUnlock, completeCommand } from '../support/requests';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const { openVehicle } = setUpPhones(server);

let zone;

const getBattery = async ({ serial }) =>
  (await zone.agent.get(`/batteries/${serial}`)).body;

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

test('check 5: a battery at 12% cannot be issued, and a low-charge warning says why', async () => {
  const battery = await server.createBattery({ socPercent: 12 });
  const phone = await openVehicle(
    zone.agent,
    await zone.createVehicle({ charges: [80] }),
  );
  await phone.tapButton('Issue Battery');
  await phone.tapButton('Scan');
  await phone.showCode(battery.serial);
  await phone.expectText(
    'Low charge: 12%. A battery needs at least 20% to be issued.',
  );
  expect(await phone.getButton('Issue into slot 2').count()).toBe(0);
});

test('a typed battery is issued to a blocked vehicle after a warning', async () => {
  const battery = await server.createBattery();
  const vehicle = await zone.createVehicle({
    charges: [80],
    status: 'blocked',
  });
  const phone = await openVehicle(zone.agent, vehicle);
  await phone.tapButton('Issue Battery');
  await phone.expectText(/cannot be unlocked again/);
  await phone.fillField('Battery serial', battery.serial.toLowerCase());
  await phone.tapButton('Check battery');
  await phone.tapButton('Issue into slot 2');
  await phone.expectToast(`${battery.serial} issued into slot 2`);
  expect(await getBattery(battery)).toMatchObject({
    vehicleId: vehicle.id,
    slot: 2,
  });
});

test('a whole exchange takes one scan and four taps', async () => {
  const battery = await server.createBattery({ socPercent: 97 });
  const vehicle = await zone.createVehicle({ charges: [80, 4] });
  const phone = await openVehicle(zone.agent, vehicle);
  await phone.tapButton('Exchange Battery');
  await phone.showCode(battery.serial);
  await phone.tapButton('Unlock slot 2');
  await phone.tapButton('Old battery is out');
  await phone.tapButton('Issue into slot 2');

  await phone.expectToast(`${battery.serial} issued into slot 2`);
  await phone.getButton('Slot 2').getByText('97%').waitFor();
  expect((await getBattery(vehicle.batteries[1])).status).toBe('in_transit');
});

test("an exchange that a colleague began resumes at the vehicle's real step", async () => {
  const battery = await server.createBattery();
  const vehicle = await zone.createVehicle();
  await completeCommand(zone.supervisor, buildUnlock(vehicle));
  const phone = await openVehicle(zone.agent, vehicle);
  await phone.tapButton('Exchange Battery');
  await phone.showCode(battery.serial);
  await phone.tapButton('Out, and faulty');
  await phone.expectText('Issue into slot 1');
  expect((await getBattery(vehicle.batteries[0])).status).toBe('faulty');
});

test('an exchange does not unlock until the replacement is good', async () => {
  const battery = await server.createBattery({ status: 'faulty' });
  const phone = await openVehicle(zone.agent, await zone.createVehicle());
  await phone.tapButton('Exchange Battery');
  await phone.showCode(battery.serial);
  await phone.expectText('This battery is marked faulty. Use another one.');
  expect(await phone.readScreen()).not.toContain('Unlock slot');
});

test('a supervisor removes a jammed battery only with a reason', async () => {
  const vehicle = await zone.createVehicle({ charges: [50] });
  const phone = await openVehicle(zone.supervisor, vehicle);
  await phone.tapButton('Remove Battery');
  await phone.tapButton('Record removal');
  await phone.expectText('Reason is required.');
  await phone.fillField('Reason', 'Jammed');
  await phone.tapButton('Record removal');
  await phone.expectText('Slot 1 is empty');
});

test('a removal whose reply is lost still finishes', async () => {
  const vehicle = await zone.createVehicle();
  await completeCommand(zone.agent, buildUnlock(vehicle));
  const phone = await openVehicle(zone.agent, vehicle);
  await phone.tapButton('Remove Battery');
  await phone.loseNextReply('/batteries/*/removal');
  await phone.tapButton('Record removal');
  await phone.expectToast(`${vehicle.batteries[0].serial} removed`);
});
