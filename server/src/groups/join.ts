import { hasCapacity, Refusal } from '@fullside/core';
import type { InvitePreview, JoinReply } from '@fullside/core/wire';
import type { Context } from '../context';
import type { Change, Db } from '../db';
import { createClaim, listActiveMembers, reactivateMember } from '../members';
import { assertMemberCapacity, readUsage } from '../plan';
import { lockGroup } from '../sheet';
import { readGroup } from './queries';

/** Returns the user's current or former membership. Throws if an admin removed them. */
async function findOwnMembership(db: Db, userId: string, groupId: string) {
  const membership = await db
    .selectFrom('memberships')
    .select(['id', 'active', 'removed'])
    .where((where) => where.and({ groupId, userId }))
    .executeTakeFirst();
  if (membership?.removed) throw new Refusal('removed_from_group');
  return membership;
}

export async function previewInvite(
  { db, clock }: Context,
  userId: string,
  groupId: string,
): Promise<InvitePreview> {
  const membership = await findOwnMembership(db, userId, groupId);
  const members = await listActiveMembers(db, groupId);
  const group = await db
    .selectFrom('groups')
    .select(['id', 'name', 'timeZone'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();

  const usage = await readUsage(db, clock.now(), group);
  const claimable = membership ? [] : members.filter((member) => !member.userId);
  return {
    groupId,
    groupName: group.name,
    memberCount: members.length,
    isMember: membership?.active ?? false,
    isFull: !hasCapacity(usage.members),
    claimablePlayers: claimable.map(({ id, displayName }) => ({ membershipId: id, displayName })),
  };
}

/** A former member gets their own row back, so `claimedId` applies only to a new user. */
export async function joinGroup(
  change: Change,
  userId: string,
  groupId: string,
  claimedId?: string,
): Promise<JoinReply> {
  const { db, now } = change;
  const { name } = await lockGroup(change, groupId);
  const membership = await findOwnMembership(db, userId, groupId);
  if (membership) {
    if (!membership.active) await reactivateMember(change, groupId, membership.id);
    return readGroup(db, now, userId, groupId);
  }

  await db
    .deleteFrom('claims')
    .where((where) => where.and({ groupId, userId }))
    .execute();
  if (claimedId) {
    const claim = await createClaim(change, { groupId, userId, membershipId: claimedId });
    return { id: groupId, name, claim };
  }

  await assertMemberCapacity(change, groupId, 1);
  await db.insertInto('memberships').values({ groupId, userId, joinedAt: now }).execute();
  change.publish({ type: 'resync', groupId });
  return readGroup(db, now, userId, groupId);
}
