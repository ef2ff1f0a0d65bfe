import { StaffService } from '../../backend/src/staff/staff.service';
import { setUpPhones } from '../support/browserTest';
import { buildReport } from '../support/requests';
import { setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();
const { openHome } = setUpPhones(server);

let zone;
let issuePath;

async function openIssueAsAgent() {
  const phone = await openHome(zone.agent);
  await phone.tapButton('My Issues');
  await phone.tapButton('Battery stuck');
  await phone.expectText('History');
  return phone;
}

beforeEach(async () => {
  zone = await server.createStaffedZone();
  const { body } = await zone.agent.post(
    '/issues',
    buildReport(await zone.createVehicle()),
  );
  issuePath = `/issues/${body.id}`;
});

test('an agent resolves an issue, cannot close it, and the list and count follow', async () => {
  const phone = await openIssueAsAgent();
  await phone.tapButton('Start work');
  await phone.tapButton('Mark resolved');
  await phone.expectText(`${zone.agent.name} resolved it`);
  expect(await phone.readScreen()).not.toMatch(/Close issue|Reopen|Reassign/);

  await phone.tapButton('Back');
  await phone.expectText('No issues here');
  await phone.tapButton('Back');
  await phone.getButton('My Issues').getByText('0').waitFor();
});

test("a supervisor sees a deactivated agent's issue and reassigns it", async () => {
  await server.app.get(StaffService).setActive(zone.agent.authSubject, false);
  const phone = await openHome(zone.supervisor);
  await phone.tapButton('Zone Issues');
  await phone.tapButton(`${zone.agent.name} (deactivated)`);
  await phone.tapButton('Reassign');
  await phone.chooseOption(zone.supervisor.name);
  await phone.tapButton('Reassign');
  await phone.expectText(
    `${zone.supervisor.name} assigned it to ${zone.supervisor.name}`,
  );
});

test('an edit on an outdated copy is refused, and the fresh state is shown', async () => {
  const phone = await openIssueAsAgent();
  await zone.supervisor.patch(issuePath, { status: 'in_progress' });
  await phone.tapButton('Start work');
  await phone.expectText(
    'Someone else changed this issue. Check it and try again.',
  );
  await phone.expectText(`${zone.supervisor.name} started work`);
});

test('an unsent note is still there after leaving the issue', async () => {
  const phone = await openIssueAsAgent();
  await phone.fillField('Note', 'Half written');
  await phone.tapButton('Back');
  await phone.tapButton('Battery stuck');
  expect(await waitUntil(() => phone.getField('Note').inputValue())).toBe(
    'Half written',
  );
});

test('a status change whose reply is lost does not ask to try again', async () => {
  const phone = await openIssueAsAgent();
  await phone.loseNextReply(issuePath);
  await phone.tapButton('Start work');
  await phone.expectText('Mark resolved');
  expect(await phone.readScreen()).not.toContain('try again');
});
