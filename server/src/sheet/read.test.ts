import { createTestGroup, startTestServer } from '@fullside/test';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

test('a matchday that fails to settle does not block promotions on the others', async () => {
  const group = await createTestGroup(server, { settings: { priorityWindowHours: 24 } });
  const matchdays = await Promise.all([1, 2, 3].map(() => group.createMatchday({}, group.players)));
  const [failingId, ...otherIds] = matchdays.map(({ id }) => id).sort();
  await sql`alter table spot_log add check (matchday_id <> ${sql.lit(failingId)}) not valid`.execute(
    server.db,
  );
  vi.spyOn(server.app.context.log, 'error').mockReturnValue();
  server.clock.advance({ hours: 8 });

  await server.runSweep();

  const { items } = await group.admin.get('/notices');
  expect(items.map(({ matchdayId }) => matchdayId).sort()).toEqual(otherIds);
});
