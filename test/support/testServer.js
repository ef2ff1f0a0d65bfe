import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { KeysService } from '../../backend/src/keys/keys.service';
import { hashSecret } from '../../backend/src/staff/secretHashing';
import { sendApiRequest } from '../../dev/apiCaller';
import { startServerWithFakes } from '../../dev/startServerWithFakes';
import { createDatabase } from './databases';
import { createFixtures } from './fixtures';
import { createResponseChecker } from './responseChecker';

export const TEST_PASSWORD = 'correct horse battery';
const TOKEN_SECRET = 'a-token-secret-that-is-only-for-tests';

/** Starts the real server in this process, on a new database, with helpers for calling it. */
export async function startTestServer(settings) {
  const testDatabase = await createDatabase();
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'badlo-'));
  const photoDirectory = join(temporaryDirectory, 'photos');
  const logLines = [];
  const logger = pino({}, { write: line => logLines.push(line) });
  const server = await startServerWithFakes({
    databaseUrl: testDatabase.url,
    port: 0,
    photoDirectory,
    tokenSecret: TOKEN_SECRET,
    logger,
    ...settings,
  });
  const fixtures = createFixtures(server.database);
  const checkResponse = createResponseChecker(server.app);
  const passwordHash = await hashSecret(TEST_PASSWORD);

  /** Every response is checked against the OpenAPI document. */
  function createClient(token, url = server.url) {
    async function send(method, path, body) {
      const response = await sendApiRequest(url + path, {
        method,
        token,
        body,
      });
      if (response.status === 500)
        throw new Error(
          `${method} ${path} gave 500: ${logLines.findLast(line => line.includes('"err"'))}`,
        );
      checkResponse(method, path, response);
      return response;
    }
    return {
      token,
      send,
      get: path => send('GET', path),
      post: (path, body) => send('POST', path, body),
      patch: (path, body) => send('PATCH', path, body),
    };
  }

  const createAccount = values =>
    fixtures.createStaff({ passwordHash, ...values });

  /** Creates a member of staff and resolves to their record, tokens and client. */
  async function createSignedInStaff(values) {
    const staff = await createAccount(values);
    const { body } = await createClient().post('/auth/sign-in', {
      email: staff.authSubject,
      password: TEST_PASSWORD,
    });
    return {
      ...staff,
      ...createClient(body.accessToken),
      refreshToken: body.refreshToken,
    };
  }

  async function createKeyClient(scope, options) {
    return createClient(
      await server.app
        .get(KeysService)
        .createKey({ name: randomUUID(), scope, ...options }),
    );
  }

  /** Resolves to a new zone, with an `agent`, a `supervisor` and `createVehicle`. */
  async function createStaffedZone() {
    const zone = await fixtures.createZone();
    return {
      ...zone,
      agent: await createSignedInStaff({ zoneId: zone.id }),
      supervisor: await createSignedInStaff({
        zoneId: zone.id,
        role: 'supervisor',
      }),
      createVehicle: values =>
        fixtures.createVehicle({ zoneId: zone.id, ...values }),
    };
  }

  /** The returned function dates events now unless they say otherwise, and resolves to the response body. */
  async function createEventSender(scope) {
    const client = await createKeyClient(scope);
    return async (...events) =>
      (
        await client.post('/events', {
          events: events.map(event => ({ at: new Date(), ...event })),
        })
      ).body;
  }

  return {
    ...server,
    ...fixtures,
    temporaryDirectory,
    photoDirectory,
    logLines,
    anonymous: createClient(),
    createClient,
    createAccount,
    createSignedInStaff,
    createKeyClient,
    createStaffedZone,
    sendBatteryEvents: await createEventSender('battery'),
    sendWalletEvents: await createEventSender('billing'),
    /** The settings with which a built server joins this one. */
    environment: {
      DATABASE_URL: testDatabase.url,
      TOKEN_SECRET,
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'badlo@badlo.example',
      BATTERY_BACKEND_URL: server.batteryBackend.url,
      BATTERY_BACKEND_TOKEN: server.batteryBackend.token,
      PHOTO_DIR: photoDirectory,
    },
    async close() {
      await server.close();
      await testDatabase.drop();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}

/** Gives a test file one server. The returned object is filled in before the first test. */
export function setUpTestServer(settings) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startTestServer(settings)));
  beforeEach(() => {
    server.batteryBackend.mode = 'acknowledge';
  });
  afterAll(() => server.close());
  return server;
}
