import { clear } from 'idb-keyval';
import type { Keystore } from '../../../src/services/DeviceServices';

/** Names the server database that the device's data belongs to. A device that starts with another value is erased. */
export const DATABASE_ID_STORAGE_KEY = 'databaseId';
const SECRET_STORAGE_KEY = 'keystoreSecret';
const DEVICE_ID_STORAGE_KEY = 'deviceId';

export function readJson<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null');
}

export function writeJson(key: string, value: unknown): void {
  localStorage.setItem(key, JSON.stringify(value));
}

/** Erases the SQLite database, the keystore, the files and the settings. */
export async function eraseStorage(): Promise<void> {
  await clear();
  localStorage.clear();
}

export async function getDeviceId(): Promise<string> {
  const deviceId =
    readJson<string>(DEVICE_ID_STORAGE_KEY) ?? crypto.randomUUID();
  writeJson(DEVICE_ID_STORAGE_KEY, deviceId);
  return deviceId;
}

export const keystore: Keystore = {
  readSecret: async () => localStorage.getItem(SECRET_STORAGE_KEY),
  writeSecret: async secret => localStorage.setItem(SECRET_STORAGE_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(SECRET_STORAGE_KEY),
};
