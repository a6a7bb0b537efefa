import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { openSocket, startServerProcess } from '../support';
import { createGoal, getEventIds, showLiveGame, test } from './fixtures';

const applicationName = 'second_process';

/** Starts a second process whose database connections carry `applicationName`. */
async function startSecondProcess(server) {
  const databaseUrl = new URL(server.settings.databaseUrl);
  databaseUrl.searchParams.set('application_name', applicationName);
  const settings = { ...server.settings, databaseUrl: databaseUrl.href };
  const secondProcess = await startServerProcess({ ...server, settings });
  onTestFinished(secondProcess.kill);
  return secondProcess;
}

const secondProcessConnections = sql`
  from pg_stat_activity where datname = current_database() and application_name = ${applicationName}`;

/** Blocks the second process inside a write's transaction, and runs `injectFault` meanwhile. */
async function interruptWrite(server, startWrite, injectFault) {
  const blocker = new pg.Client(server.settings.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; lock table match_events in share mode');
  startWrite();
  const selectBlocked = sql`select pid ${secondProcessConnections} and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await selectBlocked.execute(server.db)).rows).toHaveLength(1);
  await injectFault();
  await blocker.end();
}

/** Returns an app on the second process with five acknowledged goals, and five more to send. */
async function recordFirstGoals({ group, device, proxy }, secondProcess) {
  proxy.setTarget(secondProcess.url);
  const { app, id, fixture } = await showLiveGame(group, device);
  const goals = Array.from({ length: 10 }, () => createGoal(fixture));
  app.subscribeToGroup(group.id);
  for (const goal of goals.slice(0, 5)) app.enqueue(id, goal);
  await app.waitUntilDrained();

  const sendRemainingGoals = () => goals.slice(5).forEach((goal) => app.enqueue(id, goal));
  return { app, id, sendRemainingGoals, eventIds: goals.map(({ eventId }) => eventId) };
}

const terminateConnections = (server) =>
  sql`select pg_terminate_backend(pid) ${secondProcessConnections}`.execute(server.db);

test('a change on one process reaches a socket on the other', async ({ server, group }) => {
  const { id } = await group.createMatchday();
  const secondProcess = await startSecondProcess(server);
  const { messages } = await openSocket(
    secondProcess.url,
    group.id,
    group.members[0].session.token,
  );

  await group.admin.put(`/matchdays/${id}/rsvp`, { status: 'in' });

  await expect
    .poll(() => messages)
    .toContainEqual({ type: 'rsvp.changed', groupId: group.id, matchdayId: id });
});

test('killing a process mid-write loses and repeats no action', async ({
  server,
  group,
  device,
  proxy,
}) => {
  const secondProcess = await startSecondProcess(server);
  const { app, id, sendRemainingGoals, eventIds } = await recordFirstGoals(
    { group, device, proxy },
    secondProcess,
  );

  await interruptWrite(server, sendRemainingGoals, secondProcess.kill);
  proxy.setTarget(server.url);
  await app.waitUntilDrained();

  expect(getEventIds(await group.admin.get(`/matchdays/${id}`))).toEqual(eventIds);
  expect(getEventIds(app.getMatchday(id))).toEqual(eventIds);
});

test("terminating a process's database connections mid-write loses and repeats no action", async ({
  server,
  group,
  device,
  proxy,
}) => {
  const secondProcess = await startSecondProcess(server);
  const { app, id, sendRemainingGoals, eventIds } = await recordFirstGoals(
    { group, device, proxy },
    secondProcess,
  );

  await server.drainJobs();
  await interruptWrite(server, sendRemainingGoals, () => terminateConnections(server));
  await app.waitUntilDrained();

  expect(getEventIds(await group.admin.get(`/matchdays/${id}`))).toEqual(eventIds);
  expect(getEventIds(app.getMatchday(id))).toEqual(eventIds);
});

test('a process that lost its LISTEN connection resyncs its sockets', async ({ server, group }) => {
  const secondProcess = await startSecondProcess(server);
  const { getTypes } = await openSocket(secondProcess.url, group.id, group.admin.session.token);

  await terminateConnections(server);

  await expect.poll(getTypes).toEqual(['resync', 'resync']);
});

test('a client of a killed process catches up with the changes that it missed', async ({
  server,
  group,
  device,
  proxy,
}) => {
  const secondProcess = await startSecondProcess(server);
  const { app, id } = await recordFirstGoals({ group, device, proxy }, secondProcess);
  await secondProcess.kill();
  await group.admin.post(`/matchdays/${id}/finish`);

  proxy.setTarget(server.url);

  await expect.poll(() => app.getMatchday(id).state).toBe('finished');
});
