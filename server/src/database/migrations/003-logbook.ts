import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function refuse_modification() returns trigger language plpgsql as $$
    begin
      -- A row can be deleted only by the cascade from its deleted restaurant.
      if tg_op = 'DELETE' then
        if not exists (select from restaurants where id = old.restaurant_id) then
          return old;
        end if;
      end if;
      raise exception '% is refused: table % is append-only', tg_op, tg_table_name;
    end $$;

    create procedure make_append_only(table_name regclass) language plpgsql as $$
    begin
      execute format(
        'create trigger refuse_row_modification before update or delete on %s
         for each row execute function refuse_modification()', table_name);
      execute format(
        'create trigger refuse_truncation before truncate on %s
         execute function refuse_modification()', table_name);
    end $$;

    create table appliances (
      restaurant_id uuid not null references restaurants on delete cascade,
      id uuid not null,
      name text not null,
      type text not null,
      min_c numeric(4, 1),
      max_c numeric(4, 1),
      reading_every_hours integer not null,
      maintenance_every_days integer,
      usage_hours jsonb,
      archived boolean not null,
      previous_schedules jsonb not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number)
    );

    create table readings (
      restaurant_id uuid not null,
      id uuid not null,
      appliance_id uuid not null,
      value_c numeric(4, 1) not null,
      min_c numeric(4, 1),
      max_c numeric(4, 1),
      in_range boolean not null,
      source text not null,
      media_id uuid,
      photo_proposed_c numeric(4, 1),
      corrective_action text,
      corrective_action_text text,
      note text,
      taken_at timestamptz not null,
      taken_by uuid not null,
      amends_id uuid,
      amendment_reason text,
      is_void boolean not null,
      created_at timestamptz not null,
      clock_skew_ms bigint,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number),
      foreign key (restaurant_id, appliance_id) references appliances on delete cascade
    );
    create index on readings (restaurant_id, appliance_id, taken_at);
    create index on readings (restaurant_id, taken_at);
    create index on readings (restaurant_id, amends_id) where amends_id is not null;
    call make_append_only('readings');

    create table maintenance_events (
      restaurant_id uuid not null,
      id uuid not null,
      appliance_id uuid not null,
      kind text not null,
      date date not null,
      description text not null,
      done_by uuid,
      amends_id uuid,
      amendment_reason text,
      is_void boolean not null,
      created_at timestamptz not null,
      clock_skew_ms bigint,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number),
      foreign key (restaurant_id, appliance_id) references appliances on delete cascade
    );
    create index on maintenance_events (restaurant_id, appliance_id);
    create index on maintenance_events (restaurant_id, amends_id) where amends_id is not null;
    call make_append_only('maintenance_events');

    create table cleaning_tasks (
      restaurant_id uuid not null references restaurants on delete cascade,
      id uuid not null,
      name text not null,
      area text not null,
      frequency text not null,
      active boolean not null,
      previous_schedules jsonb not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number)
    );

    create table task_completions (
      restaurant_id uuid not null,
      id uuid not null,
      task_id uuid not null,
      note text,
      done_at timestamptz not null,
      done_by uuid not null,
      amends_id uuid,
      amendment_reason text,
      is_void boolean not null,
      created_at timestamptz not null,
      clock_skew_ms bigint,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number),
      foreign key (restaurant_id, task_id) references cleaning_tasks on delete cascade
    );
    create index on task_completions (restaurant_id, task_id, done_at);
    create index on task_completions (restaurant_id, done_at);
    create index on task_completions (restaurant_id, amends_id) where amends_id is not null;
    call make_append_only('task_completions');
  `.execute(database);
}
