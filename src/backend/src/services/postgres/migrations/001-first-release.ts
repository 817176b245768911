import { type Kysely, sql } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_subject text NOT NULL UNIQUE,
      created_at timestamptz NOT NULL,
      is_premium boolean NOT NULL DEFAULT false,
      premium_expires_at timestamptz,
      sync_counter bigint NOT NULL DEFAULT 0,
      text_bytes bigint NOT NULL DEFAULT 0
    );

    -- A session outlives its user, to tell other phones that the account is gone.
    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid REFERENCES users ON DELETE SET NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (expires_at);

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
    );

    CREATE TABLE passkeys (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      credential_id text NOT NULL UNIQUE,
      public_key bytea NOT NULL,
      counter bigint NOT NULL,
      created_at timestamptz NOT NULL,
      last_used_at timestamptz
    );
    CREATE INDEX ON passkeys (user_id);
    CREATE TABLE challenges (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      challenge text NOT NULL,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE server_epoch (epoch uuid PRIMARY KEY);
    INSERT INTO server_epoch VALUES (gen_random_uuid());

    CREATE TABLE synced_rows (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      table_name text NOT NULL,
      seq bigint NOT NULL,
      entry_id uuid,
      purged boolean NOT NULL,
      deleted_at timestamptz,
      due_at timestamptz,
      change text NOT NULL,
      PRIMARY KEY (user_id, id, table_name)
    );
    -- Always true, but it keeps look-ups by id from choosing this index.
    CREATE INDEX ON synced_rows (user_id, seq) WHERE seq > 0;
    CREATE INDEX ON synced_rows (user_id, entry_id) WHERE entry_id IS NOT NULL;
    CREATE INDEX ON synced_rows (due_at, user_id) WHERE due_at IS NOT NULL;

    CREATE TABLE media_files (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      recording_id uuid NOT NULL,
      name text NOT NULL,
      size_bytes integer NOT NULL,
      PRIMARY KEY (user_id, recording_id)
    );
    CREATE TABLE file_removals (
      name text PRIMARY KEY,
      due_at timestamptz NOT NULL
    )
  `.execute(db)
}
