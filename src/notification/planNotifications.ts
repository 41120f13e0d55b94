import {
  groupReminders,
  type ReminderGroup,
} from '@frimas/domain/reminders/groupReminders';
import {
  getReminderKey,
  type PlannedReminder,
} from '@frimas/domain/reminders/plannedReminder';

/** By reminder key, when this device has shown, or is set to show, each reminder. */
export type FireTimes = Record<string, number>;

interface NotificationInputs {
  plan: PlannedReminder[];
  fireTimes: FireTimes;
  /** The reminders that the server has sent. */
  receivedKeys: ReadonlySet<string>;
  /** The reminders that the OS still holds. An inexact alarm can outlast its time. */
  scheduledKeys: ReadonlySet<string>;
  nowMs: number;
}

interface NotificationPlan {
  immediateReminders: PlannedReminder[];
  futureGroups: ReminderGroup[];
  fireTimes: FireTimes;
}

/** Decides what to show now and what to schedule, so that no reminder is shown twice. */
export function planNotifications({
  plan,
  fireTimes,
  receivedKeys,
  scheduledKeys,
  nowMs,
}: NotificationInputs): NotificationPlan {
  const newFireTimes: FireTimes = {};
  const pendingReminders: PlannedReminder[] = [];
  for (const reminder of plan) {
    const key = getReminderKey(reminder);
    const fireAtMs = fireTimes[key];
    if (fireAtMs === undefined) {
      // The server sends a first reading as soon as the appliance is added, which would interrupt the set-up.
      const isRequested =
        receivedKeys.has(key) && reminder.reason !== 'firstReading';
      if (reminder.dueAtMs > nowMs || isRequested) {
        pendingReminders.push(reminder);
      }
    } else if (fireAtMs > nowMs || scheduledKeys.has(key)) {
      pendingReminders.push(reminder);
    } else {
      newFireTimes[key] = fireAtMs;
    }
  }

  const groups = groupReminders(pendingReminders);
  for (const { fireAtMs, reminders } of groups) {
    for (const reminder of reminders) {
      newFireTimes[getReminderKey(reminder)] = fireAtMs;
    }
  }
  return {
    immediateReminders: groups
      .filter(({ fireAtMs }) => fireAtMs <= nowMs)
      .flatMap(({ reminders }) => reminders),
    futureGroups: groups.filter(({ fireAtMs }) => fireAtMs > nowMs),
    fireTimes: newFireTimes,
  };
}
