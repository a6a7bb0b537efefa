import { Refusal } from '../refusals/refusal';
import { confirmPlayer, findPlayer, newRsvp, standingOf, updateRsvp, withoutRsvp } from '../spots';
import type { MatchdaySheet, RosterChange } from '../wire';
import { removeFromAllLineups, syncLiveLineup } from './lineups';
import { findPlayerTeam, isRosterEditable } from './queries';

/** The admin who makes a change, and its time. */
export type ChangeOrigin = { actorId: string; now: Date };

function requireEditableRoster(sheet: MatchdaySheet) {
  if (!isRosterEditable(sheet)) throw new Refusal('roster_closed');
}

function requirePlayerTeam(sheet: MatchdaySheet, membershipId: string) {
  const team = findPlayerTeam(sheet, membershipId);
  if (!team) throw new Refusal('roster_not_on_team');
  return team;
}

/** Puts the player in `teamId` and no other team. Null removes them from the team sheet. */
function setTeam(sheet: MatchdaySheet, membershipId: string, teamId: string | null) {
  const teams = sheet.teams.map((team) => {
    const others = team.players.filter((player) => player.membershipId !== membershipId);
    return { ...team, players: team.id === teamId ? [...others, { membershipId }] : others };
  });
  return syncLiveLineup({ ...sheet, teams }, membershipId);
}

const createAdminAnswer = (membershipId: string, { actorId }: ChangeOrigin) => ({
  membershipId,
  answeredBy: actorId === membershipId ? null : actorId,
});

function assignPlayer(
  sheet: MatchdaySheet,
  membershipId: string,
  teamId: string,
  origin: ChangeOrigin,
) {
  if (!findPlayer(sheet, membershipId)?.active) throw new Refusal('unknown_player');
  if (!sheet.teams.some((team) => team.id === teamId)) throw new Refusal('unknown_team');

  const confirmed = confirmPlayer(sheet, createAdminAnswer(membershipId, origin), origin.now);
  const available = updateRsvp(confirmed, membershipId, { cantCome: false, noShow: false });
  return setTeam(available, membershipId, teamId);
}

function removePlayer(sheet: MatchdaySheet, membershipId: string, origin: ChangeOrigin) {
  const standing = standingOf(sheet, membershipId);
  if (standing?.status !== 'in') throw new Refusal('not_confirmed');

  const answer = createAdminAnswer(membershipId, origin);
  const rsvp = { ...newRsvp(sheet, answer, origin.now), noShow: standing.rsvp.noShow };
  const declined = { ...withoutRsvp(sheet, membershipId), out: [...sheet.out, rsvp] };
  return setTeam(declined, membershipId, null);
}

function setNoShow(sheet: MatchdaySheet, membershipId: string, noShow: boolean) {
  if (standingOf(sheet, membershipId)?.status !== 'in') throw new Refusal('not_confirmed');
  const marked = updateRsvp(sheet, membershipId, { noShow });
  return noShow ? removeFromAllLineups(marked, membershipId) : syncLiveLineup(marked, membershipId);
}

/**
 * An admin's change to locked teams, applied to the lists and lineups too. `team.strength` keeps
 * its value from Lock: members can read it, and the difference would reveal one player's rating.
 */
export function applyRosterChange(
  sheet: MatchdaySheet,
  change: RosterChange,
  origin: ChangeOrigin,
) {
  const { membershipId } = change;
  if (!findPlayer(sheet, membershipId)) throw new Refusal('unknown_player');
  requireEditableRoster(sheet);

  switch (change.type) {
    case 'assign':
      return assignPlayer(sheet, membershipId, change.teamId, origin);
    case 'remove':
      return removePlayer(sheet, membershipId, origin);
    case 'noShow':
      return setNoShow(sheet, membershipId, change.noShow);
    case 'replace': {
      const team = requirePlayerTeam(sheet, membershipId);
      if (findPlayerTeam(sheet, change.replacementId)) throw new Refusal('roster_already_on_team');
      const withoutPlayer = removePlayer(sheet, membershipId, origin);
      return assignPlayer(withoutPlayer, change.replacementId, team.id, origin);
    }
  }
}

/** Sets `cantCome` for a confirmed or waitlisted player, who keeps their team and position. */
export function applyCantCome(sheet: MatchdaySheet, membershipId: string, cantCome: boolean) {
  requireEditableRoster(sheet);
  const standing = standingOf(sheet, membershipId);
  if (!standing || standing.status === 'out') throw new Refusal('not_confirmed');
  return updateRsvp(sheet, membershipId, { cantCome });
}
