import { Platform } from 'react-native';
import { getUniqueId, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../DeviceServices';

export const deviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  platform: Platform.OS,
  languageTag: new Intl.DateTimeFormat().resolvedOptions().locale,
  getDeviceId: getUniqueId,
};
