import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      display_name text not null,
      locale text not null,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      restaurant_id uuid,
      token_hash text not null unique,
      previous_token_hash text unique,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      locale text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table rate_limits (
      key_hash text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
