/** Maintains `previousSchedules` at every write, so that no client has to send it and none can rewrite it. */

import isEqual from 'fast-deep-equal';
import { MAX_PREVIOUS_SCHEDULE_COUNT } from '../limits';
import type { Change, ParsedChange } from '../records/entities';
import type { PreviousSchedule } from '../records/previousSchedules';
import {
  getApplianceSchedule,
  getTaskSchedule,
} from '../schedule/previousSchedules';

interface Version<Schedule> {
  previousSchedules: PreviousSchedule<Schedule>[];
  updatedAt: string;
}

type InstantConverter = (deviceInstant: string) => string;

function mergePreviousSchedules<Schedule, Edited extends Version<Schedule>>(
  pushed: Edited,
  stored: Edited | undefined,
  getSchedule: (record: Edited) => Schedule,
  convertToStoredInstant: InstantConverter,
): PreviousSchedule<Schedule>[] {
  // A device that edits a record several times offline pushes only the last version.
  const newEntries = [
    ...pushed.previousSchedules.filter(
      ({ endedAt }) =>
        endedAt <= pushed.updatedAt && (!stored || endedAt > stored.updatedAt),
    ),
    { endedAt: pushed.updatedAt, schedule: getSchedule(pushed) },
  ].map(({ endedAt, schedule }, index) => ({
    endedAt: convertToStoredInstant(endedAt),
    // The stored schedule applied until the first of these edits, whichever version the client had.
    schedule: stored && index === 0 ? getSchedule(stored) : schedule,
  }));
  const endedEntries = newEntries.filter(
    ({ schedule }, index) =>
      !isEqual(
        schedule,
        newEntries[index + 1]?.schedule ?? getSchedule(pushed),
      ),
  );
  return [...(stored?.previousSchedules ?? []), ...endedEntries].slice(
    -MAX_PREVIOUS_SCHEDULE_COUNT,
  );
}

/** Returns `record` with the `previousSchedules` to store, or unchanged for a type that has none. */
export function updatePreviousSchedules(
  { entityType, record }: ParsedChange,
  stored: Change | undefined,
  convertToStoredInstant: InstantConverter,
): ParsedChange['record'] {
  switch (entityType) {
    case 'appliance':
      return {
        ...record,
        previousSchedules: mergePreviousSchedules(
          record,
          stored?.entityType === entityType ? stored.record : undefined,
          getApplianceSchedule,
          convertToStoredInstant,
        ),
      };
    case 'cleaningTask':
      return {
        ...record,
        previousSchedules: mergePreviousSchedules(
          record,
          stored?.entityType === entityType ? stored.record : undefined,
          getTaskSchedule,
          convertToStoredInstant,
        ),
      };
    default:
      return record;
  }
}
