import { randomUUID } from 'node:crypto';
import {
  createTestGroup,
  createTestTournament,
  startMatchday,
  startTestServer,
} from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const publicRoutes = [
  'POST /auth/refresh',
  'POST /auth/request-code',
  'POST /auth/verify',
  'GET /health',
];

const signedInRoutes = [
  'POST /auth/sign-out',
  'POST /devices',
  'GET /groups',
  'POST /groups',
  'POST /groups/join',
  'GET /invites/{code}',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'GET /me/claims',
  'DELETE /me/claims/{id}',
  'PUT /me/photo',
  'DELETE /me/photo',
  'GET /notices',
  'POST /notices/read',
  'GET /notices/{id}',
  'GET /photos/{id}',
];

const memberRoutes = [
  'GET /groups/{id}',
  'GET /groups/{id}/dues',
  'GET /groups/{id}/finances',
  'GET /groups/{id}/history',
  'GET /groups/{id}/ledger',
  'GET /groups/{id}/matchdays',
  'GET /groups/{id}/members',
  'DELETE /groups/{id}/members/{membershipId}',
  'GET /groups/{id}/members/{membershipId}/history',
  'POST /groups/{id}/payments',
  'GET /groups/{id}/plan',
  'GET /groups/{id}/rankings',
  'GET /groups/{id}/tournaments',
  'GET /matchdays/{id}',
  'GET /matchdays/{id}/awards',
  'GET /matchdays/{id}/calendar',
  'PUT /matchdays/{id}/cant-come',
  'PUT /matchdays/{id}/check-in',
  'GET /matchdays/{id}/log',
  'GET /matchdays/{id}/result',
  'PUT /matchdays/{id}/rsvp',
  'POST /matchdays/{id}/votes',
  'PUT /payments/{id}/receipt',
  'GET /tournaments/{id}',
];

const adminRoutes = [
  'PUT /fixtures/{id}/events/{eventId}',
  'DELETE /fixtures/{id}/events/{eventId}',
  'POST /fixtures/{id}/finish',
  'DELETE /fixtures/{id}/result',
  'POST /fixtures/{id}/start',
  'PATCH /groups/{id}',
  'DELETE /groups/{id}',
  'POST /groups/{id}/cash-payments',
  'GET /groups/{id}/claims',
  'POST /groups/{id}/claims/{claimId}/confirm',
  'POST /groups/{id}/claims/{claimId}/decline',
  'POST /groups/{id}/invite-code',
  'POST /groups/{id}/ledger',
  'POST /groups/{id}/ledger/{entryId}/void',
  'POST /groups/{id}/matchdays',
  'GET /groups/{id}/matchdays/defaults',
  'GET /groups/{id}/matchdays/overdue',
  'POST /groups/{id}/members',
  'PATCH /groups/{id}/members/{membershipId}',
  'POST /groups/{id}/members/{membershipId}/merge',
  'POST /groups/{id}/members/{membershipId}/restore',
  'GET /groups/{id}/removed-members',
  'POST /groups/{id}/subscription',
  'POST /groups/{id}/tournaments',
  'PATCH /matchdays/{id}',
  'POST /matchdays/{id}/cancel',
  'PUT /matchdays/{id}/cover',
  'DELETE /matchdays/{id}/cover',
  'POST /matchdays/{id}/finish',
  'POST /matchdays/{id}/fixtures',
  'PUT /matchdays/{id}/fixtures/{fixtureId}',
  'POST /matchdays/{id}/guests',
  'DELETE /matchdays/{id}/guests/{membershipId}',
  'POST /matchdays/{id}/lock',
  'POST /matchdays/{id}/open',
  'GET /matchdays/{id}/ratings',
  'POST /matchdays/{id}/reminders',
  'POST /matchdays/{id}/roster',
  'DELETE /matchdays/{id}/series',
  'POST /matchdays/{id}/start',
  'POST /matchdays/{id}/teams',
  'POST /payments/{id}/confirm',
  'POST /payments/{id}/reject',
  'POST /payments/{id}/remainder',
  'DELETE /tournaments/{id}',
  'POST /tournaments/{id}/end',
  'POST /tournaments/{id}/matchdays',
  'DELETE /tournaments/{id}/matchdays/{matchdayId}',
];

const groupRoutes = [...memberRoutes, ...adminRoutes];

const server = await startTestServer();
afterAll(() => server.close());

const group = await createTestGroup(server, { memberCount: 5, regularCount: 1 });
const [member] = group.members;
const { admin: otherGroupAdmin } = await createTestGroup(server);
const resourceIds = await createResources();
const removedMember = await group.addMember(await server.signUp('Removed'));
await group.admin.delete(`/groups/${group.id}/members/${removedMember.membershipId}`);

/** An existing id for each first path segment, so that a 404 can only come from the access check. */
async function createResources() {
  const matchday = await group.createMatchday({}, group.players);
  const { fixtures } = await startMatchday(group.admin, matchday.id);
  const tournament = await createTestTournament(group, 'league', 2);
  await group.admin.patch(`/groups/${group.id}`, { monthlyDues: '20' });
  const payment = await member.post(`/groups/${group.id}/payments`, {
    month: '2027-01',
    amount: '20',
    method: 'Cash',
  });
  return {
    groups: group.id,
    matchdays: matchday.id,
    fixtures: fixtures[0].id,
    tournaments: tournament.id,
    payments: payment.id,
  };
}

async function getStatus(client, route) {
  const [method, pattern] = route.split(' ');
  const resourceId = resourceIds[pattern.split('/')[1]] ?? randomUUID();
  const path = pattern.replace('{id}', resourceId).replace(/{\w+}/g, randomUUID());
  return (await client.request(method, path)).status;
}

test('the tables list every route', () => {
  const routes = Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(routes.sort()).toEqual([...publicRoutes, ...signedInRoutes, ...groupRoutes].sort());
});

test.each([...signedInRoutes, ...groupRoutes])('%s returns 401 without a token', async (route) => {
  expect(await getStatus(server, route)).toBe(401);
});

test.each(groupRoutes)("%s returns 404 to another group's admin", async (route) => {
  expect(await getStatus(otherGroupAdmin, route)).toBe(404);
});

test.each(groupRoutes)('%s returns 404 to a removed member', async (route) => {
  expect(await getStatus(removedMember, route)).toBe(404);
});

test.each(adminRoutes)('%s returns 403 to a member', async (route) => {
  expect(await getStatus(member, route)).toBe(403);
});
