import type { Reminder } from '../api/events';

/**
 * - `firstReading`: the appliance has never been read.
 * - `recheck`: its last reading was out of range.
 * - `notice`: maintenance is approaching, and is not due yet.
 * - `followUp`: the item was missed.
 */
export type ReminderReason =
  'due' | 'firstReading' | 'recheck' | 'notice' | 'followUp';

export interface ReminderTime {
  reason: ReminderReason;
  dueAtMs: number;
}

export interface PlannedReminder extends Reminder, ReminderTime {
  targetName: string;
  /** Set for the kind `maintenance`. */
  maintenanceDate: string | null;
}

/** Identifies one reminder, on the server and on every device. */
export function getReminderKey({ kind, targetId, dueAt }: Reminder): string {
  return `${kind}/${targetId}/${dueAt}`;
}
