import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createApiCaller } from '../../dev/apiCaller';
import { runSql } from '../../dev/postgres';
import { REPOSITORY_DIRECTORY } from '../support/builtServer';
import { createDatabase } from '../support/databases';
import { findFreePort, setUpOccupiedPort } from '../support/ports';
import { waitUntil } from '../support/waitUntil';

const STARTUP_TIMEOUT_MS = 100_000;

const occupied = setUpOccupiedPort();
let database;
let run;

/** Resolves once the entry point has printed its instructions or exited. */
async function startEntryPoint(settings) {
  const ports = {
    PORT: await findFreePort(),
    PREVIEW_PORT: await findFreePort(),
  };
  const child = spawn(
    process.execPath,
    ['-r', '@babel/register', 'dev/start.js'],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: { DATABASE_URL: database.url, ...ports, ...settings },
    },
  );
  const result = { ports, stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (result.stdout += chunk));
  child.stderr.on('data', chunk => (result.stderr += chunk));
  const exit = once(child, 'close').then(
    ([exitCode]) => (result.exitCode = exitCode),
  );
  result.stop = () => {
    child.kill('SIGINT');
    return exit;
  };
  await waitUntil(
    () => 'exitCode' in result || result.stdout.includes('Search for'),
    STARTUP_TIMEOUT_MS,
  );
  return result;
}

const readInstruction = label =>
  run.stdout.match(new RegExp(`^  ${label} +(.+)$`, 'm'))[1];

async function signInAsInstructed() {
  const serverUrl = readInstruction('Server');
  const { accessToken } = await createApiCaller(serverUrl)(
    'POST',
    '/auth/sign-in',
    {
      email: readInstruction('Sign in as').split(' ')[0],
      password: readInstruction('Password'),
    },
  );
  return createApiCaller(serverUrl, accessToken);
}

async function cleanUp() {
  await run.stop();
  await database.drop();
}

describe('on an absent database', () => {
  const listIssueIds = async callApi =>
    (await callApi('GET', '/issues?scope=zone')).items.map(issue => issue.id);

  beforeAll(async () => {
    database = await createDatabase();
    await database.drop();
    run = await startEntryPoint();
  });
  afterAll(cleanUp);

  test('serves the sample on PORT, with the printed login', async () => {
    expect(readInstruction('Server')).toBe(
      `http://127.0.0.1:${run.ports.PORT}`,
    );
    const registration = readInstruction('Search for');
    const callApi = await signInAsInstructed();
    const { items } = await callApi('GET', `/search?q=${registration}`);
    expect(items).toMatchObject([{ registration }]);
  });

  test.each([
    ['/phone.html', 200],
    ['/api/ready', 204],
  ])('serves %s on PREVIEW_PORT', async (path, expectedStatus) => {
    const response = await fetch(
      `http://127.0.0.1:${run.ports.PREVIEW_PORT}${path}`,
    );
    expect(response.status).toBe(expectedStatus);
  });

  test('starts again without loading the sample twice', async () => {
    const issueIds = await listIssueIds(await signInAsInstructed());
    await run.stop();
    run = await startEntryPoint();
    expect(issueIds).not.toHaveLength(0);
    expect(await listIssueIds(await signInAsInstructed())).toEqual(issueIds);
  });
});

describe('exits with one line', () => {
  const OTHER_DATA_LINE =
    /^The database holds data other than the sample.*DATABASE_URL.*\n$/;
  const expectFailure = expectedLine =>
    expect(run).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(expectedLine),
    });

  afterEach(cleanUp);

  test("on a real fleet's database, which it leaves untouched", async () => {
    database = await createDatabase();
    await runSql(database.url, `INSERT INTO zones (name) VALUES ('Okhla')`);
    run = await startEntryPoint();
    expectFailure(OTHER_DATA_LINE);
    expect(
      await runSql(database.url, 'SELECT action FROM audit_entries'),
    ).toEqual([{ action: 'zone.create' }]);
  });

  test("on another program's database, which it does not migrate", async () => {
    database = await createDatabase({ template: 'template0' });
    await runSql(database.url, 'CREATE TABLE invoices AS SELECT 1 AS id');
    run = await startEntryPoint();
    expectFailure(OTHER_DATA_LINE);
    expect(
      await runSql(database.url, 'SELECT relname FROM pg_stat_user_tables'),
    ).toEqual([{ relname: 'invoices' }]);
  });

  test('that says what to set when PostgreSQL is unreachable', async () => {
    database = await createDatabase();
    run = await startEntryPoint({
      DATABASE_URL: `postgres://badlo@127.0.0.1:${occupied.port}/${database.name}`,
    });
    expectFailure(/^Cannot reach PostgreSQL .* set DATABASE_URL=.*\n$/);
  });

  test('that names a port in use', async () => {
    database = await createDatabase();
    run = await startEntryPoint({ PORT: occupied.port });
    expectFailure(`^Port ${occupied.port} is in use: set PORT.*\n$`);
  });
});
