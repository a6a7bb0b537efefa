import { calculatePoints } from '@fullside/core';
import type { PlayerStats } from '@fullside/core/wire';
import { sql } from 'kysely';
import { selectAwardWinners } from '../awards';

export type StatCounts = Omit<PlayerStats, 'losses' | 'points'>;

/** The `StatCounts` columns, for a query that groups the rows of `selectStatCounts` as `s`. */
export const statTotals = sql.raw(
  ['games', 'wins', 'draws', 'goals', 'assists', 'tackles', 'awards']
    .map((column) => `coalesce(sum(s.${column}), 0) as ${column}`)
    .join(),
);

/**
 * Selects partial counts under an `id`: a membership's id for the whole group or, given a
 * `membershipId`, a matchday's id for that one player.
 *
 * Each table is read through its own `group_id` index and aggregated before the union.
 */
export function selectStatCounts(groupId: string, now: Date, membershipId?: string) {
  const selectId = (playerColumn: string) => sql.ref(membershipId ? 'matchday_id' : playerColumn);
  const filterPlayer = (playerColumn: string) =>
    membershipId
      ? sql`${sql.ref(playerColumn)} = ${membershipId}`
      : sql`${sql.ref(playerColumn)} is not null`;

  return sql`
    with counted_fixtures as (
      select id, matchday_id, state = 'done' as is_done,
        case when home_score > away_score then home_team_id
             when home_score < away_score then away_team_id end as leading_team_id
      from fixtures
      where group_id = ${groupId} and state <> 'pending' and matchday_id not in (
        select id from matchdays where group_id = ${groupId} and state = 'cancelled')
    )
    select ${selectId('l.membership_id')} as id,
      count(*) filter (where f.is_done) as games,
      count(*) filter (where f.is_done and f.leading_team_id = l.team_id) as wins,
      count(*) filter (where f.is_done and f.leading_team_id is null) as draws,
      0 as goals, 0 as assists, 0 as tackles, 0 as awards
    from lineups l join counted_fixtures f on f.id = l.fixture_id
    where l.group_id = ${groupId} and ${filterPlayer('l.membership_id')}
    group by 1

    union all
    select ${selectId('e.player_id')}, 0, 0, 0,
      count(*) filter (where e.type = 'goal') as goals, 0,
      count(*) filter (where e.type = 'tackle') as tackles, 0
    from match_events e join counted_fixtures f on f.id = e.fixture_id
    where e.group_id = ${groupId} and ${filterPlayer('e.player_id')}
    group by 1

    union all
    select ${selectId('e.assist_id')}, 0, 0, 0, 0, count(*) as assists, 0, 0
    from match_events e join counted_fixtures f on f.id = e.fixture_id
    where e.group_id = ${groupId} and ${filterPlayer('e.assist_id')}
    group by 1

    union all
    select ${selectId('w.membership_id')}, 0, 0, 0, 0, 0, 0, count(*) as awards
    from (${selectAwardWinners({ groupId }, now)}) w
    where ${filterPlayer('w.membership_id')}
    group by 1
  `;
}

export function addDerivedStats<Row extends StatCounts>(row: Row) {
  return { ...row, losses: row.games - row.wins - row.draws, points: calculatePoints(row) };
}
