import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { toUnavailableProblem } from './databaseErrors';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../../database/migrations');
const MIGRATIONS_TABLE = 'pgmigrations';
const CONNECT_TIMEOUT_MS = 5000;

async function useClient(databaseSettings, work) {
  const client = new Client({
    ...databaseSettings,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A lost connection also rejects the current query, which reports it.
  client.on('error', () => {});
  await client.connect().catch(error => {
    throw toUnavailableProblem(error);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations in one transaction and resolves to their names. */
export function migrateDatabase(databaseSettings) {
  return useClient(databaseSettings, async client => {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: MIGRATIONS_TABLE,
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  });
}

async function listAppliedMigrations(client) {
  const table = await client.query('SELECT to_regclass($1) AS name', [
    MIGRATIONS_TABLE,
  ]);
  if (table.rows[0].name === null) return [];
  const { rows } = await client.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map(row => row.name);
}

export async function listPendingMigrations(databaseSettings) {
  const appliedNames = await useClient(databaseSettings, listAppliedMigrations);
  return (await readdir(MIGRATIONS_DIRECTORY))
    .map(fileName => basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
}
