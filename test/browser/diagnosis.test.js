import { setUpPhones } from '../support/browserTest';
import {
  buildPlacedEvent,
  buildResultEvent,
  buildUnlock,
  startCommand,
  timeOutCommand,
} from '../support/requests';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const { openVehicle } = setUpPhones(server);

let zone;

const overdrawWallet = ({ rider }) =>
  server.sendWalletEvents({
    type: 'wallet.balance',
    riderRef: rider.ref,
    balancePaise: -100,
  });
const leaveUnlocked = vehicle =>
  server.sendBatteryEvents(
    buildPlacedEvent(vehicle.batteries[0], vehicle, { lockState: 'unlocked' }),
  );
const refuseKeyfob = ({ keyfob }) =>
  server.sendBatteryEvents({
    type: 'keyfob.refused',
    uid: keyfob.uid,
    station: 'Okhla',
    reason: 'reader error',
  });
const confirmLate = async vehicle =>
  server.sendBatteryEvents(
    buildResultEvent(
      await timeOutCommand(server, zone.agent, buildUnlock(vehicle)),
    ),
  );

function leavePending(vehicle) {
  server.batteryBackend.mode = 'never';
  return startCommand(zone.agent, buildUnlock(vehicle));
}

async function openPreparedVehicle({ values, prepare }) {
  const vehicle = await zone.createVehicle(values);
  await prepare?.(vehicle);
  return openVehicle(zone.supervisor, vehicle);
}

beforeAll(async () => {
  zone = await server.createStaffedZone();
});

test.each([
  {
    cause: 'The vehicle is blocked',
    values: { status: 'blocked' },
    button: 'Status',
    nextText: 'New status',
  },
  {
    cause: 'The vehicle is in repair',
    values: { status: 'in_repair' },
    button: 'Status',
    nextText: 'New status',
  },
  {
    cause: 'The vehicle is not redeployed',
    values: { status: 'awaiting_redeploy' },
    button: 'Status',
    nextText: 'New status',
  },
  {
    cause: 'The rider has no active fob',
    values: { keyfob: null },
    button: 'Give fob',
    nextText: 'Validate',
  },
  {
    cause: 'The balance is negative',
    prepare: overdrawWallet,
    button: 'Statement',
    nextText: 'Last top-up',
  },
  {
    cause: 'Slot 2 is empty',
    values: { charges: [80] },
    button: 'Issue',
    nextText: 'Battery serial',
  },
  {
    cause: 'Slot 2 is nearly flat',
    values: { charges: [80, 5] },
    button: 'Exchange',
    nextText: 'Turn torch on',
  },
  {
    cause: 'Slot 1 is unlocked',
    prepare: leaveUnlocked,
    button: 'Exchange',
    nextText: 'Turn torch on',
  },
  {
    cause: 'Slot 2 is not reporting',
    values: { charges: [80, null] },
    button: 'Report',
    nextText: 'Submit report',
  },
  {
    cause: 'Fob refused at Okhla',
    prepare: refuseKeyfob,
    button: 'Report',
    nextText: 'Submit report',
  },
])('"$cause" has its fix one tap away', async scenario => {
  const phone = await openPreparedVehicle(scenario);
  await phone.expectText(scenario.cause);
  await phone.tapButton(scenario.button);
  await phone.expectText(scenario.nextText);
});

test.each([
  {
    cause: 'The vehicle has no rider',
    values: { rider: null },
    advice: 'Ask the office to assign one.',
  },
  {
    cause: 'Unlock is pending',
    prepare: leavePending,
    advice: 'It ends within 30 seconds.',
  },
  {
    cause: 'Unlock was confirmed late',
    prepare: confirmLate,
    advice: 'It happened after timing out. Check the vehicle.',
  },
])('"$cause" comes with advice', async scenario => {
  const phone = await openPreparedVehicle(scenario);
  await phone.expectText(scenario.cause);
  await phone.expectText(scenario.advice);
});

describe('with many causes and a long name', () => {
  const rider = { name: 'Venkatanarasimha Subramaniam Krishnamurthy Iyer' };
  const scenario = {
    values: { status: 'blocked', keyfob: null, charges: [5, 7], rider },
    prepare: overdrawWallet,
  };

  test('charge and balance are visible without scrolling at 360 × 740', async () => {
    const phone = await openPreparedVehicle(scenario);
    const { y, height } = await phone.getText('-₹1.00').boundingBox();
    expect(y + height).toBeLessThanOrEqual(740);
  });

  test('one tap shows the remaining causes', async () => {
    const phone = await openPreparedVehicle(scenario);
    await phone.tapButton('Show 3 more');
    await phone.expectText('Slot 2 is nearly flat');
  });
});
