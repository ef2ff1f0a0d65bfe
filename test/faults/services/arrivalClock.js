const TICK_INTERVAL_MS = 10;
// Accepting a connection and reading its request take one turn of the event loop each.
const REMEMBERED_TICK_COUNT = 3;

/**
 * Returns a function that gives the time at which the request being handled can first
 * have arrived. Unlike Date.now(), it excludes the wait for this busy thread.
 */
export function startArrivalClock() {
  const tickTimes = Array(REMEMBERED_TICK_COUNT).fill(Date.now());
  setInterval(() => {
    tickTimes.shift();
    tickTimes.push(Date.now());
  }, TICK_INTERVAL_MS).unref();
  return () => tickTimes[0];
}
