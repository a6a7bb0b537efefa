export const groups = /* sql */ `
create table groups (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency text not null,
  time_zone text not null,
  check_in_enabled boolean not null default false,
  check_in_window_min int not null default 60,
  default_spot_limit int not null default 10,
  priority_window_hours int not null default 0,
  monthly_dues bigint not null default 0 check (monthly_dues >= 0),
  rules text not null default '',
  invite_code text not null unique,
  created_at timestamptz not null
);

create table memberships (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups on delete cascade,
  user_id uuid references users,
  name text,
  role text not null default 'member' check (role in ('admin', 'member')),
  is_regular boolean not null default false,
  skill int not null default 5 check (skill between 1 and 10),
  active boolean not null default true,
  removed boolean not null default false,
  guest_of uuid,
  joined_at timestamptz not null,
  unique (user_id, group_id),
  check ((user_id is null) = (name is not null)),
  check (role = 'member' or user_id is not null)
);
create index on memberships (group_id);
create index on memberships (guest_of) where guest_of is not null;

-- Someone who joined as a player that an admin had added by name, until an admin confirms it.
create table claims (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups on delete cascade,
  user_id uuid not null references users on delete cascade,
  membership_id uuid not null references memberships on delete cascade,
  declined boolean not null default false,
  created_at timestamptz not null,
  unique (user_id, group_id)
);
create index on claims (group_id);
create index on claims (membership_id);

create view players as
select m.*, coalesce(u.display_name, m.name) as display_name, u.photo_id, u.email
from memberships m left join users u on u.id = m.user_id;

create table photos (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('cover', 'receipt', 'avatar')),
  group_id uuid references groups on delete cascade,
  owner_id uuid references users on delete cascade,
  image bytea not null,
  thumbnail bytea not null
);
create index on photos (group_id);
create index on photos (owner_id);
alter table users add foreign key (photo_id) references photos on delete set null;
create index on users (photo_id) where photo_id is not null;

create table subscriptions (
  purchase_token text primary key,
  group_id uuid references groups on delete set null,
  plan text not null default 'pro',
  expires_at timestamptz not null
);
create index on subscriptions (group_id);

create table usage_counters (
  group_id uuid not null references groups on delete cascade,
  month text not null,
  matchdays_created int not null,
  primary key (group_id, month)
);
`;
