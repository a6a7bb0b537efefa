import {
  auditScreen,
  createTestGroup,
  createTestSeries,
  expect,
  getButton,
  getDialog,
  getMembershipIds,
  test,
} from '../browser';

async function getUpcoming(group) {
  return (await group.admin.get(`/groups/${group.id}/matchdays`)).items;
}

async function openCancelSheet(page) {
  await getButton(page, 'More').click();
  await getButton(page, /Cancel matchday/).click();
}

test('lowering the spot limit names who is demoted before it saves', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 5 });
  const { id } = await group.createMatchday({ spotLimit: 5 }, group.members);
  const page = await openApp(group.admin, `/matchday/${id}/edit`);

  await getButton(page, 'Decrease Spots').click();
  await expect(page.getByRole('alert')).toContainText(/1 player moves to the waitlist\s*Femi/);
  await auditScreen(page, 'matchday-edit');
  await getButton(page, 'Save changes').click();
  await getButton(getDialog(page), 'Save and tell them').click();

  await expect(page).toHaveURL(`/matchday/${id}`);
  const [{ waitlist }] = await getUpcoming(group);
  expect(getMembershipIds(waitlist)).toEqual([group.members[4].membershipId]);
});

test("an edit keeps another admin's simultaneous change", async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const { id } = await group.createMatchday();
  const page = await openApp(group.admin, `/matchday/${id}/edit`);
  await page.getByLabel('Venue').fill('Pavilhão');

  await group.admin.patch(`/matchdays/${id}`, { spotLimit: 14 });
  await getButton(page, 'Save changes').click();

  await expect(page).toHaveURL(`/matchday/${id}`);
  expect(await getUpcoming(group)).toMatchObject([{ venue: 'Pavilhão', spotLimit: 14 }]);
});

test('an edit can change the later weeks of a series', async ({ server, openApp }) => {
  const series = await createTestSeries(server);
  const [{ id }] = await getUpcoming(series);
  const page = await openApp(series.admin, `/matchday/${id}/edit`);

  await page.getByLabel('Kickoff').fill('21:00');
  await page.getByRole('switch', { name: /Change later weeks too/ }).click();
  await getButton(page, 'Save changes').click();

  await expect(page).toHaveURL(`/matchday/${id}`);
  expect((await series.getSchedule()).series[0].nextStartsAt).toBe('2027-01-19T21:00:00.000Z');
});

test('cancelling first offers to move the date', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const { id } = await group.createMatchday();
  const page = await openApp(group.admin, `/matchday/${id}`);
  await openCancelSheet(page);
  await expect(getDialog(page)).toContainText('Cancel this matchday?');
  await auditScreen(page, 'matchday-cancel');

  await getButton(page, /Move the date instead/).click();

  await expect(page.getByLabel('Date')).toHaveValue('2027-01-12');
});

test("a member's open screen shows a cancellation and its reason", async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  const { id } = await group.createMatchday({ repeatsWeekly: true }, group.members);
  const memberPage = await openApp(group.members[0], `/matchday/${id}`);
  const page = await openApp(group.admin, `/matchday/${id}`);
  await openCancelSheet(page);

  await getButton(page, /Call it off/).click();
  await getButton(page, 'Bad weather').click();
  await auditScreen(page, 'matchday-cancel-reason');
  await getButton(getDialog(page), 'Cancel matchday').click();

  await expect(memberPage.getByRole('main')).toContainText(/cancelled\s*Bad weather/);
});
