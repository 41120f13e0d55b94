/** What the control page and the browser tests exchange with a phone page. */

import type { SessionResponse } from '@frimas/domain/api/auth';
import type {
  LocalReminder,
  ReminderNotification,
} from '../../src/notification/PushGateway';
import type { PermissionStatus } from '../../src/services/DeviceServices';
import type { NetworkFaults } from '../fake-server/networkFaults';

export type PermissionName = 'cameraPermission' | 'notificationPermission';

/** Settings survive an app restart. */
export interface DeviceSettings
  extends NetworkFaults, Record<PermissionName, PermissionStatus> {
  isOffline: boolean;
  /** The connectivity flag reports offline although requests succeed. */
  hasFalseOfflineFlag: boolean;
  delayMs: number;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isOffline: false,
  hasFalseOfflineFlag: false,
  delayMs: 0,
  errorCode: undefined,
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
};

/** The `localStorage` key of the JSON of `Partial<DeviceSettings>`. */
export const SETTINGS_STORAGE_KEY = 'deviceSettings';

/** The `localStorage` key of the JSON of a `SessionResponse`. The next start erases the app's data and signs in with it. */
export const PENDING_SESSION_STORAGE_KEY = 'pendingSession';

export type SharedItem =
  | { type: 'text'; text: string }
  | { type: 'file'; fileName: string; mimeType: string; uri: string };

export interface DeviceState {
  settings: DeviceSettings;
  isInForeground: boolean;
  cameraPictureUri: string | null;
  displayedNotifications: ReminderNotification[];
  /** The notifications displayed before the app was last opened. They get no banner over it. */
  backgroundNotificationIds: string[];
  scheduledNotifications: LocalReminder[];
  /** The content of the open share sheet. */
  sharedItem: SharedItem | null;
  /** The permission whose system dialog is open. */
  requestedPermission: PermissionName | null;
  areSystemSettingsOpen: boolean;
}

export type DeviceCommand =
  | { type: 'updateSettings'; settings: Partial<DeviceSettings> }
  | { type: 'setForeground'; isInForeground: boolean }
  | { type: 'setClockOffset'; offsetMs: number }
  | { type: 'setCameraPicture'; dataUrl: string }
  | { type: 'openNotification'; id: string }
  | { type: 'runBackgroundTask' }
  | { type: 'restartApp' }
  | { type: 'eraseDevice' }
  | { type: 'signIn'; session: SessionResponse };

export interface PreviewDevice {
  getState(): DeviceState;
  runCommand(command: DeviceCommand): Promise<void>;
}

declare global {
  interface Window {
    /** Set by the phone page once the app is rendered. */
    previewDevice: PreviewDevice;
  }
}
