import { planReminders } from '@frimas/domain/reminders/planReminders';
import { OVERDUE_GRACE_PERIOD_MS } from '@frimas/domain/schedule/readingSchedule';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../database/createDatabase';
import type { ServerDependencies } from '../dependencies';
import { queueAlertMails } from './alertMail';
import { updateDispatchState, type DispatchContext } from './DispatchContext';
import { queueOverdueMails } from './overdueMail';
import type { DispatchState } from './reminderTables';
import { loadScheduleSnapshot } from './scheduleSnapshot';
import { updateReminders } from './updateReminders';

/** Returns `undefined` while another instance holds the row. The key-share lock delays the restaurant's deletion, and not its pushes. */
async function claimDispatchState(
  transaction: DatabaseTransaction,
  restaurantId: string,
): Promise<DispatchState | undefined> {
  const { rows } = await sql<DispatchState>`
    select dispatch_states.* from dispatch_states
    join restaurants on restaurants.id = dispatch_states.restaurant_id
    where restaurants.id = ${restaurantId}
    for key share of restaurants skip locked
    for update of dispatch_states skip locked
  `.execute(transaction);
  return rows[0];
}

/** Returns whether there was any change to mark. */
async function markChangesPlanned(
  transaction: DatabaseTransaction,
  restaurantId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('changeBatches')
    .set({ isPlanned: true })
    .where('restaurantId', '=', restaurantId)
    .where('isPlanned', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function runDispatchSteps(context: DispatchContext): Promise<void> {
  const { state, snapshot, nowMs } = context;
  const plan = planReminders(snapshot, nowMs);
  await updateReminders(context, plan);
  const nextTimesMs = [
    await queueAlertMails(context),
    await queueOverdueMails(context),
    plan.map(({ dueAtMs }) => dueAtMs).find(timeMs => timeMs > nowMs),
    plan
      .map(({ dueAtMs }) => dueAtMs + OVERDUE_GRACE_PERIOD_MS)
      .find(timeMs => timeMs > nowMs),
  ].flatMap(timeMs => timeMs ?? []);

  await updateDispatchState(context, {
    lastChangeAt: state.lastChangeAt,
    nextDispatchAt:
      nextTimesMs.length > 0
        ? new Date(Math.min(...nextTimesMs)).toISOString()
        : null,
  });
}

/** Brings one restaurant's reminders and mails up to date, unless another instance is doing so or just has. */
export function dispatchRestaurant(
  { database, clock, configuration }: ServerDependencies,
  restaurantId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const state = await claimDispatchState(transaction, restaurantId);
    if (!state) {
      return;
    }
    // Marking precedes the snapshot, so a push that commits in between is planned again.
    const hasChanges = await markChangesPlanned(transaction, restaurantId);
    const nowMs = clock.getNowMs();
    const now = new Date(nowMs).toISOString();
    const isDue = state.nextDispatchAt !== null && state.nextDispatchAt <= now;
    if (hasChanges || isDue) {
      await runDispatchSteps({
        transaction,
        state: hasChanges ? { ...state, lastChangeAt: now } : state,
        snapshot: await loadScheduleSnapshot(
          transaction,
          restaurantId,
          configuration.publicUrl,
        ),
        nowMs,
      });
    }
  });
}
