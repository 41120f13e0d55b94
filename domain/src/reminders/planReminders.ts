import {
  listApplianceStates,
  listTaskStates,
  type ScheduleSnapshot,
} from '../schedule/snapshot';
import { listMaintenanceTimes } from './maintenanceTimes';
import type { PlannedReminder, ReminderTime } from './plannedReminder';
import { listReadingTimes } from './readingTimes';
import { listTaskTimes } from './taskTimes';

/** Of several `times` at the same instant, keeps the first. */
function createReminders(
  kind: PlannedReminder['kind'],
  target: { id: string; name: string },
  times: ReminderTime[],
  maintenanceDate: string | null = null,
): PlannedReminder[] {
  return times
    .filter(
      time => time === times.find(({ dueAtMs }) => dueAtMs === time.dueAtMs),
    )
    .map(({ reason, dueAtMs }) => ({
      kind,
      targetId: target.id,
      targetName: target.name,
      reason,
      dueAtMs,
      dueAt: new Date(dueAtMs).toISOString(),
      maintenanceDate,
    }));
}

/**
 * Returns the reminders that apply if nothing more is logged, earliest first.
 * A past reminder stays in the plan while its item is still to do.
 */
export function planReminders(
  snapshot: ScheduleSnapshot,
  nowMs: number,
): PlannedReminder[] {
  const { restaurant } = snapshot;
  const applianceStates = listApplianceStates(snapshot);
  return [
    ...applianceStates.flatMap(state =>
      createReminders(
        'reading',
        state.appliance,
        listReadingTimes(restaurant, state, nowMs),
      ),
    ),
    ...listTaskStates(snapshot).flatMap(state =>
      createReminders(
        'task',
        state.task,
        listTaskTimes(restaurant, state, nowMs),
      ),
    ),
    ...applianceStates.flatMap(state =>
      createReminders(
        'maintenance',
        state.appliance,
        listMaintenanceTimes(snapshot, state, nowMs),
        state.nextMaintenanceDue,
      ),
    ),
  ].sort((first, second) => first.dueAtMs - second.dueAtMs);
}

/** Keeps the last of each item's `reminders`. */
export function keepLastPerItem(
  reminders: readonly PlannedReminder[],
): PlannedReminder[] {
  const remindersByItem = new Map(
    reminders.map(reminder => [
      `${reminder.kind}/${reminder.targetId}`,
      reminder,
    ]),
  );
  return [...remindersByItem.values()];
}
