import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  playSuccess: () =>
    trigger('notificationSuccess', {
      enableVibrateFallback: true,
      // Android's silent mode would otherwise suppress the vibration.
      ignoreAndroidSystemSettings: true,
    }),
};
