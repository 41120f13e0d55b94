/** The state of the simulated operating system. A phone page is one device, so it is a module-level value. */

import { useSyncExternalStore } from 'react';
import type { PermissionStatus } from '../../../src/services/DeviceServices';
import { createEmitter } from '../../fakes/emitter';
import {
  DEFAULT_DEVICE_SETTINGS,
  SETTINGS_STORAGE_KEY,
  type DeviceSettings,
  type DeviceState,
  type PermissionName,
} from '../deviceProtocol';
import { readJson, writeJson } from './storage';

const changeEmitter = createEmitter();

let deviceState: DeviceState = {
  settings: {
    ...DEFAULT_DEVICE_SETTINGS,
    ...readJson<Partial<DeviceSettings>>(SETTINGS_STORAGE_KEY),
  },
  isInForeground: true,
  cameraPictureUri: null,
  displayedNotifications: [],
  backgroundNotificationIds: [],
  scheduledNotifications: [],
  sharedItem: null,
  requestedPermission: null,
  areSystemSettingsOpen: false,
};

export function getDeviceState(): DeviceState {
  return deviceState;
}

export function updateDeviceState(update: Partial<DeviceState>): void {
  deviceState = { ...deviceState, ...update };
  changeEmitter.emit();
}

export function updateSettings(update: Partial<DeviceSettings>): void {
  const settings = { ...deviceState.settings, ...update };
  writeJson(SETTINGS_STORAGE_KEY, settings);
  updateDeviceState({ settings });
}

/** Calls `listener` with the selected value now, then whenever that value changes. */
export function observeDeviceState<Value>(
  selectValue: (state: DeviceState) => Value,
  listener: (value: Value) => void,
): void {
  let value = selectValue(deviceState);
  listener(value);
  changeEmitter.subscribe(() => {
    if (selectValue(deviceState) !== value) {
      value = selectValue(deviceState);
      listener(value);
    }
  });
}

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(changeEmitter.subscribe, getDeviceState);
}

/** Resolves after the first update that satisfies `predicate`. */
export function waitForDeviceState(
  predicate: (state: DeviceState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = changeEmitter.subscribe(() => {
      if (predicate(deviceState)) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Opens the permission dialog unless the user has already answered it. */
export async function requestPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  if (deviceState.settings[name] === 'undetermined') {
    updateDeviceState({ requestedPermission: name });
    await waitForDeviceState(
      ({ settings }) => settings[name] !== 'undetermined',
    );
    updateDeviceState({ requestedPermission: null });
  }
  return deviceState.settings[name];
}
