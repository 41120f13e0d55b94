import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keystore } from '../DeviceServices';
import { crashReporter } from './crashReporter';

const SERVICE_NAME = 'ca.frimas.app';
const ACCOUNT_NAME = 'session';

export const keystore: Keystore = {
  async readSecret() {
    try {
      const credentials = await getGenericPassword({ service: SERVICE_NAME });
      return credentials ? credentials.password : null;
    } catch (error) {
      if ((error as { code?: string }).code !== ERROR_CODE.INTERNAL_ERROR) {
        throw error;
      }
      // The secret cannot be decrypted, and no retry helps. Treating it as absent lets the user sign in again.
      crashReporter.reportError(error);
      return null;
    }
  },

  async writeSecret(secret) {
    // Background sync reads the secret while the phone is locked, so neither platform may require authentication.
    const result = await setGenericPassword(ACCOUNT_NAME, secret, {
      service: SERVICE_NAME,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE_NAME}`);
    }
  },

  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE_NAME });
  },
};
