import { formerPlayerName } from '@fullside/core';
import { sql } from 'kysely';
import type { Change, Db } from '../db';
import { deleteReceiptsOfUser } from '../finances';
import { removeMember } from '../members';
import { lockGroup } from '../sheet';
import { redactNotices, redactStoredReplies } from './redact';

/** Leaves the group and detaches the row from the account. Results and amounts stay. */
async function anonymizeMembership(change: Change, groupId: string, membershipId: string) {
  const { db } = change;
  await lockGroup(change, groupId);
  const { active } = await db
    .selectFrom('memberships')
    .select('active')
    .where('id', '=', membershipId)
    .executeTakeFirstOrThrow();
  if (active) await removeMember({ ...change, actorId: membershipId }, groupId, membershipId);

  await db
    .updateTable('memberships')
    .set({ userId: null, name: formerPlayerName, removed: false })
    .where('id', '=', membershipId)
    .execute();
  await redactNotices(db, groupId);
  await redactStoredReplies(db, groupId, membershipId);
  change.publish({ type: 'resync', groupId });
}

/** Sign-in codes and their rate limits are keyed by address, so no foreign key cascades to them. */
async function deleteSignInRecords(db: Db, email: string) {
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await db
    .deleteFrom('rateLimits')
    .where(sql`split_part(key, ':', 2)`, '=', email)
    .execute();
}

/** Throws `last_admin` while the user is the only admin of a group. */
export async function deleteAccount(change: Change, userId: string) {
  const { db } = change;
  const memberships = await db
    .selectFrom('memberships')
    .select(['id', 'groupId'])
    .where('userId', '=', userId)
    .orderBy('groupId')
    .execute();
  for (const { id, groupId } of memberships) await anonymizeMembership(change, groupId, id);

  await deleteReceiptsOfUser(db, userId);
  // Cascades to the avatar, tokens, devices, claims, notices and idempotency keys.
  const { email } = await db
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await deleteSignInRecords(db, email);
}
