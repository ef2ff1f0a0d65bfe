import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, runMaintenanceSql } from '../../dev/postgres';

export async function dropDatabase(name) {
  await runMaintenanceSql(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** Creates a throwaway database. Under Jest it is migrated, unless `template` is 'template0'. */
export async function createDatabase({
  name = `badlo_test_${randomBytes(6).toString('hex')}`,
  template = process.env.TEST_TEMPLATE_DATABASE ?? 'template0',
} = {}) {
  await runMaintenanceSql(
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
