import { votingWindowHours, type AwardCategory } from '@fullside/core';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

type AwardWinnerRow = {
  matchdayId: string;
  category: AwardCategory;
  membershipId: string;
  voteCount: number;
};

/**
 * Selects `matchday_id, category, membership_id, vote_count` for each winner of an award that is
 * closed at `now`. A tie gives a row for each winner. Parenthesize it to use it as a subquery.
 */
export function selectAwardWinners(scope: { groupId: string } | { matchdayId: string }, now: Date) {
  const isInScope =
    'groupId' in scope
      ? sql`v.group_id = ${scope.groupId}`
      : sql`v.matchday_id = ${scope.matchdayId}`;
  return sql<AwardWinnerRow>`
    select matchday_id, category, membership_id, vote_count from (
      select v.matchday_id, v.category, v.nominee_id as membership_id, count(*)::int as vote_count,
        rank() over (partition by v.matchday_id, v.category order by count(*) desc) as vote_rank
      from votes v join matchdays d on d.id = v.matchday_id
      where ${isInScope} and d.finished_at <= ${subHours(now, votingWindowHours)}
      group by v.matchday_id, v.category, v.nominee_id
    ) tally
    where vote_rank = 1
  `;
}
