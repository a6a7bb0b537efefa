import { randomUUID } from 'node:crypto';
import {
  createGroupWithHistory,
  createTestGroup,
  findTablesContaining,
  openSocket,
  playFixture,
  startTestServer,
} from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

test('deleting a group that has played, voted and paid leaves no row of it', async () => {
  const { id, admin, regular, matchdayId, tournament } = await createGroupWithHistory(
    server,
    'Rui',
  );
  const { fixtures } = await tournament.startMatchday(['Lions', 'Tigers']);
  await playFixture(admin, fixtures[0].id, [{ player: regular }]);
  await admin.request('PATCH', `/groups/${id}`, {}, { 'Idempotency-Key': randomUUID() });
  expect(await findTablesContaining(server, id)).toEqual(
    expect.arrayContaining(['dues_payments', 'idempotency_keys', 'photos', 'votes']),
  );

  await admin.delete(`/groups/${id}`);

  for (const deletedId of [id, matchdayId, tournament.id, regular.membershipId]) {
    expect(await findTablesContaining(server, deletedId)).toEqual([]);
  }
});

test("deleting a group closes its members' sockets", async () => {
  const { id, admin, members } = await createTestGroup(server, { memberCount: 1 });
  const { closeCode } = await openSocket(server.url, id, members[0].session.token);

  await admin.delete(`/groups/${id}`);

  expect(await closeCode).toBe(4404);
});

test('answers that race with the deletion cause no server error', async () => {
  const group = await createTestGroup(server, { memberCount: 6 });
  const { id } = await group.createMatchday({ spotLimit: 2 }, group.members);

  const [deletion, ...answers] = await Promise.all([
    group.admin.request('DELETE', `/groups/${group.id}`),
    ...group.members.map((member) =>
      member.request('PUT', `/matchdays/${id}/rsvp`, { status: 'out' }),
    ),
  ]);

  expect(deletion.status).toBe(200);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
});
