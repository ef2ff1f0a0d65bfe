import { randomInt } from 'node:crypto';
import { addDays, getIndianDayStart, toIndianDay } from '@badlo/domain/days';
import { HOUR_MS, MINUTE_MS } from '@badlo/domain/durations';
import {
  INDEBTED_RIDER_REF,
  UNBILLED_RIDER_REF,
  UNEXPLAINED_RIDER_REF,
} from '../sample/scenarios';

const HISTORY_DAY_COUNT = 30;
const SWAP_HOURS = [9, 14, 18];
const SWAP_PRICE_PAISE = 8500;
const TOP_UP_BELOW_PAISE = 15_000;
const STATIONS = [
  'Lajpat Nagar',
  'Okhla Phase 2',
  'Saket Metro',
  'Nehru Place',
  'Kalkaji Mandir',
];

function buildEntry(riderRef, atMs, kind, amountPaise, note) {
  return {
    type: 'wallet.entry',
    id: `TX${randomInt(1e9, 1e10)}`,
    riderRef,
    kind,
    amountPaise,
    note,
    at: new Date(atMs),
  };
}

/** A rider pays for a swap, or tops up when the balance is low. */
function buildNextEntry(riderRef, balancePaise, atMs) {
  if (balancePaise < TOP_UP_BELOW_PAISE)
    return buildEntry(
      riderRef,
      atMs,
      'top_up',
      randomInt(2, 4) * 50_000,
      'UPI',
    );
  return buildEntry(
    riderRef,
    atMs,
    'swap',
    -SWAP_PRICE_PAISE,
    STATIONS[randomInt(STATIONS.length)],
  );
}

function buildRiderHistory(riderRef) {
  const events = [];
  let balancePaise = randomInt(20, 90) * 1000;
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const dayStart = getIndianDayStart(
      addDays(toIndianDay(Date.now()), -daysAgo),
    );
    if (riderRef === UNEXPLAINED_RIDER_REF && daysAgo === 1)
      balancePaise -= 4000;
    events.push({
      type: 'wallet.balance',
      riderRef,
      balancePaise,
      at: dayStart,
    });

    const times = SWAP_HOURS.map(
      hour => dayStart.getTime() + hour * HOUR_MS + randomInt(120) * MINUTE_MS,
    );
    for (const atMs of times.filter(time => time < Date.now())) {
      const entry = buildNextEntry(riderRef, balancePaise, atMs);
      balancePaise += entry.amountPaise;
      events.push(entry);
    }
  }
  if (riderRef === INDEBTED_RIDER_REF) {
    events.push(
      buildEntry(
        riderRef,
        Date.now(),
        'penalty',
        -balancePaise - 123_450,
        'Damaged connector',
      ),
    );
  }
  return events;
}

export async function buildWalletHistory(database) {
  const riders = await database.queryRows(
    'SELECT ref FROM riders WHERE ref <> $1',
    [UNBILLED_RIDER_REF],
  );
  return riders.flatMap(({ ref }) => buildRiderHistory(ref));
}

/** One random rider's next entry, and a checkpoint. */
export async function buildNextWalletEvents(database) {
  const { ref, balancePaise } = await database.queryRow(
    'SELECT ref, wallet_balance_paise AS "balancePaise" FROM riders WHERE wallet_balance_paise >= 0 ORDER BY random() LIMIT 1',
  );
  return [
    buildNextEntry(ref, balancePaise, Date.now()),
    { type: 'wallet.checkpoint', at: new Date() },
  ];
}
