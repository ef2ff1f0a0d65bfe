import { escapeIdentifier } from 'pg';
import { readDatabaseSettings } from '../../backend/src/config/settings';
import { migrateDatabase } from '../../backend/src/database/migrate';
import { isUnknownDatabaseError, runMaintenanceSql, runSql } from '../postgres';

// A comment on the zones table marks a database as the sample's.
const LOADING_MARK = 'Badlo sample data, loading';
const LOADED_MARK = 'Badlo sample data';

async function createDatabaseIfAbsent(databaseUrl) {
  try {
    await runSql(databaseUrl, 'SELECT');
  } catch (error) {
    if (!isUnknownDatabaseError(error)) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceSql(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

async function hasAnyRow(databaseUrl) {
  const tables = await runSql(
    databaseUrl,
    `SELECT relid::regclass AS name FROM pg_stat_user_tables WHERE relname <> 'pgmigrations'`,
  );
  if (tables.length === 0) return false;
  const rows = await runSql(
    databaseUrl,
    `${tables.map(({ name }) => `SELECT FROM ${name}`).join(' UNION ALL ')} LIMIT 1`,
  );
  return rows.length > 0;
}

/** Creates and migrates the database, unless it holds other data. Resolves to whether the sample is loaded. */
export async function prepareSampleDatabase(databaseUrl) {
  await createDatabaseIfAbsent(databaseUrl);
  const [{ mark }] = await runSql(
    databaseUrl,
    `SELECT obj_description(to_regclass('zones'), 'pg_class') AS mark`,
  );
  // The fake battery backend would confirm a real fleet's commands and swallow its notices.
  if (
    ![LOADING_MARK, LOADED_MARK].includes(mark) &&
    (await hasAnyRow(databaseUrl))
  ) {
    throw new Error(
      'The database holds data other than the sample, and was left untouched: set DATABASE_URL to a new or empty one.',
    );
  }
  await migrateDatabase(readDatabaseSettings({ DATABASE_URL: databaseUrl }));
  if (mark !== LOADED_MARK)
    await runSql(databaseUrl, `COMMENT ON TABLE zones IS '${LOADING_MARK}'`);
  return mark === LOADED_MARK;
}

export async function markSampleLoaded(databaseUrl) {
  await runSql(databaseUrl, `COMMENT ON TABLE zones IS '${LOADED_MARK}'`);
}
