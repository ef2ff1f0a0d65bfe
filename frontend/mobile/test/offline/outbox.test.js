import { createJpegImage } from '../../../../test/support/photos';
import { setUpTestServer } from '../../../../test/support/testServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import {
  failWithServerError,
  loseReply,
  loseRequest,
  setUpSignedInPhone,
} from '../testPhone';

const server = setUpTestServer();
const context = setUpSignedInPhone(server);

let phone;
let zone;
let vehicle;
let jpeg;

const listIssues = async () =>
  (await zone.supervisor.get('/issues?scope=zone')).body.items;
const listItems = () => phone.runtime.outbox.getItems();

/** Disturbs the first `count` requests to `url`, after letting `skipCount` of them pass. */
function disturbRequests(url, disturb, { count = 1, skipCount = 0 } = {}) {
  let seenCount = 0;
  phone.interceptRequest = (config, send) => {
    if (config.url !== url) return send();
    seenCount += 1;
    return seenCount > skipCount && seenCount <= skipCount + count
      ? disturb(config, send)
      : send();
  };
}

beforeEach(async () => {
  ({ phone, zone, vehicle } = context);
  jpeg = await createJpegImage().toBuffer();
});

test('a report whose reply is lost ten times makes one issue', async () => {
  disturbRequests('/issues', loseReply, { count: 10 });
  await phone.submitReport(vehicle);
  for (let attempt = 0; attempt < 10; attempt += 1) await phone.setOnline(true);
  expect(listItems()).toHaveLength(1);

  await phone.setOnline(true);
  expect([(await listIssues()).length, listItems()]).toEqual([1, []]);
});

test('after a 500 and a restart, a report is still queued with its photos', async () => {
  disturbRequests('/issues', failWithServerError);
  const id = await phone.submitReport(vehicle, [jpeg, jpeg]);
  await phone.setOnline(true);
  await phone.startApp();
  expect(listItems()).toMatchObject([
    {
      id,
      refusal: null,
      photoIds: await phone.device.photoFiles.listPhotoIds(),
    },
  ]);
});

test("when the second photo's upload is cut, no issue exists until it is retried", async () => {
  disturbRequests('/photos', loseRequest, { skipCount: 1 });
  await phone.submitReport(vehicle, [jpeg, jpeg]);
  await phone.setOnline(true);
  expect(await listIssues()).toEqual([]);

  await phone.setOnline(true);
  expect((await listIssues())[0].photoPaths).toHaveLength(2);
});

test('a failed report is sent again by the back-off timer', async () => {
  disturbRequests('/issues', loseRequest);
  const id = await phone.submitReport(vehicle);
  await phone.setOnline(true);
  expect(await waitUntil(async () => (await listIssues())[0])).toMatchObject({
    id,
  });
});

test('a report whose photo is always refused blocks only its own notes', async () => {
  const refusedId = await phone.submitReport(vehicle, [
    Buffer.from('not a JPEG'),
  ]);
  await phone.submitNote(refusedId, 'Waits for its report');
  const id = await phone.submitReport(vehicle);
  await phone.setOnline(true);

  expect(await listIssues()).toMatchObject([{ id }]);
  expect(listItems()).toMatchObject([
    { refusal: { code: 'photo_invalid' } },
    { kind: 'note', refusal: null },
  ]);
});

test('several reports whose uploads never finish do not hold up a later one', async () => {
  disturbRequests('/photos', loseRequest, { count: Infinity });
  for (let count = 0; count < 4; count += 1)
    await phone.submitReport(vehicle, [jpeg]);
  const id = await phone.submitReport(vehicle);
  await phone.setOnline(true);
  await phone.setOnline(true);
  expect(await listIssues()).toMatchObject([{ id }]);
});

test.each([
  ['a 404 page', 404],
  ['a 200 page', 200],
])(
  '%s from something other than Badlo leaves the report queued',
  async (_description, status) => {
    disturbRequests('/issues', async () => ({
      status,
      headers: {},
      data: '<html></html>',
    }));
    await phone.submitReport(vehicle);
    await phone.setOnline(true);
    expect(listItems()).toMatchObject([{ refusal: null }]);
  },
);

test("a report waits through a colleague's shift for its own author", async () => {
  await phone.submitReport(vehicle, [jpeg]);
  await phone.runtime.session.signOut();
  await phone.signIn(zone.supervisor);
  await phone.startApp();
  await phone.setOnline(true);
  expect([await listIssues(), listItems()]).toEqual([[], []]);

  await phone.runtime.session.signOut();
  await phone.signIn(zone.agent);
  await phone.setOnline(true);
  expect(await listIssues()).toMatchObject([
    { createdBy: zone.agent.id, photoPaths: [expect.any(String)] },
  ]);
});

test("a delivered report's photos are removed from the phone", async () => {
  await phone.submitReport(vehicle, [jpeg]);
  await phone.setOnline(true);
  expect(await phone.device.photoFiles.listPhotoIds()).toEqual([]);
});

test('a photo that nothing refers to is removed at the next start', async () => {
  await phone.device.photoFiles.savePhoto('orphan', jpeg);
  await phone.startApp();
  expect(await phone.device.photoFiles.listPhotoIds()).toEqual([]);
});

describe('stored records', () => {
  const id = '0198c0de-0000-7000-8000-000000000001';
  const getKey = () => `outbox/${zone.agent.id}/${id}`;

  test('a report in format version 1 is sent', async () => {
    const record = {
      id,
      kind: 'report',
      issueId: id,
      staffId: zone.agent.id,
      sequenceNumber: 1,
      queuedAt: '2027-01-08T10:00:00.000Z',
      vehicle: { id: vehicle.id, riderId: vehicle.riderId },
      body: { category: 'low_soc', description: 'Flat' },
      photoIds: [],
      uploadedPhotoIds: [],
      refusal: null,
    };
    await phone.device.storage.setItem(
      getKey(),
      JSON.stringify({ formatVersion: 1, record }),
    );
    await phone.startApp();
    await phone.setOnline(true);
    expect(await listIssues()).toMatchObject([{ id, category: 'low_soc' }]);
  });

  test('a record in an unknown format is left alone, with every photo', async () => {
    await phone.device.storage.setItem(
      getKey(),
      JSON.stringify({ formatVersion: 99 }),
    );
    await phone.device.photoFiles.savePhoto('kept', jpeg);
    await phone.startApp();
    expect(await phone.device.storage.getAllKeys()).toContain(getKey());
    expect(await phone.device.photoFiles.listPhotoIds()).toEqual(['kept']);
  });
});
