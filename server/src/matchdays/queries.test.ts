import { createTestGroup, startTestServer } from '@fullside/test';
import { addDays } from 'date-fns';
import { afterAll, describe, expect, test } from 'vitest';

// The clock stays at Monday 11 January 2027, 12:00 in Lisbon.
const server = await startTestServer();
afterAll(() => server.close());

async function createScheduleGroup() {
  const group = await createTestGroup(server, { pro: true });
  return {
    async addMatchday(startsAt, { state = 'open', ...fields } = {}) {
      const { id } = await group.createMatchday({ startsAt: new Date(startsAt), ...fields });
      await server.db.updateTable('matchdays').set({ state }).where('id', '=', id).execute();
      return id;
    },
    getMatchdays: (suffix = '') => group.admin.get(`/groups/${group.id}/matchdays${suffix}`),
    getNextMatchdayId: async () => (await group.admin.get('/groups'))[0].nextMatchday?.id,
  };
}

const getIds = ({ items }) => items.map(({ id }) => id);

describe('the next matchday', () => {
  test.each(['open', 'locked', 'live'])("is not last week's forgotten %s one", async (state) => {
    const { addMatchday, getNextMatchdayId } = await createScheduleGroup();
    await addMatchday('2027-01-05T20:00Z', { state });
    const expectedId = await addMatchday('2027-01-12T20:00Z');

    expect(await getNextMatchdayId()).toBe(expectedId);
  });

  test('is still the one that kicked off an hour ago', async () => {
    const { addMatchday, getNextMatchdayId } = await createScheduleGroup();
    const expectedId = await addMatchday('2027-01-11T11:00Z');
    await addMatchday('2027-01-12T20:00Z');

    expect(await getNextMatchdayId()).toBe(expectedId);
  });

  test('is the live one, even if another kicks off earlier', async () => {
    const { addMatchday, getNextMatchdayId } = await createScheduleGroup();
    await addMatchday('2027-01-11T11:00Z');
    const expectedId = await addMatchday('2027-01-11T12:00Z', { state: 'live' });

    expect(await getNextMatchdayId()).toBe(expectedId);
  });

  test.each(['draft', 'finished', 'cancelled'])('is never a %s one', async (state) => {
    const { addMatchday, getNextMatchdayId } = await createScheduleGroup();
    await addMatchday('2027-01-12T20:00Z', { state });

    expect(await getNextMatchdayId()).toBeUndefined();
  });
});

describe('the upcoming list', () => {
  test('holds a cancelled matchday only until its kickoff', async () => {
    const { addMatchday, getMatchdays } = await createScheduleGroup();
    await addMatchday('2027-01-11T11:00Z', { state: 'cancelled' });
    const expectedId = await addMatchday('2027-01-12T20:00Z', { state: 'cancelled' });

    expect(getIds(await getMatchdays())).toEqual([expectedId]);
  });

  test('is paged in kickoff order', async () => {
    const { addMatchday, getMatchdays } = await createScheduleGroup();
    const expectedIds = [];
    for (let days = 12; days > 0; days--)
      expectedIds.unshift(await addMatchday(addDays(server.clock.now(), days)));

    const firstPage = await getMatchdays();
    const secondPage = await getMatchdays(`?cursor=${firstPage.nextCursor}`);

    expect([...getIds(firstPage), ...getIds(secondPage)]).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('names the latest result', async () => {
    const { addMatchday, getMatchdays } = await createScheduleGroup();
    const expectedId = await addMatchday('2027-01-05T20:00Z', { state: 'finished' });
    await addMatchday('2026-12-29T20:00Z', { state: 'finished' });

    expect((await getMatchdays()).lastResult.id).toBe(expectedId);
  });
});

test('the overdue list pages through unfinished past matchdays, latest first', async () => {
  const { addMatchday, getMatchdays } = await createScheduleGroup();
  await addMatchday('2027-01-12T20:00Z');
  await addMatchday('2027-01-06T20:00Z', { state: 'finished' });
  const expectedIds = [
    await addMatchday('2027-01-05T20:00Z', { state: 'live' }),
    await addMatchday('2026-12-29T20:00Z', { state: 'locked' }),
    await addMatchday('2026-12-22T20:00Z'),
  ];

  const firstPage = await getMatchdays('/overdue');
  const secondPage = await getMatchdays(`/overdue?cursor=${firstPage.nextCursor}`);

  expect([...getIds(firstPage), ...getIds(secondPage)]).toEqual(expectedIds);
});

describe('the defaults', () => {
  test('copy the last matchday to the following week', async () => {
    const { addMatchday, getMatchdays } = await createScheduleGroup();
    const details = { venue: 'Pavilhão', spotLimit: 15, teamCount: 3, matchLengthMin: 10 };
    await addMatchday('2027-01-12T21:30Z', details);

    const startsAt = '2027-01-19T21:30:00.000Z';
    expect(await getMatchdays('/defaults')).toMatchObject({ ...details, startsAt });
  });

  test('ignore a matchday that was cancelled far ahead', async () => {
    const { addMatchday, getMatchdays } = await createScheduleGroup();
    await addMatchday('2027-01-12T20:00Z');
    await addMatchday('2028-01-12T20:00Z', { state: 'cancelled' });

    expect((await getMatchdays('/defaults')).startsAt).toBe('2027-01-19T20:00:00.000Z');
  });

  test('follow a matchday on the last valid date', async () => {
    const group = await createTestGroup(server);
    await group.createMatchday({ startsAt: '2999-12-31T20:00:00Z' });

    const { startsAt } = await group.admin.get(`/groups/${group.id}/matchdays/defaults`);

    expect(startsAt).toBe('3000-01-07T20:00:00.000Z');
  });

  test('list each recent venue once, latest first', async () => {
    const { addMatchday, getMatchdays } = await createScheduleGroup();
    await addMatchday('2027-01-05T20:00Z', { venue: 'Pavilhão' });
    await addMatchday('2027-01-12T20:00Z', { venue: 'Campo da Luz' });
    await addMatchday('2027-01-19T20:00Z', { venue: 'Pavilhão' });

    expect((await getMatchdays('/defaults')).recentVenues).toEqual(['Pavilhão', 'Campo da Luz']);
  });
});
