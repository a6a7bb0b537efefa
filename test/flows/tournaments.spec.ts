import {
  auditScreen,
  createTestGroup,
  createTestTournament,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  playFixture,
  test,
} from '../browser';

const getPairing = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

test('an admin creates a five-team knockout from the confirmed players', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 9 });
  await group.createMatchday({}, group.players);
  const page = await openApp(group.admin, `/group/${group.id}/tournaments`);
  await expect(getVisibleText(page, 'No tournaments yet')).toBeVisible();
  await auditScreen(page, 'tournaments-empty');

  await getButton(page, 'New tournament').click();
  await page.getByLabel('Name', { exact: true }).fill('Spring Cup');
  await page.getByRole('radio', { name: 'Knockout' }).click();
  await getButton(page, 'Increase Teams').click();
  await getButton(page, 'Split the 10 who are in').click();
  await page.getByLabel('Name of team 1').fill('Lions');
  await auditScreen(page, 'new-tournament');
  await getButton(page, 'Create tournament').click();

  await expect(getVisibleText(page, /^Bye$/)).toHaveCount(3);
  await expect(getPairing(page, 'Team 4 v Team 5')).toBeVisible();
  await expect(getPairing(page, 'Lions v Team 2')).toBeVisible();
  await auditScreen(page, 'tournament-bracket');
});

test('a league can start on a matchday that is scheduled in the form', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 7 });
  const page = await openApp(group.admin, `/group/${group.id}/new-tournament`);
  await page.getByLabel('Name', { exact: true }).fill('Spring League');
  await getButton(page, 'Split all 8 members').click();

  await getButton(page, 'Start matchday: Choose').click();
  await getButton(page, 'Schedule a new matchday').click();
  await page.getByLabel('Venue').fill('Riverside');
  await getButton(page, 'Use this matchday').click();
  await getButton(page, 'Create tournament').click();

  await expect(getButton(page, /Riverside$/)).toBeVisible();
});

test('the form marks what is missing', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openApp(group.admin, `/group/${group.id}/new-tournament`);

  await getButton(page, 'Create tournament').click();

  await expect(getVisibleText(page, 'Fill this in.')).toBeVisible();
  await expect(getVisibleText(page, 'Pick a matchday, or schedule a new one.')).toBeVisible();
  await expect(getVisibleText(page, 'Pick at least one player.')).toHaveCount(4);
  await auditScreen(page, 'new-tournament-errors');
});

test('picking a player moves them out of their other team', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 3 });
  const page = await openApp(group.admin, `/group/${group.id}/new-tournament`);
  await getButton(page, 'Players of team 1: 0').click();
  await page.getByRole('checkbox', { name: 'Bruno' }).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Players of team 2: 0').click();
  await page.getByRole('checkbox', { name: 'Bruno In Team 1' }).click();
  await auditScreen(page, 'tournament-player-picker');
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Players of team/)).toContainText(['0', '1', '0', '0']);
});

test('an admin schedules a further matchday for a tournament', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 3 });
  const tournament = await createTestTournament(group, 'league', 4);
  const page = await openApp(group.admin, `/tournament/${tournament.id}`);

  await getButton(page, 'Add matchday').click();
  await getButton(page, 'Schedule a new matchday').click();
  await page.getByLabel('Venue').fill('Riverside');
  await auditScreen(page, 'tournament-new-matchday');
  await getButton(page, 'Use this matchday').click();

  await expect(getButton(page, 'Tue 19 Jan, 20:00 Riverside')).toBeVisible();
});

test('an admin moves a tournament to another open matchday', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 3 });
  const tournament = await createTestTournament(group, 'league', 4);
  await group.createMatchday({ startsAt: '2027-01-16T10:00:00Z' });
  const page = await openApp(group.admin, `/tournament/${tournament.id}`);

  await getButton(page, /^Remove Tue 12 Jan/).click();
  await getButton(getDialog(page), 'Remove').click();
  await expect(getVisibleText(page, 'The remaining games need a matchday.')).toBeVisible();
  await getButton(page, 'Add matchday').click();
  await expect(getButton(page, 'Schedule a new matchday')).toBeEnabled();
  await auditScreen(page, 'tournament-matchday-picker');
  await getButton(getDialog(page), /^Sat 16 Jan/).click();

  await expect(getButton(page, /^Remove /)).toHaveAccessibleName(/Sat 16 Jan/);
});

test('an admin deletes a tournament that has not started', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 1 });
  await createTestTournament(group, 'league', 2);
  const page = await openApp(group.admin, `/group/${group.id}/tournaments`);

  await getButton(page, /Winter Cup/).click();
  await getButton(page, 'Tournament options').click();
  await getButton(page, 'Delete tournament').click();
  await getButton(getDialog(page), 'Delete tournament').click();

  await expect(getVisibleText(page, 'No tournaments yet')).toBeVisible();
});

test("ending early shows on a member's open list", async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 2 });
  const tournament = await createTestTournament(group, 'league', 3);
  const { fixtures } = await tournament.startMatchday(['Lions', 'Tigers']);
  await playFixture(group.admin, fixtures[0].id);
  const memberPage = await openApp(group.members[0], `/group/${group.id}/tournaments`);
  await expect(getVisibleText(memberPage, '1 of 3 games played')).toBeVisible();
  await auditScreen(memberPage, 'tournaments');
  const page = await openApp(group.admin, `/tournament/${tournament.id}`);

  await getButton(page, 'Tournament options').click();
  await getButton(page, 'End tournament').click();
  await getButton(getDialog(page), 'End tournament').click();

  await expect(getVisibleText(memberPage, 'Ended early')).toBeVisible();
});

test('a member finds their own team', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 7 });
  const tournament = await createTestTournament(group, 'league', 2);
  const page = await openApp(group.members[0], `/tournament/${tournament.id}`);

  await page.getByRole('tab', { name: 'Teams' }).click();

  await expect(page.getByTestId('squad').filter({ hasText: 'Your team' })).toContainText('Tigers');
  await auditScreen(page, 'tournament-teams');
});

/** Opens the start matchday's Teams screen, locks the suggested squads and starts. */
async function openLiveScreen(openApp, admin, { matchdayId }) {
  const page = await openApp(admin, `/matchday/${matchdayId}/teams`);
  await getButton(page, 'Lock').click();
  await getButton(page, 'Lock teams').click();
  await getButton(page, 'Start').click();
  return page;
}

/** Plays the suggested game. A drawn knockout game needs a `winnerName`. */
async function playNextGame(page, scorerNames, winnerName?) {
  await getButton(page, 'Kick off').click();
  for (const name of scorerNames) {
    await getButton(page, `Goal: ${name}`).click();
    await getButton(page, 'No assist').click();
  }
  await getButton(page, 'End game').click();
  await getButton(getDialog(page), winnerName ?? 'End game').click();
}

test('a league played on the live screen fills the table', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 5 });
  const tournament = await createTestTournament(group, 'league', 3);
  const memberPage = await openApp(group.members[0], `/tournament/${tournament.id}`);
  const page = await openLiveScreen(openApp, group.admin, tournament);

  // Ana plays for the Lions, Bruno for the Tigers and Carla for the Bears.
  await playNextGame(page, ['Ana']);
  await playNextGame(page, ['Carla', 'Carla']);
  await playNextGame(page, ['Bruno', 'Carla']);

  await expect(memberPage.getByTestId('champions')).toContainText('Bears');
  await expect(memberPage.getByRole('group', { name: /^\d\. / })).toHaveText([
    '1Bears',
    '2Lions',
    '3Tigers',
  ]);
  await auditScreen(memberPage, 'tournament-table');
});

test("the admin's pick after a drawn knockout game plays the final", async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 5 });
  const tournament = await createTestTournament(group, 'knockout', 3);
  const memberPage = await openApp(group.members[0], `/tournament/${tournament.id}`);
  const page = await openLiveScreen(openApp, group.admin, tournament);

  await playNextGame(page, ['Bruno', 'Carla'], 'Bears');
  await playNextGame(page, ['Carla']);

  await expect(memberPage.getByTestId('champions')).toContainText('Bears');
  await memberPage.getByRole('tab', { name: 'Fixtures' }).click();
  await expect(getPairing(memberPage, 'Tigers 1–1 Bears. Bears went through')).toBeVisible();
  await expect(getPairing(memberPage, 'Lions 0–1 Bears')).toBeVisible();
  await auditScreen(memberPage, 'tournament-fixtures');
});
