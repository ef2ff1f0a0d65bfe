import { DAY_MS, HOUR_MS } from '@badlo/domain/durations';
import { createMemoryDevice } from '../../../../test/support/memoryDevice';
import { createRecordStore } from '../../src/offline/recordStore';
import {
  createResponseCache,
  MAX_CACHED_RESPONSES,
} from '../../src/offline/responseCache';

const STAFF = { id: 'staff-1', role: 'agent', zoneId: 'zone-1' };

let storage;
let records;
let nowMs;
let cache;

/** Opens the cache as a new start of the app would. */
async function openCache(staff = STAFF) {
  cache = createResponseCache({
    records,
    clock: { getTime: () => nowMs },
    onChange: () => {},
  });
  await cache.open(staff);
}

beforeEach(async () => {
  ({ storage } = createMemoryDevice());
  records = createRecordStore(storage);
  nowMs = Date.UTC(2027, 0, 8);
  await openCache();
  cache.saveResponse('vehicle/1', 'detail');
});

test.each([
  ['is kept for three days', 3 * DAY_MS, 'detail'],
  ['expires after three days', 3 * DAY_MS + 1, undefined],
  ["expires when the phone's clock is set back", -HOUR_MS, undefined],
])('an answer %s', async (_description, elapsedMs, expectedData) => {
  nowMs += elapsedMs;
  await openCache();
  expect(cache.getEntry('vehicle/1')?.data).toBe(expectedData);
});

test.each([
  ['sign-out', null],
  ['another person', { ...STAFF, id: 'staff-2' }],
  ['a new zone', { ...STAFF, zoneId: 'zone-2' }],
  ['a new role', { ...STAFF, role: 'supervisor' }],
])('%s erases the cache from storage', async (_description, staff) => {
  await openCache(staff);
  expect([cache.getEntry('vehicle/1'), await storage.getAllKeys()]).toEqual([
    undefined,
    [],
  ]);
});

test('the oldest answer makes room when the cache is full', async () => {
  for (let index = 0; index < MAX_CACHED_RESPONSES; index += 1) {
    nowMs += 1;
    cache.saveResponse(`issue/${index}`, index);
  }
  await openCache();
  expect([
    cache.getEntry('vehicle/1'),
    (await storage.getAllKeys()).length,
  ]).toEqual([undefined, MAX_CACHED_RESPONSES]);
});

test.each([
  [404, ['vehicle/10']],
  [500, ['vehicle/1', 'vehicle/1/statement', 'vehicle/10']],
])(
  'after a %i for a vehicle, the cache holds %j',
  async (status, expectedKeys) => {
    const keys = ['vehicle/1', 'vehicle/1/statement', 'vehicle/10'];
    for (const key of keys) cache.saveResponse(key, 'data');
    await expect(
      cache.fetchAndSave('vehicle/1', () => Promise.reject({ status })),
    ).rejects.toEqual({ status });
    expect(keys.filter(cache.getEntry)).toEqual(expectedKeys);
  },
);

test('a slow answer does not replace the answer to a later request', async () => {
  let resolveSlowAnswer;
  const slowRequest = cache.fetchAndSave(
    'vehicle/1',
    () => new Promise(resolve => (resolveSlowAnswer = resolve)),
  );
  await cache.fetchAndSave('vehicle/1', async () => 'unlocked');
  resolveSlowAnswer('locked');
  await slowRequest;
  expect(cache.getEntry('vehicle/1').data).toBe('unlocked');
});
