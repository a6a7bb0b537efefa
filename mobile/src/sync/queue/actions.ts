import { applyAnswer, applyPlay, type PlayAction } from '@fullside/core';
import type { Matchday, RsvpBody } from '@fullside/core/wire';

/** What can be done without a connection. */
export type MatchdayAction =
  { type: 'answer'; body: RsvpBody & { membershipId: string } } | PlayAction;

export function getActionRoute(matchdayId: string, action: MatchdayAction) {
  const matchday = `/matchdays/${matchdayId}`;
  switch (action.type) {
    case 'answer':
      return ['put', `${matchday}/rsvp`] as const;
    case 'lock':
    case 'start':
    case 'finish':
      return ['post', `${matchday}/${action.type}`] as const;
    case 'addFixture':
      return ['post', `${matchday}/fixtures`] as const;
    case 'startFixture':
      return ['post', `/fixtures/${action.fixtureId}/start`] as const;
    case 'finishFixture':
      return ['post', `/fixtures/${action.fixtureId}/finish`] as const;
    case 'putEvent':
      return ['put', `/fixtures/${action.fixtureId}/events/${action.eventId}`] as const;
    case 'deleteEvent':
      return ['delete', `/fixtures/${action.fixtureId}/events/${action.eventId}`] as const;
  }
}

/** What the server will make of an action, by the same rules. Throws their refusal. */
export function applyAction(matchday: Matchday, action: MatchdayAction, at: Date): Matchday {
  if (action.type !== 'answer') return applyPlay(matchday, action, at);
  const viewerId = matchday.viewer.membershipId;
  const answeredBy = action.body.membershipId === viewerId ? null : viewerId;
  return applyAnswer(matchday, { ...action.body, answeredBy }, at);
}

/** True if `action` changes a fixture or a matchday that `matchday` shows as finished. */
export function isCorrection(matchday: Matchday, action: MatchdayAction) {
  if (matchday.state === 'finished') return true;
  const fixtureId = 'fixtureId' in action ? action.fixtureId : undefined;
  return matchday.fixtures.some(({ id, state }) => id === fixtureId && state === 'done');
}
