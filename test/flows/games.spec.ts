import type { Page } from '@playwright/test';
import {
  auditScreen,
  createStartedMatchday,
  createTestGroup,
  expect,
  finishMatchday,
  getButton,
  getDialog,
  getVisibleText,
  lockTeams,
  playFixture,
  test,
  type TestServer,
} from '../browser';

/** Orange (Ana, Bruno, Carla) beat Blue 1–0 through Ana. */
async function createFinishedMatchday(server: TestServer) {
  const game = await createStartedMatchday(server, { teamSize: 3 });
  const { admin, matchday, fixtureId } = game;
  await playFixture(admin, fixtureId, [{ player: admin, minute: 5 }]);
  await finishMatchday(admin, matchday.id);
  const fetchMatchday = () => admin.get(`/matchdays/${matchday.id}`);
  return { ...game, fetchMatchday, path: `/matchday/${matchday.id}/games` };
}

const pickPlayer = (page: Page, field: string, name: string) =>
  page.getByRole('group', { name: field }).getByRole('checkbox', { name, exact: true }).click();

test('an admin who never pressed Start enters the score afterwards', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 9 });
  const { id } = await group.createMatchday({}, group.players);
  await lockTeams(group.admin, id);
  const page = await openApp(group.admin, `/matchday/${id}/games`);

  await getButton(page, /Enter the score/).click();
  await getButton(page, 'Increase Orange goals').click({ clickCount: 2 });
  await getButton(page, 'Increase Blue goals').click();
  await page.getByTestId('event-row').first().click();
  await pickPlayer(page, 'Scorer', 'Ana');
  await auditScreen(page, 'games-event');
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('event-row').first()).toContainText('Ana');
  await auditScreen(page, 'games-result');
  await getButton(page, 'Save result').click();

  await expect(page.getByTestId('game-card')).toContainText('Orange2–1BlueAna');
  await expect(getButton(page, 'Finish matchday')).toBeVisible();
  await auditScreen(page, 'games');
});

test('the scorer, the assist and the minute are corrected the next day', async ({
  server,
  openApp,
}) => {
  const { admin, members, fetchMatchday, path } = await createFinishedMatchday(server);
  server.clock.advance({ days: 1 });
  const page = await openApp(admin, path);

  await page.getByTestId('game-card').click();
  await page.getByTestId('event-row').click();
  await pickPlayer(page, 'Scorer', 'Bruno');
  await pickPlayer(page, 'Assist', 'Ana');
  await page.getByLabel('Minute').fill(" 41'");
  await getButton(page, 'Done').click();
  await getButton(page, 'Save result').click();

  const expectedGoal = {
    playerId: members[0]!.membershipId,
    assistId: admin.membershipId,
    minute: 41,
  };
  await expect.poll(fetchMatchday).toMatchObject({
    editedAt: server.clock.now().toISOString(),
    fixtures: [{ events: [expectedGoal] }],
  });
});

test('lowering a score removes a goal without a scorer first', async ({ server, openApp }) => {
  const { admin, matchday, fixtureId } = await createStartedMatchday(server);
  await playFixture(admin, fixtureId, [{ teamId: matchday.teams[0]!.id }, { player: admin }]);
  const page = await openApp(admin, `/matchday/${matchday.id}/games`);

  await page.getByTestId('game-card').click();
  await getButton(page, 'Decrease Orange goals').click();
  await getButton(page, 'Save result').click();

  await expect(page.getByTestId('game-card')).toContainText('Orange1–0BlueAna');
});

test('a game that fails to save offline is kept, and saves after reconnecting', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await createFinishedMatchday(server);
  const page = await openApp(admin, path);
  await getButton(page, 'Add a game').click();
  await getButton(page, 'Increase Blue goals').click();

  await page.context().setOffline(true);
  await getButton(page, 'Save result').click();
  await expect(getVisibleText(getDialog(page), /needs a connection/)).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, 'Save result').click();

  await expect(page.getByTestId('game-card')).toContainText(['1–0', '0–1']);
});

test('a game recorded by mistake is marked as not played', async ({ server, openApp }) => {
  const { admin, path } = await createFinishedMatchday(server);
  const page = await openApp(admin, path);

  await page.getByTestId('game-card').click();
  await getButton(page, "This game wasn't played").click();
  await getButton(page, 'Remove the result').click();

  await expect(page.getByTestId('game-card')).toContainText('Not played');
});
