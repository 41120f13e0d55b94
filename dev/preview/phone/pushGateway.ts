import type { Clock } from '../../../src/services/DeviceServices';
import {
  createFakePushGateway,
  type FakePushGateway,
} from '../../fakes/fakePushGateway';
import type { DeviceState } from '../deviceProtocol';
import {
  observeDeviceState,
  requestPermission,
  updateDeviceState,
} from './deviceState';
import { getDeviceId, readJson, writeJson } from './storage';

const NOTIFICATIONS_STORAGE_KEY = 'notifications';

type StoredNotifications = Pick<
  DeviceState,
  'displayedNotifications' | 'scheduledNotifications'
>;

async function saveNotifications(gateway: FakePushGateway): Promise<void> {
  const notifications: StoredNotifications = {
    displayedNotifications: await gateway.listDisplayed(),
    scheduledNotifications: await gateway.listScheduled(),
  };
  writeJson(NOTIFICATIONS_STORAGE_KEY, notifications);
  updateDeviceState(notifications);
}

async function restoreNotifications(
  gateway: FakePushGateway,
  clock: Clock,
): Promise<void> {
  const stored = readJson<StoredNotifications>(NOTIFICATIONS_STORAGE_KEY);
  for (const notification of stored?.displayedNotifications ?? []) {
    await gateway.displayNotification(notification);
  }
  for (const reminder of stored?.scheduledNotifications ?? []) {
    if (reminder.fireAtMs > clock.getNowMs()) {
      await gateway.schedule(reminder);
    } else {
      await gateway.displayNotification(reminder);
    }
  }
}

async function dismissBanners(gateway: FakePushGateway): Promise<void> {
  const notifications = await gateway.listDisplayed();
  updateDeviceState({
    backgroundNotificationIds: notifications.map(({ id }) => id),
  });
}

/** The fake gateway, with this device's permission and with notifications that survive an app restart. */
export async function createPreviewPushGateway(
  clock: Clock,
): Promise<FakePushGateway> {
  const gateway = createFakePushGateway(
    clock,
    `preview-${await getDeviceId()}`,
  );
  observeDeviceState(
    ({ settings }) => settings.notificationPermission,
    gateway.setPermission,
  );
  gateway.subscribe(() => saveNotifications(gateway));
  await restoreNotifications(gateway, clock);
  observeDeviceState(
    ({ isInForeground }) => isInForeground,
    () => dismissBanners(gateway),
  );
  return {
    ...gateway,
    requestPermission: () => requestPermission('notificationPermission'),
  };
}
