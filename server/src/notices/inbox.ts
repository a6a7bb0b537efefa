import type { Inbox } from '@fullside/core/wire';
import type { Change, Db } from '../db';
import { pageOfRows } from '../http';
import { wordNotice } from './texts';

const pageSize = 30;

const noticesOf = (db: Db, userId: string) => db.selectFrom('notices').where('userId', '=', userId);

const sequenceOf = (db: Db, userId: string, noticeId: string) =>
  noticesOf(db, userId).select('sequence').where('id', '=', noticeId);

export async function readInbox(db: Db, userId: string, cursor?: string): Promise<Inbox> {
  const newest = noticesOf(db, userId)
    .innerJoin('groups', 'groups.id', 'notices.groupId')
    .select(['notices.id', 'kind', 'params', 'groupId', 'matchdayId', 'readAt'])
    .select(['notices.createdAt', 'groups.name as groupName'])
    .orderBy('sequence', 'desc')
    .limit(pageSize + 1);
  const rows = await (
    cursor ? newest.where('sequence', '<', sequenceOf(db, userId, cursor)) : newest
  ).execute();
  const { unread } = await noticesOf(db, userId)
    .select(db.fn.countAll<number>().as('unread'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();

  const notices = rows.map((row) => ({
    ...row,
    ...wordNotice(row),
    createdAt: row.createdAt.toISOString(),
    read: row.readAt !== null,
  }));
  return { ...pageOfRows(notices, pageSize), unread };
}

/** Up to a given notice, so that one which arrives meanwhile stays unread. */
export async function markRead({ db, now }: Change, userId: string, newestId: string) {
  await db
    .updateTable('notices')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('sequence', '<=', sequenceOf(db, userId, newestId))
    .execute();
}
