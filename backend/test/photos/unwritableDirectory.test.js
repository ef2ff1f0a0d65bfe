import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { createRuntime } from '../../../frontend/mobile/src/createRuntime';
import { createMemoryDevice } from '../../../test/support/memoryDevice';
import { createJpegImage } from '../../../test/support/photos';
import {
  setUpTestServer,
  TEST_PASSWORD,
} from '../../../test/support/testServer';

const server = setUpTestServer();

test('the phone keeps a report until the photo directory can be written', async () => {
  const { agent, createVehicle } = await server.createStaffedZone();
  const vehicle = await createVehicle();
  const device = createMemoryDevice();
  const app = createRuntime({ device, settings: { serverUrl: server.url } });
  await app.session.signIn({
    email: agent.authSubject,
    password: TEST_PASSWORD,
  });
  const id = randomUUID();
  const photoId = randomUUID();
  await device.photoFiles.savePhoto(
    photoId,
    await createJpegImage().toBuffer(),
  );

  await writeFile(server.photoDirectory, 'not a directory');
  await app.submitItem({
    id,
    kind: 'report',
    issueId: id,
    vehicle: { id: vehicle.id },
    body: { category: 'other', description: 'The mirror is cracked.' },
    photoIds: [photoId],
  });
  await app.outboxSender.sendItems();
  expect(app.outbox.getItems()).toMatchObject([{ id, refusal: null }]);

  await rm(server.photoDirectory);
  await app.outboxSender.sendItems();
  expect((await agent.get(`/issues/${id}`)).body.photoPaths).toEqual([
    `/photos/${photoId}`,
  ]);
});
