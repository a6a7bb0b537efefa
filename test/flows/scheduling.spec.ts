import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

const saveLabel = 'Save and tell the group';

async function getUpcoming(group) {
  return (await group.admin.get(`/groups/${group.id}/matchdays`)).items;
}

test("next week's game takes 2 taps from the group page", async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const details = { venue: 'Pavilhão', spotLimit: 15, teamCount: 3, matchLengthMin: 10 };
  await group.createMatchday(details);
  const page = await openApp(group.admin, `/group/${group.id}`);

  await getButton(page, 'Schedule').tap();
  await getButton(page, saveLabel).tap();

  await expect(page).toHaveURL(/\/matchday\//);
  const [, created] = await getUpcoming(group);
  expect(created).toMatchObject({ ...details, startsAt: '2027-01-19T20:00:00.000Z' });
});

test("next week's game takes no taps with Repeat weekly", async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const adminPage = await openApp(group.admin, `/group/${group.id}/new-matchday`);
  await adminPage.getByLabel('Venue').fill('Campo da Luz');
  await adminPage.getByRole('switch', { name: /Repeat weekly/ }).click();
  await getButton(adminPage, saveLabel).click();
  await expect(adminPage).toHaveURL(/\/matchday\//);

  server.clock.set('2027-01-13T09:00Z');
  await server.runSweep();

  const memberPage = await openApp(group.members[0], `/group/${group.id}`);
  await expect(memberPage.getByTestId('matchday-card')).toContainText(/Tue 19 Jan\s*20:00/);
});

test('Check 10: the 5th matchday of a month needs an upgrade until the 1st', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  for (let count = 0; count < 4; count++) await group.createMatchday();
  const page = await openApp(group.admin, `/group/${group.id}`);
  await getButton(page, 'Schedule').click();
  await getButton(page, saveLabel).click();

  await expect(getDialog(page)).toContainText('Upgrade to Pro');
  expect(await getUpcoming(group)).toHaveLength(4);

  await getButton(getDialog(page), 'Not now').click();
  server.clock.set('2027-02-01T00:00Z');
  await page.getByLabel('Date').fill('2027-02-02');
  await getButton(page, saveLabel).click();

  await expect(page).toHaveURL(/\/matchday\//);
  expect(await getUpcoming(group)).toMatchObject([{ startsAt: '2027-02-02T20:00:00.000Z' }]);
});

test('the form states the priority deadline and the quota', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { settings: { priorityWindowHours: 24 } });
  for (const venue of ['Pavilhão', 'Jamor', 'Campo da Luz'])
    await group.createMatchday({ venue, startsAt: '2027-01-05T20:00:00Z' });
  const page = await openApp(group.admin, `/group/${group.id}/new-matchday`);

  await expect(getVisibleText(page, 'Regulars only until Mon 20:00')).toBeVisible();
  await expect(getVisibleText(page, '3 of 4, resets 1 Feb')).toBeVisible();
  await auditScreen(page, 'matchday-form');
});

test('a chip fills in a recent venue', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  await group.createMatchday({ venue: 'Pavilhão', startsAt: '2027-01-05T20:00:00Z' });
  await group.createMatchday();
  const page = await openApp(group.admin, `/group/${group.id}/new-matchday`);

  await getButton(page, 'Pavilhão').click();

  await expect(page.getByLabel('Venue')).toHaveValue('Pavilhão');
});

test("a phone in another zone enters the kickoff in the group's zone", async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server);
  const path = `/group/${group.id}/new-matchday`;
  const page = await openApp(group.admin, path, { timezoneId: 'America/Sao_Paulo' });
  await page.getByLabel('Venue').fill('Campo da Luz');
  await page.getByLabel('Date').fill('2027-03-30');

  await expect(getVisibleText(page, '20:00 Lisbon time, which is Tue 30 Mar, 16:00')).toBeVisible();
  await getButton(page, saveLabel).click();

  await expect(page).toHaveURL(/\/matchday\//);
  expect(await getUpcoming(group)).toMatchObject([{ startsAt: '2027-03-30T19:00:00.000Z' }]);
});

test('a local time that does not exist is refused by name', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openApp(group.admin, `/group/${group.id}/new-matchday`);
  await page.getByLabel('Venue').fill('Campo da Luz');
  await page.getByLabel('Date').fill('2027-03-28');
  await page.getByLabel('Kickoff').fill('01:30');

  await getButton(page, saveLabel).click();

  await expect(page.getByRole('alert').last()).toContainText("01:30 doesn't exist on Sun 28 Mar");
  expect(await getUpcoming(group)).toEqual([]);
});

test('saving again after a lost response creates one matchday', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openApp(group.admin, `/group/${group.id}/new-matchday`);
  await page.getByLabel('Venue').fill('Campo da Luz');
  await page.route('**/matchdays', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await getButton(page, saveLabel).click();
  await expect(getVisibleText(page, 'this needs a connection')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, saveLabel).click();

  await expect(page).toHaveURL(/\/matchday\//);
  expect(await getUpcoming(group)).toHaveLength(1);
});
