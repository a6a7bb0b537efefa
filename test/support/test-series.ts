import { formatKickoff, freePlan } from '@fullside/core';
import type { Inbox, Schedule } from '@fullside/core/wire';
import { createTestGroup } from './test-group';
import type { TestServer } from './test-server';

/** A free group with a weekly series from 12 January at 20:00 UTC, whose first matchday has an RSVP. */
export async function createTestSeries(server: TestServer, { timeZone = 'Europe/Lisbon' } = {}) {
  const group = await createTestGroup(server, { memberCount: 1, timeZone });
  const first = await group.createMatchday(
    { startsAt: '2027-01-12T20:00:00Z', repeatsWeekly: true },
    group.members,
  );

  return {
    ...group,
    firstPath: `/matchdays/${first.id}`,
    getSchedule: () => group.admin.get<Schedule>(`/groups/${group.id}/matchdays`),

    async sweepAt(time: string) {
      server.clock.set(time);
      await server.runSweep();
    },

    /** The formatted kickoff of each of the group's matchdays, earliest first. */
    async getKickoffs() {
      const rows = await server.db
        .selectFrom('matchdays')
        .select('startsAt')
        .where('groupId', '=', group.id)
        .orderBy('startsAt')
        .execute();
      return rows.map(({ startsAt }) => formatKickoff(startsAt, timeZone));
    },

    async getAdminNotices(kind: string) {
      const { items } = await group.admin.get<Inbox>('/notices');
      return items.filter((notice) => notice.kind === kind);
    },
  };
}

/** The same on 13 January with the quota exhausted, so that 19 January's matchday is a draft. */
export async function createBlockedSeries(server: TestServer) {
  const series = await createTestSeries(server);
  await server.db
    .updateTable('usageCounters')
    .set({ matchdaysCreated: freePlan.matchdaysPerMonth })
    .where('groupId', '=', series.id)
    .execute();
  await series.sweepAt('2027-01-13T09:00Z');
  const [draft] = (await series.getSchedule()).items;
  return { ...series, draftPath: `/matchdays/${draft?.id}` };
}
