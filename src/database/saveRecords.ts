import type { Rejection, RejectionCode } from '@frimas/domain/api/sync';
import { addServerFields } from '@frimas/domain/records/addServerFields';
import {
  hasEntityType,
  LAST_WRITER_WINS_TYPES,
  type Change,
  type EntityType,
  type RecordInput,
} from '@frimas/domain/records/entities';
import { decideChange } from '@frimas/domain/sync/decideChange';
import { parseChange } from '@frimas/domain/sync/parseChange';
import type { Actor } from '@frimas/domain/sync/pushContext';
import {
  formatRecordKey,
  listReferencedKeys,
} from '@frimas/domain/sync/references';
import { getActor, readDeviceState } from './deviceState';
import { enqueueChange } from './enqueueChanges';
import { loadChangesByKey } from './localChanges';
import { attachPhoto } from './photos';
import { listEntityTypes } from './records';
import type { Database } from './schema';
import { upsertChanges } from './upsertRecords';

/** A record to save. Fields with a default are optional, and `saveRecords` sets `updatedAt`. */
export type RecordDraft<Type extends EntityType = EntityType> = {
  [Key in Type]: {
    entityType: Key;
    record: Omit<RecordInput<Key>, 'updatedAt'>;
  };
}[Type];

/** Drafts, or a function that derives them from stored records inside the save's transaction. */
export type DraftSource =
  | readonly RecordDraft[]
  | ((transaction: Database) => Promise<readonly RecordDraft[]>);

/** A record that the server would reject, and that was therefore not saved. */
export class RecordRejectedError extends Error {
  readonly errorCode: RejectionCode;

  constructor({ errorCode, message }: Rejection) {
    super(message);
    this.errorCode = errorCode;
  }
}

export async function readActor(database: Database): Promise<Actor> {
  const actor = getActor(await readDeviceState(database, 'account'));
  if (!actor) {
    throw new RecordRejectedError({
      errorCode: 'forbidden',
      message: 'saving requires a signed-in member of a restaurant',
    });
  }
  return actor;
}

/** Returns `nowMs`, or 1 ms after the replaced version if that is later, so that a slow clock cannot lose an edit. */
function getSaveInstant(replaced: Change | undefined, nowMs: number): string {
  const earliestMs =
    replaced && hasEntityType(replaced, LAST_WRITER_WINS_TYPES)
      ? Date.parse(replaced.record.updatedAt) + 1
      : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/**
 * Applies the server's rules to the drafts, in order, then stores and queues them, with their photos, in one transaction. Returns their entity types.
 * Throws `RecordRejectedError` and saves nothing if one is rejected. Saving an identical append-only record again does nothing.
 */
export function saveRecords(
  database: Database,
  source: DraftSource,
  nowMs: number,
): Promise<EntityType[]> {
  const now = new Date(nowMs).toISOString();

  return database.transaction().execute(async transaction => {
    const drafts =
      typeof source === 'function' ? await source(transaction) : source;
    const parseResults = drafts.map(({ entityType, record }) =>
      parseChange({ entityType, record: { ...record, updatedAt: now } }),
    );
    const actor = await readActor(transaction);
    const storedByKey = await loadChangesByKey(
      transaction,
      listReferencedKeys(parseResults),
    );
    const pendingFields = {
      restaurantId: actor.restaurantId,
      receivedAt: null,
      submittedBy: null,
      clockSkewMs: null,
    };
    const writes: Change[] = [];

    for (const parseResult of parseResults) {
      if (!parseResult.isValid) {
        throw new RecordRejectedError({
          errorCode: 'invalid_record',
          message: parseResult.message,
        });
      }
      const { key, change } = parseResult;
      const stored = storedByKey.get(formatRecordKey(key));
      const savedAt = getSaveInstant(stored, nowMs);
      if (hasEntityType(change, LAST_WRITER_WINS_TYPES)) {
        change.record.updatedAt = savedAt;
      }

      const decision = decideChange(change, stored, {
        actor,
        sentAt: savedAt,
        receivedAt: savedAt,
        findChange: referencedKey =>
          storedByKey.get(formatRecordKey(referencedKey)),
      });
      if (decision.outcome === 'rejected') {
        throw new RecordRejectedError(decision.rejection);
      }
      if (decision.outcome === 'write') {
        const write = addServerFields(
          decision.change,
          pendingFields,
          stored?.record,
        );
        await enqueueChange(transaction, write, stored, now);
        await attachPhoto(transaction, write);
        storedByKey.set(formatRecordKey(key), write);
        writes.push(write);
      }
    }
    await upsertChanges(transaction, writes, 'pending');
    return listEntityTypes(drafts);
  });
}
