export const notices = /* sql */ `
create table notices (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  group_id uuid not null references groups on delete cascade,
  matchday_id uuid references matchdays on delete cascade,
  kind text not null,
  params jsonb not null,
  once_key text,
  created_at timestamptz not null,
  read_at timestamptz,
  mailed_at timestamptz,
  pushed_at timestamptz
);
create index on notices (user_id, sequence);
create index on notices (user_id) where read_at is null;
create index on notices (group_id);
create unique index notices_once on notices (matchday_id, kind, user_id, once_key);
`;
