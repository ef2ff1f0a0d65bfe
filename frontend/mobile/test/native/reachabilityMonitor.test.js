import {
  createReachabilityMonitor,
  PROBE_INTERVAL_MS,
  RETRY_INTERVAL_MS,
} from '../../src/device/reachabilityMonitor';

const PROBE_ERROR = new Error('Request timed out');
let probeServer;
let onlineStates;
let monitor;

beforeEach(() => {
  jest.useFakeTimers();
  probeServer = jest.fn().mockResolvedValue();
  onlineStates = [];
  monitor = createReachabilityMonitor({
    probeServer,
    onChange: isOnline => onlineStates.push(isOnline),
  });
});

afterEach(() => jest.useRealTimers());

test('connection changes are reported without waiting for a probe', () => {
  monitor.setConnected(false);
  monitor.setConnected(true);
  expect(onlineStates).toEqual([false, true]);
});

test('one failed probe leaves the phone online', async () => {
  probeServer.mockRejectedValueOnce(PROBE_ERROR);
  monitor.setConnected(true);
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  expect(onlineStates).toEqual([true]);
});

test('two consecutive failed probes report offline', async () => {
  monitor.setConnected(true);
  probeServer.mockRejectedValue(PROBE_ERROR);
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS + RETRY_INTERVAL_MS);
  expect(onlineStates).toEqual([true, false]);
});

test('the first successful retry reports online', async () => {
  probeServer
    .mockRejectedValueOnce(PROBE_ERROR)
    .mockRejectedValueOnce(PROBE_ERROR);
  monitor.setConnected(true);
  await jest.advanceTimersByTimeAsync(2 * RETRY_INTERVAL_MS);
  expect(onlineStates).toEqual([true, false, true]);
});

test('a probe that succeeds after a disconnection is ignored', async () => {
  monitor.setConnected(true);
  monitor.setConnected(false);
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  expect(onlineStates).toEqual([true, false]);
});

test('a repeated connection event starts no second probe', () => {
  monitor.setConnected(true);
  monitor.setConnected(true);
  expect(probeServer).toHaveBeenCalledTimes(1);
});

test('stopProbing cancels the scheduled probe', async () => {
  monitor.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);
  monitor.stopProbing();
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  expect(probeServer).toHaveBeenCalledTimes(1);
});
