import { auditScreen, createTestGroup, expect, getButton, getVisibleText, test } from '../browser';

/** Returns a waitlisted member, and a function that promotes that member. */
async function createWaitlist(server) {
  const group = await createTestGroup(server, { memberCount: 2 });
  const { id } = await group.createMatchday({ spotLimit: 2 }, group.players);
  const promote = () => group.admin.put(`/matchdays/${id}/rsvp`, { status: 'out' });
  return { group, id, member: group.members[1], promote };
}

const waitForSocket = (page) =>
  page
    .waitForEvent('websocket', (socket) => socket.url().includes('/ws?'))
    .then((socket) => socket.waitForEvent('framereceived'));

const waitForDevice = (server) =>
  expect.poll(() => server.db.selectFrom('devices').select('token').execute()).toHaveLength(1);

test('a notice from the socket shows a banner that opens its matchday', async ({
  server,
  openApp,
}) => {
  const { id, member, promote } = await createWaitlist(server);
  const page = await openApp(member, '/health');
  await page.route('/devices', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await Promise.all([waitForSocket(page), page.goto('/')]);

  await promote();

  await expect(page.getByRole('alert')).toContainText("You're in for Tue 12 Jan, 20:00");
  await expect(getButton(page, 'Inbox, 2 unread')).toBeVisible();
  await auditScreen(page, 'notice-banner');
  await page.getByRole('alert').click();
  await expect(page).toHaveURL(`/matchday/${id}`);
});

test('a notice that arrives by both push and socket is shown once', async ({ server, openApp }) => {
  const { member, promote } = await createWaitlist(server);
  const page = await openApp(member, '/health');
  const heldDeliveries = [];
  await page.routeWebSocket(/dev\/push/, (socket) =>
    socket.connectToServer().onMessage((frame) => heldDeliveries.push(() => socket.send(frame))),
  );
  await Promise.all([waitForSocket(page), page.goto('/'), waitForDevice(server)]);
  await promote();
  await page.getByRole('alert').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect.poll(() => heldDeliveries).toHaveLength(1);

  // A push also refetches the inbox, which shows that the app has handled it.
  await Promise.all([page.waitForResponse('/notices'), heldDeliveries[0]()]);

  expect(await page.getByRole('alert').count()).toBe(0);
});

test('opening the inbox shows the new notices and clears the unread count', async ({
  server,
  openApp,
}) => {
  const { member, promote } = await createWaitlist(server);
  server.clock.advance({ days: 1 });
  await promote();
  const page = await openApp(member);

  await getButton(page, 'Inbox, 2 unread').click();

  await expect(page.getByTestId('notice')).toHaveText([
    /Today, 12:00.*New.*You're in/,
    /Yesterday, 12:00.*New/,
  ]);
  await auditScreen(page, 'inbox');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Inbox')).toBeVisible();
});

test('a notice in the inbox opens its matchday', async ({ server, openApp }) => {
  const { id, member } = await createWaitlist(server);
  const page = await openApp(member, '/inbox');

  await page.getByTestId('notice').click();

  await expect(page).toHaveURL(`/matchday/${id}`);
});

test('the inbox loads older notices on request', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1, pro: true });
  for (let index = 0; index < 31; index++)
    await group.createMatchday({ venue: `Pitch ${index} North` });
  const page = await openApp(group.members[0], '/inbox');

  const showMore = getButton(page, 'Show more');
  await expect(showMore).toBeVisible();

  // Retried, because the button moves while the list mounts its rows and marks them as read.
  await expect(async () => {
    if (await showMore.isVisible()) await showMore.click({ timeout: 2000 });
    await page.mouse.wheel(0, 2000);
    expect(await getVisibleText(page, 'Pitch 0 North').count()).toBe(1);
  }).toPass({ timeout: 20_000 });
});

test('an empty inbox says what will arrive there', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Rui'), '/inbox');

  await expect(getVisibleText(page, 'No news yet')).toBeVisible();
  await auditScreen(page, 'inbox-empty');
});
