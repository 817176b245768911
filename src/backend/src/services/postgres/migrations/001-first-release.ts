import { type Kysely, sql } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_subject text NOT NULL UNIQUE,
      created_at timestamptz NOT NULL,
      is_premium boolean NOT NULL DEFAULT false,
      premium_expires_at timestamptz
    );
    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      expires_at timestamptz NOT NULL
    );
    CREATE TABLE sign_in_codes (
      address_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      tries_left integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE TABLE counters (
      key text PRIMARY KEY,
      count integer NOT NULL,
      reset_at timestamptz NOT NULL
    )
  `.execute(db)
}
