import { statements } from './statements';

export const accounts = statements(`
  create table users (
    id uuid primary key default gen_random_uuid(),
    phone text not null unique,
    name text,
    language text not null default 'en',
    chosen_roles text[] not null default '{}',
    photo_id uuid,
    created_at timestamptz not null,
    registered_at timestamptz,
    last_seen_at timestamptz,
    deletion_requested_at timestamptz
  );

  create index on users (deletion_requested_at) where deletion_requested_at is not null;

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    generation integer not null default 0,
    used_generation integer not null default 0,
    device_token text,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    phone_hash text primary key,
    code_hash text not null,
    language text,
    expires_at timestamptz not null
  );

  create table rate_limits (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
  );
`);
