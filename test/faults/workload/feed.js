import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** Sends the events that `buildBatch()` returns, and repeats a batch until it is answered. */
export function createFeed({ network, keys, journal }, scope, buildBatch) {
  const client = axios.create({
    adapter: network.httpAdapter,
    headers: { authorization: `Bearer ${keys[scope]}` },
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  let events = null;

  /** Resolves to whether the batch was answered. */
  return async function sendBatch() {
    events ??= buildBatch();
    const response = await client.post('/events', { events }).catch(() => null);
    if (response?.status !== 200) return false;
    for (const { index, code } of response.data.rejected)
      journal.recordViolation(
        `a valid ${events[index].type} was rejected with ${code}`,
      );
    for (const { type } of events) journal.incrementCount('events', type);
    events = null;
    return true;
  };
}
