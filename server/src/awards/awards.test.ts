import { createFinishedMatchday, createTestGroup, startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

/** Ana, Bruno, Carla and Diogo attended; `spectator` did not. */
async function openVoting() {
  const group = await createTestGroup(server, { memberCount: 4 });
  const [ana, bruno, carla, diogo, spectator] = group.players;
  const { id } = await createFinishedMatchday(group, {
    teams: [
      [ana, bruno],
      [carla, diogo],
    ],
  });
  return {
    ana,
    bruno,
    carla,
    diogo,
    spectator,
    castVote: (voter, nominee, category = 'mvp') =>
      voter.request('POST', `/matchdays/${id}/votes`, {
        category,
        nomineeId: nominee.membershipId,
      }),
    getAwards: async (viewer) => (await viewer.get(`/matchdays/${id}/awards`)).awards,
  };
}

const closeVoting = () => server.clock.advance({ hours: 24 });
const listWinnerNames = (awards) =>
  awards.map(({ winners }) => winners.map(({ displayName }) => displayName));
const listNotices = async (member, kind) =>
  (await member.get('/notices')).items.filter((notice) => notice.kind === kind);

test('a second vote in a category is refused and the first one stands', async () => {
  const { ana, bruno, carla, castVote, getAwards } = await openVoting();
  await castVote(ana, bruno);

  expect(await castVote(ana, carla)).toMatchObject({
    status: 409,
    body: { code: 'already_voted' },
  });
  expect((await getAwards(ana))[0].viewerNomineeId).toBe(bruno.membershipId);
});

test('of simultaneous votes by one voter, one counts', async () => {
  const { ana, bruno, carla, diogo, castVote } = await openVoting();

  const replies = await Promise.all([bruno, carla, diogo].map((nominee) => castVote(ana, nominee)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a self-vote is refused', async () => {
  const { ana, castVote } = await openVoting();
  expect((await castVote(ana, ana)).body.code).toBe('self_vote');
});

test("a member who did not attend can't vote", async () => {
  const { ana, spectator, castVote } = await openVoting();
  expect((await castVote(spectator, ana)).body.code).toBe('voter_not_attendee');
});

test("a player of another group can't be nominated", async () => {
  const { ana, castVote } = await openVoting();
  const { admin: outsider } = await createTestGroup(server);
  expect((await castVote(ana, outsider)).body.code).toBe('nominee_not_attendee');
});

test('a vote 24 hours after the finish is refused', async () => {
  const { ana, bruno, castVote } = await openVoting();
  closeVoting();
  expect((await castVote(ana, bruno)).body.code).toBe('voting_closed');
});

test('before the close, even an admin sees only the number of votes', async () => {
  const { ana, bruno, carla, castVote, getAwards } = await openVoting();
  await castVote(bruno, carla);

  expect((await getAwards(ana))[0]).toEqual({
    category: 'mvp',
    voteCount: 1,
    viewerNomineeId: null,
    winners: [],
  });
});

test('the nominee with the most votes wins each category that has votes', async () => {
  const { ana, bruno, carla, spectator, castVote, getAwards } = await openVoting();
  await castVote(ana, bruno);
  await castVote(carla, bruno);
  await castVote(bruno, ana);
  await castVote(ana, carla, 'best_goal');
  closeVoting();

  expect(listWinnerNames(await getAwards(spectator))).toEqual([['Bruno'], ['Carla'], []]);
});

test('a tie shares the award', async () => {
  const { ana, bruno, castVote, getAwards } = await openVoting();
  await castVote(ana, bruno);
  await castVote(bruno, ana);
  closeVoting();

  expect(listWinnerNames(await getAwards(ana))[0]).toEqual(['Ana', 'Bruno']);
});

test('only attendees are notified that voting opened', async () => {
  const { bruno, spectator } = await openVoting();

  expect(await listNotices(bruno, 'voting_opened')).toMatchObject([
    { path: expect.stringMatching(/\/result$/) },
  ]);
  expect(await listNotices(spectator, 'voting_opened')).toEqual([]);
});

test('the winners are not announced before the close', async () => {
  const { ana, bruno, castVote } = await openVoting();
  await castVote(ana, bruno);
  server.clock.advance({ hours: 23, minutes: 59 });
  await server.runSweep();

  expect(await listNotices(ana, 'awards_announced')).toEqual([]);
});

test('concurrent sweeps announce the winners once', async () => {
  const { ana, bruno, carla, castVote } = await openVoting();
  await castVote(ana, bruno);
  await castVote(ana, bruno, 'best_goal');
  await castVote(ana, carla, 'best_defender');
  closeVoting();
  await Promise.all([server.runSweep(), server.runSweep()]);

  expect(await listNotices(carla, 'awards_announced')).toMatchObject([
    { body: 'Congratulations to Bruno, Carla.' },
  ]);
});

test('nothing is announced when nobody voted', async () => {
  const { ana } = await openVoting();
  closeVoting();
  await server.runSweep();

  expect(await listNotices(ana, 'awards_announced')).toEqual([]);
});
