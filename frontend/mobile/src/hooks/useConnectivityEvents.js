import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Tells the runtime when the phone gains or loses signal, and when the app leaves or returns. */
export function useConnectivityEvents(runtime) {
  useEffect(
    () =>
      runtime.device.network.subscribe(isOnline =>
        runtime.updateConnectivity({ isOnline }),
      ),
    [runtime],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      runtime.updateConnectivity({ isForeground: state === 'active' }),
    );
    return () => subscription.remove();
  }, [runtime]);
}
