import { createTestGroup, expect, getButton, getDialog, getVisibleText, test } from '../browser';
import { getSyncStrip, goOffline, goOnline, openTab } from '../browser/offline';

async function signIn(server, page, { email }) {
  await server.db.deleteFrom('rateLimits').execute();
  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(server.inbox.latestCode(email));
}

const countConfirmed = async ({ admin }, { id }) =>
  (await admin.get(`/matchdays/${id}`)).confirmed.length;

/** Returns a page that a 401 on refresh has signed out while an In was queued. */
async function revokeSessionWithQueuedAnswer(server, openApp) {
  const group = await createTestGroup(server, { memberCount: 1 });
  const [member] = group.members;
  const matchday = await group.createMatchday();
  const page = await openApp(member);
  await expect(getButton(page, 'In')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'In').click();
  await server.db.deleteFrom('tokens').where('userId', '=', member.session.user.id).execute();
  await goOnline(page);
  await expect(getButton(page, 'Send code')).toBeVisible();
  return { group, member, matchday, page };
}

test('after a forced sign-out, the same user signs in and the queue is sent', async ({
  server,
  openApp,
}) => {
  const { group, member, matchday, page } = await revokeSessionWithQueuedAnswer(server, openApp);

  await signIn(server, page, member);

  await expect(getVisibleText(page, "You're in")).toBeVisible();
  expect(await countConfirmed(group, matchday)).toBe(1);
});

test('a second account on the device sees and sends nothing of the first', async ({
  server,
  openApp,
}) => {
  const { group, matchday, page } = await revokeSessionWithQueuedAnswer(server, openApp);
  const secondUser = await server.signUp('Rui');
  const authorizedUrls = [];
  page.on(
    'request',
    (request) => request.headers().authorization && authorizedUrls.push(request.url()),
  );

  await signIn(server, page, secondUser);

  await expect(getVisibleText(page, "You're not in a group yet")).toBeVisible();
  await goOffline(page);
  await expect(getSyncStrip(page)).toHaveText(/Offline$/);
  expect(authorizedUrls.join()).not.toMatch(new RegExp(`${group.id}|${matchday.id}`));
});

test("two tabs keep each other's queued actions", async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const matchdays = [await group.createMatchday(), await group.createMatchday()];
  const firstTab = await openApp(group.admin, `/matchday/${matchdays[0].id}`);
  const secondTab = await openTab(firstTab, `/matchday/${matchdays[1].id}`);
  for (const tab of [firstTab, secondTab]) await expect(getButton(tab, 'In')).toBeVisible();
  await goOffline(firstTab);
  for (const tab of [firstTab, secondTab]) await getButton(tab, 'In').click();

  await firstTab.close();
  await goOnline(secondTab);

  for (const matchday of matchdays)
    await expect.poll(() => countConfirmed(group, matchday)).toBe(1);
});

test('two tabs that meet an expired token both stay signed in', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 2 });
  const { id } = await group.createMatchday();
  const firstTab = await openApp(group.admin, `/matchday/${id}`);
  const tabs = [firstTab, await openTab(firstTab)];
  for (const tab of tabs) await expect(getButton(tab, 'In')).toBeVisible();

  for (const [index, member] of group.members.entries()) {
    server.clock.advance({ hours: 2 });
    await member.put(`/matchdays/${id}/rsvp`, { status: 'in' });

    for (const tab of tabs)
      await expect(getVisibleText(tab, `${index + 1} of 10 in`)).toBeVisible();
  }
});

test('signing out ends the session in every tab and deletes the cache and the queue', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  await group.createMatchday();
  const page = await openApp(group.admin);
  const otherTab = await openTab(page);
  for (const tab of [page, otherTab]) await expect(getButton(tab, 'In')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'In').click();

  await getButton(page, 'Your account').click();
  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page), 'Sign out anyway').click();

  await expect(getButton(otherTab, 'Send code')).toBeVisible();
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.join()).not.toContain(group.admin.session.user.id);
});
