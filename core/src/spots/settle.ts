import { subHours } from 'date-fns/subHours';
import type { MatchdaySheet, Rsvp } from '../wire';

type PriorityRule = Pick<MatchdaySheet, 'startsAt' | 'priorityWindowHours'>;

/** When spots open to everyone, or null if they are open already. 0 hours means no priority. */
export function priorityUntil({ startsAt, priorityWindowHours }: PriorityRule, now: Date) {
  const end = subHours(startsAt, priorityWindowHours);
  return priorityWindowHours > 0 && now < end ? end : null;
}

const byAnswerOrder = (a: Rsvp, b: Rsvp) => a.answerOrder - b.answerOrder;

/** Puts the lists right: nobody over the limit, and no eligible player beside a free spot. */
export function settleSpots<Sheet extends MatchdaySheet>(sheet: Sheet, now: Date): Sheet {
  if (sheet.state !== 'open') return sheet;

  const regularsOnly = priorityUntil(sheet, now) !== null;
  const regulars = new Set(sheet.players.filter((p) => p.isRegular).map((p) => p.membershipId));
  const mayTakeSpot = (rsvp: Rsvp) => !regularsOnly || regulars.has(rsvp.membershipId);

  const seated = sheet.confirmed.slice(0, sheet.spotLimit);
  const waiting = [...sheet.confirmed.slice(sheet.spotLimit), ...sheet.waitlist].sort(
    byAnswerOrder,
  );
  const eligible = waiting.filter(mayTakeSpot);
  const freeSpots = sheet.spotLimit - seated.length;

  return {
    ...sheet,
    confirmed: [...seated, ...eligible.slice(0, freeSpots)],
    waitlist: [...eligible.slice(freeSpots), ...waiting.filter((rsvp) => !mayTakeSpot(rsvp))],
  };
}
