import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {
  LocalReminder,
  PushGateway,
  ReminderNotification,
} from '../../notification/PushGateway';
import type { PermissionStatus } from '../DeviceServices';
import { crashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import { CHANNEL_ID, createPayload, parsePayload } from './notificationPayload';
import { createPushMessageEmitter } from './pushMessageEmitter';

/** The library throws on a past timestamp, and `fireAtMs` can pass while earlier calls are awaited. */
const MIN_TRIGGER_DELAY_MS = 2000;

const emitter = createPushMessageEmitter();

function handleTap(payload: Notification): void {
  const content = parsePayload(payload);
  if (content) {
    emitter.emitOpened(String(payload.data?.instanceId), content.reminders);
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    handleTap(detail.notification);
  }
}

async function handleInitialNotification(): Promise<void> {
  const initialNotification = await notifee.getInitialNotification();
  if (initialNotification) {
    handleTap(initialNotification.notification);
  }
}

/** Must run while the bundle loads: a tap can arrive before React mounts. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

/** Creates the Android channel, or renames it after a change of language. Does nothing on iOS. */
async function upsertChannel(name: string): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function parseEntries<Content extends ReminderNotification>(
  entries: { notification: Notification }[],
): Content[] {
  return entries
    .map(entry => parsePayload<Content>(entry.notification))
    .filter(content => content !== null);
}

export const pushGateway: PushGateway = {
  getPermission,

  async requestPermission() {
    await notifee.requestPermission();
    return getPermission();
  },

  async hasExactAlarmAccess() {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  },

  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  // No push vendor issues a token. The server needs only a stable address for `GET /events`.
  register: () => deviceInfo.getDeviceId(),

  onMessage(listener) {
    handleInitialNotification().catch(crashReporter.reportError);
    return emitter.subscribe(listener);
  },

  receiveReminders: emitter.emitReceived,

  async schedule(localReminder) {
    await upsertChannel(localReminder.channelName);
    await notifee.createTriggerNotification(createPayload(localReminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(
        localReminder.fireAtMs,
        Date.now() + MIN_TRIGGER_DELAY_MS,
      ),
      // Without exact-alarm access, the library sets an inexact alarm instead.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  },

  async displayNotification(notification) {
    await upsertChannel(notification.channelName);
    await notifee.displayNotification(createPayload(notification));
  },

  listScheduled: async () =>
    parseEntries<LocalReminder>(await notifee.getTriggerNotifications()),

  listDisplayed: async () =>
    parseEntries(await notifee.getDisplayedNotifications()),

  async cancelNotifications(ids) {
    await Promise.all(ids.map(id => notifee.cancelNotification(id)));
  },
};
