import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 64;

/**
 * Returns `load(key)`, which joins the keys requested in one turn of the event
 * loop into one call of `loadBatch(keys)`. Nothing is cached: every key is read
 * from the database after its request arrived.
 */
export function createBatchLoader(loadBatch) {
  const loader = new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return key => loader.load(key);
}
