import { toDecimal } from '@fullside/core';
import type { Group } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Db } from '../db';

const activeMembers = sql`from memberships where group_id = g.id and active and guest_of is null`;

/** The user's groups as each shows to them, or just one of these. */
export async function readGroups(
  db: Db,
  now: Date,
  userId: string,
  groupId?: string,
): Promise<Group[]> {
  const all = db
    .selectFrom('groups as g')
    .innerJoin('memberships as m', 'm.groupId', 'g.id')
    .selectAll('g')
    .select([
      'm.id as membershipId',
      'm.role',
      sql<number>`(select count(*) ${activeMembers})`.as('memberCount'),
      sql<number>`(select count(*) ${activeMembers} and is_regular)`.as('regularCount'),
      sql<boolean>`exists (select from subscriptions where group_id = g.id and expires_at > ${now})`.as(
        'isPro',
      ),
      sql<number>`(select coalesce(sum(case kind when 'income' then amount else -amount end), 0)
        from ledger_entries where group_id = g.id and void_reason is null)`.as('balance'),
    ])
    .where('m.userId', '=', userId)
    .where('m.active', '=', true)
    .orderBy('g.name');
  const rows = await (groupId ? all.where('g.id', '=', groupId) : all).execute();

  return rows.map(({ membershipId, role, isPro, ...group }) => ({
    ...group,
    monthlyDues: toDecimal(group.monthlyDues, group.currency),
    balance: toDecimal(group.balance, group.currency),
    inviteCode: role === 'admin' ? group.inviteCode : null,
    plan: isPro ? 'pro' : 'free',
    createdAt: group.createdAt.toISOString(),
    viewer: { membershipId, role },
  }));
}
