export const tournaments = /* sql */ `
create table tournaments (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups on delete cascade,
  name text not null,
  format text not null check (format in ('league', 'knockout')),
  state text not null check (state in ('setup', 'running', 'finished')),
  ended_early boolean not null default false,
  created_at timestamptz not null
);
create index on tournaments (group_id);

create table squads (
  id uuid primary key default gen_random_uuid(),
  tournament_id uuid not null references tournaments on delete cascade,
  position int not null,
  name text not null,
  membership_ids uuid[] not null,
  unique (tournament_id, position)
);

create table pairings (
  id uuid primary key default gen_random_uuid(),
  tournament_id uuid not null references tournaments on delete cascade,
  round int not null,
  slot int not null,
  home_squad_id uuid references squads on delete cascade,
  away_squad_id uuid references squads on delete cascade,
  unique (tournament_id, round, slot)
);
create index on pairings (home_squad_id);
create index on pairings (away_squad_id);
`;
