import { calculateRating, ratedMatchdayCount } from '@fullside/core';
import type { MatchdaySheet, PlayerRating } from '@fullside/core/wire';
import { sql } from 'kysely';
import { anyOf, type Db } from '../db';

type RatingRow = { membershipId: string; skill: number; contributions: number[] };

/** Rates each of `sheet.players` on their latest attended, finished matchdays. */
export async function loadRatings(db: Db, sheet: MatchdaySheet): Promise<PlayerRating[]> {
  const playerIds = sheet.players.map(({ membershipId }) => membershipId);
  const { rows } = await sql<RatingRow>`
    select m.id as membership_id, m.skill, array(
      select (
        select count(*)::int
        from fixtures f join match_events e on e.fixture_id = f.id
        where f.matchday_id = d.id and e.type = 'goal' and m.id in (e.player_id, e.assist_id)
      )
      from matchdays d
      where d.group_id = m.group_id and d.state = 'finished'
        and d.id in (
          select matchday_id from team_players where membership_id = m.id
          union
          select f.matchday_id from lineups l join fixtures f on f.id = l.fixture_id
          where l.membership_id = m.id
          except
          select matchday_id from rsvps where membership_id = m.id and no_show
        )
      order by d.starts_at desc, d.finished_at desc
      limit ${ratedMatchdayCount}
    ) as contributions
    from memberships m
    where m.id = ${anyOf(playerIds)}
  `.execute(db);

  return rows.map(({ membershipId, skill, contributions }) => ({
    membershipId,
    rating: calculateRating(skill, contributions),
  }));
}
