import { createDuesGroup, startTestServer } from '@fullside/test';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const getLatestNotice = async (client) => (await client.get('/notices')).items[0];

describe('confirming a payment', () => {
  test('adds an income entry', async () => {
    const { createConfirmedPayment, getBalance, getEntries } = await createDuesGroup(server);
    const { id } = await createConfirmedPayment();

    expect(await getEntries()).toMatchObject([
      { kind: 'income', category: 'Dues', date: '2027-01-11', paymentId: id, payerName: 'Bruno' },
    ]);
    expect(await getBalance()).toBe('20.00');
  });

  test('notifies the payer', async () => {
    const { createConfirmedPayment, regular } = await createDuesGroup(server);
    await createConfirmedPayment();
    expect((await getLatestNotice(regular)).title).toBe('Your payment of €20.00 is confirmed');
  });

  test('by two admins concurrently adds one entry', async () => {
    const { admin, nonRegular, path, submitPayment, getEntries } = await createDuesGroup(server);
    await admin.patch(`${path}/members/${nonRegular.membershipId}`, { role: 'admin' });
    const { id } = await submitPayment();

    const admins = [admin, nonRegular, admin, nonRegular];
    await Promise.all(admins.map((client) => client.post(`/payments/${id}/confirm`)));

    expect(await getEntries()).toHaveLength(1);
  });

  test('concurrently with a rejection applies exactly one of the two', async () => {
    const { admin, submitPayment, getBalance } = await createDuesGroup(server);
    const { id } = await submitPayment();

    const [confirmation, rejection] = await Promise.all([
      admin.request('POST', `/payments/${id}/confirm`),
      admin.request('POST', `/payments/${id}/reject`),
    ]);

    expect([confirmation.status, rejection.status].sort()).toEqual([200, 409]);
    expect(await getBalance()).toBe(confirmation.status === 200 ? '20.00' : '0.00');
  });
});

describe('rejecting a payment', () => {
  async function createGroupWithRejection() {
    const group = await createDuesGroup(server);
    const { id } = await group.submitPayment();
    await group.admin.post(`/payments/${id}/reject`, { reason: 'Nothing arrived' });
    return group;
  }

  test('shows the payer the reason', async () => {
    const { regular, path } = await createGroupWithRejection();
    expect((await regular.get(`${path}/finances`)).ownDues).toMatchObject([
      { status: 'unpaid', payment: { state: 'rejected', rejectionReason: 'Nothing arrived' } },
    ]);
  });

  test('notifies the payer', async () => {
    const { regular } = await createGroupWithRejection();
    expect((await getLatestNotice(regular)).title).toBe('Your payment of €20.00 was rejected');
  });

  test('lets the member pay again', async () => {
    const { regular, submitPayment, getDues } = await createGroupWithRejection();
    const { id } = await submitPayment();
    expect(await getDues(regular)).toMatchObject({ status: 'pending', payment: { id } });
  });
});

describe('a short payment', () => {
  test('is 15 of 20', async () => {
    const { createConfirmedPayment, getDues, regular } = await createDuesGroup(server);
    await createConfirmedPayment({ amount: '15' });

    expect(await getDues(regular)).toMatchObject({
      status: 'partial',
      amountPaid: '15.00',
      amountDue: '20.00',
      amountRemaining: '5.00',
    });
  });

  test('gets its remainder as a second entry, once among concurrent requests', async () => {
    const group = await createDuesGroup(server);
    const { id } = await group.createConfirmedPayment({ amount: '15' });
    await Promise.all([1, 2].map(() => group.admin.request('POST', `/payments/${id}/remainder`)));

    expect(await group.getEntries()).toMatchObject([
      { amount: '5.00', paymentId: id, isRemainder: true },
      { amount: '15.00', paymentId: id, isRemainder: false },
    ]);
    expect(await group.getDues(group.regular)).toMatchObject({ status: 'paid' });
  });

  test('gets no remainder while it is pending', async () => {
    const { admin, submitPayment } = await createDuesGroup(server);
    const { id } = await submitPayment({ amount: '15' });
    await expect(admin.post(`/payments/${id}/remainder`)).rejects.toThrow('payment_not_confirmed');
  });
});

describe('voiding', () => {
  async function createGroupWithRemainder() {
    const group = await createDuesGroup(server);
    const { id } = await group.createConfirmedPayment({ amount: '15' });
    await group.admin.post(`/payments/${id}/remainder`);
    const [remainder, firstEntry] = await group.getEntries();
    const voidEntry = (entry) =>
      group.admin.post(`${group.path}/ledger/${entry.id}/void`, { reason: 'Wrong player' });
    return { ...group, remainder, firstEntry, voidEntry };
  }

  test("a payment's first entry reverses the payment and its remainder", async () => {
    const group = await createGroupWithRemainder();
    await group.voidEntry(group.firstEntry);

    expect(await group.getBalance()).toBe('0.00');
    expect(await group.getDues(group.regular)).toMatchObject({
      status: 'unpaid',
      payment: { state: 'rejected', rejectionReason: 'Wrong player' },
    });
  });

  test('a remainder makes the payment short again', async () => {
    const { voidEntry, remainder, getDues, regular } = await createGroupWithRemainder();
    await voidEntry(remainder);
    expect(await getDues(regular)).toMatchObject({ status: 'partial', amountPaid: '15.00' });
  });

  test('notifies the payer of the reason', async () => {
    const { voidEntry, firstEntry, regular } = await createGroupWithRemainder();
    await voidEntry(firstEntry);
    expect((await getLatestNotice(regular)).body).toContain('Reason: Wrong player');
  });

  test("an entry again doesn't affect a later payment", async () => {
    const group = await createGroupWithRemainder();
    await group.voidEntry(group.firstEntry);
    await group.createConfirmedPayment();
    await group.voidEntry(group.firstEntry);

    expect(await group.getDues(group.regular)).toMatchObject({ status: 'paid' });
  });
});
