import fc from 'fast-check';
import { diagnoseVehicle } from '../src/diagnosis.js';
import {
  buildBattery,
  buildVehicle,
  getTimeAgo,
  NOW_MS,
} from './vehicleDetails.js';

const listCauseCodes = values =>
  diagnoseVehicle(buildVehicle(values), NOW_MS).causes.map(cause => cause.code);

test('a healthy vehicle has no cause and no data gap', () => {
  expect(diagnoseVehicle(buildVehicle(), NOW_MS)).toEqual({
    causes: [],
    dataGaps: [],
  });
});

test.each([
  ['blocked', { status: 'blocked' }],
  ['in_repair', { status: 'in_repair' }],
  ['awaiting_redeploy', { status: 'awaiting_redeploy' }],
  ['no_rider', { rider: null, keyfob: null }],
  ['no_keyfob', { keyfob: null }],
  [
    'balance_negative',
    { wallet: { balancePaise: -1, updatedAt: getTimeAgo(1) } },
  ],
  ['slot_empty', { batteries: [] }],
  ['battery_low', { batteries: [buildBattery({ socPercent: 19 })] }],
  [
    'battery_unlocked',
    { batteries: [buildBattery({ lockState: 'unlocked' })] },
  ],
  [
    'battery_silent',
    { batteries: [buildBattery({ socUpdatedAt: getTimeAgo(6) })] },
  ],
  ['command_pending', { pendingCommands: [{ type: 'unlock', slot: 1 }] }],
  ['command_late', { lateCommand: { confirmedAt: getTimeAgo(10) } }],
  ['keyfob_refused', { keyfobRefusal: { at: getTimeAgo(23 * 60) } }],
])('finds the cause %s', (expectedCode, values) => {
  expect(listCauseCodes(values)).toEqual([expectedCode]);
});

test('a refusal older than a day is no cause', () => {
  expect(
    listCauseCodes({ keyfobRefusal: { at: getTimeAgo(25 * 60) } }),
  ).toEqual([]);
});

test('the most serious cause comes first', () => {
  expect(
    listCauseCodes({
      status: 'blocked',
      slotCount: 2,
      batteries: [buildBattery({ socPercent: 5 })],
    }),
  ).toEqual(['blocked', 'slot_empty', 'battery_low']);
});

test('an old cached detail is a data gap, not a silent battery', () => {
  expect(diagnoseVehicle(buildVehicle(), NOW_MS + 3_600_000)).toEqual({
    causes: [],
    dataGaps: ['detail_stale'],
  });
});

test('all is well only when charge and balance are both known and fresh', () => {
  const anyAge = fc.option(fc.integer({ min: 0, max: 10 }));
  fc.assert(
    fc.property(anyAge, anyAge, (chargeAge, balanceAge) => {
      const battery =
        chargeAge === null
          ? { socPercent: null, socUpdatedAt: null }
          : { socUpdatedAt: getTimeAgo(chargeAge) };
      const wallet =
        balanceAge === null
          ? { balancePaise: null, updatedAt: null }
          : { balancePaise: 1, updatedAt: getTimeAgo(balanceAge) };
      const { causes, dataGaps } = diagnoseVehicle(
        buildVehicle({ wallet, batteries: [buildBattery(battery)] }),
        NOW_MS,
      );
      expect(causes.length + dataGaps.length === 0).toBe(
        [chargeAge, balanceAge].every(age => age !== null && age <= 5),
      );
    }),
  );
});
