import { setUpPhones } from '../support/browserTest';
import {
  buildPlacedEvent,
  buildProvision,
  buildUnlock,
  completeCommand,
} from '../support/requests';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const { openHome } = setUpPhones(server);

let zone;
let vehicle;
let phone;
let unlockSentence;
let provisionSentence;

beforeEach(async () => {
  zone = await server.createStaffedZone();
  vehicle = await zone.createVehicle();
  const otherVehicle = await zone.createVehicle({ keyfob: null });
  const unlock = await completeCommand(
    zone.agent,
    buildUnlock(vehicle, { lat: 28.5, lng: 77.2 }),
  );
  const provision = await completeCommand(
    zone.supervisor,
    buildProvision(
      otherVehicle,
      await server.createKeyfob({ status: 'validated' }),
    ),
  );
  unlockSentence = `${zone.agent.name} unlocked ${unlock.targetId} on ${vehicle.registration}`;
  provisionSentence = `${zone.supervisor.name} provisioned fob ${provision.targetId} for ${otherVehicle.registration}`;
  phone = await openHome(zone.supervisor);
  await phone.tapButton('Audit Log');
});

test("check 12: filtering by today lists today's unlocks and provisions", async () => {
  await phone.chooseOption('Yesterday');
  await phone.expectText('Nothing recorded');
  await phone.chooseOption('Today');
  await phone.expectText(unlockSentence);
  await phone.expectText(provisionSentence);
});

test.each([
  ['agent', () => phone.pickValue('Agent', zone.agent.name)],
  ['action', () => phone.pickValue('Action', 'Unlock battery')],
  ['vehicle', () => phone.searchFor(vehicle.registration)],
])('the log filters by %s', async (_name, applyFilter) => {
  await phone.tapButton('Filters');
  await phone.expectText(provisionSentence);
  await applyFilter();
  await phone.expectNoText(provisionSentence);
  await phone.expectText(unlockSentence);
});

test('scrolling reaches entries beyond the first page', async () => {
  for (let count = 10; count < 40; count += 1)
    await zone.agent.post('/keyfobs/validate', { uid: `ABCDEF${count}` });
  await phone.chooseOption('Today');
  await phone.expectText(`${zone.agent.name} validated fob ABCDEF39`);
  await phone.scrollToText(unlockSentence);
});

test('an entry shows what changed, its steps and its place, and no id', async () => {
  await phone.tapButton(unlockSentence);
  for (const text of [
    'Unlocked (was Locked)',
    'Requested from the phone',
    '28.50000, 77.20000',
  ])
    await phone.expectText(text);
  expect(await phone.readScreen()).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}/);
});

test("a battery's history says which vehicle had it last", async () => {
  const [battery] = vehicle.batteries;
  await server.sendBatteryEvents(buildPlacedEvent(battery));
  await phone.tapButton('Back');
  await phone.searchFor(battery.serial);
  await phone.tapButton(`History of ${battery.serial}`);
  await phone.expectText(
    `The battery system recorded ${battery.serial} leaving ${vehicle.registration}`,
  );
});
