import { Client } from 'pg';
import { readDatabaseSettings } from '../backend/src/config/settings';

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/badlo_dev';

const UNKNOWN_DATABASE = '3D000';

/** Returns the URL of another database on the DATABASE_URL server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function isUnknownDatabaseError(error) {
  return error.cause?.code === UNKNOWN_DATABASE;
}

/** Runs SQL on a connection of its own and resolves to the rows. */
export async function runSql(databaseUrl, text, values) {
  const client = new Client({
    ...readDatabaseSettings({ DATABASE_URL: databaseUrl }),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(cause => {
    throw new Error(
      `Cannot reach PostgreSQL at ${new URL(databaseUrl).host} (${cause.message || cause.code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/database`,
      { cause },
    );
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function runMaintenanceSql(text, values) {
  return runSql(getDatabaseUrl('postgres'), text, values);
}
