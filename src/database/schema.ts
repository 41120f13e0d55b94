import type { RejectionCode } from '@frimas/domain/api/sync';
import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import type { Generated, Kysely } from 'kysely';

export type SyncState = 'pending' | 'synced' | 'failed';

export type LocalRecord<Type extends EntityType> = RecordByType[Type] & {
  syncState: SyncState;
};

/** Booleans are stored as 0 or 1, arrays and objects as JSON text. */
type ColumnValue<Value> = Value extends boolean
  ? 0 | 1
  : Value extends object
    ? string
    : Value extends undefined
      ? null
      : Value;

export type RecordRow<Type extends EntityType> = {
  [Field in keyof RecordByType[Type]]-?: ColumnValue<RecordByType[Type][Field]>;
} & { syncState: SyncState };

/** One row for each record whose `syncState` is `pending` or `failed`. */
export interface OutboxTable {
  id: Generated<number>;
  entityType: EntityType;
  recordId: string;
  /** Ascending: parents before children, originals before corrections. */
  pushOrder: number;
  queuedAt: string;
  /** Incremented by each save, so that a push result for an earlier version is recognized. */
  revision: Generated<number>;
  rejectionCount: Generated<number>;
  errorCode: RejectionCode | null;
  /** JSON of the latest known server version, which a discard restores. */
  serverRecord: string | null;
  /** 1 when queued by `cursor_unknown` recovery and not by the user. */
  isRecovery: Generated<0 | 1>;
  /** JSON of the `DishEditScope` of the queued saves. `null` when the whole record replaces the server's. */
  editScope: string | null;
}

export type PhotoErrorCode =
  | 'image_invalid'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'file_missing';

/** One row for each photo file on the device. */
export interface PhotoTable {
  /** The record's `mediaId`, from which `getPhotoPath` derives the file's path. */
  id: string;
  /** `draft`: no saved record names it. `uploaded`: the server has it, which includes a downloaded photo. */
  status: 'draft' | 'pending' | 'uploaded' | 'failed';
  storedAt: string;
  /** With `recordId`, the record that this device saved it with. `null` for a downloaded photo. */
  entityType: EntityType | null;
  recordId: string | null;
  attemptCount: Generated<number>;
  errorCode: PhotoErrorCode | null;
}

/** The search keys of each delivery line and lot assignment, because SQLite cannot ignore accents. */
interface LotKeyTable {
  entityType: 'delivery' | 'lotAssignment';
  /** A delivery's `date`, or the UTC date of an assignment's `assignedAt`. */
  date: string;
  recordId: string;
  lineIndex: number;
  productKey: string;
  supplierKey: string;
  lotOrOriginKey: string;
  hasLotNumber: 0 | 1;
}

/** A summary of `lotKey`, small enough to scan for a substring at each search. */
interface DailyLotKeysTable {
  date: string;
  /** The distinct keys of that date's rows, each between two spaces: ` riz sysco l2231 `. */
  keys: string;
}

/** Each product that each ingredient ever had. A trigger on `lotAssignment` writes it. */
interface AssignedProductTable {
  ingredientName: string;
  dishId: string;
  ingredientId: string;
}

/** Each entity type has a table of the same name, with one column per record field. */
export type Tables = { [Type in EntityType]: RecordRow<Type> } & {
  outbox: OutboxTable;
  lotKey: LotKeyTable;
  dailyLotKeys: DailyLotKeysTable;
  distinctLotKey: { key: string };
  assignedProduct: AssignedProductTable;
  photo: PhotoTable;
  supersededEdit: { id: Generated<number>; change: string };
  deviceState: { section: string; field: string; value: string };
};

/** The database or one of its transactions. */
export type Database = Kysely<Tables>;
