import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../../../test/support/photos';
import { buildReport } from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let zone;
let vehicle;

const reportIssue = async values =>
  (await zone.agent.post('/issues', buildReport(vehicle, values))).body;

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
});

test('a report is open, assigned to its reporter, with its photos and location', async () => {
  const values = {
    photoPaths: [(await uploadPhoto(zone.agent)).path],
    lat: 28.5,
    lng: 77.2,
  };
  expect(await reportIssue(values)).toMatchObject({
    ...values,
    status: 'open',
    assigneeId: zone.agent.id,
    riderId: vehicle.riderId,
    locationMissing: false,
  });
});

test('a report without coordinates is flagged', async () => {
  expect(await reportIssue()).toMatchObject({
    lat: null,
    locationMissing: true,
  });
});

test('ten simultaneous copies of a report make one issue', async () => {
  const id = randomUUID();
  const issues = await Promise.all(
    Array.from({ length: 10 }, () => reportIssue({ id })),
  );
  expect(issues.map(issue => issue.id)).toEqual(Array(10).fill(id));
  expect((await zone.agent.get('/issues')).body.items).toHaveLength(1);
});

test('a used id with another description is a conflict', async () => {
  const { id } = await reportIssue();
  expect((await reportIssue({ id, description: 'Something else' })).code).toBe(
    'id_conflict',
  );
});

test.each(['क', '🛺'])(
  'a description of 1,000 %s is kept, and one of 1,001 is refused',
  async character => {
    expect(
      (await reportIssue({ description: character.repeat(1000) })).description,
    ).toBe(character.repeat(1000));
    expect(
      (await reportIssue({ description: character.repeat(1001) })).code,
    ).toBe('field_too_long');
  },
);

test.each([
  [
    'a photo that is not stored',
    async () => [`/photos/${randomUUID()}`],
    'photo_unknown',
  ],
  [
    "a colleague's photo",
    async () => [(await uploadPhoto(zone.supervisor)).path],
    'photo_unknown',
  ],
  ['a file path', async () => ['/photos/../../etc/passwd'], 'photo_unknown'],
  [
    'five photos',
    async () => Array(5).fill((await uploadPhoto(zone.agent)).path),
    'field_too_many_items',
  ],
])(
  'a report that names %s is refused',
  async (_description, listPaths, expectedCode) => {
    expect((await reportIssue({ photoPaths: await listPaths() })).code).toBe(
      expectedCode,
    );
  },
);

test('a queued report keeps the rider whom the agent saw', async () => {
  await server.database.queryRows(
    'UPDATE vehicles SET rider_id = $2 WHERE id = $1',
    [vehicle.id, (await server.createRider()).id],
  );
  expect((await reportIssue({ riderId: vehicle.riderId })).riderName).toBe(
    vehicle.rider.name,
  );
});

test('a report cannot name a rider who never had the vehicle', async () => {
  expect(
    (await reportIssue({ riderId: (await server.createRider()).id })).code,
  ).toBe('issue_rider_unknown');
});

test('check 11: deleting an issue is refused, and its row is unchanged', async () => {
  const { id } = await reportIssue();
  const readRow = () =>
    server.database.queryRow('SELECT * FROM issues WHERE id = $1', [id]);
  const before = await readRow();
  expect((await zone.agent.send('DELETE', `/issues/${id}`)).status).toBe(405);
  expect(await readRow()).toEqual({ ...before, id });
});

test('a used id with another rider is a conflict', async () => {
  const { id } = await reportIssue();
  expect((await reportIssue({ id, riderId: null })).code).toBe('id_conflict');
});
