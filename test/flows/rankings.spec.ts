import {
  auditScreen,
  createTestGroup,
  expect,
  finishMatchday,
  getButton,
  getVisibleText,
  playFixture,
  startMatchday,
  test,
} from '../browser';

/** Ana and Bruno beat Carla and Diogo 2–1. Bruno scores twice, and Diogo makes a tackle. */
async function createGroupWithResult(server) {
  const group = await createTestGroup(server, { memberCount: 3, pro: true });
  const [ana, bruno, carla, diogo] = group.players;
  const { id } = await group.createMatchday({}, group.players);
  const { fixtures } = await startMatchday(ana, id, [
    [ana, bruno],
    [carla, diogo],
  ]);
  await playFixture(ana, fixtures[0].id, [
    { player: bruno, assist: ana },
    { player: bruno },
    { player: carla },
    { player: diogo, type: 'tackle' },
  ]);
  await finishMatchday(ana, id);
  return group;
}

const getTableRows = (page) => getButton(page, /^\d+\. /);

test('the rankings explain the points before the first game', async ({ server, openApp }) => {
  const group = await createTestGroup(server);
  const page = await openApp(group.admin, `/group/${group.id}/rankings`);

  await expect(
    getVisibleText(page, 'Win 3 points, draw 1, goal 1, assist 0.5, award 2.'),
  ).toBeVisible();
  await auditScreen(page, 'rankings-empty');
});

test('a column heading sorts the rankings', async ({ server, openApp }) => {
  const group = await createGroupWithResult(server);
  const page = await openApp(group.admin, `/group/${group.id}/rankings`);
  await expect(getTableRows(page)).toHaveText(['1Bruno', '2Ana', '3Carla', '4Diogo']);
  await auditScreen(page, 'rankings');

  await getButton(page, 'Tackles').click();

  await expect(getTableRows(page)).toHaveText(['1Diogo', '2Bruno', '2Ana', '2Carla']);
});

test('a long table shows more rows on request', async ({ server, openApp }) => {
  const group = await createGroupWithResult(server);
  const names = Array.from({ length: 40 }, (_, index) => `Player ${index}`);
  await group.admin.post(`/groups/${group.id}/members`, { names });
  const page = await openApp(group.admin, `/group/${group.id}/rankings`);
  await expect(getTableRows(page)).toHaveCount(30);

  await getButton(page, 'Show more').click();

  await expect(getTableRows(page)).toHaveCount(44);
});

test('the group page shows the top three', async ({ server, openApp }) => {
  const group = await createGroupWithResult(server);
  const page = await openApp(group.admin, `/group/${group.id}`);

  await expect(getButton(page, /^\d\w\w, .* points?$/)).toContainText(['Bruno', 'Ana', 'Carla']);
});

test('a row opens the profile with totals, history and chart', async ({ server, openApp }) => {
  const group = await createGroupWithResult(server);
  const page = await openApp(group.admin, `/group/${group.id}/rankings`);

  await getButton(page, /^1\. Bruno/).click();

  await expect(page.getByRole('group', { name: 'Goals: 2' })).toBeVisible();
  await expect(getButton(page, /Tue 12 Jan 2027/)).toContainText('1 win · 2 goals');
  await expect(page.getByTestId('points-chart').locator('canvas')).toBeVisible();
  await auditScreen(page, 'player');
});

test('the profile still works when the chart cannot load', async ({ server, openApp }) => {
  const group = await createGroupWithResult(server);
  const page = await openApp(group.admin, `/group/${group.id}/rankings`);
  await page.route('**/*.wasm', (route) => route.abort());

  await getButton(page, /^1\. Bruno/).click();

  await expect(getVisibleText(page, "The chart didn't load")).toBeVisible();
  await expect(getButton(page, /Tue 12 Jan 2027/)).toBeVisible();
});
