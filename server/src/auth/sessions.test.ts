import { startTestServer } from '@fullside/test';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const createSession = async () => (await server.signUp('Rita')).session;
const refreshTokens = ({ refreshToken }) =>
  server.request('POST', '/auth/refresh', { refreshToken });
const getCurrentUser = ({ token }) =>
  server.request('GET', '/me', undefined, { Authorization: `Bearer ${token}` });
const selectTokens = ({ user }) =>
  server.db.selectFrom('tokens').selectAll().where('userId', '=', user.id).execute();

test('an access token expires after an hour', async () => {
  const session = await createSession();
  server.clock.advance({ hours: 1 });

  expect((await getCurrentUser(session)).status).toBe(401);
});

test('a refresh token works again days after its response was lost', async () => {
  const session = await createSession();
  await refreshTokens(session);
  server.clock.advance({ days: 9 });

  const retry = await refreshTokens(session);

  expect((await getCurrentUser(retry.body)).status).toBe(200);
});

test('a refresh token is revoked once its successor is used', async () => {
  const session = await createSession();
  const successor = await refreshTokens(session);
  await getCurrentUser(successor.body);

  expect((await refreshTokens(session)).status).toBe(401);
});

test('signing out revokes both tokens', async () => {
  const user = await server.signUp('Rita');
  await user.post('/auth/sign-out');

  expect((await getCurrentUser(user.session)).status).toBe(401);
  expect((await refreshTokens(user.session)).status).toBe(401);
});

test('tokens are stored only as hashes', async () => {
  const session = await createSession();

  const [row] = await selectTokens(session);

  expect(Object.values(row)).not.toContain(session.token);
  expect(Object.values(row)).not.toContain(session.refreshToken);
});

test('a database error on refresh returns 500 without details', async () => {
  const session = await createSession();
  await sql`alter table tokens rename to tokens_unavailable`.execute(server.db);
  onTestFinished(() => sql`alter table tokens_unavailable rename to tokens`.execute(server.db));

  const { status, body } = await refreshTokens(session);

  expect(status).toBe(500);
  expect(body).toEqual({ code: 'server_error', message: expect.not.stringContaining('tokens') });
});

test('the sweep deletes tokens that were unused for a year', async () => {
  const session = await createSession();
  server.clock.advance({ years: 1, days: 1 });
  await server.runSweep();

  expect(await selectTokens(session)).toEqual([]);
});
