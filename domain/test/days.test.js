import fc from 'fast-check';
import {
  addDays,
  getIndianDayStart,
  isValidDay,
  toIndianDay,
} from '../src/days.js';
import {
  findRedeploymentProblem,
  getRedeploymentUrgency,
} from '../src/redeployment.js';
import { isStale } from '../src/staleness.js';

const anyTimeMs = fc.integer({ min: Date.UTC(2000), max: Date.UTC(2100) });
const JANUARY_7_IN_INDIA = Date.parse('2027-01-06T19:00:00Z');

test("any instant falls on the time zone database's Indian day", () => {
  const reference = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Kolkata' });
  fc.assert(
    fc.property(anyTimeMs, timeMs => {
      expect(toIndianDay(timeMs)).toBe(reference.format(timeMs));
    }),
  );
});

test('a day starts one millisecond after the previous one ends', () => {
  fc.assert(
    fc.property(anyTimeMs.map(toIndianDay), day => {
      const startMs = getIndianDayStart(day).getTime();
      expect([toIndianDay(startMs - 1), toIndianDay(startMs)]).toEqual([
        addDays(day, -1),
        day,
      ]);
    }),
  );
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['0000-01-01', false],
  ['8/1/2027', false],
])('isValidDay(%s) is %s', (text, expected) => {
  expect(isValidDay(text)).toBe(expected);
});

test.each([
  ['2027-01-06', 'redeployment_date_past'],
  ['2027-01-07', undefined],
])(
  'just after Indian midnight on 7 January, the date %s gives %s',
  (day, expectedCode) => {
    expect(findRedeploymentProblem(day, JANUARY_7_IN_INDIA)?.code).toBe(
      expectedCode,
    );
  },
);

test.each([
  ['in_repair', '2027-01-06', 'overdue'],
  ['in_repair', '2027-01-07', 'due'],
  ['in_repair', '2027-01-08', null],
  ['active', '2027-01-06', null],
])(
  'on 7 January, a vehicle that is %s with the date %s is %s',
  (status, redeploymentDate, expected) => {
    expect(
      getRedeploymentUrgency({ status, redeploymentDate }, JANUARY_7_IN_INDIA),
    ).toBe(expected);
  },
);

test.each([
  [300_000, false],
  [300_001, true],
])('a value that is %i ms old is stale: %s', (ageMs, expected) => {
  expect(isStale(new Date(0).toISOString(), ageMs)).toBe(expected);
});
