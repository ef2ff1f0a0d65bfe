import DataLoader from 'dataloader';

// Small, so that PostgreSQL runs one batch while the server fills the next.
const MAX_BATCH_SIZE = 8;
// An idle turn takes microseconds, so only a busy server waits for more keys.
const BATCH_TURN_COUNT = 12;

/** Returns a `batchScheduleFn` that dispatches a batch when it overflows, or after BATCH_TURN_COUNT turns. */
function createBatchScheduler() {
  let dispatchOpenBatch = null;

  function closeBatch() {
    dispatchOpenBatch?.();
    dispatchOpenBatch = null;
  }

  function closeAfterTurns(dispatch, turnCount) {
    if (dispatch !== dispatchOpenBatch) return;
    if (turnCount === 0) closeBatch();
    else setImmediate(closeAfterTurns, dispatch, turnCount - 1);
  }

  return function openBatch(dispatch) {
    closeBatch();
    dispatchOpenBatch = dispatch;
    closeAfterTurns(dispatch, BATCH_TURN_COUNT);
  };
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
    batchScheduleFn: createBatchScheduler(),
  });
  return key => loader.load(key);
}
