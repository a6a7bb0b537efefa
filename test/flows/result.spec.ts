import {
  auditScreen,
  createComebackResult,
  createFinishedMatchday,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  playFixture,
  recordEvent,
  startMatchday,
  test,
} from '../browser';
import { goOffline, goOnline } from '../browser/offline';

test('the result shows the score, the podium, the callouts and the timeline', async ({
  server,
  openApp,
}) => {
  const { ana, resultPath } = await createComebackResult(server);
  const page = await openApp(ana, resultPath);

  await expect(page.getByRole('group', { name: 'Orange 3–2 Blue' })).toBeVisible();
  await expect(getButton(page, '1. Bruno: 3 goals')).toBeVisible();
  await expect(getButton(page, '2. Carla, Diogo: 1 goal')).toContainText('Joint 2nd');
  await expect(page.getByTestId('callouts')).toContainText(
    /Bruno scored 3.*Orange won from 2 goals down.*Bruno, 58′/,
  );
  await expect(page.getByTestId('timeline-entry')).toContainText([
    '0–1',
    '0–2',
    '1–2',
    '2–2',
    '3–2',
  ]);
  await expect(
    page.getByTestId('your-day').getByRole('group', { name: 'Points: 3.5' }),
  ).toBeVisible();
  await auditScreen(page, 'result');
});

test('several games show a team table and a timeline for each game', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 5 });
  const teams = [0, 2, 4].map((index) => group.players.slice(index, index + 2));
  const { id } = await createFinishedMatchday(group, {
    teams,
    games: [{ teamIndexes: [0, 1] }, { teamIndexes: [1, 2], events: [{ player: teams[2][0] }] }],
  });
  const page = await openApp(group.members[0], `/matchday/${id}/result`);

  await getButton(page, 'Game 2: Blue 0–1 Green').click();

  await expect(page.getByRole('group', { name: '1. Green: 3 pts' })).toBeVisible();
  await expect(page.getByTestId('timeline-entry')).toContainText('Elena');
  await auditScreen(page, 'result-several-games');
});

test('a shared podium step lists the scorers, and a scorer opens their profile', async ({
  server,
  openApp,
}) => {
  const { elena, carla, resultPath } = await createComebackResult(server);
  const page = await openApp(elena, resultPath);

  await getButton(page, /^2\. Carla, Diogo/).click();
  await auditScreen(page, 'result-scorers');
  await getButton(getDialog(page), /Carla/).click();

  await expect(page).toHaveURL(new RegExp(`/player/${carla.membershipId}$`));
});

test("a correction reaches a member's open result, which says that it was edited", async ({
  server,
  openApp,
}) => {
  const { ana, carla, matchday, resultPath } = await createComebackResult(server);
  const page = await openApp(carla, resultPath);
  await expect(page.getByRole('group', { name: 'Orange 3–2 Blue' })).toBeVisible();

  await recordEvent(ana, matchday.fixtures[0].id, { player: carla, minute: 60 });

  await expect(page.getByRole('group', { name: 'Orange 3–3 Blue' })).toBeVisible();
  await expect(getVisibleText(page, /^Result edited/)).toBeVisible();
  await auditScreen(page, 'result-edited');
});

test("an admin's menu leads to the corrections", async ({ server, openApp }) => {
  const { ana, resultPath } = await createComebackResult(server);
  const page = await openApp(ana, resultPath);

  await getButton(page, 'Manage result').click();
  await auditScreen(page, 'result-menu');
  await getButton(page, /Correct the result/).click();

  await expect(page).toHaveURL(/\/games$/);
});

test('an unfinished matchday has no result to share', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const { id } = await group.createMatchday();
  const page = await openApp(group.admin, `/matchday/${id}/result`);

  await expect(getVisibleText(page, 'No result yet')).toBeVisible();
  await expect(getButton(page, 'Share')).toBeHidden();
  await auditScreen(page, 'result-unfinished');
});

test('a matchday finished offline shows its result at once, and voting opens on reconnect', async ({
  server,
  openApp,
}) => {
  const { admin, players, createMatchday } = await createTestGroup(server, { memberCount: 3 });
  const { id } = await createMatchday({}, players);
  const { fixtures } = await startMatchday(admin, id, [players.slice(0, 2), players.slice(2)]);
  await playFixture(admin, fixtures[0].id, [{ player: admin }]);
  const page = await openApp(admin, `/matchday/${id}/live`);
  await expect(getButton(page, 'Finish matchday')).toBeVisible();
  await goOffline(page);

  await getButton(page, 'Finish matchday').click();
  await getButton(getDialog(page), 'Finish matchday').click();

  await expect(getButton(page, '1. Ana: 1 goal')).toBeVisible();
  await expect(getVisibleText(page, 'Voting opens once the result has been sent')).toBeVisible();
  await goOnline(page);
  await expect(getButton(page, 'Vote for MVP')).toBeVisible();
});

test('a long one-word team name fits one line at 320 px', async ({ server, openApp }) => {
  const { bruno, matchday, resultPath } = await createComebackResult(server);
  await server.db
    .updateTable('teams')
    .set({ name: 'Wolverhampton' })
    .where('id', '=', matchday.teams[0].id)
    .execute();

  const page = await openApp(bruno, resultPath, { viewport: { width: 320, height: 640 } });

  const teamName = page.getByTestId('result-hero').getByText('Wolverhampton');
  const layout = await teamName.evaluate((element) => ({
    lineCount: element.clientHeight / parseFloat(getComputedStyle(element).lineHeight),
    isTruncated: element.scrollWidth > element.clientWidth,
  }));
  expect(layout).toEqual({ lineCount: 1, isTruncated: false });
});
