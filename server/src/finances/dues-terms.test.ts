import { createDuesGroup, initialTime, startTestServer } from '@fullside/test';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

const setPrice = ({ admin, path }, monthlyDues) => admin.patch(path, { monthlyDues });

const setRegular = ({ admin, path }, { membershipId }, isRegular) =>
  admin.patch(`${path}/members/${membershipId}`, { isRegular });

async function getAmountsDue({ admin, path }, { membershipId }) {
  const { rows } = await admin.get(`${path}/dues`);
  return rows.find((row) => row.membershipId === membershipId)?.dues.map((dues) => dues.amountDue);
}

describe('the current month', () => {
  test('follows the price', async () => {
    const group = await createDuesGroup(server);
    await setPrice(group, '25');
    expect(await getAmountsDue(group, group.regular)).toEqual(['25.00']);
  });

  test('follows the regular flag', async () => {
    const group = await createDuesGroup(server);
    await setRegular(group, group.regular, false);
    await setRegular(group, group.nonRegular, true);

    expect(await getAmountsDue(group, group.regular)).toBeUndefined();
    expect(await getAmountsDue(group, group.nonRegular)).toEqual(['20.00']);
  });

  test('is frozen by a payment, also after the month ends', async () => {
    const group = await createDuesGroup(server);
    await group.submitPayment();
    await setPrice(group, '25');
    server.clock.set('2027-02-10T12:00Z');
    await setPrice(group, '30');

    expect(await getAmountsDue(group, group.regular)).toEqual(['20.00', '30.00']);
  });

  test('follows the price again after the payment is rejected', async () => {
    const group = await createDuesGroup(server);
    const { id } = await group.submitPayment();
    await setPrice(group, '25');
    await group.admin.post(`/payments/${id}/reject`);

    expect(await getAmountsDue(group, group.regular)).toEqual(['25.00']);
  });
});

describe('past months without any request', () => {
  async function createGroupInMarch() {
    const group = await createDuesGroup(server);
    server.clock.set('2027-03-10T12:00Z');
    return group;
  }

  test('keep their price', async () => {
    const group = await createGroupInMarch();
    await setPrice(group, '25');
    expect(await getAmountsDue(group, group.regular)).toEqual(['20.00', '20.00', '25.00']);
  });

  test('are not owed by a new regular', async () => {
    const group = await createGroupInMarch();
    await setRegular(group, group.nonRegular, true);
    expect(await getAmountsDue(group, group.nonRegular)).toEqual(['0.00', '0.00', '20.00']);
  });

  test('are still owed by a former regular', async () => {
    const group = await createGroupInMarch();
    await setRegular(group, group.regular, false);
    expect(await getAmountsDue(group, group.regular)).toEqual(['20.00', '20.00', '0.00']);
  });

  test('are still owed by a member who left', async () => {
    const group = await createGroupInMarch();
    await group.regular.delete(`${group.path}/members/${group.regular.membershipId}`);
    expect(await getAmountsDue(group, group.regular)).toEqual(['20.00', '20.00', '0.00']);
  });

  test('keep their price when a payment for them is rejected', async () => {
    const group = await createGroupInMarch();
    const { id } = await group.submitPayment({ month: '2027-01' });
    await setPrice(group, '25');
    await group.admin.post(`/payments/${id}/reject`);
    expect(await getAmountsDue(group, group.regular)).toEqual(['20.00', '20.00', '25.00']);
  });

  test("stay in the member's own dues until they are paid", async () => {
    const { createConfirmedPayment, regular, path } = await createGroupInMarch();
    await createConfirmedPayment({ month: '2027-02' });
    await createConfirmedPayment({ month: '2027-03' });

    expect((await regular.get(`${path}/finances`)).ownDues).toMatchObject([
      { month: '2027-01', status: 'unpaid' },
      { month: '2027-03', status: 'paid' },
    ]);
  });
});

test('a time zone change that moves the date back does not reopen a month', async () => {
  const group = await createDuesGroup(server);
  server.clock.set('2027-02-01T01:00Z');
  await group.admin.patch(group.path, { timeZone: 'America/Sao_Paulo' });
  await setPrice(group, '25');

  expect(await getAmountsDue(group, group.regular)).toEqual(['20.00', '25.00']);
});

test("the grid pages back to the group's first month", async () => {
  server.clock.set('2026-11-15T12:00Z');
  const { admin, path } = await createDuesGroup(server);
  server.clock.set('2027-02-15T12:00Z');

  const latestPage = await admin.get(`${path}/dues`);
  const previousPage = await admin.get(`${path}/dues?lastMonth=${latestPage.previousLastMonth}`);

  expect(latestPage).toMatchObject({
    months: ['2026-12', '2027-01', '2027-02'],
    nextLastMonth: null,
  });
  expect(previousPage).toMatchObject({
    months: ['2026-11'],
    previousLastMonth: null,
    nextLastMonth: '2027-02',
  });
});
