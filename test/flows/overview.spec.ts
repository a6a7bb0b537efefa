import {
  auditScreen,
  createBlockedSeries,
  createTestGroup,
  createTestSeries,
  expect,
  getButton,
  getDialog,
  getMembershipIds,
  getVisibleText,
  test,
} from '../browser';

test('an account without groups sees the empty state', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Rui Costa'));

  await expect(getVisibleText(page, "You're not in a group yet")).toBeVisible();
  await expect(getButton(page, 'Create group')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeVisible();
  await auditScreen(page, 'group-list-empty');
});

test('answering In takes 1 tap from opening the app', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const { id } = await group.createMatchday();
  const page = await openApp(group.members[0]);

  await getButton(page, 'In').tap();

  await expect(page.getByTestId('group-card')).toContainText("You're in");
  const { confirmed } = await group.admin.get(`/matchdays/${id}`);
  expect(getMembershipIds(confirmed)).toEqual(getMembershipIds(group.members));
});

test('the group that was opened last is listed first after a restart', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  const otherGroup = await createTestGroup(server, { name: 'Friday Futsal' });
  await otherGroup.addMember(group.admin);
  await otherGroup.createMatchday();
  const page = await openApp(group.admin);
  await expect(page.getByTestId('group-card')).toContainText(['Friday Futsal', 'Tuesday Football']);

  await getButton(page, /Tuesday Football/).click();
  await expect(page.getByTestId('group-balance')).toBeVisible();
  await page.goto('/');

  await expect(page.getByTestId('group-card')).toContainText(['Tuesday Football', 'Friday Futsal']);
  await auditScreen(page, 'group-list');
});

test("a new group's three steps follow its progress", async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openApp(group.admin, `/group/${group.id}`);
  const steps = page.getByTestId('setup-steps');
  await expect(steps).toContainText('0 of 3 done');
  await auditScreen(page, 'group-page-new');

  const { membershipId } = await group.addMember(await server.signUp('Bruno'));
  await expect(steps).toContainText('1 of 3 done');
  await group.admin.patch(`/groups/${group.id}/members/${membershipId}`, { isRegular: true });
  await expect(steps).toContainText('2 of 3 done');
  await group.createMatchday();
  await expect(steps).toBeHidden();
});

test('a member sees the next matchday, the balance and the rules, without Schedule', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 6 });
  await group.admin.patch(`/groups/${group.id}`, { rules: 'No slide tackles.' });
  await group.createMatchday({}, group.members.slice(1));
  const page = await openApp(group.members[0], `/group/${group.id}`);

  await expect(page.getByTestId('matchday-card')).toContainText('Tue 12 Jan');
  await expect(page.getByTestId('group-balance')).toContainText('€0');
  await expect(getVisibleText(page, 'No slide tackles.')).toBeVisible();
  await expect(getButton(page, /Schedule/)).toHaveCount(0);
  await auditScreen(page, 'group-page');
});

test("last week's unfinished game is listed apart from this week's", async ({
  server,
  openApp,
}) => {
  const series = await createTestSeries(server);
  await series.sweepAt('2027-01-13T09:00Z');
  const page = await openApp(series.admin, `/group/${series.id}`);

  await expect(page.getByTestId('matchday-card')).toContainText('Tue 19 Jan');
  await expect(page.getByTestId('overdue-matchdays')).toContainText(/12\s*Jan/);
});

test('an admin stops a weekly series from the group page', async ({ server, openApp }) => {
  const series = await createTestSeries(server);
  const page = await openApp(series.admin, `/group/${series.id}`);

  await getButton(page, /Every Tuesday at 20:00/).click();
  await getButton(page, /Stop repeating/).click();

  await expect(page.getByTestId('upcoming-matchdays')).toBeHidden();
  expect((await series.getSchedule()).series).toEqual([]);
});

test('opening a draft without quota shows the upgrade prompt', async ({ server, openApp }) => {
  const series = await createBlockedSeries(server);
  const page = await openApp(series.admin, `/group/${series.id}`);
  await expect(page.getByTestId('matchday-card')).toContainText('Draft');
  await getButton(page, /Every Tuesday at 20:00/).click();
  await auditScreen(page, 'series-menu');

  await getButton(page, /Open it now/).click();

  await expect(getDialog(page)).toContainText('1 Feb');
});

test('an admin writes the rules without leaving the group page', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openApp(group.admin, `/group/${group.id}`);

  await getButton(page, 'Add rules').click();
  await getDialog(page).getByRole('textbox').fill('Bring a bib.');
  await getButton(getDialog(page), 'Save').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getVisibleText(page, 'Bring a bib.')).toBeVisible();
});

test("a reopened app shows dates by the server's clock on its first render", async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  await group.createMatchday();
  const page = await openApp(group.admin, '/account');
  await page.clock.setFixedTime('2026-12-01T12:00:00Z');
  await page.goto(`/group/${group.id}`);
  const card = page.getByTestId('matchday-card');
  await expect(card).toContainText('Tomorrow');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('nextMatchdayId'));

  await page.reload();

  expect(await card.textContent()).toContain('Tomorrow');
});
