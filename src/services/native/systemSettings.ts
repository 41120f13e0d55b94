import { Linking } from 'react-native';
import type { SystemSettings } from '../DeviceServices';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
