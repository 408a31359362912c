-- billing/rules/plan.js describes these fields.
create table plans (
  user_id uuid primary key references users on delete cascade,
  kind text not null check (kind in ('trial', 'prepaid', 'subscription', 'none')),
  credit_cents integer not null check (credit_cents >= 0),
  included_minutes_left integer not null check (included_minutes_left >= 0),
  pack_minutes integer not null check (pack_minutes >= 0),
  trial_ends_at timestamptz,
  period_end timestamptz,
  store_product_id text,
  idle_since timestamptz,
  next_fee_at timestamptz,
  last_fee_day text,
  owed_days jsonb not null,
  paid_period_ends jsonb not null,
  waiting_products jsonb not null,
  reservations jsonb not null,
  consent jsonb,
  entry_count integer not null,
  -- When the passing of time next changes this row.
  due_at timestamptz
);

create index plans_by_due on plans (due_at) where due_at is not null;

-- Only ever appended to. Each balance is the sum of its column of changes.
create table usage_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  position integer not null,
  type text not null check (type in ('talk', 'recorderDay', 'purchase', 'forfeit')),
  at timestamptz not null,
  credit_change integer not null default 0,
  included_change integer not null default 0,
  pack_change integer not null default 0,
  call_id uuid unique,
  talk_sec integer,
  -- More than the changes account for when a balance was forfeited mid-call.
  billed_minutes integer,
  product_id text,
  day text,
  reason text,
  unique (user_id, position),
  unique (user_id, day)
);

-- Outlives the account, so that a receipt grants once.
create table receipts (
  transaction_id text primary key,
  user_id uuid references users on delete set null,
  product_id text not null,
  received_at timestamptz not null
);

create index receipts_by_user on receipts (user_id);
