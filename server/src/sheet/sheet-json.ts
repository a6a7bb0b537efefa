import { sql } from 'kysely';
import { photoPath } from '../photos';

const instant = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const list = (fields: string, from: string, order: string) =>
  `(select coalesce(json_agg(json_build_object(${fields}) order by ${order}), '[]') from ${from})`;

const rsvps = (status: string) =>
  list(
    `'membershipId', r.membership_id, 'respondedAt', ${instant('r.responded_at')},
     'answerOrder', r.answer_order, 'answeredBy', r.answered_by,
     'checkedInAt', ${instant('r.checked_in_at')}, 'cantCome', r.cant_come, 'noShow', r.no_show`,
    `rsvps r where r.matchday_id = d.id and r.status = '${status}'`,
    'r.position',
  );

const named = `
  select unnest(array[membership_id, answered_by]) from rsvps where matchday_id = d.id
  union all select membership_id from team_players where matchday_id = d.id
  union all select l.membership_id
    from fixtures f join lineups l on l.fixture_id = f.id where f.matchday_id = d.id
  union all select unnest(array[e.player_id, e.assist_id])
    from fixtures f join match_events e on e.fixture_id = f.id where f.matchday_id = d.id`;

const players = list(
  `'membershipId', p.id, 'displayName', p.display_name, 'photoUrl', '${photoPath}' || p.photo_id,
   'isRegular', p.is_regular, 'isGuest', p.guest_of is not null,
   'hasAccount', p.user_id is not null, 'active', p.active`,
  `players p where p.group_id = d.group_id
    and (p.active and coalesce(p.guest_of, d.id) = d.id or p.id in (${named}))`,
  'lower(p.display_name), p.id',
);

const teams = list(
  `'id', t.id, 'name', t.name, 'color', t.color, 'strength', t.strength, 'squadId', t.squad_id,
   'players', ${list(`'membershipId', membership_id`, 'team_players where team_id = t.id', 'position')}`,
  'teams t where t.matchday_id = d.id',
  't.position',
);

const lineup = list(
  `'membershipId', l.membership_id, 'teamId', l.team_id`,
  'lineups l where l.fixture_id = f.id',
  'l.position',
);

const events = list(
  `'id', e.id, 'fixtureId', e.fixture_id, 'type', e.type, 'teamId', e.team_id,
   'playerId', e.player_id, 'assistId', e.assist_id, 'minute', e.minute,
   'createdAt', ${instant('e.created_at')}`,
  'match_events e where e.fixture_id = f.id',
  'e.sequence',
);

const fixtures = list(
  `'id', f.id, 'homeTeamId', f.home_team_id, 'awayTeamId', f.away_team_id,
   'homeScore', f.home_score, 'awayScore', f.away_score, 'state', f.state, 'round', f.round,
   'pairingId', f.pairing_id, 'winnerTeamId', f.winner_team_id,
   'startedAt', ${instant('f.started_at')}, 'lineup', ${lineup}, 'events', ${events}`,
  'fixtures f where f.matchday_id = d.id',
  'f.position',
);

const squads = list(
  `'id', s.id, 'name', s.name, 'membershipIds', s.membership_ids`,
  'squads s where s.tournament_id = c.id',
  's.position',
);

const pairings = list(
  `'id', p.id, 'round', p.round, 'slot', p.slot,
   'homeSquadId', p.home_squad_id, 'awaySquadId', p.away_squad_id`,
  'pairings p where p.tournament_id = c.id',
  'p.round, p.slot',
);

const gamesElsewhere = list(
  `'pairingId', f.pairing_id, 'matchdayId', o.id, 'state', f.state,
   'homeSquadId', home.squad_id, 'awaySquadId', away.squad_id,
   'homeScore', f.home_score, 'awayScore', f.away_score,
   'winnerSquadId', (select squad_id from teams where id = f.winner_team_id)`,
  `matchdays o
    join fixtures f on f.matchday_id = o.id and f.pairing_id is not null and f.state <> 'pending'
    join teams home on home.id = f.home_team_id
    join teams away on away.id = f.away_team_id
    where o.tournament_id = c.id and o.id <> d.id and o.state <> 'cancelled'`,
  'o.starts_at, f.position',
);

const tournament = `(
  select json_build_object('id', c.id, 'name', c.name, 'format', c.format, 'state', c.state,
    'squads', ${squads}, 'pairings', ${pairings}, 'gamesElsewhere', ${gamesElsewhere})
  from tournaments c where c.id = d.tournament_id)`;

/** A `MatchdaySheet` as JSON, for a query over `matchdays d` and `groups g`. */
export const sheetJson = sql.raw(`json_build_object(
  'id', d.id, 'groupId', g.id, 'groupName', g.name, 'timeZone', g.time_zone,
  'startsAt', ${instant('d.starts_at')}, 'venue', d.venue, 'spotLimit', d.spot_limit,
  'teamCount', d.team_count, 'matchLengthMin', d.match_length_min, 'state', d.state,
  'coverPhotoUrl', '${photoPath}' || d.cover_photo_id, 'tournamentId', d.tournament_id,
  'repeatsWeekly', exists (select from series where id = d.series_id and active),
  'cancelReason', d.cancel_reason,
  'finishedAt', ${instant('d.finished_at')}, 'editedAt', ${instant('d.edited_at')},
  'priorityWindowHours', g.priority_window_hours,
  'checkInWindowMin', case when g.check_in_enabled then g.check_in_window_min end,
  'players', ${players},
  'confirmed', ${rsvps('in')}, 'waitlist', ${rsvps('waitlist')}, 'out', ${rsvps('out')},
  'teams', ${teams}, 'fixtures', ${fixtures}, 'tournament', ${tournament})`);
