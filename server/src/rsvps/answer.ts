import { applyAnswer, Refusal, standingOf } from '@fullside/core';
import type { RsvpBody } from '@fullside/core/wire';
import type { Change } from '../db';
import { requireAdmin, type Member } from '../http';
import { changeSheet, seenBy } from '../sheet';

export async function answer(change: Change, member: Member, matchdayId: string, body: RsvpBody) {
  const { status, queued, membershipId = member.membershipId } = body;
  const answeredBy = membershipId === member.membershipId ? null : member.membershipId;
  if (answeredBy) requireAdmin(member);

  const sheet = await changeSheet(change, matchdayId, (before) =>
    applyAnswer(before, { membershipId, status, answeredBy }, change.now),
  );

  const standing = standingOf(sheet, membershipId);
  const foundFull = standing?.status === 'waitlist' && sheet.confirmed.length >= sheet.spotLimit;
  // Returned and not thrown, so the place on the waitlist is committed.
  if (queued && foundFull) return new Refusal('spots_full', { position: standing.position });
  return seenBy(member, sheet);
}
