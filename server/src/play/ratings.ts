import { calculateRating, ratedMatchdayCount } from '@fullside/core';
import type { MatchdaySheet, PlayerRating } from '@fullside/core/wire';
import { sql } from 'kysely';
import { anyOf, type Db } from '../db';

type RatingRow = { membershipId: string; skill: number; contributions: number[] };

/** Rates each of `sheet.players` on their latest attended, finished matchdays. */
export async function loadRatings(db: Db, sheet: MatchdaySheet): Promise<PlayerRating[]> {
  const { groupId } = sheet;
  const playerIds = sheet.players.map(({ membershipId }) => membershipId);
  const { rows } = await sql<RatingRow>`
    with finished as (
      select id, starts_at, finished_at from matchdays
      where group_id = ${groupId} and state = 'finished'
    ), games as (
      select id, matchday_id from fixtures where group_id = ${groupId}
    ), attended as (
      select membership_id, matchday_id from team_players where group_id = ${groupId}
      union
      select l.membership_id, g.matchday_id from lineups l join games g on g.id = l.fixture_id
      where l.group_id = ${groupId}
      except
      select r.membership_id, d.id from rsvps r join finished d on d.id = r.matchday_id
      where r.no_show
    ), counted as (
      select membership_id, matchday_id, true as has_attended, 0 as contribution from attended
      union all
      select unnest(array[e.player_id, e.assist_id]), g.matchday_id, false, 1
      from match_events e join games g on g.id = e.fixture_id
      where e.group_id = ${groupId} and e.type = 'goal'
    ), totals as (
      select membership_id, matchday_id, sum(contribution)::int as total from counted
      group by 1, 2 having bool_or(has_attended)
    ), history as (
      select t.membership_id, array_agg(t.total order by d.starts_at desc, d.finished_at desc) as totals
      from totals t join finished d on d.id = t.matchday_id
      group by 1
    )
    select m.id as membership_id, m.skill,
      coalesce(h.totals[:${sql.lit(ratedMatchdayCount)}], '{}') as contributions
    from memberships m left join history h on h.membership_id = m.id
    where m.id = ${anyOf(playerIds)}
  `.execute(db);

  return rows.map(({ membershipId, skill, contributions }) => ({
    membershipId,
    rating: calculateRating(skill, contributions),
  }));
}
