import type { Matchday } from '@fullside/core/wire';
import type { Page } from '@playwright/test';
import {
  auditScreen,
  createTestGroup,
  createTestTournament,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  lockTeams,
  test,
  type TestServer,
} from '../browser';

async function createOpenMatchday(server: TestServer, skills: number[], settings = {}) {
  const group = await createTestGroup(server, { memberCount: skills.length - 1, skills, settings });
  const { id, startsAt } = await group.createMatchday({}, group.players);
  return { ...group, matchdayId: id, startsAt, path: `/matchday/${id}/teams` };
}

const getTeamHeader = (page: Page, color: string) => page.getByTestId(`team-header-${color}`);
const getDraftRows = (page: Page) => page.getByTestId('draft-player');

async function moveFirstPlayerToBlue(page: Page) {
  await getDraftRows(page).first().getByRole('button').click();
  await getButton(getDialog(page), /^Blue/).click();
}

async function lockThroughScreen(page: Page) {
  await getButton(page, 'Lock').click();
  await getButton(getDialog(page), 'Lock teams').click();
  await expect(getButton(page, 'Start')).toBeVisible();
}

test('Check 5: 12 players of known skills make teams of 6 with a gap of 2 or less', async ({
  server,
  openApp,
}) => {
  const { admin, matchdayId } = await createOpenMatchday(
    server,
    [10, 6, 6, 6, 6, 5, 5, 5, 5, 2, 2, 2],
  );
  const page = await openApp(admin, `/matchday/${matchdayId}`);

  await getButton(page, 'Build teams').click();

  await expect(page.getByRole('group', { name: 'Orange: strength 30' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Blue: strength 30' })).toBeVisible();
  await auditScreen(page, 'teams-draft');
  await lockThroughScreen(page);
  await auditScreen(page, 'teams-locked');
  await expect
    .poll(async () => {
      const { teams } = await admin.get<Matchday>(`/matchdays/${matchdayId}`);
      return teams.map(({ players, strength }) => [players.length, strength]);
    })
    .toEqual([
      [6, 30],
      [6, 30],
    ]);
});

test('a player is dragged to the other team by touch', async ({ server, openApp }) => {
  const { admin, path } = await createOpenMatchday(server, [8, 6, 4, 2]);
  const page = await openApp(admin, path);
  const source = (await page.getByTestId('drag-handle').first().boundingBox())!;
  const target = (await getDraftRows(page).last().boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const x = source.x + source.width / 2;
  const startY = source.y + source.height / 2;

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y: startY }],
  });
  for (let y = startY; y < target.y; y += 8)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('group', { name: 'Orange: strength 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Blue: strength 18' })).toContainText('avg 6');
});

test('Lock is disabled while "Move to…" leaves the sizes two apart', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await createOpenMatchday(server, [8, 6, 4, 2]);
  const page = await openApp(admin, path);

  await getButton(page, 'Move Ana to…').click();
  await auditScreen(page, 'teams-move');
  await getButton(getDialog(page), /^Blue/).click();

  await expect(getTeamHeader(page, 'blue')).toContainText('3 players');
  await expect(getButton(page, 'Lock')).toBeDisabled();
});

test('a regenerated split survives a reload', async ({ server, openApp }) => {
  const { admin, path } = await createOpenMatchday(server, [5, 5, 5, 5, 5, 5]);
  const page = await openApp(admin, path);
  await expect(getDraftRows(page)).toHaveCount(6);
  const builtRows = await getDraftRows(page).allTextContents();

  await getButton(page, 'Regenerate').click();
  await expect(getDraftRows(page)).not.toHaveText(builtRows);
  const regeneratedRows = await getDraftRows(page).allTextContents();
  await page.reload();

  await expect(getDraftRows(page)).toHaveText(regeneratedRows);
});

test('arranged teams must be built again after a player drops out', async ({ server, openApp }) => {
  const { admin, members, matchdayId, path } = await createOpenMatchday(server, [5, 5, 5, 5, 5]);
  const page = await openApp(admin, path);
  await moveFirstPlayerToBlue(page);

  await members[0]!.put(`/matchdays/${matchdayId}/rsvp`, { status: 'out' });

  await expect(getButton(page, 'Lock')).toBeHidden();
  await getButton(page, 'Build again').click();
  await expect(getDraftRows(page)).toHaveCount(4);
  await expect(getButton(page, 'Move Bruno to…')).toBeHidden();
});

test('"Checked-in players only" builds from those who checked in', async ({ server, openApp }) => {
  const { admin, members, matchdayId, startsAt, path } = await createOpenMatchday(
    server,
    [5, 5, 5, 5, 5],
    { checkInEnabled: true },
  );
  server.clock.set(startsAt);
  for (const member of members) await member.put(`/matchdays/${matchdayId}/check-in`);
  const page = await openApp(admin, path);

  await page.getByRole('switch', { name: /Checked-in players only/ }).click();

  await expect(getDraftRows(page)).toHaveCount(4);
  await expect(getButton(page, 'Move Ana to…')).toBeHidden();
});

test('unticking a player of four shows "Not enough players"', async ({ server, openApp }) => {
  const { admin, path } = await createOpenMatchday(server, [5, 5, 5, 5]);
  const page = await openApp(admin, path);

  await getButton(page, /Who's playing/).click();
  await page.getByRole('checkbox', { name: 'Bruno' }).click();
  await auditScreen(page, 'teams-attendance');
  await getButton(page, 'Build with 3').click();

  await expect(getVisibleText(page, 'Not enough players')).toBeVisible();
  await auditScreen(page, 'teams-not-enough');
});

test('a member sees the teams once they are locked, and shares them as text', async ({
  server,
  openApp,
}) => {
  const { admin, players, matchdayId, path } = await createOpenMatchday(server, [2, 8, 4, 6]);
  const page = await openApp(players[1]!, path);
  await expect(getVisibleText(page, "The teams aren't out yet")).toBeVisible();

  await lockTeams(admin, matchdayId);
  await expect(page.getByTestId('team-orange')).toContainText('You');
  await auditScreen(page, 'teams-member');
  await getButton(page, 'Share teams').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(
      'Tuesday Football: teams for Tue 12 Jan, 20:00, Campo da Luz\n\n' +
        '🟠 Orange (2)\nAna\nBruno\n\n🔵 Blue (2)\nCarla\nDiogo',
    );
});

test('a tournament matchday locks the squads that the admin picks', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 5 });
  const { matchdayId } = await createTestTournament(group, 'league', 3);
  const page = await openApp(group.admin, `/matchday/${matchdayId}/teams`);

  await getButton(page, /Teams playing/).click();
  await page.getByRole('checkbox', { name: 'Tigers' }).click();
  await auditScreen(page, 'teams-squads');
  await getButton(page, 'Use these teams').click();
  await auditScreen(page, 'teams-tournament');
  await lockThroughScreen(page);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Lions', 'Bears']);
});
