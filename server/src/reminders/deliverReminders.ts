import type { Reminder } from '@frimas/domain/api/events';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/createDatabase';

/** Selects no row while a change awaits the dispatcher, since that change may complete a reminder's item. */
export function selectPendingDeliveries(
  { restaurantId, userId }: Actor,
  deviceToken: string | null,
): RawBuilder<unknown> {
  return sql`
    select reminders.id, device_tokens.id from reminders, device_tokens
    where restaurant_id = ${restaurantId} and state = 'sent'
      and user_id = ${userId} and token = ${deviceToken}
      and not exists (
        select from reminder_deliveries
        where reminder_id = reminders.id and device_token_id = device_tokens.id)
      and not exists (
        select from change_batches where restaurant_id = ${restaurantId} and not is_planned)`;
}

/** Returns the `sent` reminders that the caller's `deviceToken` has not had, and records their delivery. */
export async function deliverReminders(
  database: Database,
  actor: Actor,
  deviceToken: string | null,
): Promise<Reminder[]> {
  const { rows } = await sql<Reminder>`
    with deliveries as (
      insert into reminder_deliveries (reminder_id, device_token_id)
      ${selectPendingDeliveries(actor, deviceToken)}
      order by reminders.id
      on conflict do nothing
      returning reminder_id
    )
    select kind, target_id, due_at
    from deliveries join reminders on reminders.id = reminder_id
    order by due_at
  `.execute(database);
  return rows;
}
