import { randomUUID } from 'node:crypto';
import type { EventType } from '@fullside/core';
import type { Fixture, Matchday } from '@fullside/core/wire';
import type { Client } from '@fullside/dev/server';

type PlayerRef = { membershipId: string };

/** A goal unless `type` is set. Without `player`, `teamId` names the team. */
export type TestEvent = {
  type?: EventType;
  player?: PlayerRef;
  assist?: PlayerRef;
  teamId?: string;
  minute?: number;
};

/** Locks `teams`, which may leave confirmed players out. Without `teams` the server builds them. */
export async function lockTeams(admin: Client, matchdayId: string, teams?: PlayerRef[][]) {
  const { confirmed } = await admin.get<Matchday>(`/matchdays/${matchdayId}`);
  return admin.post<Matchday>(`/matchdays/${matchdayId}/lock`, {
    teams: teams?.map((team) => ({ players: team.map(({ membershipId }) => ({ membershipId })) })),
    confirmedIds: confirmed.map(({ membershipId }) => membershipId),
  });
}

/** Locks the teams unless they are locked, and starts the matchday. Its fixtures are pending. */
export async function startMatchday(admin: Client, matchdayId: string, teams?: PlayerRef[][]) {
  await lockTeams(admin, matchdayId, teams);
  return admin.post<Matchday>(`/matchdays/${matchdayId}/start`);
}

/** Adds a pending game between two teams, given by their indexes in `matchday.teams`. */
export async function addFixture(admin: Client, matchday: Matchday, homeIndex = 0, awayIndex = 1) {
  const { fixtures } = await admin.post<Matchday>(`/matchdays/${matchday.id}/fixtures`, {
    homeTeamId: matchday.teams[homeIndex]?.id,
    awayTeamId: matchday.teams[awayIndex]?.id,
  });
  return fixtures.at(-1) as Fixture;
}

export const startFixture = (admin: Client, fixtureId: string) =>
  admin.post<Matchday>(`/fixtures/${fixtureId}/start`);

/** Records an event, or replaces the one with `eventId`. */
export function recordEvent(
  admin: Client,
  fixtureId: string,
  { type = 'goal', player, assist, teamId, minute }: TestEvent,
  eventId: string = randomUUID(),
) {
  return admin.put<Matchday>(`/fixtures/${fixtureId}/events/${eventId}`, {
    type,
    playerId: player?.membershipId,
    assistId: assist?.membershipId,
    teamId,
    minute,
  });
}

/** Starts the fixture, records `events` in order, and finishes it. */
export async function playFixture(
  admin: Client,
  fixtureId: string,
  events: TestEvent[] = [],
  winnerTeamId?: string,
) {
  await startFixture(admin, fixtureId);
  for (const event of events) await recordEvent(admin, fixtureId, event);
  return admin.post<Matchday>(`/fixtures/${fixtureId}/finish`, { winnerTeamId });
}

/** Goals without scorers that make the given score, for `playFixture`. */
export function createGoals(fixture: Fixture, homeScore: number, awayScore: number): TestEvent[] {
  return [
    ...Array.from({ length: homeScore }, () => ({ teamId: fixture.homeTeamId })),
    ...Array.from({ length: awayScore }, () => ({ teamId: fixture.awayTeamId })),
  ];
}

export const finishMatchday = (admin: Client, matchdayId: string) =>
  admin.post<Matchday>(`/matchdays/${matchdayId}/finish`);
