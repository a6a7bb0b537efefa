import type { Db } from '../db';

export async function loadUndoneEventIds(db: Db, fixtureId: string) {
  const rows = await db
    .selectFrom('undoneEvents')
    .select('eventId')
    .where('fixtureId', '=', fixtureId)
    .execute();
  return new Set(rows.map(({ eventId }) => eventId));
}

export async function recordUndoneEvents(db: Db, fixtureId: string, eventIds: string[]) {
  if (eventIds.length === 0) return;
  await db
    .insertInto('undoneEvents')
    .values(eventIds.map((eventId) => ({ fixtureId, eventId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
