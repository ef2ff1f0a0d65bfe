import { StaffService } from '../../backend/src/staff/staff.service';
import { setUpPhones } from '../support/browserTest';
import { setUpTestServer, TEST_PASSWORD } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();
const { openApp, openHome } = setUpPhones(server);

let zone;

beforeEach(async () => {
  zone = await server.createStaffedZone();
});

test('check 1: a person absent from the staff table sees "Not authorised", and no data loads', async () => {
  const phone = await openApp();
  const apiPaths = [];
  phone.page.on('request', request =>
    apiPaths.push(...(request.url().match(/\/api\/.*/) ?? [])),
  );
  await phone.submitCredentials('stranger@badlo.example', TEST_PASSWORD);
  await phone.expectText('Not authorised');
  expect(apiPaths).toEqual(['/api/auth/sign-in']);
});

test('a new agent sets a password from a mailed code and lands on Home', async () => {
  const staff = await server.createStaff({ zoneId: zone.id });
  const phone = await openApp();
  await phone.tapButton('Set or reset password');
  await phone.fillField('Work e-mail', staff.authSubject);
  await phone.tapButton('Send code');
  const { text } = await waitUntil(() => server.mailbox.messages.pop());
  await phone.fillField('8-digit code', text.match(/\d{8}/)[0]);
  await phone.fillField('New password', TEST_PASSWORD);
  await phone.tapButton('Save and sign in');
  await phone.expectText(staff.name);
});

test('a deactivated agent is signed out on the next request', async () => {
  const phone = await openHome(zone.agent);
  await phone.expectText('0');
  await server.app.get(StaffService).setActive(zone.agent.authSubject, false);
  await phone.searchFor('1234');
  await phone.expectText('You have been signed out. Sign in again.');
});

test('the chosen language survives a restart', async () => {
  const phone = await openHome(zone.agent);
  await phone.tapButton('हिन्दी');
  await phone.expectText('मेरी शिकायतें');
  await phone.page.reload();
  await phone.expectText('मेरी शिकायतें');
});
