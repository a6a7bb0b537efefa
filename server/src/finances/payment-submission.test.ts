import {
  createDuesGroup,
  createPhotoForm,
  createReceiptImage,
  openSocket,
  startTestServer,
} from '@fullside/test';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const payment = { month: '2027-01', amount: '20', method: 'Cash' };

describe("a member's payment", () => {
  test('is pending and not in the balance', async () => {
    const { submitPayment, getBalance, getDues, regular } = await createDuesGroup(server);
    await submitPayment();

    expect(await getDues(regular)).toMatchObject({ status: 'pending', amountPaid: '0.00' });
    expect(await getBalance()).toBe('0.00');
  });

  test('notifies the admins', async () => {
    const { submitPayment, admin, id } = await createDuesGroup(server);
    await submitPayment();

    const [notice] = (await admin.get('/notices')).items;
    expect(notice).toMatchObject({ title: 'Bruno paid €20.00', path: `/group/${id}/finances` });
  });

  test('publishes payment.changed', async () => {
    const { submitPayment, admin, id } = await createDuesGroup(server);
    const { getTypes } = await openSocket(server.url, id, admin.session.token);
    await submitPayment();
    await expect.poll(getTypes).toContain('payment.changed');
  });

  test('is accepted once among concurrent requests for one month', async () => {
    const { regular, path } = await createDuesGroup(server);
    const responses = await Promise.all(
      [1, 2, 3].map(() => regular.request('POST', `${path}/payments`, payment)),
    );
    const results = responses.map(({ body }) => body.code ?? body.state).sort();
    expect(results).toEqual(['payment_exists', 'payment_exists', 'pending']);
  });

  test('is refused for a member without dues', async () => {
    const { nonRegular, path } = await createDuesGroup(server);
    await expect(nonRegular.post(`${path}/payments`, payment)).rejects.toThrow('nothing_due');
  });

  test('is accepted from a regular while the group has no price', async () => {
    const { admin, path, submitPayment } = await createDuesGroup(server);
    await admin.patch(path, { monthlyDues: '0' });
    expect(await submitPayment()).toMatchObject({ state: 'pending', amount: '20.00' });
  });

  test.each(['2026-12', '2027-02'])(
    "is refused for %s, outside the group's months",
    async (month) => {
      const { submitPayment } = await createDuesGroup(server);
      await expect(submitPayment({ month })).rejects.toThrow('dues_month_invalid');
    },
  );

  test('shows other members its status and no details', async () => {
    const { submitPayment, nonRegular, path } = await createDuesGroup(server);
    await submitPayment();

    const { rows } = await nonRegular.get(`${path}/dues`);
    const { dues } = rows.find(({ displayName }) => displayName === 'Bruno');
    expect(dues).toMatchObject([{ status: 'pending', payment: null }]);
    expect((await nonRegular.get(`${path}/finances`)).pendingDues).toEqual([]);
  });
});

describe('a cash payment', () => {
  test('is confirmed immediately, also for a non-regular without an account', async () => {
    const { admin, path, getEntries } = await createDuesGroup(server);
    const [player] = await admin.post(`${path}/members`, { names: ['Zeca'] });
    const body = { ...payment, membershipId: player.id };

    expect(await admin.post(`${path}/cash-payments`, body)).toMatchObject({ state: 'confirmed' });
    expect(await getEntries()).toMatchObject([{ payerName: 'Zeca', amount: '20.00' }]);
  });

  test('is refused while a payment for the month is pending', async () => {
    const { admin, path, regular, submitPayment } = await createDuesGroup(server);
    await submitPayment();
    const body = { ...payment, membershipId: regular.membershipId };
    await expect(admin.post(`${path}/cash-payments`, body)).rejects.toThrow('payment_exists');
  });

  test('is refused for a member of another group', async () => {
    const { admin, path } = await createDuesGroup(server);
    const { regular } = await createDuesGroup(server);
    const body = { ...payment, membershipId: regular.membershipId };
    await expect(admin.post(`${path}/cash-payments`, body)).rejects.toThrow('unknown_player');
  });
});

describe('a receipt', () => {
  const uploadReceipt = async (client, paymentId) =>
    client.put(`/payments/${paymentId}/receipt`, createPhotoForm(await createReceiptImage()));

  async function createGroupWithReceipt() {
    const group = await createDuesGroup(server);
    const { id, receiptUrl } = await uploadReceipt(group.regular, (await group.submitPayment()).id);
    return { ...group, paymentId: id, receiptUrl };
  }

  test.each([
    ['regular', 200],
    ['admin', 200],
    ['nonRegular', 404],
  ])("of the regular answers the %s's request with %i", async (viewer, expectedStatus) => {
    const group = await createGroupWithReceipt();
    expect((await group[viewer].request('GET', group.receiptUrl)).status).toBe(expectedStatus);
  });

  test("can't be uploaded by another member", async () => {
    const { nonRegular, paymentId } = await createGroupWithReceipt();
    await expect(uploadReceipt(nonRegular, paymentId)).rejects.toThrow('payer_only');
  });

  test('is deleted when it is replaced', async () => {
    const { regular, paymentId, receiptUrl } = await createGroupWithReceipt();
    await uploadReceipt(regular, paymentId);
    expect((await regular.request('GET', receiptUrl)).status).toBe(404);
  });

  test("can't be replaced after confirmation", async () => {
    const { admin, regular, paymentId } = await createGroupWithReceipt();
    await admin.post(`/payments/${paymentId}/confirm`);
    await expect(uploadReceipt(regular, paymentId)).rejects.toThrow('receipt_final');
  });

  test("is deleted with the payer's account, and the amount stays", async () => {
    const { admin, regular, paymentId, receiptUrl, getEntries } = await createGroupWithReceipt();
    await admin.post(`/payments/${paymentId}/confirm`);
    await regular.delete('/me');

    expect((await admin.request('GET', receiptUrl)).status).toBe(404);
    expect(await getEntries()).toMatchObject([{ payerName: 'Former player', amount: '20.00' }]);
  });
});
