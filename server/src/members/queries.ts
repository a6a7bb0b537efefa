import { Refusal, type Role } from '@fullside/core';
import type { Membership } from '@fullside/core/wire';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db';
import { photoUrl } from '../photos';

export type MemberRow = Selectable<Tables['players']>;

const nameCollator = new Intl.Collator('en', { numeric: true });
const compareNames = (a: MemberRow, b: MemberRow) =>
  nameCollator.compare(a.displayName, b.displayName);

const selectMembers = (db: Db, groupId: string) =>
  db.selectFrom('players').selectAll().where('groupId', '=', groupId).where('guestOf', 'is', null);

export function toMembership(row: MemberRow, viewerRole: Role): Membership {
  const { id, groupId, userId, displayName, role, isRegular, active } = row;
  return {
    id,
    groupId,
    userId,
    displayName,
    photoUrl: photoUrl(row.photoId),
    role,
    isRegular,
    joinedAt: row.joinedAt.toISOString(),
    active,
    ...(viewerRole === 'admin' && { skill: row.skill, email: row.email ?? undefined }),
  };
}

export async function listActiveMembers(db: Db, groupId: string) {
  const rows = await selectMembers(db, groupId).where('active', '=', true).orderBy('id').execute();
  return rows.sort(compareNames);
}

export async function listRemovedMembers(db: Db, groupId: string) {
  const rows = await selectMembers(db, groupId).where('removed', '=', true).orderBy('id').execute();
  return rows.sort(compareNames);
}

/** Throws `unknown_player` unless `membershipId` is an active member of `groupId`. */
export function readActiveMember(db: Db, groupId: string, membershipId: string) {
  return selectMembers(db, groupId)
    .where('id', '=', membershipId)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_player'));
}
