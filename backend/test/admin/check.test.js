import { join } from 'node:path';
import { runAdmin } from '../../../test/support/builtServer';
import { createDatabase } from '../../../test/support/databases';
import { setUpHttpStub } from '../../../test/support/httpStub';
import { setUpOccupiedPort } from '../../../test/support/ports';
import { startSmtpServer } from '../../../test/support/smtpServer';
import { setUpTemporaryDirectory } from '../../../test/support/temporaryDirectory';

const CHECKED_SETTINGS = [
  'DATABASE_URL',
  'SMTP_URL',
  'SMS_URL',
  'BATTERY_BACKEND_URL',
  'PHOTO_DIR',
];

const directory = setUpTemporaryDirectory();
const stub = setUpHttpStub();
const occupied = setUpOccupiedPort();
let database;
let smtp;

beforeAll(async () => {
  database = await createDatabase();
  smtp = await startSmtpServer();
});
afterAll(() => Promise.all([smtp.close(), database.drop()]));

function runCheck(overrides) {
  return runAdmin(['check'], {
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    MAIL_FROM: 'badlo@badlo.example',
    SMS_URL: stub.url,
    BATTERY_BACKEND_URL: stub.url,
    BATTERY_BACKEND_TOKEN: 'token',
    PHOTO_DIR: directory,
    ...overrides,
  });
}

test('passes when every connection works', async () => {
  expect(await runCheck()).toMatchObject({
    exitCode: 0,
    stdout: CHECKED_SETTINGS.map(name => `${name}: ok\n`).join(''),
  });
});

test('sends no mail, SMS or command', async () => {
  await runCheck();
  expect(smtp.messages).toEqual([]);
  expect(stub.requests.map(({ method }) => method)).toEqual(['HEAD', 'HEAD']);
});

test('skips connections that are not configured', async () => {
  const { exitCode, stdout } = await runAdmin(['check'], {
    DATABASE_URL: database.url,
  });
  expect(exitCode).toBe(0);
  expect(stdout.match(/^\w+(?=: not set$)/gm)).toEqual(
    CHECKED_SETTINGS.slice(1),
  );
});

test('names every connection that fails', async () => {
  const address = `127.0.0.1:${occupied.port}`;
  const { exitCode, stdout } = await runCheck({
    DATABASE_URL: `postgres://badlo@${address}/badlo`,
    SMTP_URL: `smtp://${address}`,
    SMS_URL: `http://${address}`,
    BATTERY_BACKEND_URL: `http://${address}`,
    PHOTO_DIR: join(__filename, 'photos'),
  });
  expect(exitCode).toBe(1);
  expect(stdout.match(/^\w+(?=: FAILED: .+$)/gm)).toEqual(CHECKED_SETTINGS);
});

test('fails when the battery backend refuses the token', async () => {
  stub.response = { status: 401 };
  expect(await runCheck({ SMS_URL: '' })).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(
      'BATTERY_BACKEND_URL: FAILED: the token was refused',
    ),
  });
});
