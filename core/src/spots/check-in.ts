import { addMinutes } from 'date-fns/addMinutes';
import { Refusal } from '../refusals/refusal';
import { formatKickoff } from '../time';
import type { MatchdaySheet } from '../wire';
import { updateRsvp } from './answer';
import { standingOf } from './standing';

const minutesAfterKickoff = 30;

/** Null when check-in is off or the matchday's state has none. Both bounds are inclusive. */
export function getCheckInWindow({ state, startsAt, checkInWindowMin }: MatchdaySheet) {
  if (checkInWindowMin === null || !['open', 'locked', 'live'].includes(state)) return null;
  return {
    opensAt: addMinutes(startsAt, -checkInWindowMin),
    closesAt: addMinutes(startsAt, minutesAfterKickoff),
  };
}

export function isCheckInOpen(sheet: MatchdaySheet, now: Date) {
  const window = getCheckInWindow(sheet);
  return window !== null && now >= window.opensAt && now <= window.closesAt;
}

function requireOpenCheckIn(sheet: MatchdaySheet, now: Date) {
  if (isCheckInOpen(sheet, now)) return;
  if (sheet.checkInWindowMin === null) throw new Refusal('check_in_off');
  const opensAt = getCheckInWindow(sheet)?.opensAt;
  if (!opensAt || now > opensAt) throw new Refusal('check_in_closed');
  throw new Refusal('check_in_early', { time: formatKickoff(opensAt, sheet.timeZone) });
}

/** Sets or clears `checkedInAt` for a confirmed player. A repeated check-in keeps the first time. */
export function applyCheckIn(
  sheet: MatchdaySheet,
  { membershipId, checkedIn }: { membershipId: string; checkedIn: boolean },
  now: Date,
) {
  requireOpenCheckIn(sheet, now);
  const standing = standingOf(sheet, membershipId);
  if (standing?.status !== 'in') throw new Refusal('not_confirmed');

  const checkedInAt = checkedIn ? (standing.rsvp.checkedInAt ?? now.toISOString()) : null;
  return updateRsvp(sheet, membershipId, { checkedInAt });
}
