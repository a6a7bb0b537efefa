import { applyActions, createKickoffActions, createThreeTeamSheet } from '@fullside/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { summarizeResult, toMatchdayResult } from './summary';

const rosters = { orange: ['A', 'B'], blue: ['C', 'D'], green: ['E', 'F'] };
const playerIds = Object.values(rosters).flat();

const commandArbitrary = fc.record({
  kind: fc.constantFrom('put', 'put', 'put', 'put', 'put', 'undo', 'undo', 'nextGame'),
  gameIndex: fc.nat(),
  // Few ids, so that a put often corrects an event and an undo often finds one.
  eventIndex: fc.nat(4),
  type: fc.constantFrom('goal', 'goal', 'own_goal', 'tackle'),
  sideIndex: fc.nat(1),
  playerIndex: fc.nat(1),
  isNamed: fc.constantFrom(true, true, true, false),
  hasAssist: fc.boolean(),
  teamIds: fc.shuffledSubarray(Object.keys(rosters), { minLength: 2, maxLength: 2 }),
});

/** Applies `command` to the reference model `games`, and returns the equivalent actions. */
function applyCommand(games, command) {
  if (command.kind === 'nextGame' || games.length === 0) {
    const finishActions = games
      .slice(-1)
      .map(({ id }) => ({ type: 'finishFixture', fixtureId: id }));
    const game = { id: `game-${games.length}`, teamIds: command.teamIds, events: new Map() };
    games.push(game);
    return [...finishActions, ...createKickoffActions(game.id, game.teamIds)];
  }

  const game = games[command.gameIndex % games.length];
  const ids = { fixtureId: game.id, eventId: `${game.id}-${command.eventIndex}` };
  if (command.kind === 'undo') {
    game.events.delete(ids.eventId);
    return [{ type: 'deleteEvent', ...ids }];
  }

  const { type, sideIndex, playerIndex, isNamed, hasAssist } = command;
  const teamId = game.teamIds[sideIndex];
  const body = {
    type,
    teamId,
    playerId: isNamed || type === 'tackle' ? rosters[teamId][playerIndex] : null,
    assistId: hasAssist && type === 'goal' ? rosters[teamId][1 - playerIndex] : null,
  };
  game.events.set(ids.eventId, body);
  return [{ type: 'putEvent', ...ids, body }];
}

function recountScore({ teamIds, events }) {
  return teamIds.map(
    (id) =>
      [...events.values()].filter(
        ({ type, teamId }) => type === (teamId === id ? 'goal' : 'own_goal'),
      ).length,
  );
}

function recountTotals(games, playerId) {
  const totals = { games: 0, wins: 0, draws: 0, losses: 0, goals: 0, assists: 0, tackles: 0 };
  for (const game of games) {
    const sideIndex = game.teamIds.findIndex((teamId) => rosters[teamId].includes(playerId));
    if (sideIndex === -1) continue;
    const score = recountScore(game);
    const margin = score[sideIndex] - score[1 - sideIndex];
    totals.games += 1;
    totals[['losses', 'draws', 'wins'][Math.sign(margin) + 1]] += 1;
    for (const event of game.events.values()) {
      if (event.playerId === playerId && event.type === 'goal') totals.goals += 1;
      if (event.playerId === playerId && event.type === 'tackle') totals.tackles += 1;
      if (event.assistId === playerId) totals.assists += 1;
    }
  }
  return totals;
}

/** Calls `check(sheet, games)` for random matchdays that were played, finished and corrected. */
function assertForAllMatchdays(check) {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.property(
    commandsArbitrary,
    commandsArbitrary,
    (liveCommands, corrections) => {
      const games = [];
      const sheet = applyActions(createThreeTeamSheet(), [
        ...liveCommands.flatMap((command) => applyCommand(games, command)),
        { type: 'finish' },
        ...corrections.flatMap((command) => applyCommand(games, command)),
      ]);
      check(sheet, games);
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 200 });
}

test('scores equal a recount', () => {
  assertForAllMatchdays((sheet, games) => {
    const scores = toMatchdayResult(sheet).fixtures.map((fixture) => [
      fixture.homeScore,
      fixture.awayScore,
    ]);
    expect(scores).toEqual(games.map(recountScore));
  });
});

test('each timeline ends on the recounted score', () => {
  assertForAllMatchdays((sheet, games) => {
    const lastScores = summarizeResult(sheet).games.map(
      ({ timeline }) => timeline.at(-1)?.score ?? { home: 0, away: 0 },
    );
    expect(lastScores.map(({ home, away }) => [home, away])).toEqual(games.map(recountScore));
  });
});

test('top scorers equal a recount', () => {
  assertForAllMatchdays((sheet, games) => {
    const scorers = playerIds
      .map((membershipId) => ({ membershipId, goals: recountTotals(games, membershipId).goals }))
      .filter(({ goals }) => goals > 0)
      .sort((a, b) => b.goals - a.goals);
    const expected = scorers.map((scorer) => ({
      ...scorer,
      rank: 1 + scorers.filter(({ goals }) => goals > scorer.goals).length,
    }));
    expect(toMatchdayResult(sheet).topScorers).toMatchObject(expected);
  });
});

test('player totals equal a recount', () => {
  assertForAllMatchdays((sheet, games) => {
    expect(summarizeResult(sheet).attendees).toMatchObject(
      playerIds.map((playerId) => recountTotals(games, playerId)),
    );
  });
});
