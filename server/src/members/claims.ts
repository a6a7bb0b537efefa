import { Refusal } from '@fullside/core';
import type { ClaimRequest, PendingGroup } from '@fullside/core/wire';
import type { Change, Db } from '../db';
import { spendTry } from '../http';
import { notify } from '../notices';
import { lockGroup } from '../sheet';
import { listActiveMembers, readActiveMember } from './queries';

const selectClaims = (db: Db) =>
  db
    .selectFrom('claims')
    .innerJoin('players', 'players.id', 'claims.membershipId')
    .select(['claims.id', 'players.displayName as playerName'])
    .orderBy('claims.createdAt')
    .orderBy('claims.id');

export function listClaimRequests(db: Db, groupId: string): Promise<ClaimRequest[]> {
  return selectClaims(db)
    .innerJoin('users', 'users.id', 'claims.userId')
    .select(['membershipId', 'users.displayName as claimantName', 'users.email as claimantEmail'])
    .where('claims.groupId', '=', groupId)
    .where('declined', '=', false)
    .execute();
}

export async function listPendingGroups(db: Db, userId: string): Promise<PendingGroup[]> {
  const rows = await selectClaims(db)
    .innerJoin('groups', 'groups.id', 'claims.groupId')
    .select(['declined', 'claims.groupId', 'groups.name'])
    .where('claims.userId', '=', userId)
    .execute();
  return rows.map(({ groupId, name, ...claim }) => ({ id: groupId, name, claim }));
}

/** The caller holds the group's lock. */
export async function createClaim(
  change: Change,
  claim: { groupId: string; userId: string; membershipId: string },
): Promise<PendingGroup['claim']> {
  const { db, now } = change;
  const { groupId, userId, membershipId } = claim;
  const player = (await listActiveMembers(db, groupId)).find(({ id }) => id === membershipId);
  if (!player) throw new Refusal('unknown_player');
  if (player.userId) throw new Refusal('player_not_claimable');
  // Each claim sends mail to the admins.
  await spendTry(db, now, { key: `claim:${userId}`, tries: 10, perMinutes: 60 });

  const { id } = await db
    .insertInto('claims')
    .values({ ...claim, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const params = { player: player.displayName };
  await notify(change, { kind: 'claim_requested', groupId, to: 'admins', params });
  change.publish({ type: 'resync', groupId });
  return { id, playerName: player.displayName, declined: false };
}

export async function withdrawClaim({ db, publish }: Change, userId: string, claimId: string) {
  const claim = await db
    .deleteFrom('claims')
    .where((where) => where.and({ id: claimId, userId }))
    .returning('groupId')
    .executeTakeFirst();
  if (claim) publish({ type: 'resync', groupId: claim.groupId });
}

/** Declines every claim on a membership that can no longer be claimed. */
export async function declineClaimsOn(db: Db, membershipId: string) {
  await db
    .updateTable('claims')
    .set({ declined: true })
    .where('membershipId', '=', membershipId)
    .execute();
}

export async function declineClaim({ db, publish }: Change, groupId: string, claimId: string) {
  await db
    .updateTable('claims')
    .set({ declined: true })
    .where((where) => where.and({ id: claimId, groupId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('claim_not_found'));
  publish({ type: 'resync', groupId });
}

/** Links the claimant's account to the existing row, so the member count does not change. */
export async function confirmClaim(change: Change, groupId: string, claimId: string) {
  const { db } = change;
  await lockGroup(change, groupId);
  const { userId, membershipId } = await db
    .deleteFrom('claims')
    .where((where) => where.and({ id: claimId, groupId, declined: false }))
    .returning(['userId', 'membershipId'])
    .executeTakeFirstOrThrow(() => new Refusal('claim_not_found'));

  await db
    .updateTable('memberships')
    .set({ userId, name: null })
    .where('id', '=', membershipId)
    .execute();
  await declineClaimsOn(db, membershipId);
  await notify(change, { kind: 'claim_confirmed', groupId, to: [membershipId] });
  change.publish({ type: 'resync', groupId });
  return readActiveMember(db, groupId, membershipId);
}
