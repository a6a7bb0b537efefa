import { standingsOf } from '../spots';
import type { MatchdaySheet } from '../wire';

/** Maps each attendee's id to their team on the final team sheet, or else in their last lineup. */
export function getAttendeeTeamIds(sheet: MatchdaySheet) {
  const teamIds = new Map<string, string>();
  for (const { membershipId, teamId } of sheet.fixtures.flatMap((fixture) => fixture.lineup)) {
    teamIds.set(membershipId, teamId);
  }
  for (const team of sheet.teams) {
    for (const { membershipId } of team.players) teamIds.set(membershipId, team.id);
  }
  for (const { rsvp } of standingsOf(sheet)) {
    if (rsvp.noShow) teamIds.delete(rsvp.membershipId);
  }
  return teamIds;
}

/** Returns the players on the final team sheet or in any lineup, except no-shows. */
export const getAttendeeIds = (sheet: MatchdaySheet) => [...getAttendeeTeamIds(sheet).keys()];
