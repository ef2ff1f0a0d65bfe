import {
  setUpTestServer,
  TEST_PASSWORD,
} from '../../../test/support/testServer';
import { StaffService } from '../../src/staff/staff.service';

const server = setUpTestServer();

let zone;
let agent;

const signIn = (email, password = TEST_PASSWORD) =>
  server.anonymous.post('/auth/sign-in', { email, password });
const refreshSession = refreshToken =>
  server.anonymous.post('/auth/refresh', { refreshToken });
const getAccessStatus = async client =>
  (await client.get('/issues/counts')).status;
const setActive = isActive =>
  server.app.get(StaffService).setActive(agent.authSubject, isActive);

beforeEach(async () => {
  zone = await server.createZone();
  agent = await server.createSignedInStaff({ zoneId: zone.id });
});

describe('signing in', () => {
  test('accepts the address in any case and with spaces', async () => {
    const { body } = await signIn(` ${agent.authSubject.toUpperCase()} `);
    expect(body.staff).toEqual({
      id: agent.id,
      name: agent.name,
      role: 'agent',
      zoneId: zone.id,
      zoneName: zone.name,
    });
  });

  test.each([
    ['an unknown person', async () => signIn('stranger@badlo.example')],
    [
      'a wrong password',
      async () => signIn(agent.authSubject, 'wrong password'),
    ],
    [
      'an inactive person',
      async () =>
        signIn(
          (await server.createAccount({ zoneId: zone.id, active: false }))
            .authSubject,
        ),
    ],
    [
      'a person with no password',
      async () =>
        signIn((await server.createStaff({ zoneId: zone.id })).authSubject),
    ],
  ])('answers "Not authorised" to %s', async (_description, attemptSignIn) => {
    expect((await attemptSignIn()).body).toMatchObject({
      status: 403,
      detail: 'Not authorised',
    });
  });

  test('checks only ten of many simultaneous guesses', async () => {
    const responses = await Promise.all(
      Array.from({ length: 15 }, () =>
        signIn(agent.authSubject, 'wrong password'),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(403),
      ...Array(5).fill(429),
    ]);
  });

  test('refuses the right password while throttled, and says for how long', async () => {
    for (let attempt = 0; attempt < 10; attempt += 1)
      await signIn(agent.authSubject, 'wrong password');
    const { status, headers } = await signIn(agent.authSubject);
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('is not throttled by its own successes', async () => {
    for (let attempt = 0; attempt < 10; attempt += 1)
      await signIn(agent.authSubject);
    expect((await signIn(agent.authSubject)).status).toBe(200);
  });
});

describe('refreshing', () => {
  test('gives a new refresh token and a working access token', async () => {
    const { body } = await refreshSession(agent.refreshToken);
    expect(body.refreshToken).not.toBe(agent.refreshToken);
    expect(await getAccessStatus(server.createClient(body.accessToken))).toBe(
      200,
    );
  });

  test('gives the same successor again after a lost reply', async () => {
    const first = await refreshSession(agent.refreshToken);
    const second = await refreshSession(agent.refreshToken);
    expect(second.body.refreshToken).toBe(first.body.refreshToken);
  });

  test('revokes the session when a token is used after its successor', async () => {
    const first = await refreshSession(agent.refreshToken);
    const second = await refreshSession(first.body.refreshToken);
    expect((await refreshSession(agent.refreshToken)).status).toBe(401);
    expect((await refreshSession(second.body.refreshToken)).status).toBe(401);
  });

  test('refuses an expired session', async () => {
    await server.database.queryRows(
      "UPDATE sessions SET expires_at = now() - interval '1 second' WHERE staff_id = $1",
      [agent.id],
    );
    expect((await refreshSession(agent.refreshToken)).status).toBe(401);
  });
});

describe('an access token', () => {
  test('lasts 15 minutes', () => {
    const { iat, exp } = JSON.parse(
      Buffer.from(agent.token.split('.')[1], 'base64url'),
    );
    expect(exp - iat).toBe(15 * 60);
  });

  test('cannot be replaced by a refresh token', async () => {
    expect(await getAccessStatus(server.createClient(agent.refreshToken))).toBe(
      401,
    );
  });

  test('stops working at sign-out', async () => {
    await server.anonymous.post('/auth/sign-out', {
      refreshToken: agent.refreshToken,
    });
    expect(await getAccessStatus(agent)).toBe(401);
  });

  test('stays revoked when its person is activated again', async () => {
    await setActive(false);
    await setActive(true);
    expect(await getAccessStatus(agent)).toBe(401);
  });

  test('follows a change of zone on the next request', async () => {
    const vehicle = await server.createVehicle({ zoneId: zone.id });
    expect((await agent.get(`/vehicles/${vehicle.id}`)).status).toBe(200);
    await server.database.queryRows(
      'UPDATE staff SET zone_id = $2 WHERE id = $1',
      [agent.id, (await server.createZone()).id],
    );
    expect((await agent.get(`/vehicles/${vehicle.id}`)).status).toBe(404);
  });
});
