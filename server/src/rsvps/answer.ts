import {
  applyAnswer,
  applyCantCome,
  applyCheckIn,
  countFreeSpots,
  getDisplayName,
  Refusal,
  standingOf,
} from '@fullside/core';
import type { CantComeBody, CheckInBody, RsvpBody } from '@fullside/core/wire';
import type { Change } from '../db';
import { requireAdmin, type Member } from '../http';
import { notifyAbout } from '../notices';
import { changeSheet, toViewerMatchday } from '../sheet';

/** The player that a request is about: the caller, or `membershipId` if the caller is an admin. */
function resolvePlayerId(member: Member, membershipId = member.membershipId) {
  if (membershipId !== member.membershipId) requireAdmin(member);
  return membershipId;
}

export async function setRsvp(change: Change, member: Member, matchdayId: string, body: RsvpBody) {
  const membershipId = resolvePlayerId(member, body.membershipId);
  const answeredBy = membershipId === member.membershipId ? null : member.membershipId;
  const sheet = await changeSheet(change, matchdayId, (before) =>
    applyAnswer(before, { membershipId, status: body.status, answeredBy }, change.now),
  );

  const standing = standingOf(sheet, membershipId);
  // Returned instead of thrown, so that the waitlist row is committed.
  if (body.queued && standing?.status === 'waitlist' && countFreeSpots(sheet) === 0)
    return new Refusal('spots_full', { position: standing.position });
  return toViewerMatchday(member, sheet);
}

export async function setCheckIn(
  change: Change,
  member: Member,
  matchdayId: string,
  body: CheckInBody,
) {
  const membershipId = resolvePlayerId(member, body.membershipId);
  const sheet = await changeSheet(change, matchdayId, (before) =>
    applyCheckIn(before, { membershipId, checkedIn: body.checkedIn }, change.now),
  );
  return toViewerMatchday(member, sheet);
}

export async function setCantCome(
  change: Change,
  member: Member,
  matchdayId: string,
  { cantCome }: CantComeBody,
) {
  const { membershipId } = member;
  const sheet = await changeSheet(change, matchdayId, async (before) => {
    const after = applyCantCome(before, membershipId, cantCome);
    const standing = standingOf(before, membershipId);
    if (standing?.status === 'in' && standing.rsvp.cantCome !== cantCome) {
      await notifyAbout(change, after, {
        kind: cantCome ? 'cant_come' : 'cant_come_withdrawn',
        to: 'admins',
        params: { player: getDisplayName(after, membershipId) },
      });
    }
    return after;
  });
  return toViewerMatchday(member, sheet);
}
