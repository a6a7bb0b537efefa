import { Refusal } from '@fullside/core';
import type { MembershipChanges } from '@fullside/core/wire';
import type { Change } from '../db';
import { freezePastDues } from '../finances';
import { notify } from '../notices';
import { changeGroupSheets } from '../sheet';
import { assertOtherAdmin } from './last-admin';
import { readActiveMember } from './queries';

export function updateMember(
  change: Change,
  groupId: string,
  membershipId: string,
  { role, isRegular, skill, displayName }: MembershipChanges,
) {
  const { db } = change;
  return changeGroupSheets(change, groupId, async () => {
    const member = await readActiveMember(db, groupId, membershipId);
    if (displayName && member.userId) throw new Refusal('name_owned_by_account');
    if (role === 'admin' && !member.userId) throw new Refusal('admin_needs_account');
    if (role === 'member') await assertOtherAdmin(change, groupId, membershipId);
    if (isRegular !== undefined) await freezePastDues(change, groupId);

    await db
      .updateTable('memberships')
      .set({ role: role ?? member.role, isRegular, skill, name: displayName })
      .where('id', '=', membershipId)
      .execute();
    if (role === 'admin' && member.role !== 'admin') {
      await notify(change, { kind: 'made_admin', groupId, to: [membershipId] });
    }
    return readActiveMember(db, groupId, membershipId);
  });
}
