import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table dishes (
      restaurant_id uuid not null references restaurants on delete cascade,
      id uuid not null,
      name text not null,
      description text not null,
      name_en text,
      description_en text,
      allergens jsonb not null,
      ingredients jsonb not null,
      visible boolean not null,
      sort_order integer not null,
      archived boolean not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number)
    );

    create table menu_publications (
      restaurant_id uuid not null references restaurants on delete cascade,
      id uuid not null,
      menu_published boolean not null,
      updated_at timestamptz not null,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number),
      check (id = restaurant_id)
    );

    create table deliveries (
      restaurant_id uuid not null references restaurants on delete cascade,
      id uuid not null,
      supplier text not null,
      date date not null,
      status text not null,
      media_id uuid,
      lines jsonb not null,
      temperature_c numeric(4, 1),
      note text,
      logged_by uuid not null,
      amends_id uuid,
      amendment_reason text,
      is_void boolean not null,
      created_at timestamptz not null,
      clock_skew_ms bigint,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number)
    );
    create index on deliveries (restaurant_id, date);
    create index on deliveries (restaurant_id, amends_id) where amends_id is not null;
    call make_append_only('deliveries');

    create table lot_assignments (
      restaurant_id uuid not null,
      id uuid not null,
      dish_id uuid not null,
      ingredient_id uuid not null,
      ingredient_name text not null,
      supplier text not null,
      lot_or_origin text not null,
      received_on date,
      delivery_id uuid,
      is_removal boolean not null,
      assigned_by uuid not null,
      created_at timestamptz not null,
      clock_skew_ms bigint,
      received_at timestamptz not null,
      submitted_by uuid not null,
      change_number bigint not null,
      primary key (restaurant_id, id),
      unique (restaurant_id, change_number),
      foreign key (restaurant_id, dish_id) references dishes on delete cascade
    );
    create index on lot_assignments (restaurant_id, dish_id);
    call make_append_only('lot_assignments');
  `.execute(database);
}
