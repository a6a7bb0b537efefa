import { hasCapacity, Refusal } from '@fullside/core';
import { sql } from 'kysely';
import type { Change } from '../db';
import { lockGroup } from '../sheet';
import { readUsage } from './queries';

/** Reads under the group lock, so that the counts stay valid until `change` commits. */
async function lockUsage(change: Change, groupId: string) {
  return readUsage(change.db, change.now, await lockGroup(change, groupId));
}

export async function hasMatchdayQuota(change: Change, groupId: string) {
  const { matchdays } = await lockUsage(change, groupId);
  return hasCapacity(matchdays);
}

/** Counts one matchday toward the current month in the group's zone, or throws `plan_matchdays`. */
export async function consumeMatchdayQuota(change: Change, groupId: string) {
  const { matchdays, month } = await lockUsage(change, groupId);
  if (!hasCapacity(matchdays)) throw new Refusal('plan_matchdays', { groupId });
  await change.db
    .insertInto('usageCounters')
    .values({ groupId, month, matchdaysCreated: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['groupId', 'month'])
        .doUpdateSet({ matchdaysCreated: sql`usage_counters.matchdays_created + 1` }),
    )
    .execute();
}

/** Call before inserting or reactivating `additionalCount` members. Guests don't count. */
export async function assertMemberCapacity(
  change: Change,
  groupId: string,
  additionalCount: number,
) {
  const { members } = await lockUsage(change, groupId);
  if (!hasCapacity(members, additionalCount)) throw new Refusal('plan_members', { groupId });
}

/** Call before inserting a tournament. Every unfinished tournament counts as running. */
export async function assertTournamentCapacity(change: Change, groupId: string) {
  const { tournaments } = await lockUsage(change, groupId);
  if (!hasCapacity(tournaments)) throw new Refusal('plan_tournaments', { groupId });
}
