import { createTestGroup, initialTime, startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

test('the log lists answers and promotions, newest first, with the admin who acted', async () => {
  const { admin, members, createMatchday } = await createTestGroup(server, { memberCount: 3 });
  const { id } = await createMatchday({ spotLimit: 2 }, members);
  await admin.put(`/matchdays/${id}/rsvp`, {
    status: 'out',
    membershipId: members[0].membershipId,
  });

  const { items } = await members[1].get(`/matchdays/${id}/log`);

  expect(items).toMatchObject([
    { displayName: 'Diogo', kind: 'promoted', actorName: null, createdAt: initialTime },
    { displayName: 'Bruno', kind: 'out', actorName: 'Ana' },
    { displayName: 'Diogo', kind: 'waitlisted', actorName: null },
    { displayName: 'Carla', kind: 'in' },
    { displayName: 'Bruno', kind: 'in' },
  ]);
});

test('a long log is paged without gaps or repeats', async () => {
  const { admin, createMatchday } = await createTestGroup(server);
  const { id } = await createMatchday();
  for (let index = 0; index < 52; index++)
    await admin.put(`/matchdays/${id}/rsvp`, { status: index % 2 ? 'out' : 'in' });

  const firstPage = await admin.get(`/matchdays/${id}/log`);
  const lastPage = await admin.get(`/matchdays/${id}/log?cursor=${firstPage.nextCursor}`);

  expect(lastPage).toMatchObject({ items: [{ kind: 'out' }, { kind: 'in' }], nextCursor: null });
  expect(new Set([...firstPage.items, ...lastPage.items].map((entry) => entry.id)).size).toBe(52);
});
