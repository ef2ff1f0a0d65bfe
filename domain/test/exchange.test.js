import { getExchangeStep, suggestExchangeSlot } from '../src/exchange.js';
import { buildBattery, buildVehicle } from './vehicleDetails.js';

const spare = buildBattery({ serial: 'BX2', status: 'at_station' });

test.each([
  ['nothing is scanned', [buildBattery()], undefined, 'scan'],
  [
    'the replacement is flat',
    [buildBattery()],
    { ...spare, socPercent: 12 },
    'scan',
  ],
  [
    'the scanned battery is the installed one',
    [buildBattery()],
    buildBattery(),
    'scan',
  ],
  ['the old battery is locked', [buildBattery()], spare, 'unlock'],
  [
    'the old battery is unlocked',
    [buildBattery({ lockState: 'unlocked' })],
    spare,
    'remove',
  ],
  ['the slot is empty', [], spare, 'issue'],
  [
    'the replacement is installed',
    [buildBattery({ serial: 'BX2' })],
    spare,
    'done',
  ],
])(
  'the step follows the state when %s',
  (_description, batteries, replacement, expectedStep) => {
    expect(getExchangeStep(buildVehicle({ batteries }), 1, replacement)).toBe(
      expectedStep,
    );
  },
);

test.each([
  ['the flatter battery', buildBattery({ slot: 2, socPercent: 5 })],
  [
    'an unlocked battery before a flatter one',
    buildBattery({ slot: 2, lockState: 'unlocked' }),
  ],
  ['an empty slot', null],
])('suggests %s', (_description, secondBattery) => {
  const batteries = [buildBattery({ socPercent: 30 }), secondBattery].filter(
    Boolean,
  );
  expect(suggestExchangeSlot(buildVehicle({ slotCount: 2, batteries }))).toBe(
    2,
  );
});
