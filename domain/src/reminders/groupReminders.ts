import { MINUTE_MS } from '../time/calendar';
import type { PlannedReminder } from './plannedReminder';

const GROUPING_WINDOW_MS = 15 * MINUTE_MS;
/** iOS keeps 64 scheduled notifications, and the Android library 50. */
const MAX_NOTIFICATION_COUNT = 50;

export interface ReminderGroup {
  /** The time of the last of `reminders`, so that none is announced early. */
  fireAtMs: number;
  reminders: [PlannedReminder, ...PlannedReminder[]];
}

function canJoinGroup(
  { fireAtMs, reminders }: ReminderGroup,
  { dueAtMs }: PlannedReminder,
): boolean {
  // Food is at risk during an alert, so a recheck never waits for a later reminder.
  return reminders.some(({ reason }) => reason === 'recheck')
    ? dueAtMs === fireAtMs
    : dueAtMs - reminders[0].dueAtMs <= GROUPING_WINDOW_MS;
}

/** Returns one group per notification, the earliest `MAX_NOTIFICATION_COUNT`. `reminders` must be earliest first. */
export function groupReminders(
  reminders: readonly PlannedReminder[],
): ReminderGroup[] {
  const groups: ReminderGroup[] = [];
  for (const reminder of reminders) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && canJoinGroup(lastGroup, reminder)) {
      lastGroup.reminders.push(reminder);
      lastGroup.fireAtMs = reminder.dueAtMs;
    } else {
      groups.push({ fireAtMs: reminder.dueAtMs, reminders: [reminder] });
    }
  }
  return groups.slice(0, MAX_NOTIFICATION_COUNT);
}
