import {
  auditScreen,
  createTestGroup,
  createTestTournament,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

const getSettingsPath = (group) => `/group/${group.id}/settings`;

test('upgrading in the prompt allows a fifth matchday', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  await Promise.all(Array.from({ length: 4 }, () => group.createMatchday()));
  const page = await openApp(group.admin, `/group/${group.id}/new-matchday`);
  const saveButton = getButton(page, 'Save and tell the group');
  await saveButton.click();
  await expect(getDialog(page)).toContainText('4 of 4, resets 1 Feb');
  await auditScreen(page, 'upgrade-prompt');

  await getButton(getDialog(page), 'Upgrade to Pro').click();
  await expect(getVisibleText(page, 'Tuesday Football is on Pro')).toBeVisible();
  await saveButton.click();

  await expect(page).toHaveURL(/\/matchday\//);
});

test('the form shows no limit message after an upgrade', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  await Promise.all(Array.from({ length: 4 }, () => group.createMatchday()));
  const page = await openApp(group.admin, `/group/${group.id}/new-matchday`);
  await getButton(page, 'Save and tell the group').click();

  await getButton(getDialog(page), 'Upgrade to Pro').click();

  await expect(getVisibleText(page, 'Tuesday Football is on Pro')).toBeVisible();
  await expect(getVisibleText(page, /free plan/i)).toHaveCount(0);
});

test('the prompt opens above a form sheet, which keeps its input', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 3 });
  const tournament = await createTestTournament(group, 'league', 2);
  await Promise.all(Array.from({ length: 3 }, () => group.createMatchday()));
  const page = await openApp(group.admin, `/tournament/${tournament.id}`);
  await getButton(page, 'Add matchday').click();
  await getButton(page, 'Schedule a new matchday').click();
  await page.getByLabel('Venue').fill('Riverside');
  await getButton(page, 'Use this matchday').click();
  await getButton(page, 'Not now').click();

  await expect(page.getByLabel('Venue')).toHaveValue('Riverside');
});

test('a user whose join exceeds the member limit is told whom to ask', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  const page = await openApp(await server.signUp('Rui'), `/join/${group.inviteCode}`);
  await expect(getButton(page, 'Join group')).toBeEnabled();
  const names = Array.from({ length: 24 }, (_, index) => `Player ${index}`);
  await group.admin.post(`/groups/${group.id}/members`, { names });
  await getButton(page, 'Join group').click();

  await expect(getDialog(page)).toContainText('An admin of the group can upgrade it to Pro.');
  await auditScreen(page, 'upgrade-prompt-non-member');
});

test('upgrading in settings grants Pro for 30 days', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 2 });
  const page = await openApp(group.admin, getSettingsPath(group));
  await expect(page.getByTestId('plan')).toContainText('Members3 of 25');
  await getButton(page, 'Restore purchase').scrollIntoViewIfNeeded();
  await auditScreen(page, 'plan-free');
  await getButton(page, 'Upgrade to Pro').click();

  await expect(page.getByTestId('plan')).toContainText('No limits until 10 Feb 2027');
  await auditScreen(page, 'plan-pro');
});

test('restoring applies a purchase that never reached the server', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  await group.admin.post('/dev/purchases');
  server.clock.advance({ days: 5 });
  const page = await openApp(group.admin, getSettingsPath(group));
  await getButton(page, 'Restore purchase').click();

  await expect(page.getByTestId('plan')).toContainText('No limits until 10 Feb 2027');
});

test("restoring skips another group's purchase", async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const otherGroup = await createTestGroup(server);
  const purchase = await group.admin.post('/dev/purchases');
  await otherGroup.admin.post(`/groups/${otherGroup.id}/subscription`, purchase);
  const page = await openApp(group.admin, getSettingsPath(group));
  await getButton(page, 'Restore purchase').click();

  await expect(getVisibleText(page, 'You have no purchase to restore')).toBeVisible();
});
