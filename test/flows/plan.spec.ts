import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

const getSettingsPath = (group) => `/group/${group.id}/settings`;
const saveMatchday = (page) => getButton(page, 'Save and tell the group').click();

async function submitFifthMatchday(server, openApp) {
  server.clock.set('2027-01-31T12:00Z');
  const group = await createTestGroup(server);
  await Promise.all(Array.from({ length: 4 }, () => group.createMatchday()));
  const page = await openApp(group.admin, `/group/${group.id}/new-matchday`);
  await saveMatchday(page);
  return page;
}

test('Check 10: a fifth matchday shows the upgrade prompt, and succeeds on the 1st', async ({
  server,
  openApp,
}) => {
  const page = await submitFifthMatchday(server, openApp);
  await expect(getDialog(page)).toContainText('The free plan has 4 matchdays a month.');
  await expect(getDialog(page)).toContainText('4 of 4, resets 1 Feb');
  await auditScreen(page, 'upgrade-prompt');
  await getButton(page, 'Not now').click();

  server.clock.set('2027-02-01T00:00Z');
  await saveMatchday(page);

  await expect(page).toHaveURL(/\/matchday\//);
});

test('upgrading in the prompt allows the fifth matchday', async ({ server, openApp }) => {
  const page = await submitFifthMatchday(server, openApp);
  await getButton(getDialog(page), 'Upgrade to Pro').click();
  await expect(getVisibleText(page, 'Tuesday Football is on Pro')).toBeVisible();
  await saveMatchday(page);

  await expect(page).toHaveURL(/\/matchday\//);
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
