import {
  getCreditedTeamId,
  isSameEvent,
  type EventDetails,
  type EventType,
  type FixtureSides,
} from '@fullside/core';
import type { Fixture, FixtureResultBody } from '@fullside/core/wire';
import { randomUUID } from 'expo-crypto';

/** `winnerTeamId` is empty while no winner is picked. */
export type ResultValues = { events: EventDetails[]; winnerTeamId: string };

export const createBlankEvent = (type: EventType, teamId: string): EventDetails => ({
  id: randomUUID(),
  type,
  teamId,
  playerId: null,
  assistId: null,
  minute: null,
});

export function upsertEvent(events: EventDetails[], saved: EventDetails) {
  if (!events.some(({ id }) => id === saved.id)) return [...events, saved];
  return events.map((event) => (event.id === saved.id ? saved : event));
}

/** Removes the team's last goal without a scorer, or its last goal if all have one. */
export function removeGoal(sides: FixtureSides, events: EventDetails[], teamId: string) {
  const goals = events.filter((event) => getCreditedTeamId(sides, event) === teamId);
  const removed = goals.filter(({ playerId }) => playerId === null).at(-1) ?? goals.at(-1);
  return events.filter((event) => event !== removed);
}

/** Holds only what differs from `original`, so that another admin's changes stay. */
export function createResultBody(
  original: Fixture,
  { events, winnerTeamId }: ResultValues,
): FixtureResultBody {
  const keptIds = events.map(({ id }) => id);
  return {
    homeTeamId: original.homeTeamId,
    awayTeamId: original.awayTeamId,
    events: events.filter((event) => !original.events.some((stored) => isSameEvent(stored, event))),
    deletedEventIds: original.events.map(({ id }) => id).filter((id) => !keptIds.includes(id)),
    winnerTeamId: winnerTeamId || undefined,
  };
}
