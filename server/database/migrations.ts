/** Append-only: the version of a migration is its index plus 1. */
export const MIGRATIONS: readonly string[] = [
  `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    sync_version bigint not null default 0,
    latest_push_id uuid,
    record_count integer not null default 0
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    last_used_at timestamptz not null
  );
  create index sessions_user_id on sessions (user_id);

  create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    attempt_count integer not null,
    expires_at timestamptz not null
  );

  create table rate_limits (
    key text primary key,
    request_count integer not null,
    reset_at timestamptz not null
  );

  create table records (
    user_id uuid not null references users on delete cascade,
    stored_at timestamptz not null,
    record_type text not null,
    id text not null,
    updated_at text not null,
    deleted boolean not null,
    data text not null,
    version bigint not null,
    byte_count integer not null,
    move_id text,
    box_id text,
    primary key (user_id, id, record_type)
  );
  -- The predicate holds for every row. It hides this index from lookups by id, for which the planner
  -- would otherwise scan a whole account whose size its statistics underestimate.
  create unique index records_user_id_version on records (user_id, version) where version > 0;

  create table pushes (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    created_at timestamptz not null,
    primary key (user_id, id)
  );

  create table photos (
    user_id uuid not null references users on delete cascade,
    id text not null,
    content bytea not null,
    uploaded_at timestamptz not null,
    primary key (user_id, id)
  );
  -- JPEG is already compressed.
  alter table photos alter column content set storage external;

  create table purchases (
    store text not null,
    purchase_id text not null,
    user_id uuid not null references users on delete cascade,
    purchase_token text not null,
    product_id text not null,
    expires_at timestamptz not null,
    verified_at timestamptz not null,
    primary key (store, purchase_id)
  );
  create index purchases_user_id on purchases (user_id);
  `,
];
