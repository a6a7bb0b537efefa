import { applyPlay, type PlayAction } from '@fullside/core';
import type { EventBody, MatchdaySheet, Team } from '@fullside/core/wire';
import { applyAnswers, createOpenSheet } from './open-sheet';

const playedAt = new Date('2027-01-12T21:00:00.000Z');

const createTeam = (color: Team['color'], name: string, playerIds: string): Team => ({
  id: color,
  name,
  color,
  strength: 10,
  squadId: null,
  players: [...playerIds].map((membershipId) => ({ membershipId })),
});

export const applyPlayActions = (sheet: MatchdaySheet, actions: PlayAction[]) =>
  actions.reduce((current, action) => applyPlay(current, action, playedAt), sheet);

/** A live matchday of `orange` (A, B), `blue` (C, D) and `green` (E, F). No fixture has started. */
export function createThreeTeamSheet() {
  const teams = [
    createTeam('orange', 'Orange', 'AB'),
    createTeam('blue', 'Blue', 'CD'),
    createTeam('green', 'Green', 'EF'),
  ];
  const sheet = applyAnswers(createOpenSheet({ spotLimit: 6, teamCount: 3 }), 'in', [...'ABCDEF']);
  return applyPlayActions(sheet, [
    { type: 'lock', body: { teams } },
    { type: 'start', body: { fixtureIds: ['unplayed-1', 'unplayed-2', 'unplayed-3'] } },
  ]);
}

export const createKickoffActions = (
  fixtureId: string,
  [homeTeamId, awayTeamId]: [string, string],
): PlayAction[] => [
  { type: 'addFixture', body: { id: fixtureId, homeTeamId, awayTeamId } },
  { type: 'startFixture', fixtureId },
];

type TestGame = { teamIds?: [string, string]; events: Partial<EventBody>[] };

/** Plays `games` on `createThreeTeamSheet` and finishes it. An event is a goal by default. */
export function createFinishedSheet(games: TestGame[]) {
  const actions = games.flatMap(
    ({ teamIds = ['orange', 'blue'], events }, gameIndex): PlayAction[] => {
      const fixtureId = `game-${gameIndex}`;
      return [
        ...createKickoffActions(fixtureId, teamIds),
        ...events.map((event, eventIndex): PlayAction => ({
          type: 'putEvent',
          fixtureId,
          eventId: `${fixtureId}-event-${eventIndex}`,
          body: { type: 'goal', ...event },
        })),
        { type: 'finishFixture', fixtureId },
      ];
    },
  );
  return applyPlayActions(createThreeTeamSheet(), [...actions, { type: 'finish' }]);
}
