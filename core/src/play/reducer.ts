import { Refusal } from '../refusals/refusal';
import { assertTournamentConsistent } from '../tournaments';
import type { FixtureResultBody, MatchdaySheet } from '../wire';
import type { PlayAction } from './actions';
import { deleteEvent, putEvent } from './events';
import {
  activateFixture,
  addFixture,
  createFixture,
  finishFixture,
  refreshPendingPairings,
  startFixture,
} from './fixtures';
import { assertScheduled } from './guards';
import { lockTeams } from './lock';
import { finishMatchday, startMatchday } from './matchday';
import { requireFixture } from './selectors';

/** After Finish, an unplayed game is filled in without a kickoff of its own. */
function startIfFinished<Sheet extends MatchdaySheet>(sheet: Sheet, fixtureId: string, now: Date) {
  return sheet.state === 'finished' ? activateFixture(sheet, fixtureId, 'done', now) : sheet;
}

/** Every step returns `sheet` itself when it changes nothing. */
function reduceAction<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  action: PlayAction,
  now: Date,
): Sheet {
  switch (action.type) {
    case 'lock':
      return lockTeams(sheet, action.body, now);
    case 'start':
      return startMatchday(sheet, action.body.fixtureIds);
    case 'addFixture':
      return addFixture(sheet, action.body);
    case 'startFixture':
      return startFixture(sheet, action.fixtureId, action.body?.startedAt, now);
    case 'finishFixture': {
      const started = startIfFinished(sheet, action.fixtureId, now);
      return finishFixture(started, action.fixtureId, action.body?.winnerTeamId);
    }
    case 'putEvent':
      return putEvent(startIfFinished(sheet, action.fixtureId, now), action, now);
    case 'deleteEvent':
      return deleteEvent(sheet, action);
    case 'finish':
      return finishMatchday(sheet, now);
  }
}

function isCorrection(sheet: MatchdaySheet, action: PlayAction) {
  if (sheet.state === 'finished') return true;
  return 'fixtureId' in action && requireFixture(sheet, action.fixtureId).state === 'done';
}

function finalizeChange<Sheet extends MatchdaySheet>(
  before: Sheet,
  after: Sheet,
  now: Date,
): Sheet {
  if (after === before) return before;
  assertTournamentConsistent(after);
  const editedAt = before.state === 'finished' ? now.toISOString() : after.editedAt;
  return { ...refreshPendingPairings(after), editedAt };
}

/**
 * The reducer of the server and of the app's optimistic view. An action that `sheet` already holds
 * returns `sheet` itself. A change to a done fixture or a finished matchday is a correction, which
 * a `queued` action is not allowed to make.
 */
export function applyPlay<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  action: PlayAction,
  now: Date,
): Sheet {
  assertScheduled(sheet);
  const next = reduceAction(sheet, action, now);
  if (next !== sheet && action.body?.queued && isCorrection(sheet, action))
    throw new Refusal('fixture_done');
  return finalizeChange(sheet, next, now);
}

/** Enters or corrects a whole game in one step, and leaves it done. Starts a locked matchday. */
export function applyFixtureResult<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  fixtureId: string,
  { homeTeamId, awayTeamId, events, deletedEventIds, winnerTeamId }: FixtureResultBody,
  now: Date,
): Sheet {
  assertScheduled(sheet);
  let next = addFixture(startMatchday(sheet), { id: fixtureId, homeTeamId, awayTeamId });
  next = activateFixture(next, fixtureId, 'done', now);
  for (const body of events) next = putEvent(next, { fixtureId, eventId: body.id, body }, now);
  for (const eventId of deletedEventIds) next = deleteEvent(next, { fixtureId, eventId });
  return finalizeChange(sheet, finishFixture(next, fixtureId, winnerTeamId), now);
}

/** Turns a game that was recorded by mistake back into an unplayed one. */
export function clearFixtureResult<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  fixtureId: string,
  now: Date,
): Sheet {
  assertScheduled(sheet);
  const fixture = requireFixture(sheet, fixtureId);
  if (fixture.state === 'pending') return sheet;
  const others = sheet.fixtures.filter((other) => other !== fixture);
  const fixtures = [...others, createFixture(fixtureId, fixture)];
  return finalizeChange(sheet, { ...sheet, fixtures }, now);
}
