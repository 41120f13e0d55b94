import type { Appliance } from '../records/appliance';
import type { CleaningTask } from '../records/cleaningTask';
import type { MaintenanceEvent } from '../records/maintenanceEvent';
import type { Reading } from '../records/reading';
import type { Restaurant } from '../records/restaurant';
import type { TaskCompletion } from '../records/taskCompletion';
import type { TimeRange } from '../time/zonedTime';
import { listCountingRecords, type CountingRecord } from './countingRecords';
import { getNextMaintenanceDue } from './nextMaintenanceDue';
import { listOutOfServicePeriods } from './outOfService';

/** The stored rows from which every due time of one restaurant is computed. */
export interface ScheduleSnapshot {
  restaurant: Restaurant;
  appliances: Appliance[];
  /** Each appliance's latest counting reading, with its corrections. Older readings are ignored. */
  latestReadings: Reading[];
  /** Events with their corrections. A `done` or `scheduled` event that a later `done` event supersedes may be absent. */
  maintenanceEvents: MaintenanceEvent[];
  tasks: CleaningTask[];
  /** Each task's latest counting completion, with its corrections. Older completions are ignored. */
  latestCompletions: TaskCompletion[];
}

export interface ApplianceState {
  appliance: Appliance;
  latestReading: CountingRecord<Reading> | null;
  outOfServicePeriods: TimeRange[];
  nextMaintenanceDue: string | null;
}

export interface TaskState {
  task: CleaningTask;
  latestCompletion: CountingRecord<TaskCompletion> | null;
}

export function getApplianceState(
  snapshot: ScheduleSnapshot,
  appliance: Appliance,
): ApplianceState {
  const { timezone } = snapshot.restaurant;
  const readings = snapshot.latestReadings.filter(
    ({ applianceId }) => applianceId === appliance.id,
  );
  const events = snapshot.maintenanceEvents.filter(
    ({ applianceId }) => applianceId === appliance.id,
  );
  return {
    appliance,
    latestReading:
      listCountingRecords(readings, ({ takenAt }) => takenAt).pop() ?? null,
    outOfServicePeriods: listOutOfServicePeriods(events, timezone),
    nextMaintenanceDue: getNextMaintenanceDue(appliance, events, timezone),
  };
}

/** Omits archived appliances. */
export function listApplianceStates(
  snapshot: ScheduleSnapshot,
): ApplianceState[] {
  return snapshot.appliances
    .filter(({ archived }) => !archived)
    .map(appliance => getApplianceState(snapshot, appliance));
}

export function getTaskState(
  snapshot: ScheduleSnapshot,
  task: CleaningTask,
): TaskState {
  const completions = snapshot.latestCompletions.filter(
    ({ taskId }) => taskId === task.id,
  );
  return {
    task,
    latestCompletion:
      listCountingRecords(completions, ({ doneAt }) => doneAt).pop() ?? null,
  };
}

/** Omits inactive tasks. */
export function listTaskStates(snapshot: ScheduleSnapshot): TaskState[] {
  return snapshot.tasks
    .filter(({ active }) => active)
    .map(task => getTaskState(snapshot, task));
}
