import { createClient, createTestGroup, initialTime, startTestServer } from '@fullside/test';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createServer } from '../create-server';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.set(initialTime));

const fakePurchase = { purchaseToken: 'made-up', expiresAt: '2099-01-01T00:00:00Z' };

const postSubscription = async ({ admin, id }, purchase) =>
  (await admin.request('POST', `/groups/${id}/subscription`, purchase)).body;

async function createGroupWithPurchase() {
  const group = await createTestGroup(server);
  return { group, purchase: await group.admin.post('/dev/purchases') };
}

test('a verified purchase removes all limits', async () => {
  const { group, purchase } = await createGroupWithPurchase();

  expect(await postSubscription(group, purchase)).toMatchObject({
    matchdays: { limit: null },
    tournaments: { limit: null },
    members: { limit: null },
  });
  expect((await group.admin.get(`/groups/${group.id}`)).plan).toBe('pro');
});

test("the expiry is the store's, not the client's", async () => {
  const { group, purchase } = await createGroupWithPurchase();
  const plan = await postSubscription(group, { ...purchase, expiresAt: fakePurchase.expiresAt });
  expect(plan.expiresAt).toBe('2027-02-10T12:00:00.000Z');
});

test('a token that the store did not issue is refused', async () => {
  const group = await createTestGroup(server);
  expect((await postSubscription(group, fakePurchase)).code).toBe('purchase_invalid');
});

test('an expired purchase is refused', async () => {
  const { group, purchase } = await createGroupWithPurchase();
  server.clock.set(purchase.expiresAt);
  expect((await postSubscription(group, purchase)).code).toBe('purchase_expired');
});

test('a server without a verifier refuses a fake purchase', async () => {
  const group = await createTestGroup(server);
  const { settings, clock, mail } = server.app.context;
  const app = await createServer(settings, { clock, mail });
  onTestFinished(() => app.close());
  const admin = createClient(await app.listen({ host: '127.0.0.1', port: 0 }), group.admin.session);

  const { code } = await postSubscription({ ...group, admin }, fakePurchase);

  expect(code).toBe('purchases_unavailable');
  expect((await admin.get(`/groups/${group.id}`)).plan).toBe('free');
});

test('posting a token to its own group again changes nothing', async () => {
  const { group, purchase } = await createGroupWithPurchase();
  const plan = await postSubscription(group, purchase);
  expect(await postSubscription(group, purchase)).toEqual(plan);
});

test('a token posted to two groups concurrently binds to one', async () => {
  const { group, purchase } = await createGroupWithPurchase();
  const groups = [group, await createTestGroup(server)];

  const bodies = await Promise.all(groups.map((target) => postSubscription(target, purchase)));

  expect(bodies.map(({ plan, code }) => plan ?? code).sort()).toEqual(['pro', 'purchase_in_use']);
});

test('deleting a group releases its token', async () => {
  const { group, purchase } = await createGroupWithPurchase();
  await postSubscription(group, purchase);
  await group.admin.delete(`/groups/${group.id}`);

  expect((await postSubscription(await createTestGroup(server), purchase)).plan).toBe('pro');
});
