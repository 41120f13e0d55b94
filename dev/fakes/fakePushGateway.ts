import type {
  LocalReminder,
  PushGateway,
  PushMessage,
  ReminderNotification,
} from '../../src/notification/PushGateway';
import type {
  Clock,
  PermissionStatus,
  Unsubscribe,
} from '../../src/services/DeviceServices';
import { createEmitter } from './emitter';

export interface FakePushGateway extends PushGateway {
  setPermission(permission: PermissionStatus): void;
  emitMessage(message: PushMessage): void;
  /** Opens the displayed notification `id`, as a tap does. */
  openNotification(id: string): void;
  /** Calls `listener` when the permission or a scheduled or displayed notification changes. */
  subscribe(listener: () => void): Unsubscribe;
}

/** A scheduled reminder is displayed when `clock` reaches its time, if the permission is granted. */
export function createFakePushGateway(
  clock: Clock,
  token = 'fake-device-token',
): FakePushGateway {
  const messageEmitter = createEmitter<PushMessage>();
  const changeEmitter = createEmitter();
  const scheduledById = new Map<
    string,
    { localReminder: LocalReminder; cancelTimer: Unsubscribe }
  >();
  const displayedById = new Map<string, ReminderNotification>();
  let permission: PermissionStatus = 'undetermined';

  function setPermission(value: PermissionStatus): void {
    permission = value;
    changeEmitter.emit();
  }

  function removeNotification(id: string): void {
    scheduledById.get(id)?.cancelTimer();
    scheduledById.delete(id);
    displayedById.delete(id);
    changeEmitter.emit();
  }

  async function displayNotification(
    notification: ReminderNotification,
  ): Promise<void> {
    removeNotification(notification.id);
    if (permission === 'granted') {
      displayedById.set(notification.id, notification);
      changeEmitter.emit();
    }
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        setPermission('granted');
      }
      return permission;
    },
    hasExactAlarmAccess: async () => true,
    openExactAlarmSettings: async () => {},
    register: async () => token,
    onMessage: messageEmitter.subscribe,
    receiveReminders: reminders =>
      messageEmitter.emit({ type: 'received', reminders }),
    async schedule(localReminder) {
      const delayMs = localReminder.fireAtMs - clock.getNowMs();
      if (delayMs <= 0) {
        throw new RangeError(
          `fireAtMs must be in the future, received ${localReminder.fireAtMs}`,
        );
      }
      removeNotification(localReminder.id);
      const cancelTimer = clock.setTimer(
        () => displayNotification(localReminder),
        delayMs,
      );
      scheduledById.set(localReminder.id, { localReminder, cancelTimer });
      changeEmitter.emit();
    },
    displayNotification,
    listScheduled: async () =>
      [...scheduledById.values()].map(({ localReminder }) => localReminder),
    listDisplayed: async () => [...displayedById.values()],
    cancelNotifications: async ids => ids.forEach(removeNotification),
    setPermission,
    emitMessage: messageEmitter.emit,
    openNotification(id) {
      const notification = displayedById.get(id);
      if (!notification) {
        throw new Error(`no displayed notification has id ${id}`);
      }
      removeNotification(id);
      messageEmitter.emit({
        type: 'opened',
        reminders: notification.reminders,
      });
    },
    subscribe: changeEmitter.subscribe,
  };
}
