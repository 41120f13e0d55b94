import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table media (
      restaurant_id uuid not null references restaurants on delete cascade,
      id uuid not null,
      content bytea not null,
      received_at timestamptz not null,
      expires_at timestamptz,
      primary key (restaurant_id, id)
    );
    -- A JPEG is already compressed.
    alter table media alter column content set storage external;
    create index on media (expires_at) where expires_at is not null;
    create index on readings (restaurant_id, media_id) where media_id is not null;
    create index on deliveries (restaurant_id, media_id) where media_id is not null;
  `.execute(database);
}
