import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

// The log itself, its seals, and counters that are not records.
const UNAUDITED_TABLES = [
  'audit_entries',
  'audit_seals',
  'rate_limit_counters',
];

function listTables() {
  return server.database.queryRows(`
    SELECT tablename AS name, ARRAY(
      SELECT event_manipulation::text FROM information_schema.triggers
      WHERE event_object_table = tablename AND action_statement LIKE '%write_audit_entry%' ORDER BY 1
    ) AS "auditedEvents"
    FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'pgmigrations' ORDER BY 1`);
}

test('every table of records audits inserts and updates', async () => {
  const unaudited = (await listTables()).filter(
    table => table.auditedEvents.join() !== 'INSERT,UPDATE',
  );
  expect(unaudited.map(table => table.name)).toEqual(UNAUDITED_TABLES);
});

test.each(['DELETE FROM %s', 'TRUNCATE %s CASCADE'])(
  'every table refuses %s',
  async statement => {
    const tables = await listTables();
    expect(tables.length).toBeGreaterThan(20);
    for (const { name } of tables) {
      await expect(
        server.database.queryRows(statement.replace('%s', name)),
      ).rejects.toThrow(`is not allowed on table ${name}`);
    }
  },
);

test.each([
  ['audit_entries', 'at'],
  ['audit_seals', 'sealed_at'],
  ['issue_notes', 'created_at'],
  ['wallet_entries', 'at'],
  ['wallet_balances', 'at'],
  ['wallet_checkpoints', 'at'],
])('%s refuses UPDATE', async (table, column) => {
  await expect(
    server.database.queryRows(`UPDATE ${table} SET ${column} = now()`),
  ).rejects.toThrow('UPDATE is not allowed');
});

test('a write made directly in SQL is audited with the changed columns', async () => {
  const rider = await server.createRider({ name: 'Before' });
  await server.database.queryRows(
    `UPDATE riders SET name = 'After' WHERE id = $1`,
    [rider.id],
  );

  const entry = await server.database.queryRow(
    `SELECT source, before, after FROM audit_entries WHERE action = 'rider.update'`,
  );
  expect(entry).toEqual({
    source: 'system',
    before: { name: 'Before' },
    after: { name: 'After' },
  });
});

describe('constraints', () => {
  let vehicle;
  beforeAll(async () => {
    vehicle = await server.createVehicle({
      zoneId: (await server.createZone()).id,
      slotCount: 1,
      charges: [50],
    });
  });

  test.each([
    [1, 'slot_taken'],
    [2, 'slot_unknown'],
  ])(
    'a battery in slot %i of a full one-slot vehicle gives %s',
    async (slot, code) => {
      await expect(
        server.createBattery({
          status: 'in_vehicle',
          vehicleId: vehicle.id,
          slot,
        }),
      ).rejects.toMatchObject({ code });
    },
  );

  test('a rider cannot have two active keyfobs', async () => {
    await expect(
      server.createKeyfob({ status: 'active', riderId: vehicle.riderId }),
    ).rejects.toMatchObject({ code: 'rider_has_keyfob' });
  });
});
