create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null from an account's deletion until the last of its calls has gone.
  phone_e164 text unique,
  caller_id_verified boolean not null default true,
  announce_recording boolean not null default true,
  text_when_unreachable boolean not null default true,
  time_zone text not null,
  email text,
  created_at timestamptz not null
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  name text not null,
  -- Null until the app has said.
  notifications_allowed boolean,
  signed_in_at timestamptz not null,
  last_seen_at timestamptz not null
);

create index devices_by_user on devices (user_id);

-- Rows stay for a day after they expire, because the limits count them.
create table codes (
  id uuid primary key,
  -- The number that is signing in, or the account that is proving an address.
  subject_hash text not null,
  channel text not null check (channel in ('sms', 'email')),
  code_hash text not null,
  requester_hash text not null,
  user_id uuid references users on delete cascade,
  email text,
  tries integer not null default 0,
  used boolean not null default false,
  sent_at timestamptz not null
);

create index codes_by_subject on codes (subject_hash, sent_at desc);
create index codes_by_time on codes (sent_at);

-- Outlives the account, so that a number gets one trial.
create table spent_trials (
  phone_hash text primary key
);

create table lines (
  id uuid primary key default gen_random_uuid(),
  number_e164 text not null unique,
  country text not null,
  user_id uuid unique references users,
  state text not null default 'unknown' check (state in ('on', 'off', 'unknown')),
  state_changed_at timestamptz not null,
  -- When an "on" that may be a robocall's doing returns to "unknown".
  unconfirmed_until timestamptz,
  test_ends_at timestamptz,
  test_detected boolean not null default false,
  warned_at timestamptz,
  former_owner_hash text,
  rests_until timestamptz
);
