create table users (
  id uuid primary key default gen_random_uuid(),
  phone_e164 text not null unique,
  caller_id_verified boolean not null default true,
  announce_recording boolean not null default true,
  text_when_unreachable boolean not null default true,
  time_zone text not null,
  email text,
  created_at timestamptz not null
);
