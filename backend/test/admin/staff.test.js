import { runAdmin } from '../../../test/support/builtServer';
import { setUpOccupiedPort } from '../../../test/support/ports';
import { startSmtpServer } from '../../../test/support/smtpServer';
import {
  setUpTestServer,
  TEST_PASSWORD,
} from '../../../test/support/testServer';

const server = setUpTestServer();
const occupied = setUpOccupiedPort();
let smtp;
let zoneId;

beforeAll(async () => {
  smtp = await startSmtpServer();
  zoneId = (await server.createZone()).id;
});
afterAll(() => smtp.close());

const runStaffCommand = (command, email, settings) =>
  runAdmin(['staff', command, email], {
    DATABASE_URL: server.databaseUrl,
    ...settings,
  });

const inviteStaff = (email, smtpPort = smtp.port) =>
  runStaffCommand('invite', email, {
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'badlo@badlo.example',
  });

const buildFailure = expectedText => ({
  exitCode: 1,
  stdout: '',
  stderr: expect.stringContaining(expectedText),
});

test('invite mails a code that sets a password, in whatever case the address is typed', async () => {
  const { authSubject: email } = await server.createStaff({ zoneId });
  expect((await inviteStaff(email.toUpperCase())).exitCode).toBe(0);

  const [code] = smtp.messages
    .find(({ to }) => to === email)
    .text.match(/\d{8}/);
  const { status } = await server.anonymous.post('/auth/password', {
    email,
    code,
    password: TEST_PASSWORD,
  });
  expect(status).toBe(204);
});

test('invite refuses a deactivated person', async () => {
  const { authSubject } = await server.createStaff({ zoneId, active: false });
  expect(await inviteStaff(authSubject)).toEqual(
    buildFailure('No active member of staff'),
  );
});

test('invite names SMTP_URL when it is not set', async () => {
  expect(await runStaffCommand('invite', 'asha@badlo.example')).toEqual(
    buildFailure('SMTP_URL is not set.'),
  );
});

test('invite names SMTP_URL when the mail server is unreachable', async () => {
  const { authSubject } = await server.createStaff({ zoneId });
  expect(await inviteStaff(authSubject, occupied.port)).toEqual(
    buildFailure('Sending through SMTP_URL failed'),
  );
});

test('deactivate signs a person out on their next request', async () => {
  const agent = await server.createSignedInStaff({ zoneId });
  expect(
    (await runStaffCommand('deactivate', agent.authSubject)).exitCode,
  ).toBe(0);
  expect((await agent.get('/issues')).status).toBe(401);
});

test('activate lets a deactivated person sign in', async () => {
  const { authSubject: email } = await server.createAccount({
    zoneId,
    active: false,
  });
  expect((await runStaffCommand('activate', email)).exitCode).toBe(0);
  const { status } = await server.anonymous.post('/auth/sign-in', {
    email,
    password: TEST_PASSWORD,
  });
  expect(status).toBe(200);
});

test.each(['activate', 'deactivate'])(
  '%s refuses an unknown address',
  async command => {
    expect(await runStaffCommand(command, 'nobody@badlo.example')).toEqual(
      buildFailure('nobody@badlo.example'),
    );
  },
);
