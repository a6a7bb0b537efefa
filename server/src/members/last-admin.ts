import { Refusal } from '@fullside/core';
import type { Change } from '../db';
import { lockGroup } from '../sheet';

/** Throws `last_admin` unless the group has an admin besides `membershipId`. Locks the group. */
export async function assertOtherAdmin(change: Change, groupId: string, membershipId: string) {
  const group = await lockGroup(change, groupId);
  await change.db
    .selectFrom('memberships')
    .select('id')
    .where((where) => where.and({ groupId, role: 'admin', active: true }))
    .where('id', '<>', membershipId)
    .executeTakeFirstOrThrow(() => new Refusal('last_admin', { group: group.name }));
}
