import { standingsOf } from '../spots';
import type { MatchdaySheet } from '../wire';

/** Returns the players on the final team sheet or in any lineup, except no-shows. */
export function getAttendeeIds(sheet: MatchdaySheet): string[] {
  const noShowIds = new Set(
    standingsOf(sheet).flatMap(({ rsvp }) => (rsvp.noShow ? [rsvp.membershipId] : [])),
  );
  const listedIds = [
    ...sheet.teams.flatMap((team) => team.players),
    ...sheet.fixtures.flatMap((fixture) => fixture.lineup),
  ].map((player) => player.membershipId);
  return [...new Set(listedIds)].filter((membershipId) => !noShowIds.has(membershipId));
}
