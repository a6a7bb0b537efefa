import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  assertGamesMatchDraw,
  deriveTournamentState,
  drawPairings,
  getChampionSquadIds,
  resolvePairings,
  suggestSquadIds,
} from '.';

const squadCounts = Array.from({ length: 15 }, (_, index) => index + 2);

/** Squads are named A, B, C… in entry order. */
function createDraw(format, squadCount) {
  const squadIds = [...'ABCDEFGHIJKLMNOP'].slice(0, squadCount);
  return {
    format,
    squads: squadIds.map((id) => ({ id, name: id, membershipIds: [] })),
    pairings: drawPairings(format, squadIds).map((pairing, index) => ({
      ...pairing,
      id: `${index}`,
    })),
  };
}

const getReady = (draw, games) =>
  resolvePairings(draw, games).filter(({ status }) => status === 'ready');
const getSquadIds = ({ homeSquadId, awaySquadId }) => [homeSquadId, awaySquadId];

function createGame({ id, homeSquadId, awaySquadId }, homeScore, awayScore, fields = {}) {
  return {
    pairingId: id,
    matchdayId: 'matchday',
    state: 'done',
    homeSquadId,
    awaySquadId,
    homeScore,
    awayScore,
    winnerSquadId: null,
    ...fields,
  };
}

describe('league', () => {
  test.each(squadCounts)('each of %i squads meets every other exactly once', (squadCount) => {
    const matchups = createDraw('league', squadCount).pairings.map((pairing) =>
      getSquadIds(pairing).sort().join(),
    );

    expect(matchups).toHaveLength((squadCount * (squadCount - 1)) / 2);
    expect(new Set(matchups).size).toBe(matchups.length);
  });

  test.each(squadCounts)('none of %i squads plays twice in a round', (squadCount) => {
    const appearances = createDraw('league', squadCount).pairings.flatMap((pairing) =>
      getSquadIds(pairing).map((id) => `${pairing.round} ${id}`),
    );

    expect(new Set(appearances).size).toBe(appearances.length);
  });

  test('squads that are level at the end share the title', () => {
    const draw = createDraw('league', 2);

    expect(getChampionSquadIds(draw, [createGame(draw.pairings[0], 1, 1)])).toEqual(['A', 'B']);
  });

  test('the suggested squads are those of the first two pairings', () => {
    const tournament = { ...createDraw('league', 6), state: 'setup', gamesElsewhere: [] };

    expect(suggestSquadIds({ state: 'open', teams: [], fixtures: [], tournament })).toEqual([
      'A',
      'F',
      'B',
      'E',
    ]);
  });
});

describe('knockout', () => {
  test('5 teams make 3 byes, in entry order, and 4 games', () => {
    const pairings = resolvePairings(createDraw('knockout', 5), []);
    const byes = pairings.filter(({ status }) => status === 'bye');

    expect(byes.map(({ winnerSquadId }) => winnerSquadId)).toEqual(['A', 'B', 'C']);
    expect(pairings.length - byes.length).toBe(4);
  });

  test('any results, in any order, eliminate each squad but the champion exactly once', () => {
    const results = fc.infiniteStream(
      fc.record({ index: fc.nat(), homeScore: fc.nat(2), awayScore: fc.nat(2) }),
    );
    fc.assert(
      fc.property(fc.constantFrom(...squadCounts), results, (squadCount, stream) => {
        const draw = createDraw('knockout', squadCount);
        const games = [];
        const eliminatedIds = [];
        while (deriveTournamentState(draw, games) !== 'finished') {
          const { index, homeScore, awayScore } = stream.next().value;
          const ready = getReady(draw, games);
          const pairing = ready[index % ready.length];
          games.push(
            createGame(pairing, homeScore, awayScore, { winnerSquadId: pairing.awaySquadId }),
          );
          eliminatedIds.push(homeScore > awayScore ? pairing.awaySquadId : pairing.homeSquadId);
        }
        expect([...eliminatedIds, ...getChampionSquadIds(draw, games)].sort()).toEqual(
          draw.squads.map(({ id }) => id),
        );
      }),
      { seed: 1 },
    );
  });

  const draw = createDraw('knockout', 3);
  const [semiFinal] = getReady(draw, []);

  test('the suggested squads include one that waits after a bye', () => {
    const tournament = { ...draw, state: 'setup', gamesElsewhere: [] };

    const squadIds = suggestSquadIds({ state: 'open', teams: [], fixtures: [], tournament });

    expect(squadIds).toEqual(['B', 'C', 'A']);
  });

  test('the leader of a live game does not advance', () => {
    expect(getReady(draw, [createGame(semiFinal, 1, 0, { state: 'live' })])).toEqual([]);
  });

  test('a draw without a winner blocks the next round', () => {
    const pairings = resolvePairings(draw, [createGame(semiFinal, 1, 1)]);

    expect(pairings.map(({ status }) => status)).toEqual(['bye', 'undecided', 'waiting']);
  });

  test('a game with home and away reversed keeps each score with its squad', () => {
    const game = createGame(semiFinal, 3, 1, { homeSquadId: 'C', awaySquadId: 'B' });

    expect(resolvePairings(draw, [game])[1]).toMatchObject({
      homeSquadId: 'B',
      homeScore: 1,
      awayScore: 3,
      winnerSquadId: 'C',
    });
  });

  test('a changed winner is refused once the next game has started', () => {
    const [final] = getReady(draw, [createGame(semiFinal, 1, 0)]);
    const games = [createGame(semiFinal, 1, 2), createGame(final, 0, 0, { state: 'live' })];

    expect(() => assertGamesMatchDraw(draw, games)).toThrow(
      expect.objectContaining({ code: 'next_round_started' }),
    );
  });
});
