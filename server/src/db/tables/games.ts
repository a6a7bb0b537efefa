import type { AwardCategory, EventType, FixtureState, TeamColor } from '@fullside/core';
import type { GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export type GameTables = {
  teams: {
    id: string;
    matchdayId: string;
    position: number;
    name: string;
    color: TeamColor;
    strength: number;
    squadId: string | null;
  };
  teamPlayers: {
    matchdayId: string;
    membershipId: string;
    groupId: string;
    teamId: string;
    position: number;
  };
  teamBuilds: { matchdayId: string; confirmedIds: string[] };
  fixtures: {
    id: string;
    matchdayId: string;
    groupId: string;
    position: number;
    homeTeamId: string;
    awayTeamId: string;
    homeScore: number;
    awayScore: number;
    state: FixtureState;
    round: number | null;
    pairingId: string | null;
    winnerTeamId: string | null;
    startedAt: Timestamp | null;
  };
  lineups: {
    fixtureId: string;
    membershipId: string;
    groupId: string;
    teamId: string;
    position: number;
  };
  matchEvents: {
    id: string;
    sequence: GeneratedAlways<number>;
    fixtureId: string;
    groupId: string;
    type: EventType;
    teamId: string;
    playerId: string | null;
    assistId: string | null;
    minute: number | null;
    createdAt: Timestamp;
  };
  undoneEvents: { fixtureId: string; eventId: string };
  votes: {
    matchdayId: string;
    category: AwardCategory;
    voterId: string;
    nomineeId: string;
    groupId: string;
  };
};
