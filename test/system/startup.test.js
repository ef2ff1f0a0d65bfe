import { join } from 'node:path';
import { getDatabaseUrl, runSql } from '../../dev/postgres';
import { startBuiltServer } from '../support/builtServer';
import { createDatabase } from '../support/databases';
import { setUpOccupiedPort } from '../support/ports';
import { runScript } from '../support/shell';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const occupied = setUpOccupiedPort();

/** Resolves to the stderr of a server that failed to start, or to null if it started. */
function readStartupError(settings) {
  return startBuiltServer({ ...server.environment, ...settings }).then(
    builtServer => builtServer.stop().then(() => null),
    error => error.message,
  );
}

test('npm start exits with 1 and one line when a setting is missing', async () => {
  const environment = { ...server.environment, TOKEN_SECRET: '' };
  await expect(
    runScript('npm start --silent', { environment }),
  ).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: 'TOKEN_SECRET is not set.\n',
  });
});

test.each([
  ['PORT', /^HOST or PORT is not usable: .*EADDRINUSE.*$/],
  [
    'METRICS_PORT',
    /^METRICS_HOST or METRICS_PORT is not usable: .*EADDRINUSE.*$/,
  ],
])('a %s that is in use stops start-up', async (name, expectedLine) => {
  expect(await readStartupError({ [name]: occupied.port })).toMatch(
    expectedLine,
  );
});

test('a PHOTO_DIR that cannot be created stops start-up', async () => {
  expect(
    await readStartupError({ PHOTO_DIR: join(__filename, 'photos') }),
  ).toMatch(/^PHOTO_DIR is not usable: .*$/);
});

test('an unknown database stops start-up', async () => {
  expect(
    await readStartupError({
      DATABASE_URL: getDatabaseUrl('badlo_test_absent'),
    }),
  ).toMatch(/^DATABASE_URL is not usable: .*badlo_test_absent.*$/);
});

test('a pending migration stops start-up', async () => {
  const database = await createDatabase();
  await runSql(
    database.url,
    `UPDATE pgmigrations SET name = 'other' WHERE id = 1`,
  );
  expect(
    await readStartupError({ DATABASE_URL: database.url }).finally(
      database.drop,
    ),
  ).toMatch(/^DATABASE_URL is not usable: .*npm run admin -- migrate.*$/);
});

test('with the database unreachable, the server starts and is not ready', async () => {
  const builtServer = await startBuiltServer({
    ...server.environment,
    DATABASE_URL: `postgres://badlo@127.0.0.1:${occupied.port}/badlo`,
  });
  const response = await fetch(`${builtServer.url}/ready`).finally(
    builtServer.stop,
  );
  expect(response.status).toBe(503);
});
