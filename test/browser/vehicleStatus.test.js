import { addDays, toIndianDay } from '@badlo/domain/days';
import { setUpPhones } from '../support/browserTest';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const { openVehicle } = setUpPhones(server);

let vehicle;
let phone;

async function pickRedeploymentDay(day) {
  await phone.tapButton('Set Redeployment Date');
  await phone.tapButton(/^Redeployment date:/);
  await phone.fillField('Date picker', day);
}

beforeEach(async () => {
  const zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle({
    status: 'in_repair',
    redeploymentDate: '2020-01-01',
  });
  phone = await openVehicle(zone.agent, vehicle, {
    timezoneId: 'America/Los_Angeles',
  });
});

test('check 9: a redeployment date of yesterday is a validation error', async () => {
  await pickRedeploymentDay(addDays(toIndianDay(Date.now()), -1));
  await phone.expectText('The date must be today or later.');
  expect(await phone.getButton('Save date').isDisabled()).toBe(true);
});

test('a later redeployment date replaces an overdue one', async () => {
  await phone.expectText('Overdue');
  await pickRedeploymentDay('2099-03-01');
  await phone.tapButton('Save date');
  await phone.expectToast('Redeployment set for 1 Mar 2099');
  await phone.expectText('1 Mar 2099');
  await phone.expectNoText('Overdue');
});

test('an agent moves a repaired vehicle on, and is not offered blocking', async () => {
  await phone.tapButton('Change Status');
  await phone.fillField('Reason', 'Brakes replaced');
  expect(await phone.page.getByRole('radio').count()).toBe(1);
  await phone.tapButton('Save status');
  await phone.expectText('The vehicle is not redeployed');
});

test('a toast does not cover the next screen that the agent opens', async () => {
  await pickRedeploymentDay('2099-03-01');
  await phone.tapButton('Save date');
  await phone.expectToast('Redeployment set for 1 Mar 2099');
  await phone.tapButton('Change Status');
  await phone.fillField('Reason', 'Brakes replaced');
  expect(await phone.readScreen()).not.toContain('Redeployment set');
});
