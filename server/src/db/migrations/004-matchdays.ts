export const matchdays = /* sql */ `
-- A weekly repeat keeps its own date, wall time and details, so editing one game changes no other.
create table series (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups on delete cascade,
  last_date date not null,
  wall_time text not null,
  venue text not null,
  spot_limit int not null,
  team_count int not null,
  match_length_min int not null,
  active boolean not null default true
);
create index on series (group_id);

create table matchdays (
  id uuid primary key default gen_random_uuid(),
  group_id uuid not null references groups on delete cascade,
  starts_at timestamptz not null,
  venue text not null,
  spot_limit int not null check (spot_limit between 2 and 60),
  team_count int not null check (team_count between 2 and 4),
  match_length_min int not null,
  state text not null check (state in ('draft', 'open', 'locked', 'live', 'finished', 'cancelled')),
  cover_photo_id uuid references photos on delete set null,
  tournament_id uuid references tournaments deferrable initially deferred,
  series_id uuid references series deferrable initially deferred,
  series_date date,
  cancel_reason text,
  finished_at timestamptz,
  edited_at timestamptz,
  awards_announced boolean not null default false,
  created_at timestamptz not null
);
create index on matchdays (group_id, starts_at);
create index on matchdays (group_id) where state in ('draft', 'open', 'locked', 'live');
create index on matchdays (finished_at) where state = 'finished' and not awards_announced;
create index on matchdays (tournament_id) where tournament_id is not null;
create index on matchdays (series_id, series_date) where series_id is not null;
create index on matchdays (cover_photo_id) where cover_photo_id is not null;
alter table memberships add foreign key (guest_of) references matchdays on delete cascade;

create table rsvps (
  matchday_id uuid not null references matchdays on delete cascade,
  membership_id uuid not null references memberships deferrable initially deferred,
  status text not null check (status in ('in', 'waitlist', 'out')),
  position int not null,
  answer_order int not null,
  responded_at timestamptz not null,
  answered_by uuid references memberships deferrable initially deferred,
  checked_in_at timestamptz,
  cant_come boolean not null,
  no_show boolean not null,
  primary key (matchday_id, membership_id)
);
create index on rsvps (membership_id);
create index on rsvps (answered_by) where answered_by is not null;

create table spot_log (
  id bigint primary key generated always as identity,
  matchday_id uuid not null references matchdays on delete cascade,
  membership_id uuid not null references memberships deferrable initially deferred,
  actor_id uuid references memberships deferrable initially deferred,
  kind text not null,
  created_at timestamptz not null
);
create index on spot_log (matchday_id);
create index on spot_log (membership_id);
create index on spot_log (actor_id) where actor_id is not null;
`;
