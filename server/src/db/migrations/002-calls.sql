create table calls (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  direction text not null check (direction in ('inbound', 'outbound')),
  remote_e164 text,
  own_e164 text not null,
  line_e164 text,
  status text not null check (status in ('ringing', 'active', 'ended', 'failed')),
  started_at timestamptz not null,
  -- Second zero of the call clock, and of the recording.
  connected_at timestamptz,
  ended_at timestamptz,
  duration_sec integer not null default 0,
  -- The part that is billed: less than the duration when a party vanished.
  talk_sec integer not null default 0,
  billed_minutes integer not null default 0,
  announced boolean not null default false,
  woke_user boolean not null default false,
  -- Set when the call went to the mailbox and not to the user.
  voicemail_reason text,
  -- Whether the mailbox had room for it.
  in_mailbox boolean not null default false,
  end_reason text,
  -- The node that carries the call, and when it last said so.
  node_id text not null,
  alive_at timestamptz not null
);

create index calls_by_user on calls (user_id, started_at desc);
create index calls_running on calls (user_id) where status in ('ringing', 'active');

create table notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind text not null,
  reason text,
  remote_e164 text,
  call_id uuid unique references calls on delete cascade,
  at timestamptz not null
);

create index notices_by_user on notices (user_id, at desc);
