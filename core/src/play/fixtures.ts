import { Refusal } from '../refusals/refusal';
import { listPresentPlayers } from '../roster';
import { toMs } from '../time';
import { getReadyPairings, needsWinner } from '../tournaments';
import type { AddFixtureBody, Fixture, MatchdaySheet } from '../wire';
import { assertStarted } from './guards';
import { createMatchup, deriveFixtureId, type Matchup } from './matchups';
import {
  findLiveFixture,
  getSideIds,
  hasSameSides,
  requireFixture,
  requireTeam,
  type FixtureSides,
} from './selectors';

const maxFixtureCount = 100;

export function createFixture(
  id: string,
  { homeTeamId, awayTeamId, pairingId, round }: Matchup,
): Fixture {
  return {
    id,
    homeTeamId,
    awayTeamId,
    pairingId,
    round,
    homeScore: 0,
    awayScore: 0,
    state: 'pending',
    winnerTeamId: null,
    startedAt: null,
    lineup: [],
    events: [],
  };
}

export function replaceFixture<Sheet extends MatchdaySheet>(sheet: Sheet, updated: Fixture): Sheet {
  const fixtures = sheet.fixtures.map((fixture) => (fixture.id === updated.id ? updated : fixture));
  return { ...sheet, fixtures };
}

export function addFixture<Sheet extends MatchdaySheet>(sheet: Sheet, body: AddFixtureBody): Sheet {
  const { homeTeamId, awayTeamId, id = deriveFixtureId(body) } = body;
  assertStarted(sheet);
  if (homeTeamId === awayTeamId) throw new Refusal('same_team_twice');
  for (const teamId of getSideIds(body)) requireTeam(sheet, teamId);

  const stored = sheet.fixtures.find((fixture) => fixture.id === id);
  if (stored && !hasSameSides(stored, body)) throw new Refusal('already_exists');
  if (stored) return sheet;
  if (sheet.fixtures.length >= maxFixtureCount)
    throw new Refusal('too_many_fixtures', { max: maxFixtureCount });

  return { ...sheet, fixtures: [...sheet.fixtures, createFixture(id, createMatchup(sheet, body))] };
}

export function createLineup(sheet: MatchdaySheet, sides: FixtureSides) {
  return getSideIds(sides).flatMap((teamId) =>
    listPresentPlayers(sheet, requireTeam(sheet, teamId)).map(({ membershipId }) => ({
      membershipId,
      teamId,
    })),
  );
}

/**
 * Fills the lineup and moves the fixture ahead of the pending ones, so that `fixtures` is in order
 * of play. A fixture that has started already stays as it is.
 */
export function activateFixture<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  fixtureId: string,
  state: 'live' | 'done',
  startedAt: Date,
): Sheet {
  const fixture = requireFixture(sheet, fixtureId);
  if (fixture.state !== 'pending') return sheet;
  if (state === 'live' && findLiveFixture(sheet)) throw new Refusal('fixture_live');

  const lineup = createLineup(sheet, fixture);
  const others = sheet.fixtures.filter(({ id }) => id !== fixtureId);
  const fixtures = [
    ...others.filter((other) => other.state !== 'pending'),
    // Another matchday may have played or changed the pairing since the fixture was created.
    {
      ...fixture,
      ...createMatchup(sheet, fixture),
      state,
      lineup,
      startedAt: startedAt.toISOString(),
    },
    ...others.filter((other) => other.state === 'pending'),
  ];
  return { ...sheet, fixtures };
}

/** A finished matchday has no live game, so there the fixture is done at once. */
export function startFixture<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  fixtureId: string,
  startedAt: string | undefined,
  now: Date,
): Sheet {
  const kickoff = new Date(Math.min(toMs(startedAt ?? now), now.getTime()));
  return activateFixture(sheet, fixtureId, sheet.state === 'finished' ? 'done' : 'live', kickoff);
}

/** Carries a corrected winner into pending tournament games, and drops those that are not ready. */
export function refreshPendingPairings<Sheet extends MatchdaySheet>(sheet: Sheet): Sheet {
  const readyPairings = getReadyPairings(sheet);
  const fixtures = sheet.fixtures.flatMap((fixture) => {
    if (fixture.state !== 'pending' || fixture.pairingId === null) return fixture;
    const pairing = readyPairings.find(({ pairingId }) => pairingId === fixture.pairingId);
    return pairing ? { ...fixture, ...pairing } : [];
  });
  return { ...sheet, fixtures };
}

export function requireStartedFixture(sheet: MatchdaySheet, fixtureId: string) {
  const fixture = requireFixture(sheet, fixtureId);
  if (fixture.state === 'pending') throw new Refusal('fixture_not_started');
  return fixture;
}

function resolveWinnerPick(sheet: MatchdaySheet, fixture: Fixture, pickedTeamId?: string) {
  if (pickedTeamId && !getSideIds(fixture).includes(pickedTeamId))
    throw new Refusal('unknown_team');
  if (!needsWinner(sheet, fixture)) return null;
  const winnerTeamId = pickedTeamId ?? fixture.winnerTeamId;
  if (!winnerTeamId) throw new Refusal('winner_required');
  return winnerTeamId;
}

export function finishFixture<Sheet extends MatchdaySheet>(
  sheet: Sheet,
  fixtureId: string,
  pickedTeamId?: string,
): Sheet {
  const fixture = requireStartedFixture(sheet, fixtureId);
  const winnerTeamId = resolveWinnerPick(sheet, fixture, pickedTeamId);
  if (fixture.state === 'done' && fixture.winnerTeamId === winnerTeamId) return sheet;
  return replaceFixture(sheet, { ...fixture, state: 'done', winnerTeamId });
}
