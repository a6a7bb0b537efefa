import type { Fixture, MatchdaySheet, PairingGame } from '../wire';
import { assertGamesMatchDraw, resolvePairings } from './progress';

export type TournamentSheet = Pick<
  MatchdaySheet,
  'id' | 'state' | 'teams' | 'fixtures' | 'tournament'
>;

/** The tournament games that have kicked off on this matchday. A cancelled matchday has none. */
export function getSheetPairingGames(sheet: TournamentSheet): PairingGame[] {
  if (sheet.state === 'cancelled') return [];
  const getSquadId = (teamId: string | null) =>
    sheet.teams.find(({ id }) => id === teamId)?.squadId ?? null;

  return sheet.fixtures.flatMap(({ pairingId, state, homeScore, awayScore, ...fixture }) => {
    const homeSquadId = getSquadId(fixture.homeTeamId);
    const awaySquadId = getSquadId(fixture.awayTeamId);
    if (!pairingId || !homeSquadId || !awaySquadId || state === 'pending') return [];
    return {
      pairingId,
      matchdayId: sheet.id,
      state,
      homeSquadId,
      awaySquadId,
      homeScore,
      awayScore,
      winnerSquadId: getSquadId(fixture.winnerTeamId),
    };
  });
}

/** The whole tournament's pairings that have not kicked off: `ready` or `waiting`. */
export function getUnplayedPairings(sheet: TournamentSheet) {
  const { tournament } = sheet;
  if (!tournament || tournament.state === 'finished') return [];
  const games = [...tournament.gamesElsewhere, ...getSheetPairingGames(sheet)];
  return resolvePairings(tournament, games).filter(
    ({ status }) => status === 'ready' || status === 'waiting',
  );
}

/** The unplayed pairings between this matchday's teams, with or without a pending fixture. */
export function getReadyPairings(sheet: TournamentSheet) {
  const findTeamId = (squadId: string | null) =>
    squadId && sheet.teams.find((team) => team.squadId === squadId)?.id;

  return getUnplayedPairings(sheet).flatMap(({ id, round, homeSquadId, awaySquadId }) => {
    const homeTeamId = findTeamId(homeSquadId);
    const awayTeamId = findTeamId(awaySquadId);
    return homeTeamId && awayTeamId ? { pairingId: id, round, homeTeamId, awayTeamId } : [];
  });
}

/** Whether `fixture` is a level knockout game, which only its `winnerTeamId` can decide. */
export function needsWinner({ tournament }: Pick<MatchdaySheet, 'tournament'>, fixture: Fixture) {
  const isKnockoutGame = tournament?.format === 'knockout' && fixture.pairingId !== null;
  return isKnockoutGame && fixture.homeScore === fixture.awayScore;
}

/** Refuses a changed `sheet` that repeats a pairing, or alters a winner who has played on. */
export function assertTournamentConsistent(sheet: TournamentSheet) {
  const { tournament } = sheet;
  if (!tournament) return;
  assertGamesMatchDraw(tournament, [...tournament.gamesElsewhere, ...getSheetPairingGames(sheet)]);
}
