import {
  createTestGroup,
  finishMatchday,
  initialTime,
  startMatchday,
  startTestServer,
} from '@fullside/test';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

// Each matchday kicks off at 20:00 on 12 January, Lisbon time, which equals UTC in winter.
const nextMorning = '2027-01-13T08:00Z';

async function createMatchday(attendeeCount = 4) {
  const group = await createTestGroup(server, { memberCount: 3 });
  const { id } = await group.createMatchday({}, group.players.slice(0, attendeeCount));
  return { ...group, matchdayId: id };
}

async function runSweepAt(time) {
  server.clock.set(time);
  await server.runSweep();
}

async function fetchReminders(user) {
  const { items } = await user.get('/notices');
  return items.filter(({ kind }) => kind === 'matchday_unfinished');
}

test('an admin is reminded once of a matchday that is still live', async () => {
  const { admin, matchdayId } = await createMatchday();
  await startMatchday(admin, matchdayId);

  await runSweepAt(nextMorning);
  await runSweepAt('2027-01-14T12:00Z');

  expect(await fetchReminders(admin)).toMatchObject([
    { title: 'How did Tue 12 Jan, 20:00 end?', path: `/matchday/${matchdayId}/games` },
  ]);
});

test('only admins are reminded', async () => {
  const { admin, members } = await createMatchday();
  await runSweepAt(nextMorning);
  expect(await fetchReminders(admin)).toHaveLength(1);
  expect(await fetchReminders(members[0])).toEqual([]);
});

test('no reminder is sent at night', async () => {
  const { admin } = await createMatchday();
  await runSweepAt('2027-01-13T07:59Z');
  expect(await fetchReminders(admin)).toEqual([]);
});

test('no reminder is sent right after the match length has passed', async () => {
  const { admin } = await createMatchday();
  await runSweepAt('2027-01-12T21:30Z');
  expect(await fetchReminders(admin)).toEqual([]);
});

test('no reminder is sent for a finished matchday', async () => {
  const { admin, matchdayId } = await createMatchday();
  await startMatchday(admin, matchdayId);
  await finishMatchday(admin, matchdayId);
  await runSweepAt(nextMorning);
  expect(await fetchReminders(admin)).toEqual([]);
});

test('no reminder is sent for a matchday without enough players', async () => {
  const { admin } = await createMatchday(3);
  await runSweepAt(nextMorning);
  expect(await fetchReminders(admin)).toEqual([]);
});
