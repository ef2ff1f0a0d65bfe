import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import {
  buildPhotoForm,
  createJpegImage,
  uploadPhoto,
} from '../../../test/support/photos';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const START_OF_FRAME = Buffer.from([0xff, 0xc0]);

let agent;
let jpeg;

function claimEnormousSize(bytes) {
  const forged = Buffer.from(bytes);
  const frameOffset = forged.indexOf(START_OF_FRAME);
  forged.writeUInt16BE(60_000, frameOffset + 5);
  forged.writeUInt16BE(60_000, frameOffset + 7);
  return forged;
}

beforeAll(async () => {
  ({ agent } = await server.createStaffedZone());
  jpeg = await createJpegImage({ width: 400, height: 300 }).toBuffer();
});

test('an uploaded photo comes back byte for byte', async () => {
  const { path } = await uploadPhoto(agent, jpeg);
  expect((await agent.get(path)).body.equals(jpeg)).toBe(true);
});

test('a repeated upload gives the same path', async () => {
  const photo = await uploadPhoto(agent, jpeg);
  expect(
    (await agent.post('/photos', buildPhotoForm(jpeg, photo.id))).body,
  ).toEqual(photo);
});

test('a photo is never overwritten', async () => {
  const { id, path } = await uploadPhoto(agent, jpeg);
  expect(
    (
      await agent.post(
        '/photos',
        buildPhotoForm(await createJpegImage().toBuffer(), id),
      )
    ).body.code,
  ).toBe('id_conflict');
  expect((await agent.get(path)).body.equals(jpeg)).toBe(true);
});

test.each([
  ['a PNG', () => createJpegImage().png().toBuffer(), 'photo_invalid'],
  ['half of a JPEG', () => jpeg.subarray(0, jpeg.length / 2), 'photo_invalid'],
  [
    'a JPEG signature followed by text',
    () => Buffer.concat([jpeg.subarray(0, 3), Buffer.from('<script>')]),
    'photo_invalid',
  ],
  [
    'a tiny JPEG that claims to be enormous',
    () => claimEnormousSize(jpeg),
    'photo_too_large',
  ],
  [
    'a file over 5 MB',
    () => Buffer.concat([jpeg, Buffer.alloc(5 * 1024 * 1024)]),
    'photo_too_large',
  ],
  ['an empty file', () => Buffer.alloc(0), 'field_required'],
])('%s is refused', async (_description, createBytes, expectedCode) => {
  expect((await uploadPhoto(agent, await createBytes())).code).toBe(
    expectedCode,
  );
});

test('an unwritable photo directory gives 503, and the same upload works afterwards', async () => {
  const id = randomUUID();
  const movedDirectory = `${server.photoDirectory}-moved`;
  await uploadPhoto(agent);
  await rename(server.photoDirectory, movedDirectory);
  await writeFile(server.photoDirectory, 'not a directory');
  expect(
    (await agent.post('/photos', buildPhotoForm(jpeg, id))).body,
  ).toMatchObject({ status: 503, code: 'photo_store_unavailable' });

  await rm(server.photoDirectory);
  await rename(movedDirectory, server.photoDirectory);
  expect((await agent.post('/photos', buildPhotoForm(jpeg, id))).status).toBe(
    201,
  );
});
