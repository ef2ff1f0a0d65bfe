import { setUpPhones } from '../support/browserTest';
import { setUpTestServer, TEST_PASSWORD } from '../support/testServer';

const server = setUpTestServer();
const { openVehicle } = setUpPhones(server);

let vehicle;
let phone;

beforeEach(async () => {
  const zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
  phone = await openVehicle(zone.agent, vehicle);
});

test('a cold start without signal finds a cached vehicle, with its age', async () => {
  await phone.context.setOffline(true);
  await phone.restartApp();
  await phone.searchFor(vehicle.registration.toLowerCase());
  await phone.expectText('80%');
  await phone.expectText('Not live. Last updated just now.');
});

test('offline, a phone suffix lists its one cached match instead of opening it', async () => {
  await phone.context.setOffline(true);
  await phone.tapButton('Back');
  await phone.searchFor(vehicle.rider.phoneLast4);
  await phone.expectText('1 vehicle matches');
});

test('an agent of another zone who takes over the phone gets "No result" offline', async () => {
  const { agent: outsider } = await server.createStaffedZone();
  await phone.tapButton('Back');
  await phone.tapButton('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await phone.submitCredentials(outsider.authSubject, TEST_PASSWORD);
  await phone.expectText(outsider.name);
  await phone.context.setOffline(true);
  await phone.searchFor(vehicle.registration);
  await phone.expectText('No result');
});
