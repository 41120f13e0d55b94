import {
  groupCorrections,
  type CorrectableRecord,
  type CorrectedRecord,
} from '../corrections/resolveCorrections';
import { getEffectiveInstant } from '../time/clockSkew';

/** A record that is not void. `current` holds its values. */
export interface CountingRecord<
  Row extends CorrectableRecord,
> extends CorrectedRecord<Row> {
  /** The earlier of the original's own time and its `receivedAt`. */
  effectiveAtMs: number;
}

interface TimedRecord<Row> {
  original: Row;
  effectiveAtMs: number;
}

/** Orders oldest first. Records of one push from a fast clock share `effectiveAtMs`; their own times order them. */
export function createEffectiveTimeComparator<Row extends { id: string }>(
  getOwnInstant: (row: Row) => string,
): (first: TimedRecord<Row>, second: TimedRecord<Row>) => number {
  const getTiebreakKey = ({ original }: TimedRecord<Row>): string =>
    `${getOwnInstant(original)} ${original.id}`;
  return (first, second) =>
    first.effectiveAtMs - second.effectiveAtMs ||
    (getTiebreakKey(first) < getTiebreakKey(second) ? -1 : 1);
}

/** Resolves the corrections in `rows`, drops void records, and sorts the rest oldest first. */
export function listCountingRecords<Row extends CorrectableRecord>(
  rows: readonly Row[],
  getOwnInstant: (row: Row) => string,
): CountingRecord<Row>[] {
  return groupCorrections(rows)
    .filter(({ current }) => !current.isVoid)
    .map(record => ({
      ...record,
      effectiveAtMs: Date.parse(
        getEffectiveInstant(
          getOwnInstant(record.original),
          record.original.receivedAt,
        ),
      ),
    }))
    .sort(createEffectiveTimeComparator(getOwnInstant));
}
