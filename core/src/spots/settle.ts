import { subHours } from 'date-fns/subHours';
import type { MatchdaySheet, Rsvp } from '../wire';

type PriorityRule = Pick<MatchdaySheet, 'startsAt' | 'priorityWindowHours'>;

/** When spots open to everyone, or null if they are open already. 0 hours means no priority. */
export function getPriorityEnd({ startsAt, priorityWindowHours }: PriorityRule, now: Date) {
  const end = subHours(startsAt, priorityWindowHours);
  return priorityWindowHours > 0 && now < end ? end : null;
}

export const compareAnswerOrder = (a: Rsvp, b: Rsvp) => a.answerOrder - b.answerOrder;

/** Demotes the players beyond `spotLimit`, and promotes eligible ones while spots are free. */
export function settleSpots<Sheet extends MatchdaySheet>(sheet: Sheet, now: Date): Sheet {
  if (sheet.state !== 'open') return sheet;

  const isRegularsOnly = getPriorityEnd(sheet, now) !== null;
  const regularIds = new Set(sheet.players.filter((p) => p.isRegular).map((p) => p.membershipId));
  const isEligible = (rsvp: Rsvp) => !isRegularsOnly || regularIds.has(rsvp.membershipId);

  const retained = sheet.confirmed.slice(0, sheet.spotLimit);
  const waiting = [...sheet.confirmed.slice(sheet.spotLimit), ...sheet.waitlist].sort(
    compareAnswerOrder,
  );
  const eligible = waiting.filter(isEligible);
  const freeSpotCount = sheet.spotLimit - retained.length;

  return {
    ...sheet,
    confirmed: [...retained, ...eligible.slice(0, freeSpotCount)],
    waitlist: [...eligible.slice(freeSpotCount), ...waiting.filter((rsvp) => !isEligible(rsvp))],
  };
}
