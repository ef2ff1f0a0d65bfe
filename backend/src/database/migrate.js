import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { toUnavailableProblem } from './databaseErrors';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../../database/migrations');
const MIGRATIONS_TABLE = 'pgmigrations';

async function useClient(databaseSettings, work) {
  const client = new Client(databaseSettings);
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

export async function listPendingMigrations(databaseSettings) {
  const { rows } = await useClient(databaseSettings, client =>
    client.query(`SELECT name FROM ${MIGRATIONS_TABLE}`),
  );
  const names = (await readdir(MIGRATIONS_DIRECTORY)).map(fileName =>
    basename(fileName, '.sql'),
  );
  return names.filter(name => !rows.some(row => row.name === name));
}
