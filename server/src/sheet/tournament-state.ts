import { isDeepStrictEqual } from 'node:util';
import { assertGamesMatchDraw, deriveTournamentState, getSheetPairingGames } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import type { Change } from '../db';
import { loadSheets, onlySheet } from './load';

/**
 * When a matchday's tournament games differ between `before` and `after`, validates them against
 * the other matchdays' games and stores the tournament's state. Returns `after` with that state.
 */
export async function syncTournamentState(
  { db, publish }: Change,
  before: MatchdaySheet,
  after: MatchdaySheet,
): Promise<MatchdaySheet> {
  const sheetGames = getSheetPairingGames(after);
  if (isDeepStrictEqual(getSheetPairingGames(before), sheetGames)) return after;

  await db
    .selectFrom('tournaments')
    .select('id')
    .where('id', '=', after.tournamentId)
    .forNoKeyUpdate()
    .execute();
  // Reloaded under the lock: another matchday may have committed a game since `before` was read.
  const { tournament } = onlySheet(await loadSheets(db, [after.id]));
  if (!tournament) return after;
  const games = [...tournament.gamesElsewhere, ...sheetGames];
  assertGamesMatchDraw(tournament, games);

  const state = deriveTournamentState(tournament, games);
  const updated = await db
    .updateTable('tournaments')
    .set({ state })
    .where('id', '=', tournament.id)
    .where('state', '<>', state)
    .where('endedEarly', '=', false)
    .returning('state')
    .executeTakeFirst();
  if (updated) publish({ type: 'resync', groupId: after.groupId });
  return { ...after, tournament: { ...tournament, ...updated } };
}
