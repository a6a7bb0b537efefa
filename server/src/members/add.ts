import { filterNewNames, Refusal } from '@fullside/core';
import type { Change } from '../db';
import { freezePastDues } from '../finances';
import { assertMemberCapacity } from '../plan';
import { lockGroup } from '../sheet';
import { listActiveMembers, readActiveMember } from './queries';

/** Adds players without an account, skipping names that the group has. Returns the added rows. */
export async function addPlayers(change: Change, groupId: string, names: string[]) {
  const { db, now } = change;
  await lockGroup(change, groupId);
  const existingNames = (await listActiveMembers(db, groupId)).map((row) => row.displayName);
  const newNames = filterNewNames(names, existingNames);
  if (newNames.length === 0) return [];

  await assertMemberCapacity(change, groupId, newNames.length);
  await db
    .insertInto('memberships')
    .values(newNames.map((name) => ({ groupId, name, joinedAt: now })))
    .execute();
  change.publish({ type: 'resync', groupId });
  const members = await listActiveMembers(db, groupId);
  return members.filter((row) => newNames.includes(row.displayName));
}

/** The caller holds the group's lock. */
export async function reactivateMember(change: Change, groupId: string, membershipId: string) {
  await assertMemberCapacity(change, groupId, 1);
  await freezePastDues(change, groupId);
  await change.db
    .updateTable('memberships')
    .set({ active: true, removed: false })
    .where('id', '=', membershipId)
    .execute();
  change.publish({ type: 'resync', groupId });
}

/** Reverts a removal. A member who left can only rejoin by their own choice, with the code. */
export async function restoreMember(change: Change, groupId: string, membershipId: string) {
  await lockGroup(change, groupId);
  const { removed } = await change.db
    .selectFrom('memberships')
    .select('removed')
    .where((where) => where.and({ id: membershipId, groupId }))
    .where('guestOf', 'is', null)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_player'));
  if (removed) await reactivateMember(change, groupId, membershipId);
  return readActiveMember(change.db, groupId, membershipId);
}
