import { randomUUID } from 'node:crypto';
import { startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const createEmail = () => `${randomUUID()}@example.com`;
const requestCode = (email, ip = '10.1.0.1') =>
  server.request('POST', '/auth/request-code', { email }, { 'X-Forwarded-For': ip });
const verifyCode = (email, code) => server.request('POST', '/auth/verify', { email, code });

async function issueCode() {
  const email = createEmail();
  await requestCode(email);
  const code = server.inbox.latestCode(email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

test('the mailed code returns a session for a user without a name', async () => {
  const { email, code } = await issueCode();

  const { body } = await verifyCode(email, code);

  expect(body).toMatchObject({
    token: expect.any(String),
    refreshToken: expect.any(String),
    user: { email, displayName: '' },
  });
});

test('case and spaces in the address and the code are ignored', async () => {
  const { email, code } = await issueCode();

  const { body } = await verifyCode(
    ` ${email.toUpperCase()} `,
    ` ${code.slice(0, 3)} ${code.slice(3)}`,
  );

  expect(body.user.email).toBe(email);
});

test('a code is single use', async () => {
  const { email, code } = await issueCode();

  const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await issueCode();
  server.clock.advance({ minutes: 10 });

  expect(await verifyCode(email, code)).toMatchObject({
    status: 401,
    body: { code: 'wrong_code' },
  });
});

test.each([
  { failureCount: 4, expectedStatus: 200 },
  { failureCount: 5, expectedStatus: 401 },
])(
  'the right code after $failureCount wrong ones returns $expectedStatus',
  async ({ failureCount, expectedStatus }) => {
    const { email, code, wrongCode } = await issueCode();
    await Promise.all(Array.from({ length: failureCount }, () => verifyCode(email, wrongCode)));

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  },
);

test('a code is valid only for its own address', async () => {
  const { code } = await issueCode();

  expect((await verifyCode(createEmail(), code)).status).toBe(401);
});

test('an address gets one code a minute', async () => {
  const { email } = await issueCode();

  expect(await requestCode(email)).toMatchObject({ status: 429, body: { params: { minutes: 1 } } });
});

test('an address gets five codes an hour', async () => {
  const email = createEmail();
  const statuses = [];
  for (let attempt = 0; attempt < 6; attempt++) {
    statuses.push((await requestCode(email)).status);
    server.clock.advance({ minutes: 2 });
  }

  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test('100 users behind one IP address all get a code', async () => {
  const responses = await Promise.all(
    Array.from({ length: 100 }, () => requestCode(createEmail(), '10.2.0.1')),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(100);
});

test('known and unknown addresses get the same response', async () => {
  const user = await server.signUp('Rita');
  server.clock.advance({ minutes: 1 });

  const known = await requestCode(user.email);
  const unknown = await requestCode(createEmail());

  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('an SMTP failure returns 503 and does not count toward the rate limit', async () => {
  const email = createEmail();
  await server.inbox.close();
  const failed = await requestCode(email);
  await server.inbox.reopen();

  expect(failed).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
  expect((await requestCode(email)).status).toBe(200);
});

test('the sweep deletes expired codes', async () => {
  await issueCode();
  server.clock.advance({ minutes: 10 });
  await server.runSweep();

  expect(await server.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
});
