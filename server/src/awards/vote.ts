import { assertVoteAllowed, Refusal } from '@fullside/core';
import type { VoteBody } from '@fullside/core/wire';
import type { Change } from '../db';
import { changeSheet } from '../sheet';
import { readAwards } from './queries';

export async function castVote(
  change: Change,
  matchdayId: string,
  vote: VoteBody & { voterId: string },
) {
  // Locks the matchday, so that attendance can't change between the check and the insert.
  const sheet = await changeSheet(change, matchdayId);
  assertVoteAllowed(sheet, vote, change.now);
  const inserted = await change.db
    .insertInto('votes')
    .values({ ...vote, matchdayId, groupId: sheet.groupId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('category')
    .executeTakeFirst();
  if (!inserted) throw new Refusal('already_voted');
  return readAwards(change.db, sheet, vote.voterId, change.now);
}
