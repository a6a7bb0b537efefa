import { standingOf } from '../spots';
import type { MatchdaySheet, Team } from '../wire';

type TeamSheet = Pick<MatchdaySheet, 'state' | 'teams'>;

/** Empty for an open matchday, whose `teams` are only a proposal. */
export const getLockedTeams = ({ state, teams }: TeamSheet) => (state === 'open' ? [] : teams);

export function findPlayerTeam(sheet: TeamSheet, membershipId: string) {
  return getLockedTeams(sheet).find((team) =>
    team.players.some((player) => player.membershipId === membershipId),
  );
}

/** Between Lock and Finish, players change through the roster instead of through RSVPs. */
export const isRosterEditable = ({ state }: Pick<MatchdaySheet, 'state'>) =>
  state === 'locked' || state === 'live';

/** The players of `team` without its no-shows, who stay on the team sheet. */
export function listPresentPlayers({ confirmed }: Pick<MatchdaySheet, 'confirmed'>, team: Team) {
  const noShowIds = confirmed.filter((rsvp) => rsvp.noShow).map((rsvp) => rsvp.membershipId);
  return team.players.filter((player) => !noShowIds.includes(player.membershipId));
}

/**
 * Active players without a team, in the order they are offered one: confirmed, waitlisted,
 * unanswered, and last those who declined.
 */
export function listSubstitutes(sheet: MatchdaySheet) {
  const queuedIds = [...sheet.confirmed, ...sheet.waitlist]
    .filter((rsvp) => !rsvp.cantCome && !rsvp.noShow)
    .map((rsvp) => rsvp.membershipId);

  function getSortKey({ membershipId }: { membershipId: string }) {
    if (queuedIds.includes(membershipId)) return queuedIds.indexOf(membershipId);
    const hasDeclined = standingOf(sheet, membershipId) !== undefined;
    return hasDeclined ? queuedIds.length + 1 : queuedIds.length;
  }

  return sheet.players
    .filter((player) => player.active && !findPlayerTeam(sheet, player.membershipId))
    .sort((a, b) => getSortKey(a) - getSortKey(b));
}
