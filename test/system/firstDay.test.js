// Follows "First day" in docs/operating.md. Each test is a step, and needs the ones before it.
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request as createHttpsRequest } from 'node:https';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { parseEnv } from 'node:util';
import { startBuiltServer } from '../support/builtServer';
import { createCertificate } from '../support/certificates';
import { createDatabase } from '../support/databases';
import { setUpHttpStub } from '../support/httpStub';
import {
  readDocumentedScript,
  runDocumentedScript,
} from '../support/operatingGuide';
import { startSmtpServer } from '../support/smtpServer';
import { setUpTemporaryDirectory } from '../support/temporaryDirectory';
import { waitUntil } from '../support/waitUntil';

const CREDENTIALS = { email: 'asha@example.com', password: 'monsoon in Okhla' };
const FLEET_TABLES = {
  zones: 'name\nOkhla',
  staff: 'email,name,role,zone\nasha@example.com,Asha Verma,agent,Okhla',
  riders: 'ref,name,phone\nR1,Mohan Lal,9812345678',
  vehicles:
    'registration,type,slots,zone,rider\nDL 4ER 7001,e_rickshaw,2,Okhla,R1',
  batteries:
    'serial,status,registration,slot\nBX90001,in_vehicle,DL 4ER 7001,1',
  keyfobs: 'uid,source,status,rider\n04C0FFEE,own,active,R1',
};

const directory = setUpTemporaryDirectory();
const batteryBackend = setUpHttpStub();
let certificate;
let smtp;
let database;
let environment;
let server;
let batteryKey;
let billingKey;
let accessToken;
let vehicleId;

const runStep = heading =>
  runDocumentedScript(heading, { ...environment, FLEET_DIR: directory });

/** Trusts only the server's own certificate. Resolves to `{ status, body }`. */
async function sendRequest(path, token, body) {
  const request = createHttpsRequest(server.url + path, {
    method: body ? 'POST' : 'GET',
    ca: certificate.cert,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  const [response] = await once(request.end(JSON.stringify(body)), 'response');
  const responseText = await readText(response);
  return {
    status: response.statusCode,
    body: responseText && JSON.parse(responseText),
  };
}

beforeAll(async () => {
  certificate = await createCertificate(directory);
  smtp = await startSmtpServer({
    secure: true,
    cert: certificate.cert,
    key: certificate.key,
  });
  database = await createDatabase({ template: 'template0' });
  for (const [kind, content] of Object.entries(FLEET_TABLES))
    await writeFile(join(directory, `${kind}.csv`), content);
  environment = {
    DATABASE_URL: database.url,
    TOKEN_SECRET: 'a-token-secret-for-the-first-day-test',
    SMTP_URL: `smtps://user:password@127.0.0.1:${smtp.port}`,
    MAIL_FROM: 'Badlo <badlo@example.com>',
    BATTERY_BACKEND_URL: batteryBackend.url,
    BATTERY_BACKEND_TOKEN: 'battery-backend-token',
    PHOTO_DIR: join(directory, 'photos'),
    HOST: '127.0.0.1',
    PORT: '0',
    TLS_CERT_FILE: certificate.certFile,
    TLS_KEY_FILE: certificate.keyFile,
    NODE_EXTRA_CA_CERTS: certificate.certFile,
  };
});

afterAll(async () => {
  await server?.stop();
  await smtp.close();
  await database.drop();
});

test('step 2 lists the settings that the later steps use', () => {
  const names = Object.keys(
    parseEnv(readDocumentedScript('2. Write the settings')),
  );
  expect([...names, 'NODE_EXTRA_CA_CERTS'].sort()).toEqual(
    Object.keys(environment).sort(),
  );
});

test('step 3 migrates the empty database and reaches each service', async () => {
  const output = await runStep('3. Migrate and check');
  expect(output.match(/^\w+(?=: ok$)/gm)).toEqual([
    'DATABASE_URL',
    'SMTP_URL',
    'BATTERY_BACKEND_URL',
    'PHOTO_DIR',
  ]);
});

test('step 4 imports the six tables', async () => {
  const output = await runStep('4. Import the fleet');
  expect(output.match(/^\w+(?=: 1 created)/gm)).toEqual(
    Object.keys(FLEET_TABLES),
  );
});

test('step 5 prints two keys', async () => {
  const keys = (await runStep('5. Create the keys')).match(/^badlo_\S+$/gm);
  expect(keys).toHaveLength(2);
  [batteryKey, billingKey] = keys;
});

test('step 6 mails the agent over TLS', async () => {
  await runStep('6. Invite an agent');
  expect(smtp.messages).toMatchObject([
    { to: CREDENTIALS.email, isEncrypted: true },
  ]);
});

test('step 7 serves HTTPS', async () => {
  server = await startBuiltServer(environment);
  expect(await sendRequest('/ready')).toMatchObject({ status: 204 });
});

test('step 8 accepts events with each key', async () => {
  const at = new Date();
  const responses = [
    await sendRequest('/events', batteryKey, {
      events: [
        { type: 'battery.reading', serial: 'BX90001', socPercent: 64, at },
      ],
    }),
    await sendRequest('/events', billingKey, {
      events: [
        { type: 'wallet.balance', riderRef: 'R1', balancePaise: 12050, at },
      ],
    }),
  ];
  expect(responses.map(({ body }) => body.accepted)).toEqual([1, 1]);
});

test('step 8 signs the agent in with a password set from the mail', async () => {
  const [code] = smtp.messages[0].text.match(/\d{8}/);
  await sendRequest('/auth/password', null, { ...CREDENTIALS, code });
  const { body } = await sendRequest('/auth/sign-in', null, CREDENTIALS);
  expect(body.staff).toMatchObject({ name: 'Asha Verma', role: 'agent' });
  accessToken = body.accessToken;
});

test('step 8 finds the vehicle, with its charge and balance', async () => {
  const results = await sendRequest('/search?q=dl4er7001', accessToken);
  vehicleId = results.body.items[0].id;
  const { body } = await sendRequest(`/vehicles/${vehicleId}`, accessToken);
  expect(body).toMatchObject({
    rider: { name: 'Mohan Lal' },
    wallet: { balancePaise: 12050 },
    batteries: [{ serial: 'BX90001', socPercent: 64, lockState: 'locked' }],
  });
});

test('step 8 unlocks the battery through the battery backend', async () => {
  batteryBackend.response = { status: 200, body: { state: 'acknowledged' } };
  await sendRequest('/commands', accessToken, {
    type: 'unlock',
    vehicleId,
    targetId: 'BX90001',
    reason: 'swap',
  });

  await waitUntil(async () => {
    const { body } = await sendRequest('/batteries/BX90001', accessToken);
    return body.lockState === 'unlocked';
  });
  expect(batteryBackend.requests[0]).toMatchObject({
    url: '/commands',
    authorization: 'Bearer battery-backend-token',
    body: { type: 'unlock', targetId: 'BX90001', registration: 'DL 4ER 7001' },
  });
});
