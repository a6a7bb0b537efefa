import { createAnswer, setOnline, test } from './fixtures';
import { expect, vi } from 'vitest';
import { getMembershipIds } from '../support';
import { asyncStorage, storageRows } from './native-modules';

const androidRowLimitBytes = 2 * 1024 * 1024;

const findKey = (prefix) => [...storageRows.keys()].find((key) => key.startsWith(prefix));
const getCacheRow = () => storageRows.get(findKey('fullside.cache.'));

function editRow(prefix, transform) {
  const key = findKey(prefix);
  storageRows.set(key, transform(storageRows.get(key)));
  return [key, storageRows.get(key)];
}

/** Returns an offline app with a stored matchday and one queued In. */
async function queueOfflineAnswer(group, device) {
  const { id } = await group.createMatchday();
  const app = await device.signIn(group.admin);
  await app.observeMatchday(id);
  await expect.poll(getCacheRow).toContain(id);
  setOnline(false);
  app.enqueue(id, createAnswer(group.admin, 'in'));
  return { app, id };
}

test('the cache and the queue are restored a year later', async ({ group, device }) => {
  const { app, id } = await queueOfflineAnswer(group, device);
  const shown = app.getMatchday(id);
  app.kill();
  vi.setSystemTime(Date.now() + 365 * 24 * 3_600_000);

  const relaunched = await device.launch(group.admin);

  expect(relaunched.getMatchday(id)).toEqual(shown);
});

test('the queue keeps its order when the clock is set back', async ({ group, device }) => {
  const { app, id } = await queueOfflineAnswer(group, device);
  vi.setSystemTime(Date.now() - 3_600_000);
  app.enqueue(id, createAnswer(group.admin, 'out'));
  app.kill();

  const relaunched = await device.launch(group.admin);

  expect(relaunched.getMatchday(id).pending.map(({ body }) => body.status)).toEqual(['in', 'out']);
});

test('an action is stored before it is sent', async ({ group, device, proxy }) => {
  const { id } = await group.createMatchday();
  const app = await device.signIn(group.admin);
  const keysAtRequest = [];
  proxy.setFault(() => void keysAtRequest.push(findKey('fullside.queue.')));

  app.enqueue(id, createAnswer(group.admin, 'in'));
  const [entry] = app.queue.getEntries();
  await app.waitUntilDrained();

  expect(keysAtRequest[0]).toContain(entry.id);
});

test('an action is still shown if the app is killed as its entry is removed', async ({
  group,
  device,
}) => {
  const { app, id } = await queueOfflineAnswer(group, device);
  app.queue.store.subscribe(({ entries }) => entries.length === 0 && app.kill());
  setOnline(true);
  await app.waitUntilDrained();
  setOnline(false);

  const relaunched = await device.launch(group.admin);

  expect(getMembershipIds(relaunched.getMatchday(id).confirmed)).toEqual([
    group.admin.membershipId,
  ]);
});

test.for([
  ['a later format version', (row) => row.replace('"version":1', '"version":2')],
  ['an unknown action type', (row) => row.replace('"answer"', '"substitute"')],
  ['invalid JSON', (row) => row.slice(0, 40)],
])(
  'a queue row with %s is kept while later actions are sent',
  async ([, transform], { group, device }) => {
    const { app, id } = await queueOfflineAnswer(group, device);
    app.kill();
    const [key, row] = editRow('fullside.queue.', transform);
    setOnline(true);

    const relaunched = await device.launch(group.admin);
    relaunched.enqueue(id, createAnswer(group.admin, 'out'));
    await relaunched.waitUntilDrained();

    expect(relaunched.queue.store.getState().unreadableIds).toHaveLength(1);
    expect(storageRows.get(key)).toBe(row);
  },
);

test.for([
  ['another version', (row) => row.replace('"buster":"1"', '"buster":"0"')],
  ['a malformed matchday', (row) => row.replace('"confirmed":[]', '"confirmed":null')],
  ['invalid JSON', (row) => row.slice(0, 40)],
])(
  'a cache with %s is ignored, and the queue is kept',
  async ([, transform], { group, device }) => {
    const { app, id } = await queueOfflineAnswer(group, device);
    app.kill();
    editRow('fullside.cache.', transform);
    // React Query logs a failed restore outside production.
    vi.spyOn(console, 'error').mockReturnValue();
    vi.spyOn(console, 'warn').mockReturnValue();

    const relaunched = await device.launch(group.admin);

    expect(relaunched.getMatchday(id)).toBeUndefined();
    expect(relaunched.queue.getEntries()).toHaveLength(1);
  },
);

test("an oversized cache fits Android's row limit and keeps the matchday with queued actions", async ({
  group,
  device,
}) => {
  const { app, id } = await queueOfflineAnswer(group, device);

  for (let index = 0; index < 1000; index++)
    app.queryClient.setQueryData(['filler', index], '球'.repeat(1000));
  await expect.poll(() => getCacheRow().includes('filler')).toBe(true);

  expect(Buffer.byteLength(getCacheRow())).toBeLessThan(androidRowLimitBytes);
  expect(getCacheRow().includes(id)).toBe(true);
});

test('an action that storage rejects is reported and still sent', async ({ group, device }) => {
  const { id } = await group.createMatchday();
  const app = await device.signIn(group.admin);
  vi.spyOn(asyncStorage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  setOnline(false);
  app.enqueue(id, createAnswer(group.admin, 'in'));
  await expect.poll(() => app.onStorageError).toHaveBeenCalledOnce();

  setOnline(true);
  await app.waitUntilDrained();

  expect((await group.admin.get(`/matchdays/${id}`)).confirmed).toHaveLength(1);
});

test('clearing an account deletes its rows only', async ({ group, device }) => {
  const { app } = await queueOfflineAnswer(group, device);
  const otherKey = `fullside.queue.${group.members[0].session.user.id}.1`;
  storageRows.set(otherKey, '{}');

  await app.clear();

  const accountKeys = [...storageRows.keys()].filter((key) => /cache|queue/.test(key));
  expect(accountKeys).toEqual([otherKey]);
});
