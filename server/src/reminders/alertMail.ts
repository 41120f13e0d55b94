import { MAX_PUSH_CHANGE_COUNT } from '@frimas/domain/limits';
import { listCountingRecords } from '@frimas/domain/schedule/countingRecords';
import { MINUTE_MS } from '@frimas/domain/time/calendar';
import { sql } from 'kysely';
import { updateDispatchState, type DispatchContext } from './DispatchContext';
import { createAlertContent, type AlertEntry } from './mailContent';
import { queueOwnerMails } from './mailQueue';

/** A backlog arrives as consecutive pushes, so the mail waits for a pause in the restaurant's changes. */
export const ALERT_DEBOUNCE_MS = 3000;
/** Applies after a large push, whose successor may be slow to upload. */
const BACKLOG_DEBOUNCE_MS = 30_000;
export const MAX_ALERT_DELAY_MS = 5 * MINUTE_MS;
const LARGE_BATCH_SIZE = MAX_PUSH_CHANGE_COUNT / 2;

interface ChangeBatch {
  lastChangeNumber: number;
  size: number;
}

async function getLastBatch({
  transaction,
  state,
}: DispatchContext): Promise<ChangeBatch> {
  const batches = await transaction
    .selectFrom('changeBatches')
    .select('lastChangeNumber')
    .where('restaurantId', '=', state.restaurantId)
    .orderBy('lastChangeNumber', 'desc')
    .limit(2)
    .execute();
  const [lastChangeNumber = 0, previousChangeNumber = 0] = batches.map(
    batch => batch.lastChangeNumber,
  );
  return { lastChangeNumber, size: lastChangeNumber - previousChangeNumber };
}

/** Returns the readings `originalIds` that are now out of range and were not before, newest first. */
async function listAlertEntries(
  { transaction, state, snapshot }: DispatchContext,
  originalIds: string[],
): Promise<AlertEntry[]> {
  const rows = await transaction
    .selectFrom('readings')
    .selectAll()
    .where('restaurantId', '=', state.restaurantId)
    .where(
      sql<boolean>`(id = any(${originalIds}) or amends_id = any(${originalIds}))`,
    )
    .execute();
  const members = await transaction
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('restaurantId', '=', state.restaurantId)
    .execute();

  return listCountingRecords(rows, ({ takenAt }) => takenAt)
    .filter(({ current }) => !current.inRange)
    .filter(({ original, corrections }) =>
      [original, ...corrections].every(
        row => row.inRange || row.changeNumber > state.alertChangeNumber,
      ),
    )
    .reverse()
    .map(({ current, effectiveAtMs }) => ({
      reading: current,
      takenAtMs: effectiveAtMs,
      applianceName:
        snapshot.appliances.find(({ id }) => id === current.applianceId)
          ?.name ?? '',
      authorName:
        members.find(({ id }) => id === current.takenBy)?.displayName ?? '',
    }));
}

/**
 * Queues one mail per owner for the new out-of-range readings that someone else logged.
 * Returns the time until which the mail is postponed, or `null`.
 */
export async function queueAlertMails(
  context: DispatchContext,
): Promise<number | null> {
  const { transaction, state, snapshot, nowMs } = context;
  const { lastChangeNumber, size } = await getLastBatch(context);
  const newRows = await transaction
    .selectFrom('readings')
    .select(['id', 'amendsId', 'receivedAt'])
    .where('restaurantId', '=', state.restaurantId)
    .where('changeNumber', '>', state.alertChangeNumber)
    .where('changeNumber', '<=', lastChangeNumber)
    .where('inRange', '=', false)
    .orderBy('changeNumber')
    .execute();

  const [firstRow] = newRows;
  if (firstRow && snapshot.restaurant.isAlertEmailEnabled) {
    const debounceMs =
      size >= LARGE_BATCH_SIZE ? BACKLOG_DEBOUNCE_MS : ALERT_DEBOUNCE_MS;
    const sendAtMs = Math.min(
      Date.parse(state.lastChangeAt) + debounceMs,
      Date.parse(firstRow.receivedAt) + MAX_ALERT_DELAY_MS,
    );
    if (nowMs < sendAtMs) {
      return sendAtMs;
    }
    const entries = await listAlertEntries(
      context,
      newRows.map(({ id, amendsId }) => amendsId ?? id),
    );
    await queueOwnerMails(context, ({ id, locale }) => {
      const otherEntries = entries.filter(
        ({ reading }) => reading.takenBy !== id && reading.submittedBy !== id,
      );
      return otherEntries.length > 0
        ? createAlertContent(snapshot.restaurant, otherEntries, locale)
        : null;
    });
  }
  await updateDispatchState(context, { alertChangeNumber: lastChangeNumber });
  return null;
}
