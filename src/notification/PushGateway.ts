import type { Reminder } from '@frimas/domain/api/events';
import type { PermissionStatus, Unsubscribe } from '../services/DeviceServices';

export interface ReminderNotification {
  /** Scheduling or displaying a notification replaces any other with the same id. */
  id: string;
  title: string;
  body: string;
  /** The name of the Android notification channel, in the user's language. */
  channelName: string;
  reminders: Reminder[];
  /** Replaces the displayed notification `id` with no sound or banner. */
  isSilent?: boolean;
}

export interface LocalReminder extends ReminderNotification {
  fireAtMs: number;
}

/** `received`: the server sent `reminders`. `opened`: the user tapped their notification. */
export interface PushMessage {
  type: 'received' | 'opened';
  reminders: Reminder[];
}

export interface PushGateway {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False when Android withholds the "Alarms & reminders" access, and so may deliver a notification up to an hour late. */
  hasExactAlarmAccess(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Returns this device's token for `PUT /devices`. */
  register(): Promise<string>;
  /** The first listener also receives the tap that launched the app. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Passes reminders from `GET /events`, the transport in place of a push vendor, to the `onMessage` listeners. */
  receiveReminders(reminders: Reminder[]): void;
  /** `fireAtMs` must be in the future. */
  schedule(localReminder: LocalReminder): Promise<void>;
  displayNotification(notification: ReminderNotification): Promise<void>;
  listScheduled(): Promise<LocalReminder[]>;
  listDisplayed(): Promise<ReminderNotification[]>;
  /** Removes the scheduled and displayed notifications with these ids. */
  cancelNotifications(ids: string[]): Promise<void>;
}
