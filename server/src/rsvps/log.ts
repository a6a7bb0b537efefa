import type { SpotLog } from '@fullside/core/wire';
import type { Db } from '../db';
import { pageOfRows } from '../http';

const pageSize = 50;

export async function readSpotLog(db: Db, matchdayId: string, cursor?: number): Promise<SpotLog> {
  const query = db
    .selectFrom('spotLog as entry')
    .innerJoin('players as player', 'player.id', 'entry.membershipId')
    .leftJoin('players as actor', 'actor.id', 'entry.actorId')
    .select(['entry.id', 'entry.kind', 'entry.membershipId', 'entry.createdAt'])
    .select(['player.displayName', 'actor.displayName as actorName'])
    .where('entry.matchdayId', '=', matchdayId)
    .orderBy('entry.id', 'desc')
    .limit(pageSize + 1);
  const rows = await (cursor ? query.where('entry.id', '<', cursor) : query).execute();

  const entries = rows.map((row) => ({
    ...row,
    id: String(row.id),
    createdAt: row.createdAt.toISOString(),
  }));
  return pageOfRows(entries, pageSize);
}
