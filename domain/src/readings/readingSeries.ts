import {
  sortCorrections,
  type SortableCorrection,
} from '../corrections/resolveCorrections';
import type { Reading } from '../records/reading';
import { createEffectiveTimeComparator } from '../schedule/countingRecords';
import type { DateRange } from '../time/calendar';
import { getEffectiveInstant } from '../time/clockSkew';
import { getTimeRange } from '../time/zonedTime';

export type SeriesOriginal = Pick<
  Reading,
  'id' | 'takenAt' | 'receivedAt' | 'valueC' | 'inRange'
>;

export type SeriesCorrection = SortableCorrection &
  Pick<Reading, 'amendsId' | 'isVoid' | 'valueC' | 'inRange'>;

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

/** Returns the current value of each of one appliance's readings that is not void. */
export function buildReadingSeries(
  originals: readonly SeriesOriginal[],
  corrections: readonly SeriesCorrection[],
  range: DateRange,
  timezone: string,
): ReadingSeries {
  const { startMs } = getTimeRange(range, timezone);
  const lastCorrectionById = new Map(
    sortCorrections(corrections).map(correction => [
      correction.amendsId,
      correction,
    ]),
  );
  const points = originals
    .map(original => ({
      original,
      correction: lastCorrectionById.get(original.id),
      effectiveAtMs: Date.parse(
        getEffectiveInstant(original.takenAt, original.receivedAt),
      ),
    }))
    .filter(
      ({ correction, effectiveAtMs }) =>
        !correction?.isVoid && effectiveAtMs >= startMs,
    )
    .sort(
      createEffectiveTimeComparator(({ takenAt }: SeriesOriginal) => takenAt),
    )
    .map(({ original, correction, effectiveAtMs }) => {
      const { valueC, inRange } = correction ?? original;
      return { id: original.id, timeMs: effectiveAtMs, valueC, inRange };
    });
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
