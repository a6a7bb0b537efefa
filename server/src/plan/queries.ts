import { addCalendarMonths, freePlan, monthInZone } from '@fullside/core';
import type { Plan } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Db } from '../db';
import type { Member } from '../http';

/** When the Pro plan of the group in `groupIdColumn` ends; null if it is on the free plan. */
const buildProExpirySql = (groupIdColumn: string, now: Date) =>
  sql<Date | null>`(select max(expires_at) from subscriptions
    where group_id = ${sql.ref(groupIdColumn)} and expires_at > ${now})`;

/** The plan of the group in `groupIdColumn`, such as `g.id`. */
export const buildPlanSql = (groupIdColumn: string, now: Date) =>
  sql<
    Plan['plan']
  >`case when ${buildProExpirySql(groupIdColumn, now)} is null then 'free' else 'pro' end`;

/** The members that count toward the plan: active ones, with or without an account, not guests. */
export const buildMemberCountSql = (groupIdColumn: string) =>
  sql<number>`(select count(*) from memberships
    where group_id = ${sql.ref(groupIdColumn)} and active and guest_of is null)`;

/** The group's plan, and its usage of each limit. */
export async function readUsage(db: Db, now: Date, group: { id: string; timeZone: string }) {
  const month = monthInZone(now, group.timeZone);
  const row = await db
    .selectFrom('groups as g')
    .select([
      buildPlanSql('g.id', now).as('plan'),
      buildProExpirySql('g.id', now).as('expiresAt'),
      buildMemberCountSql('g.id').as('memberCount'),
      sql<number>`coalesce((select matchdays_created from usage_counters
        where group_id = g.id and month = ${month}), 0)`.as('matchdayCount'),
      sql<number>`(select count(*) from tournaments
        where group_id = g.id and state <> 'finished')`.as('tournamentCount'),
    ])
    .where('g.id', '=', group.id)
    .executeTakeFirstOrThrow();

  const toUsage = (used: number, freeLimit: number) => ({
    used,
    limit: row.plan === 'free' ? freeLimit : null,
  });
  return {
    plan: row.plan,
    expiresAt: row.expiresAt?.toISOString() ?? null,
    month,
    matchdays: toUsage(row.matchdayCount, freePlan.matchdaysPerMonth),
    tournaments: toUsage(row.tournamentCount, freePlan.runningTournaments),
    members: toUsage(row.memberCount, freePlan.members),
  };
}

export async function readPlan(db: Db, now: Date, { groupId, role }: Member): Promise<Plan> {
  const group = await db
    .selectFrom('groups')
    .select(['id', 'name', 'timeZone'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();
  const { month, ...usage } = await readUsage(db, now, group);
  return {
    ...usage,
    resetsOn: `${addCalendarMonths(month, 1)}-01`,
    groupName: group.name,
    timeZone: group.timeZone,
    canUpgrade: role === 'admin',
  };
}
