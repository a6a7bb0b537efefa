import { createTestGroup, initialTime, startServerProcess, startTestServer } from '@fullside/test';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

async function clearInbox() {
  await server.drainJobs();
  server.inbox.mails.length = 0;
}

const listSubjects = ({ email }) =>
  server.inbox.mailsTo(email).map(({ subject }) => subject.replace('Tuesday Football: ', ''));

async function runSweepAt(time, otherProcess?) {
  server.clock.set(time);
  await Promise.all([server.runSweep(), otherProcess?.runSweep()]);
  await server.drainJobs();
}

test('without any request, across restarts and two processes, each mail goes out once', async () => {
  const group = await createTestGroup(server, {
    memberCount: 4,
    regularCount: 2,
    settings: { priorityWindowHours: 24 },
  });
  const [confirmedRegular, unansweredRegular, firstWaiting, secondWaiting] = group.members;
  await group.createMatchday({ spotLimit: 2 }, [firstWaiting, secondWaiting, confirmedRegular]);
  await clearInbox();
  const otherProcess = await startServerProcess(server);
  onTestFinished(() => otherProcess.kill());

  for (const time of ['2027-01-11T14:00Z', '2027-01-11T20:00Z', '2027-01-12T17:00Z']) {
    await server.restart(() => server.clock.set(time));
    await runSweepAt(time, otherProcess);
    await server.restart();
    await runSweepAt(time, otherProcess);
  }

  expect(
    [confirmedRegular, unansweredRegular, firstWaiting, secondWaiting].map(listSubjects),
  ).toEqual([
    ["Reminder: you're playing Tue 12 Jan, 20:00"],
    ['Are you in for Tue 12 Jan, 20:00?'],
    ["You're in for Tue 12 Jan, 20:00", "Reminder: you're playing Tue 12 Jan, 20:00"],
    [],
  ]);
});

test("a reminder that was missed in the evening waits for the morning in the group's zone", async () => {
  const { admin, createMatchday } = await createTestGroup(server, {
    timeZone: 'America/Sao_Paulo',
  });
  await createMatchday({ startsAt: '2027-01-12T09:30:00-03:00' }, [admin]);
  await clearInbox();

  await runSweepAt('2027-01-12T06:30-03:00');
  expect(listSubjects(admin)).toEqual([]);

  await runSweepAt('2027-01-12T08:00-03:00');
  expect(listSubjects(admin)).toEqual(["Reminder: you're playing Tue 12 Jan, 09:30"]);
});

test.each([
  ['the same day', '2027-01-12T21:00:00Z', '2027-01-12T18:00Z', 1],
  ['another day', '2027-01-13T20:00:00Z', '2027-01-13T17:00Z', 2],
])(
  'a game moved to %s has one reminder for each date',
  async (_name, startsAt, dueAt, expectedCount) => {
    const { admin, createMatchday } = await createTestGroup(server);
    const { id } = await createMatchday({}, [admin]);
    await runSweepAt('2027-01-12T17:00Z');

    await admin.patch(`/matchdays/${id}`, { startsAt });
    await runSweepAt(dueAt);

    expect(listSubjects(admin).filter((subject) => subject.startsWith('Reminder'))).toHaveLength(
      expectedCount,
    );
  },
);

describe('a reminder from an admin', () => {
  async function setUpMatchday() {
    const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 2 });
    const { id } = await createMatchday({}, [members[0]]);
    const sendReminder = () => admin.request('POST', `/matchdays/${id}/reminders`);
    return { id, admin, members, sendReminder };
  }

  test('goes only to the other members without an answer', async () => {
    const { admin, members, sendReminder } = await setUpMatchday();
    await clearInbox();

    const response = await sendReminder();
    await server.drainJobs();

    expect(response.body).toEqual({ recipientCount: 1 });
    expect([admin, ...members].map(listSubjects)).toEqual([
      [],
      [],
      ['In or out for Tue 12 Jan, 20:00?'],
    ]);
  });

  test('can be repeated only after six hours', async () => {
    const { sendReminder } = await setUpMatchday();
    await sendReminder();

    server.clock.advance({ hours: 5, minutes: 59 });
    expect(await sendReminder()).toMatchObject({
      status: 429,
      body: { params: { time: 'Mon 11 Jan, 18:00' } },
    });

    server.clock.advance({ minutes: 1 });
    expect((await sendReminder()).status).toBe(200);
  });

  test('is rejected when everyone has answered', async () => {
    const { id, members, sendReminder } = await setUpMatchday();
    await members[1].put(`/matchdays/${id}/rsvp`, { status: 'out' });

    expect((await sendReminder()).body.code).toBe('nobody_to_remind');
  });
});
