import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { createReachabilityMonitor } from './reachabilityMonitor';

const PROBE_TIMEOUT_MS = 15_000;

export function createNetwork(serverUrl) {
  // NetInfo's own probe is off: on Android, each native event overwrites its result
  // with the system's, and a later successful probe does not correct that.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const probeServer = () =>
    axios.head(`${serverUrl}/health`, {
      timeout: PROBE_TIMEOUT_MS,
      // A captive portal responds with 200.
      validateStatus: status => status === 204,
    });

  return {
    /** Calls `listener(isOnline)` with the first state and each change. Returns the unsubscribe function. */
    subscribe(listener) {
      const monitor = createReachabilityMonitor({
        probeServer,
        onChange: listener,
      });
      const removeListener = NetInfo.addEventListener(({ isConnected }) =>
        // Null means that the state is not known yet.
        monitor.setConnected(isConnected !== false),
      );
      return () => {
        removeListener();
        monitor.stopProbing();
      };
    },
  };
}
