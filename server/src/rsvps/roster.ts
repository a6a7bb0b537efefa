import {
  applyRosterChange,
  findPlayerTeam,
  isMatchdayOverdue,
  spotMovesBetween,
  standingOf,
} from '@fullside/core';
import type { MatchdaySheet, RosterChange } from '@fullside/core/wire';
import type { Change } from '../db';
import type { Member } from '../http';
import { notifyAbout } from '../notices';
import { changeSheet, toViewerMatchday } from '../sheet';

/** `changeSheet` notifies those who come off the waitlist. This notifies the other players. */
async function notifyAffectedPlayers(change: Change, before: MatchdaySheet, after: MatchdaySheet) {
  if (isMatchdayOverdue(after, change.now)) return;
  for (const { membershipId, kind } of spotMovesBetween(before, after)) {
    if (membershipId === change.actorId) continue;
    const to = [membershipId];
    const team = findPlayerTeam(after, membershipId);
    if (kind === 'in' && team)
      await notifyAbout(change, after, { kind: 'added_to_team', to, params: { team: team.name } });
    if (kind === 'out' && !standingOf(before, membershipId)?.rsvp.cantCome)
      await notifyAbout(change, after, { kind: 'removed_from_game', to });
  }
}

export async function changeRoster(
  change: Change,
  admin: Member,
  matchdayId: string,
  rosterChange: RosterChange,
) {
  const origin = { actorId: admin.membershipId, now: change.now };
  const sheet = await changeSheet(change, matchdayId, async (before) => {
    const after = applyRosterChange(before, rosterChange, origin);
    await notifyAffectedPlayers(change, before, after);
    return after;
  });
  return toViewerMatchday(admin, sheet);
}
