// The group_id columns repeat the matchday's, so that rankings read each table by one index.
export const games = /* sql */ `
create table teams (
  id uuid primary key,
  matchday_id uuid not null references matchdays on delete cascade,
  position int not null,
  name text not null,
  color text not null,
  strength double precision not null,
  squad_id uuid references squads deferrable initially deferred
);
create index on teams (matchday_id);
create index on teams (squad_id) where squad_id is not null;

create table team_players (
  matchday_id uuid not null,
  membership_id uuid not null references memberships deferrable initially deferred,
  group_id uuid not null,
  team_id uuid not null references teams on delete cascade,
  position int not null,
  primary key (matchday_id, membership_id)
);
create index on team_players (team_id);
create index on team_players (membership_id);
create index on team_players (group_id);

-- The confirmed list that the stored teams were built from. Lock compares it with the current one.
create table team_builds (
  matchday_id uuid primary key references matchdays on delete cascade,
  confirmed_ids uuid[] not null
);

create table fixtures (
  id uuid primary key,
  matchday_id uuid not null references matchdays on delete cascade,
  group_id uuid not null,
  position int not null,
  home_team_id uuid not null references teams deferrable initially deferred,
  away_team_id uuid not null references teams deferrable initially deferred,
  home_score int not null,
  away_score int not null,
  state text not null check (state in ('pending', 'live', 'done')),
  round int,
  pairing_id uuid references pairings deferrable initially deferred,
  winner_team_id uuid check (winner_team_id in (home_team_id, away_team_id)),
  started_at timestamptz
);
create index on fixtures (matchday_id);
create index on fixtures (group_id);
create index on fixtures (home_team_id);
create index on fixtures (away_team_id);
create index on fixtures (pairing_id) where pairing_id is not null;

create table lineups (
  fixture_id uuid not null references fixtures on delete cascade,
  membership_id uuid not null references memberships deferrable initially deferred,
  group_id uuid not null,
  team_id uuid not null,
  position int not null,
  primary key (fixture_id, membership_id)
);
create index on lineups (membership_id);
create index on lineups (group_id, fixture_id);

create table match_events (
  id uuid primary key,
  sequence bigint generated always as identity,
  fixture_id uuid not null references fixtures on delete cascade,
  group_id uuid not null,
  type text not null check (type in ('goal', 'own_goal', 'tackle')),
  team_id uuid not null,
  player_id uuid references memberships deferrable initially deferred,
  assist_id uuid references memberships deferrable initially deferred,
  minute int,
  created_at timestamptz not null
);
create index on match_events (fixture_id);
create index on match_events (group_id, fixture_id);
create index on match_events (player_id);
create index on match_events (assist_id) where assist_id is not null;

-- Remembered so that an add which arrives after its undo never revives the event.
create table undone_events (
  fixture_id uuid not null references fixtures on delete cascade,
  event_id uuid not null,
  primary key (fixture_id, event_id)
);

create table votes (
  matchday_id uuid not null references matchdays on delete cascade,
  category text not null check (category in ('mvp', 'best_goal', 'best_defender')),
  voter_id uuid not null references memberships deferrable initially deferred,
  nominee_id uuid not null references memberships deferrable initially deferred,
  group_id uuid not null,
  primary key (matchday_id, category, voter_id),
  check (voter_id <> nominee_id)
);
create index on votes (group_id);
create index on votes (voter_id);
create index on votes (nominee_id);
`;
