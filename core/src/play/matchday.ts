import { Refusal } from '../refusals/refusal';
import type { MatchdaySheet } from '../wire';
import { addFixture, finishFixture } from './fixtures';
import { assertStarted } from './guards';
import { getOpeningMatchups } from './matchups';
import { findLiveFixture } from './selectors';

/**
 * A repeated Start with other `fixtureIds` adds those fixtures, because the actions queued behind
 * it refer to them.
 */
export function startMatchday<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  fixtureIds: string[] = [],
): Sheet {
  if (sheet.state === 'open') throw new Refusal('teams_not_locked');
  const isStored = fixtureIds.every((id) => sheet.fixtures.some((fixture) => fixture.id === id));
  if (sheet.state !== 'locked' && isStored) return sheet;

  let started: Sheet = sheet.state === 'locked' ? { ...sheet, state: 'live' } : sheet;
  for (const [index, matchup] of getOpeningMatchups(sheet).entries()) {
    started = addFixture(started, { ...matchup, id: fixtureIds[index] });
  }
  return started;
}

/** Completes the live fixture. Pending ones stay pending, and count for nothing. */
export function finishMatchday<Sheet extends MatchdaySheet>(sheet: Sheet, now: Date): Sheet {
  assertStarted(sheet);
  if (sheet.state === 'finished') return sheet;
  const liveFixture = findLiveFixture(sheet);
  const completed = liveFixture ? finishFixture(sheet, liveFixture.id) : sheet;
  return { ...completed, state: 'finished', finishedAt: now.toISOString() };
}
