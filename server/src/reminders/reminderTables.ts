import type { Reminder } from '@frimas/domain/api/events';
import type { Generated, Selectable } from 'kysely';

interface DispatchStateRow {
  restaurantId: string;
  /** `null` when only a change can give the dispatcher work. */
  nextDispatchAt: string | null;
  /** When the dispatcher last found new changes. */
  lastChangeAt: string;
  /** Readings up to this change number have been considered for an alert e-mail. */
  alertChangeNumber: Generated<number>;
  lastOverdueMailAt: string | null;
}

export type DispatchState = Selectable<DispatchStateRow>;

interface ReminderRow extends Reminder {
  id: Generated<string>;
  restaurantId: string;
  state: 'scheduled' | 'sent' | 'cleared';
}

interface DeviceTokenRow {
  id: Generated<string>;
  userId: string;
  sessionId: string;
  token: string;
  platform: string;
}

interface ReminderDeliveryRow {
  reminderId: string;
  deviceTokenId: string;
}

interface QueuedMailRow {
  id: Generated<string>;
  restaurantId: string;
  userId: string;
  subject: string;
  text: string;
  attemptCount: Generated<number>;
  nextAttemptAt: string;
  expiresAt: string;
}

export type QueuedMail = Selectable<QueuedMailRow>;

export interface ReminderTables {
  dispatchStates: DispatchStateRow;
  reminders: ReminderRow;
  deviceTokens: DeviceTokenRow;
  reminderDeliveries: ReminderDeliveryRow;
  queuedMails: QueuedMailRow;
}
