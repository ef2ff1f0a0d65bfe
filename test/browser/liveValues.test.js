import { DAY_MS, MINUTE_MS } from '@badlo/domain/durations';
import { setUpPhones } from '../support/browserTest';
import { getMinutesAgo } from '../support/requests';
import { setUpTestServer, TEST_PASSWORD } from '../support/testServer';

const server = setUpTestServer();
const { openApp, openVehicle } = setUpPhones(server);
const POLL_INTERVAL_MS = 15_000;

let zone;
let vehicle;

const stateBalance = (balancePaise, at) =>
  server.sendWalletEvents({
    type: 'wallet.balance',
    riderRef: vehicle.rider.ref,
    balancePaise,
    at,
  });
const buildEntry = values => ({
  type: 'wallet.entry',
  riderRef: vehicle.rider.ref,
  kind: 'top_up',
  ...values,
});

/** Opens the vehicle on a phone whose clock the test can move. */
async function openVehicleWithClock(time = Date.now()) {
  const phone = await openApp({ timezoneId: 'America/Los_Angeles' });
  await phone.page.clock.install({ time });
  await phone.page.reload();
  await phone.submitCredentials(zone.agent.authSubject, TEST_PASSWORD);
  await phone.searchFor(vehicle.registration);
  await phone.expectText('80%');
  return phone;
}

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
});

test('a top-up appears with the next poll', async () => {
  await stateBalance(10_000, getMinutesAgo(1));
  const phone = await openVehicleWithClock();
  await phone.expectText('₹100.00');
  await server.sendWalletEvents(buildEntry({ id: 'TX1', amountPaise: 50_000 }));
  await phone.page.clock.pauseAt(Date.now() + POLL_INTERVAL_MS);
  await phone.expectText('₹600.00');
});

test('nothing is polled while the vehicle is out of view', async () => {
  const phone = await openVehicleWithClock();
  await phone.tapButton('Report Issue');
  await phone.expectText('Submit report');
  const urls = [];
  phone.page.on('request', request => urls.push(request.url()));
  await phone.page.clock.runFor(4 * POLL_INTERVAL_MS);
  expect(urls).toEqual([]);
});

test('when polls fail, the last values stay with their age and turn stale', async () => {
  const phone = await openVehicleWithClock();
  await phone.page.route('**/api/**', route => route.abort());
  await phone.page.clock.fastForward(7.5 * MINUTE_MS);
  for (const text of ['80%', 'Not live. Last updated 7 min ago.', 'stale'])
    await phone.expectText(text);
});

test('a phone whose clock is a year ahead shows the right ages and day', async () => {
  await stateBalance(10_000, getMinutesAgo(2.2));
  const phone = await openVehicleWithClock(Date.now() + 365 * DAY_MS);
  await phone.expectText('2 min ago');
  expect(await phone.readScreen()).not.toContain('stale');

  await server.sendWalletEvents(buildEntry({ id: 'TX2', amountPaise: 100 }));
  await phone.tapButton('Wallet');
  await phone.page.getByRole('heading', { name: 'Today' }).waitFor();
});

test.each([
  [4, false],
  [5.2, true],
])(
  'a wallet whose billing has been silent for %d minutes is stale: %s',
  async (minuteCount, expected) => {
    await stateBalance(10_000, getMinutesAgo(minuteCount));
    const phone = await openVehicle(zone.agent, vehicle);
    expect(
      (await phone.getButton('Wallet').innerText()).includes('stale'),
    ).toBe(expected);
  },
);

test('a negative balance is red', async () => {
  await stateBalance(-123_450, new Date());
  const phone = await openVehicle(zone.agent, vehicle);
  expect(
    await phone
      .getText('-₹1,234.50')
      .evaluate(element => getComputedStyle(element).color),
  ).toBe('rgb(176, 13, 5)');
});

test('an unknown balance reads "Unknown", and the app does not claim that all is well', async () => {
  const phone = await openVehicle(zone.agent, vehicle);
  await phone.expectText('Unknown');
  await phone.expectText(
    "Can't tell if this rider can swap: the balance is unknown.",
  );
});

describe('the statement', () => {
  let phone;
  beforeEach(async () => {
    const { ref } = vehicle.rider;
    await stateBalance(0, getMinutesAgo(200));
    const swaps = Array.from({ length: 60 }, (_item, index) =>
      buildEntry({
        id: `${ref}-${index}`,
        kind: 'swap',
        amountPaise: -100,
        at: getMinutesAgo(index + 1),
      }),
    );
    await server.sendWalletEvents(
      buildEntry({
        id: `${ref}-UPI`,
        amountPaise: 77_700,
        at: getMinutesAgo(100),
      }),
      ...swaps,
    );
    phone = await openVehicle(zone.agent, vehicle);
    await phone.tapButton('Wallet');
    await phone.expectText('Balance ₹717.00');
  });

  test('loads the next page when scrolled', async () => {
    await phone.scrollToText('Balance ₹777.00');
    await phone.expectText(`Ref ${vehicle.rider.ref}-UPI`);
  });

  test('filters by kind', async () => {
    await phone.chooseOption('Top-up');
    await phone.expectText('Balance ₹777.00');
    await phone.expectNoText('Balance ₹717.00');
  });

  test('shows its cached first page after an offline restart', async () => {
    await phone.context.setOffline(true);
    await phone.restartApp();
    await phone.tapButton(vehicle.registration);
    await phone.tapButton('Wallet');
    await phone.expectText('Balance ₹717.00');
  });
});
