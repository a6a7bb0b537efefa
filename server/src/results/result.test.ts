import {
  createFinishedMatchday,
  createTestGroup,
  recordEvent,
  startTestServer,
} from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const group = await createTestGroup(server, { memberCount: 3, pro: true });
const [ana, bruno, carla, diogo] = group.players;
const playMatchday = (events) =>
  createFinishedMatchday(group, {
    teams: [
      [ana, bruno],
      [carla, diogo],
    ],
    games: [{ events }],
  });

test('the result has the played fixtures, the top scorers and the highlights', async () => {
  const { id } = await playMatchday([
    { player: bruno, assist: ana },
    { type: 'own_goal', player: ana },
    { type: 'tackle', player: diogo },
    { player: bruno },
  ]);

  expect(await carla.get(`/matchdays/${id}/result`)).toMatchObject({
    fixtures: [{ homeScore: 2, awayScore: 1 }],
    topScorers: [{ membershipId: bruno.membershipId, goals: 2, rank: 1 }],
    highlights: [
      { type: 'goal', assistId: ana.membershipId },
      { type: 'own_goal' },
      { type: 'tackle' },
      { type: 'goal', assistId: null },
    ],
    coverPhotoUrl: null,
    editedAt: null,
  });
});

test('a corrected scorer changes the top scorers and marks the result as edited', async () => {
  const { id, fixtures } = await playMatchday([{ player: bruno }]);

  await recordEvent(ana, fixtures[0].id, { player: ana }, fixtures[0].events[0].id);

  expect(await carla.get(`/matchdays/${id}/result`)).toMatchObject({
    topScorers: [{ displayName: 'Ana', goals: 1 }],
    editedAt: server.clock.now().toISOString(),
  });
});
