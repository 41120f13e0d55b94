import { useEffect, useImperativeHandle } from 'react';
import type { Camera, ViewfinderProps } from '../../src/services/Camera';
import type { PermissionStatus } from '../../src/services/DeviceServices';
import type { FakeFileStore } from './fakeFileStore';

const CAPABILITIES = { hasTorch: true, maxZoomFactor: 4 };
const TEMPORARY_URI = 'file:///tmp/capture.jpg';

export interface FakeCamera extends Camera {
  setPermission(status: PermissionStatus): void;
}

/** Each capture writes a placeholder file. An undetermined permission is granted on request. */
export function createFakeCamera(files: FakeFileStore): FakeCamera {
  let permission: PermissionStatus = 'granted';

  async function capturePhoto(): Promise<string> {
    await files.writeFile(TEMPORARY_URI, new Uint8Array(1));
    return TEMPORARY_URI;
  }

  function Viewfinder({ ref, onReady }: ViewfinderProps): null {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onReady(CAPABILITIES), [onReady]);
    return null;
  }

  return {
    Viewfinder,
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'undetermined' ? 'granted' : permission;
      return permission;
    },
    setPermission(status) {
      permission = status;
    },
  };
}
