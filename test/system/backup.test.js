import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SealsService } from '../../backend/src/audit/seals.service';
import { runSql } from '../../dev/postgres';
import { runAdmin, startBuiltServer } from '../support/builtServer';
import { createDatabase } from '../support/databases';
import { runDocumentedScript } from '../support/operatingGuide';
import { uploadPhoto } from '../support/photos';
import { setUpTestServer, TEST_PASSWORD } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();
let agent;
let photo;
let photoBytes;
let originalHead;
let restoredDatabase;
let restoredServer;

const verifyRestoredLog = () =>
  runAdmin(['audit', 'verify', '--head', originalHead], {
    DATABASE_URL: restoredDatabase.url,
  });

const signIn = () =>
  server.createClient(null, restoredServer.url).post('/auth/sign-in', {
    email: agent.authSubject,
    password: TEST_PASSWORD,
  });

beforeAll(async () => {
  const zone = await server.createStaffedZone();
  const vehicle = await zone.createVehicle();
  agent = zone.agent;
  photo = await uploadPhoto(agent);
  await agent.post('/issues', {
    vehicleId: vehicle.id,
    category: 'other',
    description: 'ब्रेक ढीला है',
    photoPaths: [photo.path],
    lat: 28.549412345678,
    lng: 77.251798765432,
  });
  photoBytes = (await agent.get(photo.path)).body;
  await server.app.get(SealsService).sealEntries();
  const { stdout } = await runAdmin(['audit', 'verify'], server.environment);
  [, originalHead] = stdout.match(/Head: (\w+)/);
});

beforeAll(async () => {
  const backupEnvironment = {
    ...server.environment,
    BACKUP_DIR: join(server.temporaryDirectory, 'backup'),
  };
  await runDocumentedScript('Back up', backupEnvironment);
  await rm(server.photoDirectory, { recursive: true });

  restoredDatabase = await createDatabase({ template: 'template0' });
  const restoreEnvironment = {
    ...backupEnvironment,
    DATABASE_URL: restoredDatabase.url,
    PHOTO_DIR: join(server.temporaryDirectory, 'restored-photos'),
  };
  await runDocumentedScript('Restore', restoreEnvironment);
  restoredServer = await startBuiltServer(restoreEnvironment);
});

afterAll(async () => {
  await restoredServer?.stop();
  await restoredDatabase?.drop();
});

test('a photo downloads unchanged after a restore', async () => {
  const response = await server
    .createClient(agent.token, restoredServer.url)
    .get(photo.path);
  expect(response.status).toBe(200);
  expect(response.body).toEqual(photoBytes);
});

test('an agent signs in after a restore', async () => {
  expect((await signIn()).body.staff.id).toBe(agent.id);
});

test('the restored audit log passes through the head from before the backup', async () => {
  expect(await verifyRestoredLog()).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('passes through the given head'),
  });
});

test('entries written after a restore are sealed onto the same chain', async () => {
  const { id } = await uploadPhoto(
    server.createClient(agent.token, restoredServer.url),
  );
  await waitUntil(async () => {
    const seals = await runSql(
      restoredDatabase.url,
      `SELECT FROM audit_seals JOIN audit_entries ON sequence_number <= last_sequence_number WHERE entity_id = $1`,
      [id],
    );
    return seals.length > 0;
  });
  expect(await verifyRestoredLog()).toMatchObject({
    exitCode: 0,
    stdout: expect.not.stringContaining(`Head: ${originalHead}`),
  });
});

test('the restored database still refuses deletion', async () => {
  await expect(
    runSql(restoredDatabase.url, 'DELETE FROM issues'),
  ).rejects.toThrow('DELETE is not allowed');
});
