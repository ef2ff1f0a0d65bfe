export const PROBE_INTERVAL_MS = 60_000;
export const RETRY_INTERVAL_MS = 3000;
// A weak signal often loses a single request.
const OFFLINE_FAILURE_COUNT = 2;

/**
 * Calls `onChange(isOnline)`. The phone is online while it has a network connection,
 * unless `probeServer()` has rejected OFFLINE_FAILURE_COUNT times in a row.
 */
export function createReachabilityMonitor({ probeServer, onChange }) {
  let wasConnected = null;
  let wasOnline = null;
  let probeController = null;
  let probeTimer = null;

  function setOnline(isOnline) {
    if (isOnline === wasOnline) return;
    wasOnline = isOnline;
    onChange(isOnline);
  }

  async function runProbe(signal, previousFailureCount) {
    const failureCount = await probeServer().then(
      () => 0,
      () => previousFailureCount + 1,
    );
    if (signal.aborted) return;
    probeTimer = setTimeout(
      () => runProbe(signal, failureCount),
      failureCount === 0 ? PROBE_INTERVAL_MS : RETRY_INTERVAL_MS,
    );
    setOnline(failureCount < OFFLINE_FAILURE_COUNT);
  }

  function startProbing() {
    probeController = new AbortController();
    runProbe(probeController.signal, 0);
  }

  function stopProbing() {
    probeController?.abort();
    clearTimeout(probeTimer);
  }

  function setConnected(isConnected) {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    if (isConnected) startProbing();
    else stopProbing();
    setOnline(isConnected);
  }

  return { setConnected, stopProbing };
}
