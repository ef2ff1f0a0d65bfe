import { Platform } from 'react-native';
import { openSettings, PERMISSIONS } from 'react-native-permissions';
import { requestPermissions } from './permissions';

const CAMERA_PERMISSION = Platform.select({
  android: PERMISSIONS.ANDROID.CAMERA,
  ios: PERMISSIONS.IOS.CAMERA,
});

export const camera = {
  /** Resolves to `granted`, `denied`, `blocked` or `unavailable`. */
  async requestPermission() {
    const [status] = await requestPermissions([CAMERA_PERMISSION]);
    return status;
  },

  openSettings: () => openSettings('application'),
};
