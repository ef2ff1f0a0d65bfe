import { MINUTE_MS } from '@badlo/domain/durations';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS, RESULTS } from 'react-native-permissions';
import { hasAnyPermission, requestPermissions } from './permissions';

const LOCATION_PERMISSIONS = Platform.select({
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
});
const FIX_TIMEOUT_MS = 10_000;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The Play Services provider ignores `timeout` and crashes on overlapping calls.
  locationProvider: 'android',
});

async function obtainPermission(canPrompt) {
  if (await hasAnyPermission(LOCATION_PERMISSIONS)) return true;
  if (!canPrompt) return false;
  const statuses = await requestPermissions(LOCATION_PERMISSIONS);
  return statuses.includes(RESULTS.GRANTED);
}

function readPosition({ enableHighAccuracy }) {
  return new Promise(resolve => {
    // After a SecurityException, Android calls neither callback.
    setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { enableHighAccuracy, timeout: FIX_TIMEOUT_MS, maximumAge: MINUTE_MS },
    );
  });
}

export const location = {
  /** Resolves to `{ lat, lng }`, or to null without permission or a fix. */
  async getPosition({ canPrompt }) {
    if (!(await obtainPermission(canPrompt))) return null;
    // GPS fails indoors, and when only approximate location is granted.
    return (
      (await readPosition({ enableHighAccuracy: true })) ??
      readPosition({ enableHighAccuracy: false })
    );
  },
};
