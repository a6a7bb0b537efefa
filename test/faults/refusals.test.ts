import {
  createAnswer,
  createGoal,
  createLiveMatchday,
  getEventIds,
  setOnline,
  showLiveGame,
  test,
} from './fixtures';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createActionDescriber } from '../../mobile/src/sync/queue/describe';
import { getRecovery, requeueEntries } from '../../mobile/src/sync/queue/recovery';
import { finishMatchday, getMembershipIds } from '../support';

test('a queued In on a full game reports spots_full and shows the waitlist', async ({
  group,
  device,
}) => {
  const { admin, members } = group;
  const { id } = await group.createMatchday({ spotLimit: 2 }, [members[0]]);
  const app = await device.signIn(admin);
  await app.observeMatchday(id);
  setOnline(false);
  app.enqueue(id, createAnswer(admin, 'in'));
  await members[1].put(`/matchdays/${id}/rsvp`, { status: 'in' });

  setOnline(true);
  await app.waitUntilDrained();

  expect(app.onRefusal.mock.calls.map(([error]) => error.code)).toEqual(['spots_full']);
  expect(getMembershipIds(app.getMatchday(id).waitlist)).toEqual([admin.membershipId]);
});

test('a whole game that finds the matchday finished can be added as a correction', async ({
  group,
  device,
}) => {
  const { app, id, fixture } = await showLiveGame(group, device);
  const nextFixture = {
    id: randomUUID(),
    homeTeamId: fixture.homeTeamId,
    awayTeamId: fixture.awayTeamId,
  };
  const goal = createGoal(nextFixture);
  setOnline(false);
  app.enqueue(id, { type: 'finishFixture', fixtureId: fixture.id });
  app.enqueue(id, { type: 'addFixture', body: nextFixture });
  app.enqueue(id, { type: 'startFixture', fixtureId: nextFixture.id });
  app.enqueue(id, goal);
  await finishMatchday(group.admin, id);
  setOnline(true);
  await expect.poll(app.getRefusalCodes).toEqual(Array(3).fill('fixture_done'));
  expect(getRecovery(app.queue.getEntries())).toBe('addAsCorrection');

  await requeueEntries(app.queue, app.queue.getEntries());
  await app.waitUntilDrained();

  expect(getEventIds(await group.admin.get(`/matchdays/${id}`))).toEqual([goal.eventId]);
});

test("an offline correction of the admin's own finished game is accepted", async ({
  group,
  device,
}) => {
  const { app, id, fixture } = await showLiveGame(group, device);
  const goal = createGoal(fixture);
  setOnline(false);
  app.enqueue(id, { type: 'finishFixture', fixtureId: fixture.id });
  app.enqueue(id, goal);

  setOnline(true);
  await app.waitUntilDrained();

  expect(getEventIds(await group.admin.get(`/matchdays/${id}`))).toEqual([goal.eventId]);
});

test('teams that became stale while the admin was offline can be kept', async ({
  group,
  device,
}) => {
  const { id } = await group.createMatchday({}, group.players);
  const { teams } = await group.admin.post(`/matchdays/${id}/teams`);
  const app = await device.signIn(group.admin);
  await app.observeMatchday(id);
  setOnline(false);
  app.enqueue(id, { type: 'lock', body: { teams } });
  app.enqueue(id, { type: 'start', body: { fixtureIds: [randomUUID()] } });
  await group.members[0].put(`/matchdays/${id}/rsvp`, { status: 'out' });
  setOnline(true);
  await expect.poll(app.getRefusalCodes).toEqual(['teams_stale', 'teams_stale']);

  await requeueEntries(app.queue, app.queue.getEntries());
  await app.waitUntilDrained();

  expect((await group.admin.get(`/matchdays/${id}`)).state).toBe('live');
});

test('a new Lock supersedes a refused one', async ({ group, device }) => {
  const { id } = await group.createMatchday({}, group.players);
  const { teams } = await group.admin.post(`/matchdays/${id}/teams`);
  const app = await device.signIn(group.admin);
  app.enqueue(id, { type: 'lock', body: { teams, confirmedIds: [] } });
  await expect.poll(app.getRefusalCodes).toEqual(['teams_stale']);

  app.enqueue(id, { type: 'lock', body: { teams } });

  await expect.poll(app.queue.getEntries).toEqual([]);
});

test('an undo is described by the unsent event that it removes', async ({ group }) => {
  const matchday = await createLiveMatchday(group);
  const [scorer, assister] = group.players;
  const ids = { fixtureId: matchday.fixtures[0].id, eventId: randomUUID() };
  const body = { type: 'goal', playerId: scorer.membershipId, assistId: assister.membershipId };
  const undo = { type: 'deleteEvent', ...ids };

  const describeAction = createActionDescriber(matchday, [
    { type: 'putEvent', ...ids, body },
    undo,
  ]);

  expect(describeAction(undo)).toBe('Undo: Goal by Ana, assist by Bruno');
});
