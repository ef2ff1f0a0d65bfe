import sharp from 'sharp';
import { runAdmin } from '../../../test/support/builtServer';
import { createJpegImage, uploadPhoto } from '../../../test/support/photos';
import {
  buildReport,
  getMinutesAgo,
  listAllPages,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';
import { ConsentsService } from '../../src/partners/consents.service';

const server = setUpTestServer();
const ALL_GRANTS = ['personal', 'location', 'photos'];
const BASIC_ISSUE_FIELDS = [
  'id',
  'vehicleId',
  'registration',
  'category',
  'status',
  'createdAt',
  'updatedAt',
];

let zone;
let partner;
let vehicle;
let issue;

const createKey = (grants, { name } = partner) =>
  server.createKeyClient('partner', { partnerName: name, grants });
const grantConsent = rider =>
  server.app.get(ConsentsService).recordConsent(rider.ref, true);
const listItems = (key, resource) =>
  listAllPages(key, `/partner/${resource}?limit=1`);
const getPhoto = (key, { photoPaths } = issue) =>
  key.get(`/partner${photoPaths[0]}`);
const runRiderCommand = (...words) =>
  runAdmin(['rider', ...words], { DATABASE_URL: server.databaseUrl });

async function reportIssue(values) {
  const jpeg = await createJpegImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '28/1 30/1 0/1' } })
    .toBuffer();
  const photoPaths = [(await uploadPhoto(zone.agent, jpeg)).path];
  return (
    await zone.agent.post(
      '/issues',
      buildReport(vehicle, { photoPaths, lat: 28.5, lng: 77.2, ...values }),
    )
  ).body;
}

async function moveRider(newPartner) {
  await server.database.queryRows(
    'UPDATE riders SET partner_id = $2, partner_changed_at = now() WHERE id = $1',
    [vehicle.riderId, newPartner.id],
  );
  return vehicle.rider;
}

async function moveVehicle(newPartner) {
  const rider = await server.createRider({ partnerId: newPartner.id });
  await server.database.queryRows(
    'UPDATE vehicles SET rider_id = $2 WHERE id = $1',
    [vehicle.id, rider.id],
  );
  return rider;
}

beforeEach(async () => {
  zone = await server.createStaffedZone();
  partner = await server.createPartner();
  vehicle = await zone.createVehicle({
    rider: { partnerId: partner.id },
    charges: [42],
  });
  await grantConsent(vehicle.rider);
  issue = await reportIssue();
});

test("with no grant, a partner gets its riders' vehicles with charge and fob status, and no rider", async () => {
  const second = await zone.createVehicle({
    rider: { partnerId: partner.id },
    keyfob: null,
  });
  await zone.createVehicle();
  const vehicles = await listItems(await createKey([]), 'vehicles');
  expect(vehicles).toMatchObject([
    { id: second.id, keyfobStatus: null },
    { id: vehicle.id, keyfobStatus: 'active', batteries: [{ socPercent: 42 }] },
  ]);
  expect(vehicles[1]).not.toHaveProperty('rider');
});

test.each([
  [[], []],
  [['personal'], ['rider', 'description']],
  [['location'], ['lat', 'lng']],
  [['photos'], ['photoPaths']],
])(
  'the grants %j add exactly the issue fields %j',
  async (grants, expectedFields) => {
    const [item] = await listItems(await createKey(grants), 'issues');
    expect(Object.keys(item)).toEqual([
      ...BASIC_ISSUE_FIELDS,
      ...expectedFields,
    ]);
  },
);

test('withdrawn consent removes every granted field at once', async () => {
  const key = await createKey(ALL_GRANTS);
  await runRiderCommand('consent', vehicle.rider.ref, 'no');
  expect(Object.keys((await listItems(key, 'issues'))[0])).toEqual(
    BASIC_ISSUE_FIELDS,
  );
  expect((await getPhoto(key)).status).toBe(403);
});

test('consent does not follow a rider to another partner', async () => {
  const newPartner = await server.createPartner();
  await moveRider(newPartner);
  const [item] = await listItems(
    await createKey(ALL_GRANTS, newPartner),
    'vehicles',
  );
  expect([item.id, item.rider]).toEqual([vehicle.id, undefined]);
});

test('a photo needs its grant', async () => {
  expect(
    (await getPhoto(await createKey(['personal', 'location']))).status,
  ).toBe(403);
});

test("a partner's copy of a photo has no embedded location", async () => {
  const hasExif = async ({ body }) =>
    (await sharp(body).metadata()).exif !== undefined;
  expect(await hasExif(await zone.agent.get(issue.photoPaths[0]))).toBe(true);
  expect(await hasExif(await getPhoto(await createKey(['photos'])))).toBe(
    false,
  );
});

test.each([
  ["a vehicle moves to another partner's rider", moveVehicle],
  ['a rider moves to another partner', moveRider],
])(
  "after %s, neither partner reads the other's issues or photos",
  async (_description, move) => {
    const newPartner = await server.createPartner();
    await grantConsent(await move(newPartner));
    const newIssue = await reportIssue();

    for (const [owner, own, foreign] of [
      [partner, issue, newIssue],
      [newPartner, newIssue, issue],
    ]) {
      const key = await createKey(ALL_GRANTS, owner);
      expect(await listItems(key, 'issues')).toMatchObject([{ id: own.id }]);
      expect([
        (await getPhoto(key, own)).status,
        (await getPhoto(key, foreign)).status,
      ]).toEqual([200, 404]);
    }
  },
);

test('a report that was queued before its rider changed fleet does not reach the new partner', async () => {
  const newPartner = await server.createPartner();
  await moveRider(newPartner);
  await reportIssue({ capturedAt: getMinutesAgo(60) });
  expect(
    await listItems(await createKey(ALL_GRANTS, newPartner), 'issues'),
  ).toEqual([]);
});

test('"rider disclosures" says who received what', async () => {
  const key = await createKey(['personal', 'photos']);
  await listItems(key, 'vehicles');
  await getPhoto(key);
  const { stdout } = await runRiderCommand('disclosures', vehicle.rider.ref);
  expect(stdout.trim().split('\n').slice(1)).toEqual([
    expect.stringMatching(`^${partner.name} .* photos +1 `),
    expect.stringMatching(`^${partner.name} .* vehicles,personal +1 `),
  ]);
});

test('"rider consent" fails for an unknown rider', async () => {
  expect(await runRiderCommand('consent', 'NOBODY', 'yes')).toMatchObject({
    exitCode: 1,
    stderr: 'No rider has the ref NOBODY.\n',
  });
});
