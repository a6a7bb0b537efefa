import { createDuesGroup, createTestGroup, openSocket, startTestServer } from '@fullside/test';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const entry = { kind: 'income', category: 'Raffle', note: '', date: '2027-01-11' };

test('the balance is income minus expenses, without rounding errors', async () => {
  const { addEntry, path, regular } = await createDuesGroup(server);
  await addEntry({ kind: 'income', amount: '0.10' });
  await addEntry({ kind: 'income', amount: '0.20' });
  await addEntry({ kind: 'expense', amount: '80.60' });

  const finances = await regular.get(`${path}/finances`);
  expect(finances).toMatchObject({ income: '0.30', expenses: '80.60', balance: '-80.30' });
  expect(await regular.get(path)).toMatchObject({ balance: '-80.30' });
});

test.each([
  ['KWD', '1.250', { amount: '1.250' }],
  ['JPY', '20.5', { code: 'amount_not_integer' }],
  ['EUR', '0', { code: 'amount_zero' }],
  ['EUR', '-5', { code: 'amount_negative' }],
  ['EUR', 20.1, { code: 'invalid_input' }],
])('an entry of %s %j is answered with %j', async (currency, amount, expected) => {
  const { id, admin } = await createTestGroup(server, { currency });
  const { body } = await admin.request('POST', `/groups/${id}/ledger`, { ...entry, amount });
  expect(body).toMatchObject(expected);
});

test('categories that differ in case, accents or spacing are totalled together', async () => {
  const { addEntry, path, regular } = await createDuesGroup(server);
  for (const category of ['Pitch hire', ' pitch   HIRE ', 'pitchhire', 'Árbitro', 'arbitro']) {
    await addEntry({ category, amount: '10' });
  }

  expect((await regular.get(`${path}/finances`)).categories).toEqual([
    { kind: 'expense', category: 'Pitch hire', total: '30.00' },
    { kind: 'expense', category: 'Árbitro', total: '20.00' },
  ]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a date is unchanged by a process time zone of %s',
  async (timeZone) => {
    const { addEntry, getEntries } = await createDuesGroup(server);
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    await addEntry({ date: '2027-07-01' });

    expect(await getEntries()).toMatchObject([{ date: '2027-07-01' }]);
  },
);

test.each(['2027-02-30', '0000-01-01', '11/01/2027'])('the date %s is refused', async (date) => {
  const { addEntry } = await createDuesGroup(server);
  await expect(addEntry({ date })).rejects.toThrow(/400.*date: must be/);
});

test('pages return every entry once, by date and then newest first', async () => {
  const { addEntry, path, regular } = await createDuesGroup(server);
  const expectedIds = [];
  for (let index = 0; index < 32; index++) expectedIds.unshift((await addEntry()).id);
  expectedIds.push((await addEntry({ date: '2026-12-31' })).id);

  const firstPage = await regular.get(`${path}/ledger`);
  const secondPage = await regular.get(`${path}/ledger?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(secondPage.nextCursor).toBeNull();
});

test('a voided entry stays in the ledger with its reason and leaves the totals', async () => {
  const { addEntry, admin, getEntries, path } = await createDuesGroup(server);
  const { id } = await addEntry();
  await admin.post(`${path}/ledger/${id}/void`, { reason: 'Entered twice' });

  expect(await getEntries()).toMatchObject([{ id, amount: '60.00', voidReason: 'Entered twice' }]);
  expect(await admin.get(`${path}/finances`)).toMatchObject({ balance: '0.00', categories: [] });
});

test('voiding requires a reason', async () => {
  const { addEntry, admin, path } = await createDuesGroup(server);
  const { id } = await addEntry();

  const { body } = await admin.request('POST', `${path}/ledger/${id}/void`, { reason: ' ' });
  expect(body.message).toBe("reason: can't be empty");
});

test("an admin can't void another group's entry through their own group", async () => {
  const { id } = await (await createDuesGroup(server)).addEntry();
  const { admin, path } = await createDuesGroup(server);

  const { status } = await admin.request('POST', `${path}/ledger/${id}/void`, { reason: 'Wrong' });
  expect(status).toBe(404);
});

test("the currency can't change once an entry is recorded", async () => {
  const { addEntry, admin, path } = await createDuesGroup(server);
  await addEntry();
  await expect(admin.patch(path, { currency: 'JPY' })).rejects.toThrow('currency_in_use');
});

test("the currency can't change once a payment is submitted", async () => {
  const { submitPayment, admin, path } = await createDuesGroup(server);
  await submitPayment();
  await expect(admin.patch(path, { currency: 'JPY' })).rejects.toThrow('currency_in_use');
});

test('a new entry publishes payment.changed', async () => {
  const { addEntry, id, regular } = await createDuesGroup(server);
  const { getTypes } = await openSocket(server.url, id, regular.session.token);
  await addEntry();
  await expect.poll(getTypes).toContain('payment.changed');
});
