import { releaseSpot } from '@fullside/core';
import type { MatchdaySheet } from '@fullside/core/wire';
import type { Change } from '../db';
import { freezePastDues } from '../finances';
import { notifyAbout } from '../notices';
import { changeGroupSheets } from '../sheet';
import { declineClaimsOn } from './claims';
import { assertOtherAdmin } from './last-admin';
import { readActiveMember, type MemberRow } from './queries';

async function deactivateMember(change: Change, { id, groupId }: MemberRow) {
  await freezePastDues(change, groupId);
  await change.db
    .updateTable('memberships')
    .set({ active: false, role: 'member', removed: change.actorId !== id })
    .where('id', '=', id)
    .execute();
  await declineClaimsOn(change.db, id);
}

async function releaseSpotAndNotify(change: Change, sheet: MatchdaySheet, member: MemberRow) {
  const released = releaseSpot(sheet, member.id, change.now);
  if (sheet.state === 'locked' && released.confirmed.length < sheet.confirmed.length) {
    const params = { player: member.displayName };
    await notifyAbout(change, sheet, { kind: 'left_locked_team', to: 'admins', params });
  }
  return released;
}

/** Deactivates a membership. It counts as leaving if `change.actorId` is `membershipId`. */
export async function removeMember(change: Change, groupId: string, membershipId: string) {
  await assertOtherAdmin(change, groupId, membershipId);
  const member = await readActiveMember(change.db, groupId, membershipId);
  await changeGroupSheets(
    change,
    groupId,
    () => deactivateMember(change, member),
    (sheet) => releaseSpotAndNotify(change, sheet, member),
  );
  const { userId } = member;
  if (userId) change.publish({ type: 'resync', groupId, userId, disconnect: true });
}
