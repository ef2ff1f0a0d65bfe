import { setUpPhones } from '../support/browserTest';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const { openHome, openVehicle } = setUpPhones(server);
const COMMAND_OUTCOME_TIMEOUT_MS = 60_000;

let zone;
let vehicle;
let phone;

const listCommands = () =>
  server.database.queryRows('SELECT * FROM commands WHERE vehicle_id = $1', [
    vehicle.id,
  ]);
const getLockState = async () =>
  (await zone.agent.get(`/vehicles/${vehicle.id}`)).body.batteries[0].lockState;

async function confirmUnlock() {
  await phone.tapButton('Unlock Battery');
  await phone.chooseOption('Slot 1');
  await phone.pickValue('Reason', 'Swap');
  await phone.tapButton('Unlock');
  await phone.page.getByRole('dialog').getByText(vehicle.rider.name).waitFor();
  await phone.tapButton('Yes, unlock');
}

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
  phone = await openVehicle(zone.agent, vehicle);
});

test('check 3: an acknowledged unlock shows a toast, unlocks the battery and writes one audit entry', async () => {
  await confirmUnlock();
  await phone.expectToast('Slot 1 unlocked');
  await phone.expectText('Unlocked');

  expect(await getLockState()).toBe('unlocked');
  expect(
    await phone.page.evaluate(
      () => performance.getEntriesByName('haptic-success').length,
    ),
  ).toBe(1);
  const entries = await server.database.queryRows(
    `SELECT actor_id, lat FROM audit_entries WHERE action = 'battery.unlock' AND vehicle_id = $1`,
    [vehicle.id],
  );
  expect(entries).toEqual([
    { actor_id: zone.agent.id, lat: expect.any(Number) },
  ]);

  const supervisorPhone = await openHome(zone.supervisor);
  await supervisorPhone.tapButton('Audit Log');
  await supervisorPhone.expectText('Confirmed');
  expect(
    await supervisorPhone.page.getByText(vehicle.registration).count(),
  ).toBe(1);
});

test('check 4: an unanswered unlock times out after 30 s, shows an error and leaves the battery locked', async () => {
  server.batteryBackend.mode = 'never';
  await confirmUnlock();
  await phone.expectText('Unlocking…');
  await phone.expectText(
    /^No answer within 30 seconds. The battery stays locked./,
    COMMAND_OUTCOME_TIMEOUT_MS,
  );

  const [command] = await listCommands();
  expect([command.state, command.expires_at - command.created_at]).toEqual([
    'timed_out',
    30_000,
  ]);
  expect(await getLockState()).toBe('locked');
});

test('a refused unlock offers a prefilled report in one tap', async () => {
  server.batteryBackend.mode = 'refuse';
  await confirmUnlock();
  await phone.tapButton('Report this');
  expect(await phone.getField('Category').inputValue()).toBe('battery_stuck');
  expect(await phone.getField('Description').inputValue()).toBe(
    `Unlock ${vehicle.batteries[0].serial}: The battery system refused (latch jammed).`,
  );
});

test('an unlock whose reply is lost succeeds as one command', async () => {
  await phone.loseNextReply('/commands');
  await confirmUnlock();
  await phone.expectToast('Slot 1 unlocked');
  expect(await listCommands()).toHaveLength(1);
});

test('an unlock is not sent when signal returns after 30 s', async () => {
  await phone.page.clock.install();
  await phone.page.route('**/api/**', route => route.abort());
  await confirmUnlock();
  await phone.expectText(/the outcome is not known yet/);
  await phone.page.clock.fastForward(40_000);
  await phone.page.unrouteAll();

  await phone.expectText(/^The request never reached the server/);
  expect(await listCommands()).toEqual([]);
});

test.each(['Unlock Battery', 'Issue Battery', 'Provision Keyfob'])(
  'offline, %s is disabled with "Needs connection"',
  async action => {
    await phone.context.setOffline(true);
    await phone.getButton(action).getByText('Needs connection').waitFor();
    expect(await phone.getButton(action).isDisabled()).toBe(true);
  },
);
