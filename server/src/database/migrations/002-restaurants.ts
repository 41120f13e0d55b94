import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table restaurants (
      id uuid primary key,
      -- Repeats id, so that every record table has the same key.
      restaurant_id uuid not null check (restaurant_id = id),
      name text not null,
      permit_number text not null,
      timezone text not null,
      opening_hours jsonb,
      previous_opening_hours jsonb not null,
      closed_dates jsonb not null,
      task_reminder_time text,
      maintenance_reminder_time text not null,
      is_alert_email_enabled boolean not null,
      is_overdue_email_enabled boolean not null,
      menu_slug text not null unique,
      invite_code text not null unique,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      unique (restaurant_id, id)
    );

    create table members (
      restaurant_id uuid not null references restaurants on delete cascade,
      id uuid not null,
      user_id uuid unique references users,
      display_name text not null,
      previous_names jsonb not null,
      role text not null check (role in ('owner', 'staff')),
      active boolean not null,
      is_name_only boolean not null,
      last_synced_at timestamptz,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number),
      check (user_id is null or (user_id = id and active and not is_name_only))
    );

    create table change_batches (
      restaurant_id uuid not null references restaurants on delete cascade
        deferrable initially deferred,
      last_change_number bigint not null,
      id uuid not null,
      primary key (restaurant_id, last_change_number)
    );
  `.execute(database);
}
