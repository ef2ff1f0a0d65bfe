/** Compares a Map of expected values with `{ key, value }` rows. */
function listDifferences(label, expectedValues, rows) {
  const storedValues = new Map(rows.map(({ key, value }) => [key, value]));
  return [...expectedValues]
    .filter(([key, expected]) => storedValues.get(key) !== expected)
    .map(
      ([key, expected]) =>
        `${label} of ${key} is ${storedValues.get(key)}, expected ${expected}`,
    );
}

export async function checkWallets({ queryRows, billingFeed }) {
  return [
    ...listDifferences(
      'balance',
      billingFeed.balancesByRiderRef,
      await queryRows(
        'SELECT ref AS key, wallet_balance_paise::integer AS value FROM riders',
      ),
    ),
    ...listDifferences(
      'ledger total',
      billingFeed.balancesByRiderRef,
      await queryRows(
        'SELECT rider_ref AS key, sum(amount_paise)::integer AS value FROM wallet_entries GROUP BY rider_ref',
      ),
    ),
  ];
}

export async function checkBatteryEvents({ queryRows, batteryFeed }) {
  const listValues = column =>
    queryRows(`SELECT serial AS key, ${column} AS value FROM batteries`);
  return [
    ...listDifferences(
      'charge',
      batteryFeed.chargesBySerial,
      await listValues('soc_percent'),
    ),
    ...listDifferences(
      'status',
      batteryFeed.statusesBySerial,
      await listValues('status'),
    ),
  ];
}

/** Replays issues and removals over the seeded fleet. */
export async function checkBatteryPositions({ queryRows, fleet }) {
  const moves = await queryRows(
    `SELECT target_id AS serial, vehicle_id AS "vehicleId", created_at FROM commands WHERE type = 'issue' AND applied
     UNION ALL SELECT serial, NULL, created_at FROM battery_removals
     ORDER BY created_at`,
  );
  const positions = [
    ...fleet.vehicles.flatMap(({ batteries }) => batteries),
    ...moves,
  ];
  return listDifferences(
    'vehicle',
    new Map(positions.map(({ serial, vehicleId }) => [serial, vehicleId])),
    await queryRows('SELECT serial AS key, vehicle_id AS value FROM batteries'),
  );
}
