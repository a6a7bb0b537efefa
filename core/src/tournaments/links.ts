import { Refusal } from '../refusals/refusal';
import type { Fixture, MatchdaySheet } from '../wire';
import { getSheetPairingGames } from './sheet-games';

const clearPairing = (fixture: Fixture): Fixture => ({
  ...fixture,
  pairingId: null,
  round: null,
  winnerTeamId: null,
});

/** Links an open matchday. Teams built earlier are dropped, since squads replace them. */
export function linkSheet(sheet: MatchdaySheet, tournamentId: string): MatchdaySheet {
  if (sheet.tournamentId === tournamentId) return sheet;
  if (sheet.state !== 'open') throw new Refusal('tournament_matchday_not_open');
  if (sheet.tournament && sheet.tournament.state !== 'finished') {
    throw new Refusal('tournament_matchday_taken', { name: sheet.tournament.name });
  }
  return { ...sheet, tournamentId, teams: [] };
}

/** Makes a matchday without tournament games an ordinary one. Teams that are locked stay. */
export function unlinkSheet(sheet: MatchdaySheet): MatchdaySheet {
  if (getSheetPairingGames(sheet).length > 0) throw new Refusal('tournament_matchday_played');
  return {
    ...sheet,
    tournamentId: null,
    tournament: null,
    teams: sheet.state === 'open' ? [] : sheet.teams.map((team) => ({ ...team, squadId: null })),
    fixtures: sheet.fixtures.map(clearPairing),
  };
}

/** For a tournament that ends early: played games stay, and no further one can kick off. */
export function withdrawUnplayedPairings(sheet: MatchdaySheet): MatchdaySheet {
  const games = getSheetPairingGames(sheet);
  if (games.length === 0) return unlinkSheet(sheet);
  if (games.some(({ state }) => state === 'live')) throw new Refusal('tournament_game_live');
  return {
    ...sheet,
    fixtures: sheet.fixtures.map((fixture) =>
      fixture.state === 'pending' ? clearPairing(fixture) : fixture,
    ),
  };
}
