import {
  createFixture,
  createLineup,
  createMatchup,
  findPendingFixture,
  findScheduledGame,
  suggestNextGame,
  usesSquads,
  type FixtureSides,
} from '@fullside/core';
import type { Fixture, Matchday } from '@fullside/core/wire';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { getServerTime } from '../api';
import { useEnqueue } from '../sync';

/** Two teams and a tournament stop after their scheduled games. More teams keep rotating. */
function getDefaultSides(matchday: Matchday) {
  const isRotation = matchday.teams.length > 2 && !usesSquads(matchday);
  return findScheduledGame(matchday) ?? (isRotation ? suggestNextGame(matchday) : undefined);
}

function previewFixture(matchday: Matchday, sides: FixtureSides, newId: string): Fixture {
  const fixture =
    findPendingFixture(matchday, sides) ?? createFixture(newId, createMatchup(matchday, sides));
  return { ...fixture, lineup: createLineup(matchday, fixture) };
}

/** The game that kicks off next. One that is not scheduled is stored only at its kickoff. */
export function useNextGame(matchday: Matchday) {
  const enqueue = useEnqueue(matchday.id);
  const [selectedSides, selectSides] = useState<FixtureSides>();
  const [newFixtureId] = useState(() => randomUUID());
  const sides = selectedSides ?? getDefaultSides(matchday);
  const nextFixture = sides && previewFixture(matchday, sides, newFixtureId);

  function startNextGame() {
    if (!nextFixture) return;
    const { id, homeTeamId, awayTeamId } = nextFixture;
    if (
      id === newFixtureId &&
      !enqueue({ type: 'addFixture', body: { id, homeTeamId, awayTeamId } })
    )
      return;
    enqueue({
      type: 'startFixture',
      fixtureId: id,
      body: { startedAt: getServerTime().toISOString() },
    });
  }

  return { nextFixture, selectSides, startNextGame };
}
