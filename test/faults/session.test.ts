import { createAnswer, createDeferred, setOnline, test } from './fixtures';
import { Refusal } from '@fullside/core';
import { describe, expect } from 'vitest';
import { api, getSession } from '../../mobile/src/api';
import { getMembershipIds } from '../support';

const refreshPath = /auth\/refresh/;
const rsvpPath = /rsvp/;
const portalPage = '<html><body>Sign in to the stadium Wi-Fi</body></html>';

const createRefusalFault = (code) => {
  const refusal = new Refusal(code);
  return { type: 'respond', status: refusal.status, body: refusal };
};
const expireTokens = (server) => server.clock.advance({ hours: 2 });
const fetchConfirmedIds = async ({ admin }, matchdayId) =>
  getMembershipIds((await admin.get(`/matchdays/${matchdayId}`)).confirmed);

test('five requests that meet an expired token cause one refresh', async ({
  server,
  group,
  device,
  proxy,
}) => {
  await device.signIn(group.admin);
  expireTokens(server);

  const users = await Promise.all(Array.from({ length: 5 }, () => api.get('/me')));

  expect(users.map(({ displayName }) => displayName)).toEqual(Array(5).fill('Ana'));
  expect(proxy.findRequests(refreshPath)).toHaveLength(1);
});

describe('the session and the action survive', () => {
  test.for([
    ['a lost refresh response', refreshPath, { type: 'dropResponse' }],
    ['a 500 on refresh', refreshPath, createRefusalFault('server_error')],
    [
      'a timeout on refresh',
      refreshPath,
      { type: 'delayResponse', release: new Promise(() => {}) },
    ],
    [
      'a captive portal page with status 200 on refresh',
      refreshPath,
      { type: 'respond', status: 200, body: portalPage },
    ],
    [
      'a captive portal page with status 401 on refresh',
      refreshPath,
      { type: 'respond', status: 401, body: portalPage },
    ],
    ['a 500 on the action', rsvpPath, createRefusalFault('server_error')],
    ['a 429 on the action', rsvpPath, createRefusalFault('too_many_tries')],
    [
      'a timeout on the action',
      rsvpPath,
      { type: 'delayResponse', release: new Promise(() => {}) },
    ],
    [
      'a captive portal page with status 200 on the action',
      rsvpPath,
      { type: 'respond', status: 200, body: portalPage },
    ],
  ])('%s', async ([, path, fault], { server, group, device, proxy }) => {
    const { id } = await group.createMatchday();
    const app = await device.signIn(group.admin);
    expireTokens(server);
    proxy.setFaultOnce(path, fault);

    app.enqueue(id, createAnswer(group.admin, 'in'));
    await app.waitUntilDrained();

    expect(getSession().user.email).toBe(group.admin.email);
    expect(await fetchConfirmedIds(group, id)).toEqual([group.admin.membershipId]);
  });
});

test('a 403 lists the action as not sent and keeps the session', async ({ group, device }) => {
  const [member, otherMember] = group.members;
  const { id } = await group.createMatchday();
  const app = await device.signIn(member);

  app.enqueue(id, createAnswer(otherMember, 'in'));

  await expect.poll(app.getRefusalCodes).toEqual(['admin_only']);
  expect(getSession().user.email).toBe(member.email);
});

test('a 403 on refresh keeps the session', async ({ server, group, device, proxy }) => {
  await device.signIn(group.admin);
  expireTokens(server);
  proxy.setFaultOnce(refreshPath, createRefusalFault('admin_only'));

  await expect(api.get('/me')).rejects.toMatchObject({ status: 403 });

  await expect(api.get('/me')).resolves.toMatchObject({ email: group.admin.email });
});

test('a 401 on refresh signs out, and the queue is sent after the same user signs in', async ({
  group,
  device,
}) => {
  const { id } = await group.createMatchday();
  const app = await device.signIn(group.admin);
  await api.post('/auth/sign-out');
  app.enqueue(id, createAnswer(group.admin, 'in'));
  await expect.poll(getSession).toBeNull();
  app.kill();

  await device.signIn(group.admin);

  await expect.poll(() => fetchConfirmedIds(group, id)).toEqual([group.admin.membershipId]);
});

test('a second account sees and sends nothing of the first', async ({ group, device, proxy }) => {
  const [member] = group.members;
  const { id } = await group.createMatchday();
  const firstApp = await device.signIn(member);
  await firstApp.observeMatchday(id);
  firstApp.enqueue(id, createAnswer(member, 'out'));
  await firstApp.waitUntilDrained();
  setOnline(false);
  firstApp.enqueue(id, createAnswer(member, 'in'));
  firstApp.kill();
  setOnline(true);

  const secondApp = await device.signIn(group.admin);

  expect(secondApp.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(secondApp.queue.getEntries()).toEqual([]);
  expect(proxy.requests.map(({ token }) => token)).not.toContain(getSession().token);
});

test("an action in flight is not retried with the next account's token", async ({
  server,
  group,
  device,
  proxy,
}) => {
  const [member] = group.members;
  const { id } = await group.createMatchday();
  const memberApp = await device.signIn(member);
  const release = createDeferred();
  expireTokens(server);
  proxy.setFaultOnce(rsvpPath, { type: 'delayResponse', release: release.promise });
  memberApp.enqueue(id, createAnswer(member, 'in'));
  await expect.poll(() => proxy.findRequests(rsvpPath)).toHaveLength(1);

  await device.signIn(group.admin);
  release.resolve();
  await expect.poll(() => memberApp.queue.getEntries()[0]?.attemptCount).toBeGreaterThan(2);

  expect(proxy.findRequests(rsvpPath)).toHaveLength(1);
});
