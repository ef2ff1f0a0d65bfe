import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { runSql } from '../../../dev/postgres';
import {
  REPOSITORY_DIRECTORY,
  runAdmin,
} from '../../../test/support/builtServer';
import { createDatabase } from '../../../test/support/databases';

const MIGRATION_COUNT = readdirSync(
  join(REPOSITORY_DIRECTORY, 'database/migrations'),
).length;

let database;

beforeEach(async () => {
  database = await createDatabase({ template: 'template0' });
});
afterEach(() => database.drop());

const runCommand = (...commandArguments) =>
  runAdmin(commandArguments, { DATABASE_URL: database.url });

test('two runs at once both succeed, and apply each migration once', async () => {
  const results = await Promise.all([
    runCommand('migrate'),
    runCommand('migrate'),
  ]);
  expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  expect(
    results
      .map(({ stdout }) => stdout)
      .join('')
      .match(/^Applied /gm),
  ).toHaveLength(MIGRATION_COUNT);
});

test('a failed migration exits with 1 and rolls back the ones before it', async () => {
  await runSql(database.url, 'CREATE TABLE issues ()');
  expect(await runCommand('migrate')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('issues'),
  });
  expect(
    await runSql(database.url, `SELECT to_regclass('zones') AS name`),
  ).toEqual([{ name: null }]);
});

test.each(['key list', 'check'])('%s says to migrate first', async command => {
  const { exitCode, stdout, stderr } = await runCommand(...command.split(' '));
  expect(exitCode).toBe(1);
  expect(stdout + stderr).toContain('npm run admin -- migrate');
});
