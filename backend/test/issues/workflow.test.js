import { randomUUID } from 'node:crypto';
import { buildReport, listAllPages } from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

let zone;
let vehicle;

async function createIssue(status = 'open', staff = zone.agent) {
  const { body: issue } = await staff.post('/issues', buildReport(vehicle));
  await server.database.queryRows(
    'UPDATE issues SET status = $2 WHERE id = $1',
    [issue.id, status],
  );
  return { ...issue, path: `/issues/${issue.id}` };
}

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
});

test.each([
  ['agent', 'open', 'in_progress', 200],
  ['agent', 'in_progress', 'resolved', 200],
  ['agent', 'open', 'resolved', 409],
  ['agent', 'resolved', 'closed', 403],
  ['agent', 'resolved', 'open', 403],
  ['supervisor', 'resolved', 'closed', 200],
  ['supervisor', 'resolved', 'open', 200],
  ['supervisor', 'closed', 'open', 409],
])(
  'a move by the %s from %s to %s gets %i',
  async (role, from, to, expectedStatus) => {
    const { path } = await createIssue(from);
    expect((await zone[role].patch(path, { status: to })).status).toBe(
      expectedStatus,
    );
  },
);

test('an edit made on an outdated copy is refused', async () => {
  const { path, updatedAt } = await createIssue();
  expect(
    (
      await zone.supervisor.patch(path, {
        assigneeId: zone.supervisor.id,
        updatedAt,
      })
    ).status,
  ).toBe(200);
  expect(
    (await zone.agent.patch(path, { status: 'in_progress', updatedAt })).body
      .code,
  ).toBe('issue_outdated');
});

test('the history lists status changes and reassignments in order', async () => {
  const { path } = await createIssue();
  await zone.agent.patch(path, { status: 'in_progress' });
  const { body } = await zone.supervisor.patch(path, {
    assigneeId: zone.supervisor.id,
  });
  expect(body.history).toMatchObject([
    { actorName: zone.agent.name, status: 'in_progress' },
    { actorName: zone.supervisor.name, assigneeName: zone.supervisor.name },
  ]);
});

test('an agent cannot reassign', async () => {
  expect(
    (
      await zone.agent.patch((await createIssue()).path, {
        assigneeId: zone.supervisor.id,
      })
    ).status,
  ).toBe(403);
});

test.each([
  [
    'inactive staff',
    () => server.createStaff({ zoneId: zone.id, active: false }),
  ],
  [
    "another zone's staff",
    async () => server.createStaff({ zoneId: (await server.createZone()).id }),
  ],
])('an issue cannot go to %s', async (_description, createAssignee) => {
  const { body } = await zone.supervisor.patch((await createIssue()).path, {
    assigneeId: (await createAssignee()).id,
  });
  expect(body.code).toBe('assignee_unavailable');
});

test('a closed issue takes a note, once however often it is sent', async () => {
  const { path } = await createIssue('closed');
  const note = { id: randomUUID(), text: 'It came back.' };
  await zone.agent.post(`${path}/notes`, note);
  await zone.agent.post(`${path}/notes`, note);
  expect((await zone.agent.get(path)).body.notes).toMatchObject([
    { ...note, authorId: zone.agent.id },
  ]);
});

describe('lists', () => {
  let ids;
  beforeEach(async () => {
    const issues = [
      await createIssue('open'),
      await createIssue('resolved'),
      await createIssue('in_progress'),
      await createIssue('open', zone.supervisor),
    ];
    ids = issues.map(issue => issue.id);
  });

  test.each([
    ['scope=mine', [2, 1, 0]],
    ['scope=zone', [3, 2, 1, 0]],
    ['scope=zone&status=open', [3, 0]],
    ['scope=mine&status=open,in_progress', [2, 0]],
  ])('%s is paged newest first', async (query, expectedIndexes) => {
    const issues = await listAllPages(zone.agent, `/issues?${query}&limit=2`);
    expect(issues.map(issue => ids.indexOf(issue.id))).toEqual(expectedIndexes);
  });

  test('the counts cover open and in-progress issues', async () => {
    expect((await zone.agent.get('/issues/counts')).body).toEqual({
      mine: 2,
      zone: 3,
    });
  });

  test("the zone's staff are paged by name", async () => {
    expect(await listAllPages(zone.supervisor, '/staff?limit=1')).toMatchObject(
      [{ id: zone.agent.id }, { id: zone.supervisor.id }],
    );
  });
});
