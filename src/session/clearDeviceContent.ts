import { cancelAllNotifications } from '../notification/cancelAllNotifications';
import type { DeviceServices } from '../services/DeviceServices';

/** Every `FileStore` path must be under one of these, so that signing out deletes it. */
export const FILE_DIRECTORIES = { photos: 'photos', exports: 'exports' };

/** Deletes an account's files and notifications. A failed step is reported and does not stop the others. */
export async function clearDeviceContent({
  files,
  pushGateway,
  crashReporter,
}: DeviceServices): Promise<void> {
  const steps = [
    cancelAllNotifications(pushGateway),
    ...Object.values(FILE_DIRECTORIES).map(directory =>
      files.deletePath(directory),
    ),
  ];
  await Promise.all(
    steps.map(step => step.catch(error => crashReporter.reportError(error))),
  );
}
