import type { Change } from '../db';
import { lockGroup } from '../sheet';

export async function deleteGroup(change: Change, groupId: string) {
  const { db } = change;
  await lockGroup(change, groupId);
  // Waits for running matchday writes, whose notices would deadlock with the cascade.
  await db
    .selectFrom('matchdays')
    .select('id')
    .where('groupId', '=', groupId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  // Stored replies hold copies of the group's data, and no foreign key cascades to them.
  await db
    .deleteFrom('idempotencyKeys')
    .where(
      'userId',
      'in',
      db.selectFrom('memberships').select('userId').where('groupId', '=', groupId),
    )
    .where((where) =>
      where.or([where('request', 'like', `%${groupId}%`), where('reply', 'like', `%${groupId}%`)]),
    )
    .execute();
  await db.deleteFrom('groups').where('id', '=', groupId).execute();
  change.publish({ type: 'resync', groupId, disconnect: true });
}
