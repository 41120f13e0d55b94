import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The default queues each write for the dispatcher, with no statement added to a push.
    alter table change_batches add column is_planned boolean not null default false;
    create index on change_batches (restaurant_id) where not is_planned;

    create table dispatch_states (
      restaurant_id uuid primary key references restaurants on delete cascade,
      next_dispatch_at timestamptz,
      last_change_at timestamptz not null,
      alert_change_number bigint not null default 0,
      last_overdue_mail_at timestamptz
    );
    create index on dispatch_states (next_dispatch_at);

    create table reminders (
      id uuid primary key default gen_random_uuid(),
      restaurant_id uuid not null references restaurants on delete cascade,
      kind text not null,
      target_id uuid not null,
      due_at timestamptz not null,
      state text not null check (state in ('scheduled', 'sent', 'cleared')),
      unique (restaurant_id, due_at, kind, target_id)
    );
    create index on reminders (restaurant_id, state) where state <> 'cleared';

    create table device_tokens (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null,
      session_id uuid not null references sessions on delete cascade,
      token text not null,
      platform text not null,
      unique (user_id, token)
    );
    create index on device_tokens (session_id);

    create table reminder_deliveries (
      reminder_id uuid not null references reminders on delete cascade,
      device_token_id uuid not null references device_tokens on delete cascade,
      primary key (reminder_id, device_token_id)
    );
    create index on reminder_deliveries (device_token_id);

    create table queued_mails (
      id uuid primary key default gen_random_uuid(),
      restaurant_id uuid not null references restaurants on delete cascade,
      user_id uuid not null references users on delete cascade,
      subject text not null,
      text text not null,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on queued_mails (next_attempt_at);
  `.execute(database);
}
