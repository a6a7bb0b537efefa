import { toHistoryEntry } from '@fullside/core';
import type { HistoryEntry, Page } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Db } from '../db';
import { pageOfRows } from '../http';
import { loadSheets } from '../sheet';

const pageSize = 15;

/** Finished and past cancelled matchdays, newest first, starting after the one with id `cursor`. */
export async function readHistory(
  db: Db,
  now: Date,
  groupId: string,
  cursor?: string,
): Promise<Page<HistoryEntry>> {
  const isAfterCursor = sql<boolean>`(starts_at, id) <
    (select starts_at, id from matchdays where id = ${cursor} and group_id = ${groupId})`;
  const rows = await db
    .selectFrom('matchdays')
    .select('id')
    .where('groupId', '=', groupId)
    .where(sql<boolean>`(state = 'finished' or (state = 'cancelled' and starts_at <= ${now}))`)
    .$if(cursor !== undefined, (query) => query.where(isAfterCursor))
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(pageSize + 1)
    .execute();
  const { items, nextCursor } = pageOfRows(rows, pageSize);
  const sheets = await loadSheets(
    db,
    items.map(({ id }) => id),
  );
  return { items: sheets.map(toHistoryEntry), nextCursor };
}
