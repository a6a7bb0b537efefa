import { createDuesGroup, initialTime, startTestServer } from '@fullside/test';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { inChange } from '../db';
import { mergeDues } from './members';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

const runMerge = (source, target) =>
  inChange(server, null, (change) => mergeDues(change, source.membershipId, target.membershipId));

test('merging moves a payment and its frozen dues to the target', async () => {
  const { createConfirmedPayment, getDues, regular, nonRegular } = await createDuesGroup(server);
  await createConfirmedPayment({ amount: '15' });
  await runMerge(regular, nonRegular);

  expect(await getDues(nonRegular)).toMatchObject({ amountPaid: '15.00', amountDue: '20.00' });
});

test('a past month that both owe is owed once after merging', async () => {
  const { admin, path, getDues, regular, nonRegular } = await createDuesGroup(server);
  await admin.patch(`${path}/members/${nonRegular.membershipId}`, { isRegular: true });
  server.clock.set('2027-02-10T12:00Z');
  await runMerge(regular, nonRegular);

  expect(await getDues(nonRegular, '2027-01')).toMatchObject({ amountDue: '20.00' });
  expect(await getDues(regular, '2027-01')).toMatchObject({ amountDue: '0.00' });
});

test('merging is refused if both have a payment for one month', async () => {
  const { admin, path, submitPayment, regular, nonRegular } = await createDuesGroup(server);
  const { month, amount, method } = await submitPayment();
  const { membershipId } = nonRegular;
  await admin.post(`${path}/cash-payments`, { membershipId, month, amount, method });

  await expect(runMerge(regular, nonRegular)).rejects.toThrow('a payment for January 2027');
});
