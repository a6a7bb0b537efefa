import {
  createTestGroup,
  createTournamentBody,
  initialTime,
  startTestServer,
} from '@fullside/test';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

const getPlan = ({ admin, id }) => admin.get(`/groups/${id}/plan`);

const buyPro = async ({ admin, id }) =>
  admin.post(`/groups/${id}/subscription`, await admin.post('/dev/purchases'));

const createMatchdays = (group, count) =>
  Promise.all(Array.from({ length: count }, () => group.createMatchday()));

const addPlayers = ({ admin, id }, count, prefix = 'Player') =>
  admin.post(`/groups/${id}/members`, {
    names: Array.from({ length: count }, (_, index) => `${prefix} ${index}`),
  });

async function countFulfilled(promises) {
  const results = await Promise.allSettled(promises);
  return results.filter(({ status }) => status === 'fulfilled').length;
}

describe('matchdays', () => {
  test('the plan reports 3 of 4 and the reset date', async () => {
    const group = await createTestGroup(server);
    await createMatchdays(group, 3);

    expect(await getPlan(group)).toMatchObject({
      plan: 'free',
      matchdays: { used: 3, limit: 4 },
      resetsOn: '2027-02-01',
    });
  });

  test('the fifth is refused with 402 and the group id', async () => {
    const group = await createTestGroup(server);
    await createMatchdays(group, 4);
    await expect(group.createMatchday()).rejects.toThrow(
      new RegExp(` 402 .*plan_matchdays.*"groupId":"${group.id}"`),
    );
  });

  test('four of eight concurrent requests succeed', async () => {
    const group = await createTestGroup(server);
    const requests = Array.from({ length: 8 }, () => group.createMatchday());
    expect(await countFulfilled(requests)).toBe(4);
  });

  test.each([
    ['2027-04-01T01:00Z', 4],
    ['2027-04-01T03:00Z', 0],
  ])("at %s, São Paulo counts %i of March's four", async (time, used) => {
    server.clock.set('2027-03-15T12:00Z');
    const group = await createTestGroup(server, { timeZone: 'America/Sao_Paulo' });
    await createMatchdays(group, 4);
    server.clock.set(time);

    expect((await getPlan(group)).matchdays.used).toBe(used);
  });

  test('a matchday counts in the month of its creation, not of its kickoff', async () => {
    const group = await createTestGroup(server);
    await group.createMatchday({ startsAt: '2027-02-09T20:00:00Z' });
    expect((await getPlan(group)).matchdays.used).toBe(1);
  });

  test.each([
    ['editing', 'PATCH', '', { venue: 'North pitch' }],
    ['cancelling', 'POST', '/cancel', { reason: 'Rain' }],
  ])('%s leaves the count unchanged', async (_, method, pathSuffix, body) => {
    const group = await createTestGroup(server);
    const { id } = await group.createMatchday();
    const { status } = await group.admin.request(method, `/matchdays/${id}${pathSuffix}`, body);

    expect(status).toBe(200);
    expect((await getPlan(group)).matchdays.used).toBe(1);
  });

  test('a retry with the same Idempotency-Key counts once', async () => {
    const group = await createTestGroup(server);
    const headers = { 'Idempotency-Key': crypto.randomUUID() };
    const startsAt = '2027-01-12T20:00:00Z';
    const body = { startsAt, venue: 'Park', spotLimit: 10, teamCount: 2, matchLengthMin: 60 };
    await group.admin.request('POST', `/groups/${group.id}/matchdays`, body, headers);
    await group.admin.request('POST', `/groups/${group.id}/matchdays`, body, headers);

    expect((await getPlan(group)).matchdays.used).toBe(1);
  });
});

describe('members', () => {
  test('two of five concurrent joins succeed in a group of 23', async () => {
    const group = await createTestGroup(server);
    await addPlayers(group, 22);
    const users = await Promise.all(Array.from({ length: 5 }, () => server.signUp('Rui')));

    expect(await countFulfilled(users.map(group.addMember))).toBe(2);
    expect((await getPlan(group)).members).toEqual({ used: 25, limit: 25 });
  });

  test('a list of names that exceeds the limit is refused', async () => {
    const group = await createTestGroup(server);
    await expect(addPlayers(group, 25)).rejects.toThrow('plan_members');
  });

  test('a removed member does not count', async () => {
    const group = await createTestGroup(server, { memberCount: 1 });
    await group.admin.delete(`/groups/${group.id}/members/${group.members[0].membershipId}`);
    expect((await getPlan(group)).members.used).toBe(1);
  });
});

describe('tournaments', () => {
  async function createTournament(group) {
    const { id: matchdayId } = await group.createMatchday();
    const body = { ...createTournamentBody(group, 'league', 2), matchdayId };
    return group.admin.post(`/groups/${group.id}/tournaments`, body);
  }

  test.each([
    [1, false],
    [3, true],
  ])('%i of three concurrent requests succeed with pro = %s', async (expectedCount, pro) => {
    const group = await createTestGroup(server, { memberCount: 3, pro });
    const requests = Array.from({ length: 3 }, () => createTournament(group));
    expect(await countFulfilled(requests)).toBe(expectedCount);
  });

  test('an ended tournament does not count', async () => {
    const group = await createTestGroup(server, { memberCount: 3 });
    const { id } = await createTournament(group);
    await group.admin.post(`/tournaments/${id}/end`);
    expect((await getPlan(group)).tournaments.used).toBe(0);
  });
});

describe('after Pro has expired', () => {
  async function createExpiredGroup() {
    const group = await createTestGroup(server);
    const { expiresAt } = await buyPro(group);
    await addPlayers(group, 29);
    server.clock.set(expiresAt);
    return group;
  }

  test('existing members stay', async () => {
    expect(await getPlan(await createExpiredGroup())).toMatchObject({
      plan: 'free',
      members: { used: 30, limit: 25 },
    });
  });

  test('a new member is refused', async () => {
    await expect(addPlayers(await createExpiredGroup(), 1, 'New')).rejects.toThrow('plan_members');
  });
});
