import { pino } from 'pino';
import { runSql } from '../../../dev/postgres';
import { startTcpProxy } from '../../../test/faults/services/tcpProxy';
import { createDatabase } from '../../../test/support/databases';
import { waitUntil } from '../../../test/support/waitUntil';
import { SYSTEM_AUDIT_CONTEXT } from '../../src/database/auditContext';
import { Database } from '../../src/database/database';

const UNAVAILABLE = { status: 503, code: 'database_unavailable' };
const TRY_LOCK = 'SELECT pg_try_advisory_xact_lock(1) AS "isAcquired"';

let testDatabase;
let proxy;
let database;

beforeEach(async () => {
  testDatabase = await createDatabase();
  proxy = await startTcpProxy(testDatabase.url);
  database = new Database(
    { database: { connectionString: proxy.url } },
    pino({ level: 'silent' }),
  );
  await database.queryRow('SELECT 1');
});

afterEach(async () => {
  proxy.close();
  await database.close();
  await testDatabase.drop();
});

test('a connection that goes silent fails one query and is replaced', async () => {
  proxy.silenceConnections();
  await expect(database.queryRow('SELECT 1')).rejects.toMatchObject(
    UNAVAILABLE,
  );
  expect(await database.queryRow('SELECT 1 AS one')).toEqual({ one: 1 });
});

test('a transaction whose connection goes silent loses its locks', async () => {
  await expect(
    database.runTransaction(SYSTEM_AUDIT_CONTEXT, async transaction => {
      await transaction.queryRow(TRY_LOCK);
      proxy.silenceConnections();
    }),
  ).rejects.toMatchObject(UNAVAILABLE);

  const acquireLock = async () =>
    (await runSql(testDatabase.url, TRY_LOCK))[0].isAcquired;
  await expect(waitUntil(acquireLock)).resolves.toBe(true);
});

test('a connection cut between two statements rolls their transaction back', async () => {
  await expect(
    database.runTransaction(SYSTEM_AUDIT_CONTEXT, async transaction => {
      await transaction.queryRow(`INSERT INTO zones (name) VALUES ('North')`);
      proxy.cutConnections();
    }),
  ).rejects.toMatchObject(UNAVAILABLE);
  expect(await database.queryRows('SELECT name FROM zones')).toEqual([]);
});

test.each([
  [
    'a refused row',
    'INSERT INTO staff (password_hash) VALUES ($1)',
    'secret-hash',
  ],
  ['a JSON parameter', 'SELECT $1::jsonb', '["secret-hash", !]'],
])(
  'the logged form of an error does not quote %s',
  async (_description, text, value) => {
    const error = await database
      .queryRow(text, [value])
      .catch(pino.stdSerializers.err);
    expect(error.type).toBe('DatabaseError');
    expect(JSON.stringify(error)).not.toContain('secret-hash');
  },
);
