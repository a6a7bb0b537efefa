import type { Inbox, Notice } from '@fullside/core/wire';
import type { InferResult } from 'kysely';
import type { Change, Db } from '../db';
import { pageOfRows } from '../http';
import { renderNotice } from './texts';

const pageSize = 30;

const selectFromNotices = (db: Db, userId: string) =>
  db.selectFrom('notices').where('userId', '=', userId);

const selectSequence = (db: Db, userId: string, noticeId: string) =>
  selectFromNotices(db, userId).select('sequence').where('id', '=', noticeId);

const selectNoticeRows = (db: Db, userId: string) =>
  selectFromNotices(db, userId)
    .innerJoin('groups', 'groups.id', 'notices.groupId')
    .select(['notices.id', 'kind', 'params', 'groupId', 'matchdayId', 'readAt'])
    .select(['notices.createdAt', 'groups.name as groupName']);

type NoticeRow = InferResult<ReturnType<typeof selectNoticeRows>>[number];

const toNotice = (row: NoticeRow): Notice => ({
  ...row,
  ...renderNotice(row),
  createdAt: row.createdAt.toISOString(),
  read: row.readAt !== null,
});

export const readNotice = (db: Db, userId: string, noticeId: string) =>
  selectNoticeRows(db, userId)
    .where('notices.id', '=', noticeId)
    .executeTakeFirstOrThrow()
    .then(toNotice);

export async function readInbox(db: Db, userId: string, cursor?: string): Promise<Inbox> {
  const firstPage = selectNoticeRows(db, userId)
    .orderBy('sequence', 'desc')
    .limit(pageSize + 1);
  const page = cursor
    ? firstPage.where('sequence', '<', selectSequence(db, userId, cursor))
    : firstPage;
  const rows = await page.execute();
  const { unread } = await selectFromNotices(db, userId)
    .select(db.fn.countAll<number>().as('unread'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { ...pageOfRows(rows.map(toNotice), pageSize), unread };
}

/** Marks the notices up to `newestId`, so that one which arrives concurrently stays unread. */
export async function markRead({ db, now }: Change, userId: string, newestId: string) {
  await db
    .updateTable('notices')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('sequence', '<=', selectSequence(db, userId, newestId))
    .execute();
}
