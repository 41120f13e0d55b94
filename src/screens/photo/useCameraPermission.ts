import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { PermissionStatus } from '../../services/DeviceServices';
import { useIsInForeground } from './useIsInForeground';

interface CameraPermission {
  isDenied: boolean;
  /** Calls `action` if the permission is granted, after the system's prompt the first time. */
  runWithPermission: (action: () => void) => void;
}

/** The permission is read again on each return to the foreground, because the user changes it in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, crashReporter } = useServices();
  const isInForeground = useIsInForeground();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (isInForeground) {
      camera.getPermission().then(setStatus, crashReporter.reportError);
    }
  }, [camera, crashReporter, isInForeground]);

  function runWithPermission(action: () => void): void {
    if (status === 'granted') {
      action();
      return;
    }
    camera.requestPermission().then(newStatus => {
      setStatus(newStatus);
      if (newStatus === 'granted') {
        action();
      }
    }, crashReporter.reportError);
  }

  return { isDenied: status === 'denied', runWithPermission };
}
