import { setUpTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';

const server = setUpTestServer();
const NEW_PASSWORD = 'a brand new password';

let agent;

async function requestCode(via) {
  await server.anonymous.post('/auth/codes', { email: agent.authSubject, via });
  const message = await waitUntil(() => server.mailbox.messages.pop());
  return { ...message, code: message.text.match(/\b\d{8}\b/)[0] };
}

const setPassword = (code, password = NEW_PASSWORD) =>
  server.anonymous.post('/auth/password', {
    email: agent.authSubject,
    code,
    password,
  });

beforeEach(async () => {
  agent = await server.createSignedInStaff({
    zoneId: (await server.createZone()).id,
    phone: '+919000000001',
  });
});

test('a mailed code sets the password', async () => {
  await setPassword((await requestCode()).code);
  expect(
    (
      await server.anonymous.post('/auth/sign-in', {
        email: agent.authSubject,
        password: NEW_PASSWORD,
      })
    ).status,
  ).toBe(200);
});

test('a code goes by SMS on request', async () => {
  expect(await requestCode('sms')).toMatchObject({
    channel: 'sms',
    to: '+919000000001',
  });
});

test('a code goes by mail when the person has no number', async () => {
  await server.database.queryRows(
    'UPDATE staff SET phone = NULL WHERE id = $1',
    [agent.id],
  );
  expect(await requestCode('sms')).toMatchObject({
    channel: 'email',
    to: agent.authSubject,
  });
});

test('a new password signs the person out everywhere', async () => {
  await setPassword((await requestCode()).code);
  expect((await agent.get('/issues/counts')).status).toBe(401);
});

test('a code works once', async () => {
  const { code } = await requestCode();
  const responses = await Promise.all([setPassword(code), setPassword(code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
});

test.each([
  [4, 204],
  [5, 400],
])(
  'after %i wrong tries, the right code gets %i',
  async (wrongCount, expectedStatus) => {
    const { code } = await requestCode();
    const wrongCode = code.replace(/^\d/, digit => (Number(digit) + 1) % 10);
    for (let attempt = 0; attempt < wrongCount; attempt += 1)
      await setPassword(wrongCode);
    expect((await setPassword(code)).status).toBe(expectedStatus);
  },
);

test('an expired code is refused', async () => {
  const { code } = await requestCode();
  await server.database.queryRows(
    `UPDATE password_codes SET expires_at = now() - interval '1 second'`,
  );
  expect((await setPassword(code)).body.code).toBe('code_invalid');
});

test('a short password is refused and does not use up the code', async () => {
  const { code } = await requestCode();
  expect((await setPassword(code, 'short')).body.detail).toBe(
    'password needs at least 10 characters.',
  );
  expect((await setPassword(code)).status).toBe(204);
});

test('a stranger gets 202 five times and then 429, and no mail', async () => {
  const statuses = [];
  for (let attempt = 0; attempt < 6; attempt += 1) {
    statuses.push(
      (
        await server.anonymous.post('/auth/codes', {
          email: 'stranger@badlo.example',
        })
      ).status,
    );
  }
  expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
  expect(server.mailbox.messages).toEqual([]);
});

test('no password, code, token or key reaches an audit entry or the log, hashed or not', async () => {
  const { code } = await requestCode();
  const { body: tokens } = await server.anonymous.post('/auth/refresh', {
    refreshToken: agent.refreshToken,
  });
  await setPassword(code);
  const { token: apiKey } = await server.createKeyClient('battery');

  const hashes = await server.database.queryRows(`
    SELECT password_hash AS hash FROM staff UNION SELECT code_hash FROM password_codes
    UNION SELECT encode(key_hash, 'hex') FROM api_keys`);
  const secrets = [
    NEW_PASSWORD,
    code,
    tokens.accessToken,
    tokens.refreshToken,
    apiKey,
    '$argon2',
    ...hashes.map(row => row.hash),
  ];
  const recorded = JSON.stringify([
    await server.database.queryRows('SELECT * FROM audit_entries'),
    server.logLines,
  ]);
  expect(recorded).toContain('staff.set_password');
  expect(secrets.filter(secret => recorded.includes(secret))).toEqual([]);
});
