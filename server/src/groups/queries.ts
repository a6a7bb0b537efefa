import { toDecimal } from '@fullside/core';
import type { Group, ListedGroup } from '@fullside/core/wire';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db';
import { buildBalanceSql } from '../finances';
import { readNextMatchdays } from '../matchdays';
import { buildMemberCountSql, buildPlanSql } from '../plan';
import { toViewerMatchday } from '../sheet';

const regularCountSql = sql<number>`(
  select count(*) from memberships where group_id = g.id and active and is_regular)`;

function selectGroups(db: Db, now: Date, userId: string) {
  return db
    .selectFrom('groups as g')
    .innerJoin('memberships as viewer', 'viewer.groupId', 'g.id')
    .selectAll('g')
    .select([
      'viewer.id as membershipId',
      'viewer.role',
      buildMemberCountSql('g.id').as('memberCount'),
      regularCountSql.as('regularCount'),
      buildPlanSql('g.id', now).as('plan'),
      buildBalanceSql('g.id').as('balance'),
    ])
    .where('viewer.userId', '=', userId)
    .where('viewer.active', '=', true);
}

type GroupRow = InferResult<ReturnType<typeof selectGroups>>[number];

function toGroup({ membershipId, role, ...group }: GroupRow): Group {
  return {
    ...group,
    monthlyDues: toDecimal(group.monthlyDues, group.currency),
    balance: toDecimal(group.balance, group.currency),
    inviteCode: role === 'admin' ? group.inviteCode : null,
    createdAt: group.createdAt.toISOString(),
    viewer: { membershipId, role },
  };
}

export async function readGroup(db: Db, now: Date, userId: string, groupId: string) {
  return toGroup(
    await selectGroups(db, now, userId).where('g.id', '=', groupId).executeTakeFirstOrThrow(),
  );
}

export async function listGroups(context: Context, userId: string): Promise<ListedGroup[]> {
  const rows = await selectGroups(context.db, context.clock.now(), userId)
    .orderBy('g.name')
    .execute();
  const sheets = await readNextMatchdays(
    context,
    rows.map(({ id }) => id),
  );
  return rows.map(toGroup).map((group) => {
    const sheet = sheets.find(({ groupId }) => groupId === group.id);
    return { ...group, nextMatchday: sheet ? toViewerMatchday(group.viewer, sheet) : null };
  });
}
