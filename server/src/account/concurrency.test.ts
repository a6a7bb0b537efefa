import { randomUUID } from 'node:crypto';
import { createTestGroup, startTestServer } from '@fullside/test';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

async function waitForBlockedQuery() {
  const blockedQueries = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await blockedQueries.execute(server.db)).rows).not.toEqual([]);
}

test('an account deletion that is aborted by a deadlock is retried', async () => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const [member] = group.members;
  let deletion;

  // Locks the user and then the group, as the user's own request with an Idempotency-Key does.
  await server.db.transaction().execute(async (db) => {
    await sql`select from users where id = ${member.session.user.id} for key share`.execute(db);
    deletion = member.request('DELETE', '/me');
    await waitForBlockedQuery();
    // PostgreSQL can abort either side of the deadlock.
    await Promise.allSettled([
      sql`select from groups where id = ${group.id} for no key update`.execute(db),
    ]);
  });

  expect((await deletion).status).toBe(200);
});

test('a write whose account is deleted concurrently returns 404', async () => {
  const user = await server.signUp('Rita');
  let update;

  await server.db.transaction().execute(async (db) => {
    await db.deleteFrom('users').where('id', '=', user.session.user.id).execute();
    update = user.request('PATCH', '/me', {}, { 'Idempotency-Key': randomUUID() });
    await waitForBlockedQuery();
  });

  expect((await update).status).toBe(404);
});
