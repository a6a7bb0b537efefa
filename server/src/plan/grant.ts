import { randomUUID } from 'node:crypto';
import { normalizeLine } from '@fullside/core';
import { id } from '@fullside/core/wire';
import { addHours } from 'date-fns/addHours';
import type { Change, Db } from '../db';
import { lockGroup } from '../sheet';
import { readUsage } from './queries';
import { saveSubscription } from './subscriptions';

function findGroup(db: Db, idOrInviteCode: string) {
  const groups = db.selectFrom('groups').select('id');
  const query = id.safeParse(idOrInviteCode).success
    ? groups.where('id', '=', idOrInviteCode)
    : groups.where('inviteCode', '=', idOrInviteCode.toUpperCase());
  return query.executeTakeFirst();
}

/** Adds `dayCount` days of Pro, starting when the group's current Pro ends, or now. */
export async function grantPro(change: Change, idOrInviteCode: string, dayCount: number) {
  const match = await findGroup(change.db, normalizeLine(idOrInviteCode));
  if (!match) throw new Error(`No group has the id or invite code "${idOrInviteCode}".`);

  const group = await lockGroup(change, match.id);
  const usage = await readUsage(change.db, change.now, group);
  const expiresAt = addHours(usage.expiresAt ?? change.now, dayCount * 24);
  await saveSubscription(change, group.id, { purchaseToken: `grant:${randomUUID()}`, expiresAt });
  return { group, expiresAt };
}
