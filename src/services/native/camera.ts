import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../Camera';
import { Viewfinder } from './Viewfinder';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const camera: Camera = {
  getPermission: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  Viewfinder,
};
