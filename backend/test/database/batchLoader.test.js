import { createBatchLoader } from '../../src/database/batchLoader';

const KEYS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

let batches;
let loadDouble;

beforeEach(() => {
  batches = [];
  loadDouble = createBatchLoader(async keys => {
    batches.push(keys);
    return keys.map(key => 2 * key);
  });
});

test('each key resolves to its own value', async () => {
  expect(await Promise.all(KEYS.map(loadDouble))).toEqual([
    2, 4, 6, 8, 10, 12, 14, 16, 18, 20,
  ]);
});

test('simultaneous keys are loaded once each, in batches of at most 8', async () => {
  await Promise.all(KEYS.map(loadDouble));
  expect(batches).toEqual([KEYS.slice(0, 8), KEYS.slice(8)]);
});

test('a batch that overflows is loaded at once', async () => {
  const values = Promise.all(KEYS.map(loadDouble));
  expect(batches).toEqual([KEYS.slice(0, 8)]);
  await values;
});

test('a key that is requested again is loaded again', async () => {
  await loadDouble(1);
  await loadDouble(1);
  expect(batches).toEqual([[1], [1]]);
});
