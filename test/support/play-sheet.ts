import { applyPlay, completeTeams, toTeamInputs, type PlayAction } from '@fullside/core';
import type { EventBody, MatchdaySheet } from '@fullside/core/wire';
import { applyAnswers, createOpenSheet } from './open-sheet';

export const kickoffTime = new Date('2027-01-12T20:00Z');

/** `['AB', 'CD']` makes two teams of two. Each team's id is its colour. */
export function createTeams(rosters: string[]) {
  const inputs = toTeamInputs(rosters.map((roster) => [...roster]));
  return completeTeams(inputs, [], () => '').map((team) => ({ ...team, id: team.color }));
}

/** An open sheet on which the players of `rosters` are confirmed. */
export function createConfirmedSheet(rosters: string[]) {
  const sheet = createOpenSheet({ spotLimit: 8, teamCount: rosters.length });
  return applyAnswers(sheet, 'in', [...rosters.join('')]);
}

export const applyActions = (sheet: MatchdaySheet, actions: PlayAction[], now = kickoffTime) =>
  actions.reduce((current, action) => applyPlay(current, action, now), sheet);

/** A live sheet whose pending fixtures have the ids `game1`, `game2`, … */
export function createStartedSheet(rosters = ['AB', 'CD']) {
  const fixtureIds = [1, 2, 3, 4, 5, 6].map((number) => `game${number}`);
  return applyActions(createConfirmedSheet(rosters), [
    { type: 'lock', body: { teams: createTeams(rosters) } },
    { type: 'start', body: { fixtureIds } },
  ]);
}

/** `orange` is A and B, `blue` is C and D, and `green` is E and F. */
export const createThreeTeamSheet = () => createStartedSheet(['AB', 'CD', 'EF']);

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
  return applyActions(createThreeTeamSheet(), [...actions, { type: 'finish' }]);
}
