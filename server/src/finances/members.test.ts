import { createDuesGroup, initialTime, startTestServer } from '@fullside/test';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

/** Adds a second row for Bruno, with a cash payment of 15 for January. */
async function createGroupWithDuplicate({ isRegular = true } = {}) {
  const group = await createDuesGroup(server);
  const { admin, path, regular } = group;
  const [{ id: duplicateId }] = await admin.post(`${path}/members`, { names: ['Bruninho'] });
  await admin.patch(`${path}/members/${duplicateId}`, { isRegular });
  const payment = { membershipId: duplicateId, month: '2027-01', amount: '15', method: 'Cash' };
  await admin.post(`${path}/cash-payments`, payment);

  const mergeDuplicate = () =>
    admin.post(`${path}/members/${regular.membershipId}/merge`, { duplicateId });
  return { ...group, mergeDuplicate };
}

test('a merged payment keeps the price that it was made against', async () => {
  const { admin, path, getDues, regular, mergeDuplicate } = await createGroupWithDuplicate();
  await admin.patch(path, { monthlyDues: '25' });
  server.clock.set('2027-02-10T12:00Z');
  await mergeDuplicate();

  expect(await getDues(regular, '2027-01')).toMatchObject({
    amountPaid: '15.00',
    amountDue: '20.00',
  });
});

test('a past month that both rows owe is owed once after merging', async () => {
  const { getDues, regular, mergeDuplicate } = await createGroupWithDuplicate();
  server.clock.set('2027-03-10T12:00Z');
  await mergeDuplicate();

  expect(await getDues(regular, '2027-02')).toMatchObject({ amountDue: '20.00' });
});

test("a non-regular duplicate's short payment leaves the rest owed after merging", async () => {
  const { getDues, regular, mergeDuplicate } = await createGroupWithDuplicate({ isRegular: false });

  await mergeDuplicate();

  expect(await getDues(regular)).toMatchObject({ amountPaid: '15.00', amountDue: '20.00' });
});

test('merging is refused if both rows have a payment for one month', async () => {
  const { submitPayment, mergeDuplicate } = await createGroupWithDuplicate();
  await submitPayment();

  await expect(mergeDuplicate()).rejects.toThrow('Both have a payment for January 2027');
});
