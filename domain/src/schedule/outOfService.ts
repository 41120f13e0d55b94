import type { MaintenanceEvent } from '../records/maintenanceEvent';
import { getTimeRange, type TimeRange } from '../time/zonedTime';
import { listCountingRecords, type CountingRecord } from './countingRecords';

/** An event takes effect when it is logged or, if backdated, at the end of its date. */
function getEventTimeMs(
  { current, effectiveAtMs }: CountingRecord<MaintenanceEvent>,
  timezone: string,
): number {
  const { endMs } = getTimeRange(
    { startDate: current.date, endDate: current.date },
    timezone,
  );
  return Math.min(effectiveAtMs, endMs - 1);
}

/**
 * Returns the periods in order; `endMs` is `Infinity` for one that has not ended.
 * `events` are the rows of one appliance, corrections included.
 */
export function listOutOfServicePeriods(
  events: readonly MaintenanceEvent[],
  timezone: string,
): TimeRange[] {
  const transitions = listCountingRecords(events, event => event.createdAt)
    .filter(
      ({ current }) =>
        current.kind === 'outOfService' || current.kind === 'inService',
    )
    .map(event => ({
      kind: event.current.kind,
      timeMs: getEventTimeMs(event, timezone),
    }))
    .sort((first, second) => first.timeMs - second.timeMs);

  const periods: TimeRange[] = [];
  let startMs: number | null = null;
  for (const { kind, timeMs } of transitions) {
    if (kind === 'outOfService') {
      startMs ??= timeMs;
    } else if (startMs !== null) {
      periods.push({ startMs, endMs: timeMs });
      startMs = null;
    }
  }
  return startMs === null
    ? periods
    : [...periods, { startMs, endMs: Infinity }];
}

export function isOutOfService(periods: readonly TimeRange[]): boolean {
  return periods.some(({ endMs }) => endMs === Infinity);
}
