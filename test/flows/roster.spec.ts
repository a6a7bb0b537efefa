import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  lockTeams,
  startFixture,
  test,
} from '../browser';

/** Ana and Bruno (orange) play Carla and Diogo (blue). Femi waits, and Elena has no answer. */
async function createLockedMatchday(server) {
  const { admin, members, createMatchday } = await createTestGroup(server, {
    memberCount: 5,
    settings: { checkInEnabled: true },
  });
  const [bruno, carla, diogo, , femi] = members;
  const { id } = await createMatchday({ spotLimit: 4, startsAt: '2027-01-11T12:30:00Z' }, [
    admin,
    bruno,
    carla,
    diogo,
    femi,
  ]);
  await lockTeams(admin, id, [
    [admin, bruno],
    [carla, diogo],
  ]);
  return { id, admin, bruno };
}

async function choosePlayerAction(page, name, action) {
  await getButton(page, new RegExp(`^\\d+ ${name}`)).click();
  await getButton(getDialog(page), action).click();
}

test("a player who can't come is replaced from the waitlist", async ({ server, openApp }) => {
  const { id, admin, bruno } = await createLockedMatchday(server);
  const memberPage = await openApp(bruno, `/matchday/${id}`);
  await getButton(memberPage, "I can't come").click();
  await getButton(memberPage, 'Tell the admins').click();
  await expect(memberPage.getByTestId('viewer-status')).toContainText("You can't come");
  await auditScreen(memberPage, 'roster-cant-come');

  const adminPage = await openApp(admin, `/matchday/${id}`);
  await getButton(adminPage, 'Replace Bruno').click();
  await auditScreen(adminPage, 'roster-substitutes');
  await getButton(adminPage, 'Femi 1st on the waitlist').click();

  await expect(memberPage.getByTestId('team-orange')).toContainText('Femi');
  await expect(memberPage.getByTestId('list-out')).toContainText('Bruno');
});

test('an admin adds a guest to a locked team', async ({ server, openApp }) => {
  const { id, admin } = await createLockedMatchday(server);
  const page = await openApp(admin, `/matchday/${id}`);

  await getButton(page, 'Add a player to Blue').click();
  await getButton(page, /^Add a guest/).click();
  await page.getByLabel("Guest's name").fill('Zé Manel');
  await getButton(page, 'Add guest').click();

  await expect(page.getByTestId('team-blue')).toHaveText(/3 players · Strength 15.*Zé Manel/);
});

test('an admin checks in another player', async ({ server, openApp }) => {
  const { id, admin } = await createLockedMatchday(server);
  const page = await openApp(admin, `/matchday/${id}`);

  await choosePlayerAction(page, 'Carla', 'Check in');

  await expect(getButton(page, /Carla Checked in/)).toBeVisible();
});

test('an admin marks a no-show', async ({ server, openApp }) => {
  const { id, admin } = await createLockedMatchday(server);
  const page = await openApp(admin, `/matchday/${id}`);

  await choosePlayerAction(page, 'Carla', 'Mark as a no-show');

  await expect(getButton(page, /Carla No-show/)).toBeVisible();
  await auditScreen(page, 'roster-no-show');
});

test('an admin moves a player during a live game', async ({ server, openApp }) => {
  const { id, admin } = await createLockedMatchday(server);
  const { fixtures } = await admin.post(`/matchdays/${id}/start`);
  await startFixture(admin, fixtures[0].id);
  const page = await openApp(admin, `/matchday/${id}`);

  await choosePlayerAction(page, 'Bruno', 'Move to Blue');

  await expect(page.getByTestId('team-blue')).toContainText('Bruno');
  await expect(page.getByTestId('team-orange')).not.toContainText('Bruno');
});
