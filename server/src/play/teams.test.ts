import {
  createTestGroup,
  finishMatchday,
  getMembershipIds,
  lockTeams,
  playFixture,
  startMatchday,
  startTestServer,
} from '@fullside/test';
import { addMinutes } from 'date-fns';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

async function createOpenMatchday(skills) {
  const group = await createTestGroup(server, {
    memberCount: skills.length - 1,
    skills,
    pro: true,
    settings: { checkInEnabled: true },
  });
  const { id } = await group.createMatchday(
    { startsAt: addMinutes(server.clock.now(), 5) },
    group.players,
  );
  return { ...group, matchdayId: id, path: `/matchdays/${id}` };
}

const getSplit = ({ teams }) => teams.map(({ players }) => getMembershipIds(players).join()).sort();
const getStrengths = ({ teams }) => teams.map(({ strength }) => strength);

describe('Build and Lock', () => {
  test('Build balances the confirmed players by skill', async () => {
    const { admin, path } = await createOpenMatchday([9, 7, 6, 5, 2, 1]);
    expect(getStrengths(await admin.post(`${path}/teams`))).toEqual([15, 15]);
  });

  test('Build answers 409 with three players', async () => {
    const { admin, path } = await createOpenMatchday([5, 5, 5]);
    expect(await admin.request('POST', `${path}/teams`)).toMatchObject({
      status: 409,
      body: { code: 'not_enough_players' },
    });
  });

  test('regenerate stores a different split', async () => {
    const { admin, path } = await createOpenMatchday([5, 5, 5, 5]);
    const built = await admin.post(`${path}/teams`);

    await admin.post(`${path}/teams`, { regenerate: true });

    expect(getSplit(await admin.get(path))).not.toEqual(getSplit(built));
  });

  test('teams of the checked-in players can be locked', async () => {
    const { admin, members, path } = await createOpenMatchday([5, 5, 5, 5, 5]);
    for (const member of members) await member.put(`${path}/check-in`);
    await admin.post(`${path}/teams`, { checkedInOnly: true });

    const { teams } = await admin.post(`${path}/lock`);

    expect(getMembershipIds(teams.flatMap(({ players }) => players)).sort()).toEqual(
      getMembershipIds(members).sort(),
    );
  });

  test('Lock answers 409 teams_stale when a player joined after Build', async () => {
    const { admin, addMember, path } = await createOpenMatchday([5, 5, 5, 5]);
    await admin.post(`${path}/teams`);
    const newcomer = await addMember(await server.signUp('Zoe'));
    await newcomer.put(`${path}/rsvp`, { status: 'in' });

    expect(await admin.request('POST', `${path}/lock`)).toMatchObject({
      status: 409,
      body: { code: 'teams_stale' },
    });
  });

  test("Lock's team sheet replaces the built teams", async () => {
    const { admin, players, matchdayId, path } = await createOpenMatchday([9, 7, 2, 1]);
    await admin.post(`${path}/teams`);

    await lockTeams(admin, matchdayId, [players.slice(0, 2), players.slice(2)]);

    expect(getStrengths(await admin.get(path))).toEqual([16, 3]);
  });
});

describe('ratings', () => {
  /** Plays a matchday on which Ana scores `goalCount` goals and assists one. */
  async function playMatchday(group, goalCount) {
    const { admin, players } = group;
    server.clock.advance({ minutes: 1 });
    const { id } = await group.createMatchday({}, players);
    const { fixtures } = await startMatchday(admin, id, [players.slice(0, 2), players.slice(2)]);
    const goals = Array.from({ length: goalCount }, () => ({ player: admin }));
    await playFixture(admin, fixtures[0].id, [
      ...goals,
      { player: players[1], assist: admin },
      { type: 'own_goal', player: admin },
    ]);
    return id;
  }

  async function fetchAdminRating({ admin, path }) {
    const ratings = await admin.get(`${path}/ratings`);
    return ratings.find(({ membershipId }) => membershipId === admin.membershipId).rating;
  }

  test('skill 6 with 3 and 1 goals + assists rates 7', async () => {
    const group = await createOpenMatchday([6, 5, 5, 5]);
    for (const goalCount of [2, 0])
      await finishMatchday(group.admin, await playMatchday(group, goalCount));
    expect(await fetchAdminRating(group)).toBe(7);
  });

  test('the sixth matchday back does not count', async () => {
    const group = await createOpenMatchday([6, 5, 5, 5]);
    for (const goalCount of [5, 0, 0, 0, 0, 0])
      await finishMatchday(group.admin, await playMatchday(group, goalCount));
    expect(await fetchAdminRating(group)).toBe(6.5);
  });

  test('an unfinished matchday does not count', async () => {
    const group = await createOpenMatchday([6, 5, 5, 5]);
    await playMatchday(group, 3);
    expect(await fetchAdminRating(group)).toBe(6);
  });

  test('a matchday that the player missed does not count', async () => {
    const group = await createOpenMatchday([6, 5, 5, 5]);
    const { admin, players } = group;
    await finishMatchday(admin, await playMatchday(group, 1));
    const { id } = await group.createMatchday({}, players);
    await startMatchday(admin, id);
    await admin.post(`/matchdays/${id}/roster`, {
      type: 'noShow',
      membershipId: admin.membershipId,
      noShow: true,
    });
    await finishMatchday(admin, id);

    expect(await fetchAdminRating(group)).toBe(7);
  });
});

describe("a member cannot work out one player's rating", () => {
  test('from the strengths of teams that are not locked', async () => {
    const { admin, members, path } = await createOpenMatchday([9, 7, 2, 1]);
    await admin.post(`${path}/teams`);
    expect(getStrengths(await members[0].get(path))).toEqual([0, 0]);
  });

  test('from the strengths before and after a player moves', async () => {
    const { admin, members, matchdayId, path } = await createOpenMatchday([9, 7, 6, 5, 2, 1]);
    const { teams } = await lockTeams(admin, matchdayId);

    await admin.post(`${path}/roster`, {
      type: 'assign',
      ...teams[0].players[0],
      teamId: teams[1].id,
    });

    expect(getStrengths(await members[0].get(path))).toEqual([15, 15]);
  });
});
