/** A schedule is the fields of an appliance or task that decide on which days a record is expected. */

import type { Appliance, ApplianceSchedule } from '../records/appliance';
import type { CleaningTask, TaskSchedule } from '../records/cleaningTask';
import type { PreviousSchedule } from '../records/previousSchedules';
import { getEffectiveInstant } from '../time/clockSkew';

export function getApplianceSchedule({
  archived,
  usageHours,
}: ApplianceSchedule): ApplianceSchedule {
  return { archived, usageHours };
}

export function getTaskSchedule({
  active,
  frequency,
}: TaskSchedule): TaskSchedule {
  return { active, frequency };
}

/** Returns the schedule that applied at `timeMs`, or `undefined` when the current one did. */
export function findPreviousSchedule<Schedule>(
  { previousSchedules }: { previousSchedules: PreviousSchedule<Schedule>[] },
  timeMs: number,
): Schedule | undefined {
  return previousSchedules.find(({ endedAt }) => timeMs < Date.parse(endedAt))
    ?.schedule;
}

/** Returns when `appliance` was last unarchived, or `null` if it never was. */
export function findUnarchivedAtMs({
  previousSchedules,
}: Appliance): number | null {
  const lastArchived = previousSchedules
    .filter(({ schedule }) => schedule.archived)
    .pop();
  return lastArchived ? Date.parse(lastArchived.endedAt) : null;
}

/** Returns when `appliance` was created or last unarchived. */
export function getApplianceStartMs(appliance: Appliance): number {
  return (
    findUnarchivedAtMs(appliance) ??
    Date.parse(getEffectiveInstant(appliance.createdAt, appliance.receivedAt))
  );
}

/** Returns when `task` was created, last reactivated or given its frequency. */
export function getTaskStartMs({
  previousSchedules,
  createdAt,
  receivedAt,
}: CleaningTask): number {
  return Date.parse(
    previousSchedules[previousSchedules.length - 1]?.endedAt ??
      getEffectiveInstant(createdAt, receivedAt),
  );
}
