import { standingOf, withoutRsvp } from '../spots';
import { toMs } from '../time';
import type { MatchdaySheet } from '../wire';

/** Removes the player's RSVP and their entry on the team sheet. */
export function removeFromRoster(sheet: MatchdaySheet, membershipId: string): MatchdaySheet {
  const teams = sheet.teams.map((team) => ({
    ...team,
    players: team.players.filter((player) => player.membershipId !== membershipId),
  }));
  return { ...withoutRsvp(sheet, membershipId), teams };
}

/** Frees the spot of a member who leaves the group. A team sheet past its kickoff is history. */
export function releaseSpot(sheet: MatchdaySheet, membershipId: string, now: Date) {
  const isConfirmed = standingOf(sheet, membershipId)?.status === 'in';
  if (sheet.state === 'open' || !isConfirmed) return withoutRsvp(sheet, membershipId);

  const isUpcoming = sheet.state === 'locked' && toMs(now) < toMs(sheet.startsAt);
  return isUpcoming ? removeFromRoster(sheet, membershipId) : sheet;
}
