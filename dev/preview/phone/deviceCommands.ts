import {
  DEFAULT_DEVICE_SETTINGS,
  PENDING_SESSION_STORAGE_KEY,
  type DeviceCommand,
} from '../deviceProtocol';
import { updateDeviceState, updateSettings } from './deviceState';
import type { PreviewServices } from './previewServices';
import { DATABASE_ID_STORAGE_KEY, writeJson } from './storage';

export async function runDeviceCommand(
  services: PreviewServices,
  command: DeviceCommand,
): Promise<void> {
  switch (command.type) {
    case 'updateSettings':
      return updateSettings(command.settings);
    case 'setForeground':
      return updateDeviceState({
        isInForeground: command.isInForeground,
        areSystemSettingsOpen: false,
      });
    case 'setClockOffset':
      return services.clock.setOffsetMs(command.offsetMs);
    case 'setCameraPicture':
      return updateDeviceState({ cameraPictureUri: command.dataUrl });
    case 'openNotification':
      services.pushGateway.openNotification(command.id);
      return updateDeviceState({ isInForeground: true });
    case 'runBackgroundTask':
      return services.lifecycle.runBackgroundTask();
    case 'restartApp':
      return window.location.reload();
    case 'eraseDevice':
      updateSettings(DEFAULT_DEVICE_SETTINGS);
      writeJson(DATABASE_ID_STORAGE_KEY, null);
      return window.location.reload();
    case 'signIn':
      writeJson(PENDING_SESSION_STORAGE_KEY, command.session);
      return window.location.reload();
  }
}
