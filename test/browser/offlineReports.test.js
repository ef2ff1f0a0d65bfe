import sharp from 'sharp';
import { setUpPhones } from '../support/browserTest';
import { setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();
const { openVehicle } = setUpPhones(server);
const DESCRIPTION = 'कुंडी टेढ़ी है 🛺';

let zone;
let vehicle;
let phone;

const listIssues = async () => (await zone.agent.get('/issues')).body.items;
const waitForIssue = () => waitUntil(async () => (await listIssues())[0]);

async function writeReport({ photoCount = 0 } = {}) {
  await phone.tapButton('Report Issue');
  await phone.pickValue('Category', 'Battery stuck');
  await phone.fillField('Description', DESCRIPTION);
  for (let count = 1; count <= photoCount; count += 1) {
    await phone.tapButton('Camera');
    await phone.expectText(`Photos (${count} of 4)`);
  }
}

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
  phone = await openVehicle(zone.agent, vehicle);
});

test('check 8: an offline report with two photos is queued, survives a restart, and is uploaded as open', async () => {
  await phone.context.setOffline(true);
  await writeReport({ photoCount: 2 });
  await phone.tapButton('Submit report');
  await phone.expectText('Offline · 1 waiting to send');

  await phone.restartApp();
  await phone.tapButton('My Issues');
  await phone.getButton(DESCRIPTION).getByText('Queued').waitFor();
  expect(await listIssues()).toEqual([]);

  await phone.context.setOffline(false);
  await phone.getButton(DESCRIPTION).getByText('Open').waitFor();
  const issues = await listIssues();
  expect(issues).toMatchObject([
    { status: 'open', description: DESCRIPTION, locationMissing: false },
  ]);
  const sizes = await Promise.all(
    issues[0].photoPaths.map(async path =>
      sharp((await zone.agent.get(path)).body).metadata(),
    ),
  );
  expect(sizes).toMatchObject(
    Array(2).fill({ format: 'jpeg', width: 1600, height: 1200 }),
  );
});

test('two queued photos both arrive after the system clears the cache that the camera wrote to', async () => {
  // In the preview, the camera's temporary files are object URLs.
  await phone.page.evaluate(() => {
    const { createObjectURL } = URL;
    window.temporaryUrls = [];
    URL.createObjectURL = blob => {
      window.temporaryUrls.push(createObjectURL(blob));
      return window.temporaryUrls.at(-1);
    };
  });
  await phone.context.setOffline(true);
  await writeReport({ photoCount: 2 });
  await phone.tapButton('Submit report');
  await phone.expectText('Queued');
  await phone.page.evaluate(() =>
    window.temporaryUrls.forEach(URL.revokeObjectURL),
  );

  await phone.context.setOffline(false);
  expect((await waitForIssue()).photoPaths).toHaveLength(2);
});

test('a note on a queued report arrives after it', async () => {
  await phone.context.setOffline(true);
  await writeReport();
  await phone.tapButton('Submit report');
  await phone.tapButton('Queued');
  await phone.fillField('Note', 'The rider is waiting.');
  await phone.tapButton('Add note');
  await phone.expectText('Offline · 2 waiting to send');

  await phone.context.setOffline(false);
  const { id } = await waitForIssue();
  const note = await waitUntil(
    async () => (await zone.agent.get(`/issues/${id}`)).body.notes[0],
  );
  expect(note.text).toBe('The rider is waiting.');
});

test('a draft survives the app being killed', async () => {
  await writeReport({ photoCount: 1 });
  await phone.restartApp();
  await phone.tapButton('Finish your report');
  expect(await phone.getField('Description').inputValue()).toBe(DESCRIPTION);
  await phone.tapButton('Submit report');
  expect((await waitForIssue()).photoPaths).toHaveLength(1);
});

test('a crash shows the recovery screen and loses no draft', async () => {
  await writeReport();
  await phone.page.route(
    '**/vehicles/*',
    route => route.fulfill({ json: { id: vehicle.id, openIssues: [] } }),
    { times: 1 },
  );
  await phone.tapButton('Back');
  await phone.tapButton('Start again');
  await phone.tapButton('Finish your report');
  expect(await phone.getField('Description').inputValue()).toBe(DESCRIPTION);
});

test('a report that the phone cannot store is not called queued, and its form stays', async () => {
  await writeReport();
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full');
    };
  });
  await phone.tapButton('Submit report');
  await phone.expectText(
    'This phone could not save it. Free some space and try again.',
  );
  expect(await phone.getField('Description').inputValue()).toBe(DESCRIPTION);
});

test('with location denied, a report is saved without coordinates and flagged', async () => {
  await phone.setControl('location', 'denied');
  await phone.restartApp();
  await phone.tapButton(vehicle.registration);
  await writeReport();
  await phone.tapButton('Submit report');
  expect(await waitForIssue()).toMatchObject({
    lat: null,
    locationMissing: true,
  });
});

test('a fifth photo is not offered', async () => {
  await writeReport({ photoCount: 4 });
  expect(await phone.getButton('Camera').count()).toBe(0);
});

test('a refused report shows why, and is discarded only after a confirmation', async () => {
  await writeReport();
  await server.database.queryRows(
    'UPDATE vehicles SET zone_id = $2 WHERE id = $1',
    [vehicle.id, (await server.createZone()).id],
  );
  await phone.tapButton('Submit report');
  await phone.tapButton('1 not accepted');
  await phone.expectText('Not found in your zone.');
  await phone.tapButton('Discard');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Discard' })
    .click();
  await phone.expectText('Everything is sent');
});

test('signing out says that unsent reports are kept', async () => {
  await phone.context.setOffline(true);
  await writeReport();
  await phone.tapButton('Submit report');
  await phone.expectText('Queued');
  await phone.tapButton('Back');
  await phone.tapButton('Sign out');
  await phone.expectText(
    '1 unsent item stays on this phone. It is sent when you sign in here again.',
  );
});

test('the correction of a refused report survives a restart, and is sent', async () => {
  const refusal = {
    status: 400,
    json: { code: 'photo_invalid', detail: 'Refused' },
  };
  await phone.page.route('**/api/photos', route => route.fulfill(refusal));
  await writeReport({ photoCount: 1 });
  await phone.tapButton('Submit report');
  await phone.tapButton('1 not accepted');
  await phone.tapButton('Correct it');
  await phone.tapButton('Remove photo 1');
  await phone.fillField('Description', 'Corrected');

  await phone.restartApp();
  await phone.tapButton('1 not accepted');
  await phone.tapButton('Correct it');
  await phone.tapButton('Send again');
  expect(await waitForIssue()).toMatchObject({
    description: 'Corrected',
    photoPaths: [],
  });
});
