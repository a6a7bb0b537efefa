import {
  awardCategories,
  getVotingDeadline,
  getVotingState,
  type AwardCategory,
} from '@fullside/core';
import type { Award, MatchdayAwards, MatchdaySheet } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Db } from '../db';
import { photoUrlSql } from '../photos';
import { selectAwardWinners } from './winners';

export async function readWinners(db: Db, matchdayId: string, now: Date) {
  const { rows } = await sql<Award['winners'][number] & { category: AwardCategory }>`
    select w.category, w.membership_id, w.vote_count, p.display_name,
      ${photoUrlSql('p.photo_id')} as photo_url
    from (${selectAwardWinners({ matchdayId }, now)}) w join players p on p.id = w.membership_id
    order by lower(p.display_name), p.id
  `.execute(db);
  return rows;
}

export async function readAwards(
  db: Db,
  sheet: MatchdaySheet,
  viewerId: string,
  now: Date,
): Promise<MatchdayAwards> {
  const votes = await db
    .selectFrom('votes')
    .select(['category', 'voterId', 'nomineeId'])
    .where('matchdayId', '=', sheet.id)
    .execute();
  const winners = await readWinners(db, sheet.id, now);
  return {
    state: getVotingState(sheet, now),
    closesAt: getVotingDeadline(sheet)?.toISOString() ?? null,
    awards: awardCategories.map((category) => {
      const categoryVotes = votes.filter((vote) => vote.category === category);
      return {
        category,
        voteCount: categoryVotes.length,
        viewerNomineeId: categoryVotes.find((vote) => vote.voterId === viewerId)?.nomineeId ?? null,
        winners: winners.filter((winner) => winner.category === category),
      };
    }),
  };
}
