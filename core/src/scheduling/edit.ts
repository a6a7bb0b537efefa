import { releaseSpot } from '../members';
import { Refusal } from '../refusals/refusal';
import { settleSpots, spotMovesBetween } from '../spots';
import { toWallTime } from '../time';
import type { MatchdayDetails, MatchdaySheet, Rsvp } from '../wire';
import { isMatchdayOverdue, validateKickoff } from './kickoff';

type HasState = Pick<MatchdaySheet, 'state'>;

export const canEditMatchday = ({ state }: HasState) =>
  state !== 'finished' && state !== 'cancelled';

/** Whether `spotLimit` and `teamCount` can still change. */
export const canResizeMatchday = ({ state }: HasState) => state === 'draft' || state === 'open';

/** False for a draft, a live matchday, and one that is overdue both before and after the edit. */
export function shouldAnnounceEdit(before: MatchdaySheet, after: MatchdaySheet, now: Date) {
  const staysOverdue = isMatchdayOverdue(before, now) && isMatchdayOverdue(after, now);
  return (after.state === 'open' || after.state === 'locked') && !staysOverdue;
}

/** Cancelling a draft or an overdue matchday changes nobody's plans. */
export const shouldAnnounceCancellation = (sheet: MatchdaySheet, now: Date) =>
  canEditMatchday(sheet) && sheet.state !== 'draft' && !isMatchdayOverdue(sheet, now);

function clearCheckIns(sheet: MatchdaySheet): MatchdaySheet {
  const clear = (rsvps: Rsvp[]) => rsvps.map((rsvp) => ({ ...rsvp, checkedInAt: null }));
  return { ...sheet, confirmed: clear(sheet.confirmed), waitlist: clear(sheet.waitlist) };
}

/** A past matchday keeps the members who have left, until it is rescheduled. */
function releaseInactivePlayers(sheet: MatchdaySheet, now: Date) {
  return sheet.players
    .filter(({ active }) => !active)
    .reduce((current, { membershipId }) => releaseSpot(current, membershipId, now), sheet);
}

/** Applies `changes` and settles the lists. Every active player's RSVP is kept. */
export function applyMatchdayEdit(
  sheet: MatchdaySheet,
  changes: Partial<MatchdayDetails>,
  now: Date,
): MatchdaySheet {
  if (!canEditMatchday(sheet)) throw new Refusal('edit_closed');

  let edited: MatchdaySheet = {
    ...sheet,
    startsAt: new Date(changes.startsAt ?? sheet.startsAt).toISOString(),
    venue: changes.venue ?? sheet.venue,
    spotLimit: changes.spotLimit ?? sheet.spotLimit,
    teamCount: changes.teamCount ?? sheet.teamCount,
    matchLengthMin: changes.matchLengthMin ?? sheet.matchLengthMin,
  };
  if (edited.startsAt !== sheet.startsAt) validateKickoff(edited.startsAt, now);

  const teamCountChanged = edited.teamCount !== sheet.teamCount;
  const isResized = teamCountChanged || edited.spotLimit !== sheet.spotLimit;
  if (isResized && !canResizeMatchday(sheet)) throw new Refusal('edit_locked');
  if (teamCountChanged) edited = { ...edited, teams: [] };

  // A check-in proves presence on one day only.
  const getDate = ({ startsAt }: MatchdaySheet) => toWallTime(startsAt, sheet.timeZone).date;
  if (getDate(edited) !== getDate(sheet)) edited = clearCheckIns(edited);

  if (!isMatchdayOverdue(edited, now)) edited = releaseInactivePlayers(edited, now);
  return settleSpots(edited, now);
}

/** The promotions and demotions that `changes` would cause. */
export function previewMatchdayEdit(
  sheet: MatchdaySheet,
  changes: Partial<MatchdayDetails>,
  now: Date,
) {
  if (sheet.state !== 'open') return [];
  const settled = settleSpots(sheet, now);
  return spotMovesBetween(settled, settleSpots({ ...settled, ...changes }, now));
}

/** Idempotent: a second cancellation keeps the first one's reason. */
export function applyCancellation(sheet: MatchdaySheet, reason?: string): MatchdaySheet {
  if (sheet.state === 'finished') throw new Refusal('cancel_finished');
  if (sheet.state === 'cancelled') return sheet;
  return { ...sheet, state: 'cancelled', cancelReason: reason || null };
}
