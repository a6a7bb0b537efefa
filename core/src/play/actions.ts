import type { EventType } from '../vocabulary';
import type { Team } from '../wire';

/** Everything from Lock to Finish. Each is one request: its path's ids, and its body. */
export type PlayAction =
  | { type: 'lock'; body: { teams?: Team[] } }
  | { type: 'start'; body: { fixtureIds?: string[] } }
  | { type: 'addFixture'; body: { id?: string; homeTeamId: string; awayTeamId: string } }
  | { type: 'startFixture'; fixtureId: string; body?: object }
  | { type: 'finishFixture'; fixtureId: string; body?: { winnerTeamId?: string } }
  | {
      type: 'putEvent';
      fixtureId: string;
      eventId: string;
      body: {
        type: EventType;
        playerId?: string | null;
        teamId?: string;
        assistId?: string | null;
        minute?: number | null;
      };
    }
  | { type: 'deleteEvent'; fixtureId: string; eventId: string; body?: object }
  | { type: 'finish'; body?: object };
