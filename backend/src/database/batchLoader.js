import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 64;
// An idle turn takes microseconds, so only a busy server waits, and its batches grow.
const BATCH_TURN_COUNT = 12;

function runAfterTurns(callback, turnCount) {
  if (turnCount === 0) callback();
  else setImmediate(runAfterTurns, callback, turnCount - 1);
}

/**
 * Returns `load(key)`, which joins the keys requested in a few turns of the event
 * loop into one call of `loadBatch(keys)`. Nothing is cached: every key is read
 * from the database after its request arrived.
 */
export function createBatchLoader(loadBatch) {
  const loader = new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: dispatch => runAfterTurns(dispatch, BATCH_TURN_COUNT),
  });
  return key => loader.load(key);
}
