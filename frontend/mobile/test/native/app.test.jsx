import { addDays, toIndianDay } from '@badlo/domain/days';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setUpTestServer } from '../../../../test/support/testServer';
import {
  expectText,
  fillField,
  openApp,
  openVehicle,
  pickValue,
  scanCode,
  signIn,
  tapButton,
} from './appDriver';

const server = setUpTestServer();
let zone;
let vehicle;
let device;

const fetchVehicle = async () =>
  (await zone.supervisor.get(`/vehicles/${vehicle.id}`)).body;

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle({ charges: [80] });
  device = openApp(server);
});

describe('from Sign-in', () => {
  test('Set or reset password opens', async () => {
    await tapButton('Set or reset password');
    await expectText('Send code');
  });

  test('the language changes to Hindi', async () => {
    await tapButton('हिन्दी');
    await expectText('बदलो');
  });
});

describe('from Home', () => {
  beforeEach(() => signIn(zone.supervisor));

  test('a scanned battery opens its vehicle', async () => {
    await tapButton('Scan');
    await scanCode(vehicle.batteries[0].serial);
    await expectText('Unlock Battery');
    await expectText(vehicle.rider.name);
  });

  test('a blocked camera offers the system settings', async () => {
    device.camera.requestPermission = async () => 'blocked';
    await tapButton('Scan');
    await tapButton('Allow in settings');
    expect(device.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('an audit entry opens from the log', async () => {
    await tapButton('Audit Log');
    await tapButton(`${zone.agent.name} signed in`);
    await expectText('Audit entry');
  });
});

describe('from Vehicle Detail', () => {
  beforeEach(async () => {
    await signIn(zone.supervisor);
    await openVehicle(vehicle);
  });

  test('a confirmed unlock ends with a haptic, a toast and an unlocked slot', async () => {
    await tapButton('Unlock Battery');
    await tapButton('Unlock');
    await tapButton('Yes, unlock');
    await expectText('Slot 1 unlocked');
    await expectText('Unlocked');
    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('a scanned battery is issued into the empty slot', async () => {
    const { serial } = await server.createBattery();
    await tapButton('Issue Battery');
    await tapButton('Scan the battery');
    await scanCode(serial);
    await tapButton('Issue into slot 2');
    await expectText(`${serial} issued into slot 2`);
  });

  test('an exchange shows the scanned replacement', async () => {
    const { serial } = await server.createBattery();
    await tapButton('Exchange Battery');
    await scanCode(serial);
    await expectText('New battery');
  });

  test('a picked redeployment date is saved', async () => {
    const day = addDays(toIndianDay(Date.now()), 3);
    await tapButton('Set Redeployment Date');
    await tapButton(/^Redeployment date:/);
    fireEvent(screen.getByTestId('date-picker'), 'select', day);
    await tapButton('Save date');
    await expectText(/^Redeployment set for/);
    expect((await fetchVehicle()).redeploymentDate).toBe(day);
  });

  test.each([
    ['Slot 1', 'Fitted in slot 1 of a vehicle.'],
    ['Wallet', 'Money in, last 30 days'],
    ['Remove Battery', 'Record removal'],
    ['Provision Keyfob', 'Validate'],
    ['Disable a lost fob', 'Disable for good'],
    ['Change Status', 'Save status'],
  ])('"%s" opens the screen with "%s"', async (buttonName, expectedText) => {
    await tapButton(buttonName);
    await expectText(expectedText);
  });

  describe('Report Issue', () => {
    const description = 'The latch is bent';

    beforeEach(async () => {
      await tapButton('Report Issue');
      await pickValue('Category', 'battery_stuck');
      await fillField('Description', description);
    });

    test('a submitted report opens from My Issues', async () => {
      await tapButton('Submit report');
      await expectText('Unlock Battery');
      await tapButton('Back');
      await tapButton('My Issues');
      await tapButton('Battery stuck');
      await expectText('Start work');
      await expectText(description);
    });

    test('an offline report waits in the outbox', async () => {
      await act(() => device.setOnline(false));
      await tapButton('Submit report');
      await expectText('Unlock Battery');
      await tapButton(/1 waiting to send/);
      await expectText('Outbox');
      await expectText(description);
    });

    test('an attached photo opens in the viewer', async () => {
      await tapButton('Camera');
      await tapButton('Photo 1');
      expect(
        await screen.findByRole('heading', { name: 'Photo 1' }),
      ).toBeOnTheScreen();
    });
  });
});
