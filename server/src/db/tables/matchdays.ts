import type { MatchdayState, RsvpStatus, SpotMoveKind } from '@fullside/core';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export type MatchdayTables = {
  series: {
    id: Generated<string>;
    groupId: string;
    lastDate: string;
    wallTime: string;
    venue: string;
    spotLimit: number;
    teamCount: number;
    matchLengthMin: number;
    active: Generated<boolean>;
  };
  matchdays: {
    id: Generated<string>;
    groupId: string;
    startsAt: Timestamp;
    venue: string;
    spotLimit: number;
    teamCount: number;
    matchLengthMin: number;
    state: MatchdayState;
    coverPhotoId: string | null;
    tournamentId: string | null;
    seriesId: string | null;
    /** The date that the series gave it, which stays when `startsAt` is edited. */
    seriesDate: string | null;
    cancelReason: string | null;
    finishedAt: Timestamp | null;
    editedAt: Timestamp | null;
    awardsAnnounced: Generated<boolean>;
    createdAt: Timestamp;
  };
  rsvps: {
    matchdayId: string;
    membershipId: string;
    status: RsvpStatus;
    position: number;
    answerOrder: number;
    respondedAt: Timestamp;
    answeredBy: string | null;
    checkedInAt: Timestamp | null;
    cantCome: boolean;
    noShow: boolean;
  };
  spotLog: {
    id: GeneratedAlways<number>;
    matchdayId: string;
    membershipId: string;
    /** The admin who made the move for the player, if one did. */
    actorId: string | null;
    kind: SpotMoveKind;
    createdAt: Timestamp;
  };
};
