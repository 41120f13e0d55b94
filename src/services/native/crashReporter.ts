import Bugsnag from '@bugsnag/react-native';
import { BUGSNAG_API_KEY } from '@env';
import type { CrashReporter } from '../DeviceServices';

/**
 * `Bugsnag.start` throws unless the native client is running, and takes its options from it.
 * `MainApplication.kt` and `AppDelegate.swift` start that client under the same condition.
 */
export function startCrashReporter(): void {
  if (!__DEV__ && BUGSNAG_API_KEY) {
    Bugsnag.start();
  }
}

export const crashReporter: CrashReporter = {
  setUserId(userId) {
    if (Bugsnag.isStarted()) {
      Bugsnag.setUser(userId ?? undefined);
    }
  },

  reportError(error) {
    if (Bugsnag.isStarted()) {
      // Bugsnag would attach the properties of a non-Error value, which may hold a record.
      Bugsnag.notify(error instanceof Error ? error : new Error(String(error)));
    } else {
      console.error(error);
    }
  },
};
