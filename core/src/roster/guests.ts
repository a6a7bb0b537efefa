import { limits } from '../limits';
import { removeFromRoster } from '../members';
import { Refusal } from '../refusals/refusal';
import { applyAnswer } from '../spots';
import type { MatchdaySheet, NewGuest } from '../wire';
import { applyRosterChange, type ChangeOrigin } from './changes';
import { syncLiveLineup } from './lineups';
import { isRosterEditable } from './queries';

const maxGuestCount = limits.spotLimit.max;

/** Answers In for a guest who is in `sheet.players`. After lock, puts them on a team instead. */
export function applyGuestAddition(
  sheet: MatchdaySheet,
  guestId: string,
  { teamId, replacesId }: Pick<NewGuest, 'teamId' | 'replacesId'>,
  origin: ChangeOrigin,
) {
  const guestCount = sheet.players.filter((player) => player.isGuest && player.active).length;
  if (guestCount > maxGuestCount) throw new Refusal('too_many_guests', { max: maxGuestCount });

  if (replacesId) {
    const change = { type: 'replace', membershipId: replacesId, replacementId: guestId } as const;
    return applyRosterChange(sheet, change, origin);
  }
  if (teamId)
    return applyRosterChange(sheet, { type: 'assign', membershipId: guestId, teamId }, origin);
  const answer = { membershipId: guestId, status: 'in', answeredBy: origin.actorId } as const;
  return applyAnswer(sheet, answer, origin.now);
}

/** Deletes a guest's RSVP and team assignment. */
export function applyGuestRemoval(sheet: MatchdaySheet, guestId: string) {
  if (sheet.state !== 'open' && !isRosterEditable(sheet)) throw new Refusal('rsvp_closed');
  return syncLiveLineup(removeFromRoster(sheet, guestId), guestId);
}
