import { isWithinEditWindow } from './editWindow';

export interface CorrectableRecord {
  id: string;
  amendsId: string | null;
  amendmentReason: string | null;
  isVoid: boolean;
  createdAt: string;
  receivedAt: string | null;
}

/**
 * - `edited`: one entry with the current values; the first values are in its detail.
 * - `amended`: the original stays, with its corrections linked under it.
 * - `voided`: as `amended`, and the record no longer counts.
 * - `deleted`: omitted from History and exports.
 */
type CorrectionStatus =
  'original' | 'edited' | 'amended' | 'voided' | 'deleted';

export interface CorrectedRecord<Row extends CorrectableRecord> {
  original: Row;
  /** Oldest first. */
  corrections: Row[];
  /** The row that holds the current values. When `isVoid`, the record counts for no rule. */
  current: Row;
  status: CorrectionStatus;
}

export type SortableCorrection = Pick<
  CorrectableRecord,
  'id' | 'createdAt' | 'receivedAt'
>;

// Sorts after every ISO 8601 instant.
const PENDING_SORT_KEY = 'pending';

function getSortKey({ receivedAt, createdAt, id }: SortableCorrection): string {
  return `${receivedAt ?? PENDING_SORT_KEY} ${createdAt} ${id}`;
}

/** Returns `corrections` oldest first. The last one of an original holds its current values. */
export function sortCorrections<Row extends SortableCorrection>(
  corrections: readonly Row[],
): Row[] {
  return [...corrections].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
}

/** A correction that reached the server after the edit window is an amendment even with no reason, so a clock set back hides nothing. */
export function isAmendment(
  original: CorrectableRecord,
  correction: CorrectableRecord,
): boolean {
  if (correction.amendmentReason !== null) {
    return true;
  }
  return (
    original.receivedAt !== null &&
    correction.receivedAt !== null &&
    !isWithinEditWindow(original.receivedAt, correction.receivedAt)
  );
}

export function isAmendedRecord({
  status,
}: {
  status: CorrectionStatus;
}): boolean {
  return status === 'amended' || status === 'voided';
}

export function resolveCorrections<Row extends CorrectableRecord>(
  original: Row,
  unsortedCorrections: readonly Row[],
): CorrectedRecord<Row> {
  const corrections = sortCorrections(unsortedCorrections);
  const current = corrections[corrections.length - 1];
  if (!current) {
    return { original, corrections, current: original, status: 'original' };
  }
  if (corrections.some(correction => isAmendment(original, correction))) {
    return {
      original,
      corrections,
      current,
      status: current.isVoid ? 'voided' : 'amended',
    };
  }
  return {
    original,
    corrections,
    current,
    status: current.isVoid ? 'deleted' : 'edited',
  };
}

/** Resolves each original in `rows`, in their order, with the corrections that `rows` holds for it. */
export function groupCorrections<Row extends CorrectableRecord>(
  rows: readonly Row[],
): CorrectedRecord<Row>[] {
  const correctionsByOriginalId = new Map<string, Row[]>();
  for (const row of rows) {
    if (row.amendsId !== null) {
      const corrections = correctionsByOriginalId.get(row.amendsId) ?? [];
      corrections.push(row);
      correctionsByOriginalId.set(row.amendsId, corrections);
    }
  }
  return rows
    .filter(row => row.amendsId === null)
    .map(original =>
      resolveCorrections(
        original,
        correctionsByOriginalId.get(original.id) ?? [],
      ),
    );
}
