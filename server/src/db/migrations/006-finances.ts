// Amounts are in the minor units of the group's currency.
export const finances = /* sql */ `
-- What a member owes for a month, once that is frozen by the month's end or by a payment.
create table dues (
  membership_id uuid not null references memberships deferrable initially deferred,
  month text not null,
  group_id uuid not null references groups on delete cascade,
  amount bigint not null check (amount >= 0),
  primary key (membership_id, month)
);
create index on dues (group_id, month);

-- From this month on, dues without a row follow the group's current regulars and price.
create table dues_checkpoints (
  group_id uuid primary key references groups on delete cascade,
  first_open_month text not null
);

create table dues_payments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  group_id uuid not null references groups on delete cascade,
  membership_id uuid not null references memberships deferrable initially deferred,
  month text not null,
  amount bigint not null check (amount > 0),
  method text not null,
  receipt_id uuid references photos on delete set null,
  state text not null check (state in ('pending', 'confirmed', 'rejected')),
  rejection_reason text not null default '',
  confirmed_by uuid references memberships deferrable initially deferred,
  confirmed_at timestamptz,
  created_at timestamptz not null
);
create index on dues_payments (group_id, state);
create index on dues_payments (membership_id, month);
create unique index on dues_payments (membership_id, month) where state <> 'rejected';
create index on dues_payments (receipt_id) where receipt_id is not null;
create index on dues_payments (confirmed_by);

create table ledger_entries (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  group_id uuid not null references groups on delete cascade,
  kind text not null check (kind in ('income', 'expense')),
  amount bigint not null check (amount > 0),
  category text not null,
  note text not null,
  date date not null,
  payment_id uuid references dues_payments deferrable initially deferred,
  void_reason text,
  created_at timestamptz not null
);
create index on ledger_entries (group_id, date, sequence);
create index on ledger_entries (payment_id) where payment_id is not null;
`;
