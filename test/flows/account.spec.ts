import {
  auditScreen,
  createSolidPhoto,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

test('a user changes their name', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Rui'), '/account');

  await getButton(page, /^Name/).click();
  await page.getByLabel('Your name').fill('Rui Costa');
  await auditScreen(page, 'account-name');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Name Rui Costa')).toBeVisible();
  await auditScreen(page, 'account');
});

test('a user adds a photo', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Rui'), '/account');
  await getButton(page, /^Photo/).click();

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const buffer = await createSolidPhoto('teal');
  await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('main').locator('img')).toBeVisible();
});

test('a user turns e-mail notices off', async ({ server, openApp }) => {
  const user = await server.signUp('Rui');
  const page = await openApp(user, '/account');

  await page.getByRole('switch', { name: 'E-mail me' }).click();

  await expect.poll(() => user.get('/me')).toMatchObject({ emailNotices: false });
});

test('signing out revokes the session and resets the URL', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Rui'), '/account');
  const signOutResponse = page.waitForResponse('**/auth/sign-out');

  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page), 'Sign out').click();

  expect((await signOutResponse).status()).toBe(200);
  await expect(page).toHaveURL('/');
});

test('signing out offline warns about an unsent answer and wipes the device', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  const matchday = await group.createMatchday();
  const page = await openApp(group.admin);
  await expect(getButton(page, 'In')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'In').click();

  await getButton(page, 'Your account').click();
  await getButton(page, 'Sign out').click();
  await expect(getVisibleText(page, "1 change on this device hasn't been sent")).toBeVisible();
  await auditScreen(page, 'sign-out-unsent');
  await getButton(page, 'Sign out anyway').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(matchday.id);
});

test('a member deletes their account', async ({ server, openApp }) => {
  const { members } = await createTestGroup(server, { memberCount: 1 });
  const page = await openApp(members[0], '/account');

  await getButton(page, /^Delete account/).click();
  await getButton(getDialog(page), 'Delete account').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  expect((await members[0].request('GET', '/me')).status).toBe(401);
});

test('a last admin is told which group blocks the deletion', async ({ server, openApp }) => {
  const page = await openApp((await createTestGroup(server)).admin, '/account');

  await getButton(page, /^Delete account/).click();
  await getButton(getDialog(page), 'Delete account').click();

  await expect(page.getByRole('alert')).toContainText('Tuesday Football needs an admin');
  await auditScreen(page, 'delete-account');
});
