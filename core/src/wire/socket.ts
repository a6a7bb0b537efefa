export type SocketMessageType =
  | 'rsvp.changed'
  | 'teams.locked'
  | 'event.added'
  | 'event.undone'
  | 'fixture.done'
  | 'payment.changed'
  | 'matchday.changed'
  | 'notice.created'
  | 'resync';

/** Carries ids only: the app refetches what it names. */
export type SocketMessage = {
  type: SocketMessageType;
  groupId: string;
  matchdayId?: string;
  noticeId?: string;
};
