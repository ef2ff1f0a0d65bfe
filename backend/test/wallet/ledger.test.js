import { randomUUID } from 'node:crypto';
import { getMinutesAgo } from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const DAY_MINUTES = 24 * 60;

let zone;
let vehicle;

const buildBalance = (balancePaise, at) => ({
  type: 'wallet.balance',
  riderRef: vehicle.rider.ref,
  balancePaise,
  at,
});
const buildEntry = (amountPaise, at) => ({
  type: 'wallet.entry',
  id: randomUUID(),
  riderRef: vehicle.rider.ref,
  kind: amountPaise > 0 ? 'top_up' : 'swap',
  amountPaise,
  at,
});
const getResource = async (path = '') =>
  (await zone.agent.get(`/vehicles/${vehicle.id}${path}`)).body;
const getWallet = async () => (await getResource()).wallet;

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

beforeEach(async () => {
  vehicle = await zone.createVehicle();
});

test('the balance is unknown until one is stated', async () => {
  await server.sendWalletEvents(buildEntry(500, getMinutesAgo(1)));
  expect(await getWallet()).toEqual({ balancePaise: null, updatedAt: null });
});

test('a repeated entry counts once', async () => {
  const entry = buildEntry(500, getMinutesAgo(1));
  expect(
    await server.sendWalletEvents(
      buildBalance(100, getMinutesAgo(2)),
      entry,
      entry,
    ),
  ).toEqual({ accepted: 3, rejected: [] });
  await server.sendWalletEvents(entry);
  expect((await getWallet()).balancePaise).toBe(600);
});

test('a known entry id with another amount is rejected', async () => {
  const entry = buildEntry(500, getMinutesAgo(1));
  expect(
    (await server.sendWalletEvents(entry, { ...entry, amountPaise: 501 }))
      .rejected,
  ).toMatchObject([{ index: 1, code: 'wallet_entry_conflict' }]);
});

test('concurrent batches of several transactions each count every entry', async () => {
  const buildBatch = () =>
    Array.from({ length: 600 }, () => buildEntry(1, getMinutesAgo(1)));
  await server.sendWalletEvents(buildBalance(0, getMinutesAgo(2)));
  await Promise.all([
    server.sendWalletEvents(...buildBatch()),
    server.sendWalletEvents(...buildBatch()),
  ]);
  expect((await getWallet()).balancePaise).toBe(1200);
});

test('another balance at the same time is rejected', async () => {
  const at = getMinutesAgo(1);
  await server.sendWalletEvents(buildBalance(100, at));
  expect(
    (await server.sendWalletEvents(buildBalance(200, at))).rejected,
  ).toMatchObject([{ code: 'wallet_balance_conflict' }]);
});

test('a fraction of a paisa is rejected, and so is the checkpoint in its batch', async () => {
  const { rejected } = await server.sendWalletEvents(
    { type: 'wallet.checkpoint' },
    buildEntry(0.5, getMinutesAgo(1)),
  );
  expect(rejected.map(({ code }) => code)).toEqual([
    'wallet_checkpoint_incomplete',
    'field_not_integer',
  ]);
});

test("a checkpoint renews an idle wallet's age", async () => {
  const checkpointAt = getMinutesAgo(1);
  await server.sendWalletEvents(buildBalance(100, getMinutesAgo(600)), {
    type: 'wallet.checkpoint',
    at: checkpointAt,
  });
  expect(new Date((await getWallet()).updatedAt)).toEqual(checkpointAt);
});

test('a battery key cannot change a wallet', async () => {
  expect(
    (await server.sendBatteryEvents(buildBalance(100, getMinutesAgo(1))))
      .rejected,
  ).toMatchObject([{ code: 'event_type_not_allowed' }]);
  expect((await getWallet()).balancePaise).toBeNull();
});

test('an unexplained line disappears when the missing entry arrives', async () => {
  await server.sendWalletEvents(
    buildBalance(1000, getMinutesAgo(30)),
    buildBalance(700, getMinutesAgo(10)),
  );
  expect((await getResource('/statement')).items).toMatchObject([
    { kind: 'unexplained', amountPaise: -300, balanceAfterPaise: 700 },
  ]);

  await server.sendWalletEvents({
    ...buildEntry(-300, getMinutesAgo(20)),
    note: 'Okhla',
  });
  expect((await getResource('/statement')).items).toMatchObject([
    { kind: 'swap', amountPaise: -300, balanceAfterPaise: 700, note: 'Okhla' },
  ]);
});

test('the summary covers the last 30 Indian days', async () => {
  await server.sendWalletEvents(
    buildBalance(1000, getMinutesAgo(50 * DAY_MINUTES)),
    buildEntry(9000, getMinutesAgo(40 * DAY_MINUTES)),
    buildEntry(500, getMinutesAgo(2 * DAY_MINUTES)),
    buildEntry(-200, getMinutesAgo(DAY_MINUTES)),
  );
  const { dailyBalances, ...summary } = await getResource('/wallet');
  expect(summary).toMatchObject({
    balancePaise: 10_300,
    moneyInPaise: 500,
    moneyOutPaise: -200,
    lastTopUp: { amountPaise: 500 },
  });
  expect(dailyBalances.map(day => day.balancePaise)).toEqual([
    ...Array(27).fill(10_000),
    10_500,
    10_300,
    10_300,
  ]);
});

test.each(['/wallet', '/statement'])(
  '%s is refused for a rider who no longer has the vehicle',
  async path => {
    expect((await getResource(`${path}?riderId=${randomUUID()}`)).code).toBe(
      'vehicle_rider_changed',
    );
  },
);
