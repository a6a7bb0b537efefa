import {
  createFinishedMatchday,
  createTestGroup,
  playFixture,
  startMatchday,
  startTestServer,
} from '@fullside/test';
import { subDays } from 'date-fns';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

async function createGroupWithTeams() {
  const group = await createTestGroup(server, { memberCount: 3, pro: true });
  return {
    group,
    teams: [group.players.slice(0, 2), group.players.slice(2)],
    path: `/groups/${group.id}/history`,
  };
}

async function createCancelledMatchday(group, fields = {}) {
  const { id } = await group.createMatchday(fields);
  return group.admin.post(`/matchdays/${id}/cancel`, { reason: 'Rain' });
}

test('an entry has the score and the top scorer, without events or lineups', async () => {
  const { group, teams, path } = await createGroupWithTeams();
  const { id, startsAt } = await createFinishedMatchday(group, {
    teams,
    games: [{ events: [{ player: teams[1][0] }] }],
  });

  expect((await group.members[0].get(path)).items).toEqual([
    {
      id,
      startsAt,
      venue: 'Campo da Luz',
      state: 'finished',
      cancelReason: null,
      coverPhotoUrl: null,
      gameCount: 1,
      teams: [
        { name: 'Orange', color: 'orange', score: 0, isWinner: false },
        { name: 'Blue', color: 'blue', score: 1, isWinner: true },
      ],
      topScorers: [{ displayName: 'Carla', goals: 1 }],
    },
  ]);
});

test('an open matchday is not listed', async () => {
  const { group, path } = await createGroupWithTeams();
  await group.createMatchday();

  expect(await group.admin.get(path)).toEqual({ items: [], nextCursor: null });
});

test('a cancelled matchday is not listed before its kickoff', async () => {
  const { group, path } = await createGroupWithTeams();
  await createCancelledMatchday(group);

  expect((await group.admin.get(path)).items).toEqual([]);
});

test('a matchday cancelled during play is listed without a score', async () => {
  const { group, teams, path } = await createGroupWithTeams();
  const { id } = await group.createMatchday({ startsAt: server.clock.now() }, group.players);
  const { fixtures } = await startMatchday(group.admin, id, teams);
  await playFixture(group.admin, fixtures[0].id, [{ player: group.admin }]);
  await group.admin.post(`/matchdays/${id}/cancel`, { reason: 'Lights failed' });

  expect((await group.admin.get(path)).items).toMatchObject([
    { state: 'cancelled', cancelReason: 'Lights failed', teams: [], topScorers: [] },
  ]);
});

test('pages list each matchday once, newest first, also across equal kickoffs', async () => {
  const { group, path } = await createGroupWithTeams();
  const created = [];
  for (let index = 0; index < 18; index++) {
    const startsAt = subDays(server.clock.now(), Math.floor(index / 2));
    created.push(await createCancelledMatchday(group, { startsAt }));
  }

  const firstPage = await group.admin.get(path);
  const secondPage = await group.admin.get(`${path}?cursor=${firstPage.nextCursor}`);

  const entries = [...firstPage.items, ...secondPage.items];
  expect(entries.map(({ startsAt }) => startsAt)).toEqual(created.map(({ startsAt }) => startsAt));
  expect(new Set(entries.map(({ id }) => id)).size).toBe(18);
  expect(secondPage.nextCursor).toBeNull();
});

test("another group's matchday as the cursor gives an empty page", async () => {
  const { group, path } = await createGroupWithTeams();
  await createCancelledMatchday(group, { startsAt: server.clock.now() });
  const foreignMatchday = await (await createTestGroup(server)).createMatchday();

  expect((await group.admin.get(`${path}?cursor=${foreignMatchday.id}`)).items).toEqual([]);
});
