import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { PushGateway } from '../notification/PushGateway';
import type { Camera } from './Camera';
import type { FileStore } from './FileStore';
import type { SqlConnection } from './SqlConnection';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Clock {
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`. The returned function cancels the timer. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

/** One secret in the platform keystore. */
export interface Keystore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current flag, then on each change. The flag can be wrong in either direction. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Asks the OS to run `task` periodically while the app is in the background. */
  registerBackgroundTask(task: () => Promise<void>): Promise<void>;
}

export interface DeviceInfo {
  appVersion: string;
  platform: string;
  /** A BCP 47 tag such as `fr-CA`. */
  languageTag: string;
  getDeviceId(): Promise<string>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

/** Each method resolves when the share sheet closes, whether or not the user shared. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `path` is a `FileStore` path; its last segment is the file name that the recipient sees. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface Haptics {
  triggerFeedback(kind: 'keyPress' | 'success' | 'error'): void;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface PdfViewProps {
  /** A URI from `FileStore.getUri`. */
  uri: string;
  onError: () => void;
}

/** A modal picker, open for as long as it is mounted. Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  languageTag: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Everything that `App` needs from the device. The entry point supplies the implementations. */
export interface DeviceServices {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  sqlConnection: SqlConnection;
  keystore: Keystore;
  files: FileStore;
  clock: Clock;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  deviceInfo: DeviceInfo;
  systemSettings: SystemSettings;
  camera: Camera;
  sharing: Sharing;
  pushGateway: PushGateway;
  haptics: Haptics;
  crashReporter: CrashReporter;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
