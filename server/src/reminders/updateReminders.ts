import type { PlannedReminder } from '@frimas/domain/reminders/plannedReminder';
import { keepLastPerItem } from '@frimas/domain/reminders/planReminders';
import { DAY_MS } from '@frimas/domain/time/calendar';
import { sql } from 'kysely';
import { notifyRestaurant } from '../sync/notifications';
import type { DispatchContext } from './DispatchContext';

const CLEARED_RETENTION_MS = 7 * DAY_MS;

/** Stores each item's latest past reminder as `sent` and its next one as `scheduled`, and clears every other row. */
export async function updateReminders(
  { transaction, state: { restaurantId }, nowMs }: DispatchContext,
  plan: PlannedReminder[],
): Promise<void> {
  const pastReminders = plan.filter(({ dueAtMs }) => dueAtMs <= nowMs);
  const futureReminders = plan.filter(({ dueAtMs }) => dueAtMs > nowMs);
  const rows = [
    ...keepLastPerItem(pastReminders),
    ...keepLastPerItem(futureReminders.reverse()),
  ].map(({ kind, targetId, dueAt, dueAtMs }) => ({
    kind,
    target_id: targetId,
    due_at: dueAt,
    state: dueAtMs <= nowMs ? 'sent' : 'scheduled',
  }));

  await sql`
    with planned as (
      select * from json_to_recordset(${JSON.stringify(rows)})
        as (kind text, target_id uuid, due_at timestamptz, state text)
    ), cleared as (
      update reminders set state = 'cleared'
      where restaurant_id = ${restaurantId} and state <> 'cleared'
        and (kind, target_id, due_at) not in (select kind, target_id, due_at from planned)
    )
    insert into reminders (restaurant_id, kind, target_id, due_at, state)
    select ${restaurantId}, kind, target_id, due_at, state from planned
    on conflict (restaurant_id, due_at, kind, target_id)
      do update set state = excluded.state where reminders.state <> excluded.state
  `.execute(transaction);

  await transaction
    .deleteFrom('reminders')
    .where('restaurantId', '=', restaurantId)
    .where('state', '=', 'cleared')
    .where('dueAt', '<', new Date(nowMs - CLEARED_RETENTION_MS).toISOString())
    .execute();

  if (pastReminders.length > 0) {
    await notifyRestaurant(transaction, restaurantId);
  }
}
