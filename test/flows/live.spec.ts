import type { Page } from '@playwright/test';
import {
  auditScreen,
  createGoals,
  createStartedMatchday,
  createTestGroup,
  createTestTournament,
  expect,
  getButton,
  getDialog,
  getScoreboard,
  getVisibleText,
  lockTeams,
  playFixture,
  recordEvent,
  startFixture,
  test,
  type TestMember,
  type TestServer,
} from '../browser';

async function createLiveGame(server: TestServer, teamSize = 2) {
  const game = await createStartedMatchday(server, { teamSize });
  await startFixture(game.admin, game.fixtureId);
  return { ...game, bruno: game.members[0]!, path: `/matchday/${game.matchday.id}/live` };
}

async function expectPlayerStat(page: Page, groupId: string, player: TestMember, stat: string) {
  await page.goto(`/group/${groupId}/player/${player.membershipId}`);
  await expect(page.getByRole('group', { name: stat, exact: true })).toBeVisible();
}

test("Check 6: a goal with an assist raises the score and both players' stats", async ({
  server,
  openApp,
}) => {
  const { id, admin, bruno, path } = await createLiveGame(server);
  const page = await openApp(admin, path);

  await getButton(page, 'Goal: Ana').click();
  await getButton(page, 'Assist: Bruno').click();

  await expect(getScoreboard(page, 'Orange 1, Blue 0')).toBeVisible();
  await expectPlayerStat(page, id, admin, 'Goals: 1');
  await expectPlayerStat(page, id, bruno, 'Assists: 1');
});

test('Check 7: undoing the goal takes the score and the stats back', async ({
  server,
  openApp,
}) => {
  const { id, admin, bruno, fixtureId, path } = await createLiveGame(server);
  await recordEvent(admin, fixtureId, { player: admin, assist: bruno });
  const page = await openApp(admin, path);

  await getButton(page, 'Undo Goal: Ana').click();

  await expect(getScoreboard(page, 'Orange 0, Blue 0')).toBeVisible();
  await expectPlayerStat(page, id, admin, 'Goals: 0');
  await expectPlayerStat(page, id, bruno, 'Assists: 0');
});

test('a goal with an assist is 2 taps and no scroll with seven a side', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await createLiveGame(server, 7);
  // 390x844, less the status bar and the home bar that a phone of that size has.
  const page = await openApp(admin, path, { viewport: { width: 390, height: 844 - 47 - 34 } });

  async function expectAllInView(name: RegExp, count: number) {
    await expect(getButton(page, name)).toHaveCount(count);
    for (const button of await getButton(page, name).all())
      await expect(button).toBeInViewport({ ratio: 1 });
  }

  await expectAllInView(/^Goal: /, 14);
  await getButton(page, 'Goal: Nuno').tap();
  await expectAllInView(/^Assist: /, 6);
  await expectAllInView(/^Undo/, 1);
  await auditScreen(page, 'live-assist');
  await getButton(page, 'Assist: Marta').tap();

  await expect(page.getByTestId('event-row')).toContainText('NunoGoal for Blue · Assist: Marta');
  await auditScreen(page, 'live-admin');
});

test('the switch returns to Goal after an own goal, which counts for the other side', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await createLiveGame(server);
  const page = await openApp(admin, path);

  await page.getByRole('radio', { name: 'Own goal' }).click();
  await getButton(page, 'Own goal: Ana').click();

  await expect(getScoreboard(page, 'Orange 0, Blue 1')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Goal', exact: true })).toBeChecked();
});

test('a goal recorded without a scorer gets one later', async ({ server, openApp }) => {
  const { admin, path } = await createLiveGame(server);
  const page = await openApp(admin, path);
  await getButton(page, 'Scorer not known: goal for Blue').click();

  await page.getByTestId('event-row').click();
  await page
    .getByRole('group', { name: 'Scorer' })
    .getByRole('checkbox', { name: 'Diogo' })
    .click();
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('event-row')).toContainText('DiogoGoal for Blue');
});

test('a member follows the game live, without controls', async ({ server, openApp }) => {
  const { admin, members, matchday, fixtureId } = await createStartedMatchday(server, {
    teamSize: 5,
  });
  const page = await openApp(members[0]!, `/matchday/${matchday.id}/live`);
  await expect(getVisibleText(page, 'Waiting for kickoff')).toBeVisible();

  await startFixture(admin, fixtureId);
  await recordEvent(admin, fixtureId, { type: 'tackle', player: members[6] });
  await recordEvent(admin, fixtureId, { player: admin, assist: members[0] });

  await expect(getScoreboard(page, 'Orange 1, Blue 0')).toBeVisible();
  await expect(page.getByTestId('event-row')).toContainText(['Goal for Orange', 'Tackle for Blue']);
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(0);
  await auditScreen(page, 'live-member');
});

test('the clock says when the match length has passed', async ({ server, openApp }) => {
  const { admin, path } = await createLiveGame(server);
  server.clock.advance({ minutes: 61 });

  const page = await openApp(admin, path);

  await expect(page.getByRole('timer')).toContainText('Time is up');
});

test('an admin goes from Start through one game to the result', async ({ server, openApp }) => {
  const group = await createTestGroup(server, { memberCount: 9 });
  const { id } = await group.createMatchday({}, group.players);
  await lockTeams(group.admin, id);
  const page = await openApp(group.admin, `/matchday/${id}/teams`);

  await getButton(page, 'Start').click();
  await expect(getScoreboard(page, 'Orange v Blue')).toBeVisible();
  await auditScreen(page, 'live-before-kickoff');
  await getButton(page, 'Kick off').click();
  await getButton(page, 'Goal: Ana').click();
  await getButton(page, 'No assist').click();
  await getButton(page, 'End game').click();
  await getButton(getDialog(page), 'End game').click();
  await expect(getVisibleText(page, 'Full time')).toBeVisible();
  await auditScreen(page, 'live-full-time');
  await getButton(page, 'Finish matchday').click();
  await getButton(getDialog(page), 'Finish matchday').click();

  await expect(page).toHaveURL(`/matchday/${id}/result`);
  await expect
    .poll(() => group.admin.get(`/matchdays/${id}`))
    .toMatchObject({
      state: 'finished',
      fixtures: [{ state: 'done', homeScore: 1, awayScore: 0 }],
    });
});

test('after the round robin, the next game is the winner against the waiting team', async ({
  server,
  openApp,
}) => {
  const { admin, matchday } = await createStartedMatchday(server, { teamCount: 3 });
  for (const fixture of matchday.fixtures)
    await playFixture(admin, fixture.id, createGoals(fixture, 0, 1));
  const page = await openApp(admin, `/matchday/${matchday.id}/live`);
  await expect(getScoreboard(page, 'Blue 0, Green 1')).toBeVisible();
  await auditScreen(page, 'live-next-game');

  await getButton(page, 'Kick off').click();

  await expect(getScoreboard(page, 'Green 0, Orange 0')).toBeVisible();
});

test('the admin changes who plays next', async ({ server, openApp }) => {
  const { admin, matchday } = await createStartedMatchday(server, { teamCount: 4 });
  const page = await openApp(admin, `/matchday/${matchday.id}/live`);

  await getButton(page, 'Change').click();
  await auditScreen(page, 'live-matchups');
  await getButton(page, /^Blue v White/).click();
  await getButton(page, 'Kick off').click();

  await expect(getScoreboard(page, 'Blue 0, White 0')).toBeVisible();
});

test('a drawn knockout game asks who goes through to the next round', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 5 });
  const tournament = await createTestTournament(group, 'knockout', 3);
  const { id } = await tournament.startMatchday(['Lions', 'Tigers', 'Bears']);
  const page = await openApp(group.admin, `/matchday/${id}/live`);

  await getButton(page, 'Kick off').click();
  await getButton(page, 'End game').click();
  await auditScreen(page, 'live-winner');
  await getButton(getDialog(page), 'Bears').click();

  await expect(getScoreboard(page, 'Lions v Bears')).toBeVisible();
});
