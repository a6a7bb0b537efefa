import {
  addFixture,
  createTestGroup,
  finishMatchday,
  playFixture,
  recordEvent,
  startFixture,
  startMatchday,
  startTestServer,
} from '@fullside/test';
import { addDays } from 'date-fns';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

/** Starts a matchday of Ana and Bruno against Carla and Diogo, in a new group. */
async function startTwoASide() {
  const group = await createTestGroup(server, { memberCount: 3, pro: true });
  const [ana, bruno, carla, diogo] = group.players;
  const { id } = await group.createMatchday({}, group.players);
  const matchday = await startMatchday(ana, id, [
    [ana, bruno],
    [carla, diogo],
  ]);

  async function getRowsByName() {
    const rows = await ana.get(`/groups/${group.id}/rankings`);
    return Object.fromEntries(rows.map((row) => [row.displayName, row]));
  }
  return { group, ana, bruno, carla, matchday, fixtureId: matchday.fixtures[0].id, getRowsByName };
}

const voteMvp = (voter, matchdayId, nominee) =>
  voter.post(`/matchdays/${matchdayId}/votes`, {
    category: 'mvp',
    nomineeId: nominee.membershipId,
  });

test('4 wins, 2 draws, 1 loss, 3 goals, 1 assist and one award are 7 games and 19.5 points', async () => {
  const { ana, bruno, carla, matchday, getRowsByName } = await startTwoASide();
  const win = [{ player: ana }];
  for (const events of [
    win,
    win,
    win,
    [{ player: bruno, assist: ana }],
    [],
    [],
    [{ player: carla }],
  ]) {
    await playFixture(ana, (await addFixture(ana, matchday)).id, events);
  }
  await finishMatchday(ana, matchday.id);
  await voteMvp(bruno, matchday.id, ana);
  server.clock.advance({ hours: 24 });

  expect((await getRowsByName()).Ana).toMatchObject({
    rank: 1,
    games: 7,
    wins: 4,
    draws: 2,
    losses: 1,
    goals: 3,
    assists: 1,
    awards: 1,
    points: 19.5,
  });
});

test('an award does not count while its vote is open', async () => {
  const { ana, bruno, matchday, getRowsByName } = await startTwoASide();
  await finishMatchday(ana, matchday.id);

  await voteMvp(bruno, matchday.id, ana);

  expect((await getRowsByName()).Ana).toMatchObject({ awards: 0, points: 0 });
});

test('events count at once, and the game only when it is finished', async () => {
  const { ana, bruno, carla, fixtureId, getRowsByName } = await startTwoASide();
  await startFixture(ana, fixtureId);

  await recordEvent(ana, fixtureId, { player: ana, assist: bruno });
  await recordEvent(ana, fixtureId, { player: carla, type: 'tackle' });

  expect(await getRowsByName()).toMatchObject({
    Ana: { games: 0, goals: 1, points: 1 },
    Bruno: { games: 0, assists: 1, points: 0.5 },
    Carla: { games: 0, tackles: 1, points: 0 },
  });
});

test('an own goal wins the game for the other side and earns no points', async () => {
  const { ana, fixtureId, getRowsByName } = await startTwoASide();

  await playFixture(ana, fixtureId, [{ player: ana, type: 'own_goal' }]);

  expect(await getRowsByName()).toMatchObject({
    Ana: { goals: 0, points: 0, rank: 3 },
    Carla: { points: 3, rank: 1 },
    Diogo: { points: 3, rank: 1 },
  });
});

test('an unplayed fixture is not a 0–0', async () => {
  const { ana, matchday, getRowsByName } = await startTwoASide();

  await finishMatchday(ana, matchday.id);

  expect((await getRowsByName()).Ana).toMatchObject({ games: 0, points: 0 });
});

test('a cancelled matchday counts for nothing', async () => {
  const { ana, matchday, fixtureId, getRowsByName } = await startTwoASide();
  await playFixture(ana, fixtureId, [{ player: ana }]);

  await ana.post(`/matchdays/${matchday.id}/cancel`);

  expect((await getRowsByName()).Ana).toMatchObject({ games: 0, goals: 0, points: 0 });
});

test('a guest has no row', async () => {
  const { ana, matchday, fixtureId, getRowsByName } = await startTwoASide();
  await ana.post(`/matchdays/${matchday.id}/guests`, { name: 'Gil', teamId: matchday.teams[0].id });

  await playFixture(ana, fixtureId);

  expect(Object.keys(await getRowsByName())).toEqual(['Ana', 'Bruno', 'Carla', 'Diogo']);
});

test('a member who leaves keeps their totals', async () => {
  const { group, ana, bruno, matchday, fixtureId, getRowsByName } = await startTwoASide();
  await playFixture(ana, fixtureId, [{ player: bruno }]);
  await finishMatchday(ana, matchday.id);

  await bruno.delete(`/groups/${group.id}/members/${bruno.membershipId}`);

  expect((await getRowsByName()).Bruno).toMatchObject({ active: false, points: 4 });
});

test("a player's history pages through their matchdays, newest first", async () => {
  const group = await createTestGroup(server, { memberCount: 3, pro: true });
  const expectedIds = [];
  for (let day = 1; day <= 21; day++) {
    const { id } = await group.createMatchday(
      { startsAt: addDays(server.clock.now(), -day) },
      group.players,
    );
    const { fixtures } = await startMatchday(group.admin, id);
    await startFixture(group.admin, fixtures[0].id);
    expectedIds.push(id);
  }

  const path = `/groups/${group.id}/members/${group.admin.membershipId}/history`;
  const firstPage = await group.admin.get(path);
  const secondPage = await group.admin.get(`${path}?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
});

test("the history of another group's player is not found", async () => {
  const group = await createTestGroup(server);
  const { admin: outsider } = await createTestGroup(server);

  const { status } = await group.admin.request(
    'GET',
    `/groups/${group.id}/members/${outsider.membershipId}/history`,
  );

  expect(status).toBe(404);
});
