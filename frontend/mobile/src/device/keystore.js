import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { storage } from './storage';

const SERVICE = 'com.badlo.field.session';
// Android rejects an empty username.
const USERNAME = 'staff';
const INSTALL_MARKER_KEY = 'installed';

const clearSecret = () => resetGenericPassword({ service: SERVICE });

/** The iOS keychain survives an uninstall, whereas the marker in storage does not. */
async function clearSecretOnFirstRun() {
  if (await storage.getItem(INSTALL_MARKER_KEY)) return;
  await clearSecret();
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}

export const keystore = {
  /** Resolves to null if the secret is absent or unreadable, which leads to Sign-in. */
  async readSecret() {
    try {
      await clearSecretOnFirstRun();
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    } catch {
      return null;
    }
  },

  async writeSecret(secret) {
    const result = await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword failed for ${SERVICE}`);
  },

  clearSecret,
};
