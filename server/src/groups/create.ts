import type { NewGroup } from '@fullside/core/wire';
import type { Change } from '../db';
import { generateInviteCode } from './invite-code';
import { readGroup } from './queries';

export async function createGroup({ db, now }: Change, userId: string, fields: NewGroup) {
  const { id: groupId } = await db
    .insertInto('groups')
    .values({ ...fields, inviteCode: await generateInviteCode(db), createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('memberships')
    .values({ groupId, userId, role: 'admin', joinedAt: now })
    .execute();
  return readGroup(db, now, userId, groupId);
}
