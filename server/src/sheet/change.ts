import { isMatchdayOverdue, spotMovesBetween, settleSpots } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import type { Change } from '../db';
import { logMoves, publishDiffs, notifySpotMoves } from './announce';
import { loadSheets, onlySheet } from './load';
import { saveSheet } from './save';
import { syncTournamentState } from './tournament-state';

export type SheetRule = (sheet: MatchdaySheet) => MatchdaySheet | Promise<MatchdaySheet>;

/**
 * The one way to change a matchday: lock it, settle the lists, apply the rule, settle again, and
 * save, log and announce what differs. Without a rule it only settles.
 */
export async function changeSheet(change: Change, id: string, rule: SheetRule = (sheet) => sheet) {
  const { db, now } = change;
  // FOR UPDATE would also block inserts of rows that only refer to the matchday.
  await db.selectFrom('matchdays').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const stored = onlySheet(await loadSheets(db, [id]));
  const settled = settleSpots(stored, now);
  const after = settleSpots(await rule(settled), now);

  publishDiffs(change, after, await saveSheet(db, stored, after));
  await logMoves(change, id, [
    ...spotMovesBetween(stored, settled),
    ...spotMovesBetween(settled, after),
  ]);
  await notifySpotMoves(change, stored, after);
  return syncTournamentState(change, stored, after);
}

/** Locks are taken in one order everywhere: the group, then its matchdays, then a tournament. */
export function lockGroup({ db }: Change, groupId: string) {
  return db
    .selectFrom('groups')
    .selectAll()
    .where('id', '=', groupId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/**
 * For a group change that affects matchdays, such as a regular flag or a removal. Settles each
 * unfinished matchday before `work`, and applies `rule` after it. Overdue ones are only locked.
 */
export async function changeGroupSheets<Result>(
  change: Change,
  groupId: string,
  work: () => Promise<Result>,
  rule?: SheetRule,
) {
  await lockGroup(change, groupId);
  const unfinished = await change.db
    .selectFrom('matchdays')
    .select(['id', 'state', 'startsAt'])
    .where('groupId', '=', groupId)
    .where('state', 'in', ['open', 'locked', 'live'])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const matchdays = unfinished.filter((matchday) => !isMatchdayOverdue(matchday, change.now));

  for (const { id } of matchdays) await changeSheet(change, id);
  const result = await work();
  for (const { id } of matchdays) await changeSheet(change, id, rule);
  change.publish({ type: 'resync', groupId });
  return result;
}
