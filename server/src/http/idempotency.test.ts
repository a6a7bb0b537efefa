import { randomUUID } from 'node:crypto';
import { startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const groupFields = { name: 'Sunday Five', currency: 'EUR', timeZone: 'Europe/Lisbon' };
const createGroup = (user, key) =>
  user.request('POST', '/groups', groupFields, { 'Idempotency-Key': key });

test('concurrent requests with one key write once and get the same response', async () => {
  const user = await server.signUp('Rita');
  const key = randomUUID();

  const [first, second] = await Promise.all([createGroup(user, key), createGroup(user, key)]);

  expect(second.body).toEqual(first.body);
  expect(await user.get('/groups')).toHaveLength(1);
});

test("a key does not replay another user's response", async () => {
  const key = randomUUID();

  const first = await createGroup(await server.signUp('Rita'), key);
  const second = await createGroup(await server.signUp('Samir'), key);

  expect(second.body.id).not.toBe(first.body.id);
});

test('a key reused on another route is rejected', async () => {
  const user = await server.signUp('Rita');
  const key = randomUUID();
  await createGroup(user, key);

  const response = await user.request(
    'PATCH',
    '/me',
    { displayName: 'R' },
    { 'Idempotency-Key': key },
  );

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('Idempotency-Key') },
  });
});

test('a key that is not a UUID is rejected', async () => {
  const response = await createGroup(await server.signUp('Rita'), 'first');

  expect(response).toMatchObject({
    status: 400,
    body: { message: 'Idempotency-Key: must be a UUID' },
  });
});

test('the sweep deletes keys after 90 days', async () => {
  await createGroup(await server.signUp('Rita'), randomUUID());
  server.clock.advance({ days: 91 });
  await server.runSweep();

  expect(await server.db.selectFrom('idempotencyKeys').selectAll().execute()).toEqual([]);
});
