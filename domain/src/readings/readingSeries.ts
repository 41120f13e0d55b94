import type { CorrectableRecord } from '../corrections/resolveCorrections';
import type { Reading } from '../records/reading';
import { listCountingRecords } from '../schedule/countingRecords';
import type { DateRange } from '../time/calendar';
import { getTimeRange } from '../time/zonedTime';

type SeriesRow = CorrectableRecord &
  Pick<Reading, 'takenAt' | 'valueC' | 'inRange'>;

export interface ReadingPoint {
  /** The original's id. */
  id: string;
  timeMs: number;
  valueC: number;
  /** Against the limits in force when the reading was taken. */
  inRange: boolean;
}

export interface ReadingSeries {
  range: DateRange;
  timezone: string;
  /** Oldest first. Only a fast clock puts one after `range`. */
  points: ReadingPoint[];
}

export interface SeriesSummary {
  lowestC: number;
  highestC: number;
  outOfRangeCount: number;
}

/** Returns the current value of each reading that is not void. `rows` are one appliance's, corrections included. */
export function buildReadingSeries(
  rows: readonly SeriesRow[],
  range: DateRange,
  timezone: string,
): ReadingSeries {
  const { startMs } = getTimeRange(range, timezone);
  const points = listCountingRecords(rows, ({ takenAt }) => takenAt)
    .filter(({ effectiveAtMs }) => effectiveAtMs >= startMs)
    .map(({ original, current, effectiveAtMs }) => ({
      id: original.id,
      timeMs: effectiveAtMs,
      valueC: current.valueC,
      inRange: current.inRange,
    }));
  return { range, timezone, points };
}

/** `points` must not be empty. */
export function summarizeSeries({ points }: ReadingSeries): SeriesSummary {
  const valuesC = points.map(({ valueC }) => valueC);
  return {
    lowestC: Math.min(...valuesC),
    highestC: Math.max(...valuesC),
    outOfRangeCount: points.filter(({ inRange }) => !inRange).length,
  };
}
