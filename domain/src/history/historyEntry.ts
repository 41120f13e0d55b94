import {
  groupCorrections,
  type CorrectedRecord,
} from '../corrections/resolveCorrections';
import {
  CORRECTABLE_TYPES,
  type Change,
  type CorrectableType,
  type RecordByType,
} from '../records/entities';
import { getLocalDate, getTimeMs } from '../time/zonedTime';

export type HistoryFlag =
  'outOfRange' | 'edited' | 'amended' | 'voided' | 'clockSkew';

/** Stored rows by type: originals together with all of their corrections. */
export type HistoryRows = {
  [Type in CorrectableType]?: readonly RecordByType[Type][];
};

/** An original or one of its corrections, tagged with its type. */
export type EntryVersion = Change<CorrectableType>;

type TaggedRecord<Type extends CorrectableType = CorrectableType> = {
  [Key in Type]: { entityType: Key } & CorrectedRecord<RecordByType[Key]>;
}[Type];

interface EntryTime {
  /** `YYYY-MM-DD` in the restaurant's time zone. */
  date: string;
  /** The sort key. It is the start of `date` when `hasTimeOfDay` is false. */
  timeMs: number;
  /** False for a maintenance event or delivery logged on a day other than its `date`. */
  hasTimeOfDay: boolean;
}

/** An original with its corrections. `id` is the original's. */
export type HistoryEntry<Type extends CorrectableType = CorrectableType> =
  TaggedRecord<Type> & EntryTime & { id: string; flags: HistoryFlag[] };

function getInstantTime(instant: string, timezone: string): EntryTime {
  const timeMs = Date.parse(instant);
  return { date: getLocalDate(timeMs, timezone), timeMs, hasTimeOfDay: true };
}

function getEntryTime(record: TaggedRecord, timezone: string): EntryTime {
  if (record.entityType === 'reading') {
    return getInstantTime(record.original.takenAt, timezone);
  }
  if (record.entityType === 'taskCompletion') {
    return getInstantTime(record.original.doneAt, timezone);
  }
  const { date } = record.current;
  const creationTime = getInstantTime(record.original.createdAt, timezone);
  return creationTime.date === date
    ? creationTime
    : { date, timeMs: getTimeMs(date, '00:00', timezone), hasTimeOfDay: false };
}

function listFlags(record: TaggedRecord): HistoryFlag[] {
  const { status, original, corrections } = record;
  const flags: HistoryFlag[] = [];
  if (
    record.entityType === 'reading' &&
    !record.current.isVoid &&
    !record.current.inRange
  ) {
    flags.push('outOfRange');
  }
  if (status !== 'original' && status !== 'deleted') {
    flags.push(status);
  }
  if ([original, ...corrections].some(row => row.clockSkewMs !== null)) {
    flags.push('clockSkew');
  }
  return flags;
}

/** Orders entries oldest first. */
export function compareEntries(
  first: HistoryEntry,
  second: HistoryEntry,
): number {
  return first.timeMs - second.timeMs || (first.id < second.id ? -1 : 1);
}

/** Returns one entry per original in `rows`, oldest first, without the deleted ones. */
export function listHistoryEntries(
  rows: HistoryRows,
  timezone: string,
): HistoryEntry[] {
  return CORRECTABLE_TYPES.flatMap(entityType =>
    groupCorrections<EntryVersion['record']>(rows[entityType] ?? [])
      .filter(({ status }) => status !== 'deleted')
      .map(correctedRecord => {
        // TypeScript does not correlate `entityType` with `rows[entityType]`.
        const record = { entityType, ...correctedRecord } as TaggedRecord;
        return Object.assign(record, getEntryTime(record, timezone), {
          id: record.original.id,
          flags: listFlags(record),
        });
      }),
  ).sort(compareEntries);
}

/** Tags `record`, which is `entry.original` or one of `entry.corrections`, with the entry's type. */
export function getEntryVersion(
  entry: HistoryEntry,
  record: EntryVersion['record'],
): EntryVersion {
  return { entityType: entry.entityType, record } as EntryVersion;
}

export function isOutOfRangeEntry(entry: HistoryEntry): boolean {
  return entry.flags.includes('outOfRange');
}
