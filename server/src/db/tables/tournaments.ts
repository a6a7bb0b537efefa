import type { TournamentFormat, TournamentState } from '@fullside/core';
import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export type TournamentTables = {
  tournaments: {
    id: Generated<string>;
    groupId: string;
    name: string;
    format: TournamentFormat;
    state: TournamentState;
    endedEarly: Generated<boolean>;
    createdAt: Timestamp;
  };
  squads: {
    id: Generated<string>;
    tournamentId: string;
    position: number;
    name: string;
    membershipIds: string[];
  };
  pairings: {
    id: Generated<string>;
    tournamentId: string;
    round: number;
    slot: number;
    homeSquadId: string | null;
    awaySquadId: string | null;
  };
};
