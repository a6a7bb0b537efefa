import {
  auditScreen,
  createTestGroup,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';
import {
  getSyncStrip,
  goOffline,
  goOnline,
  reopenApp,
  waitForServiceWorker,
} from '../browser/offline';

async function pressAndConfirm(page, label, confirmLabel = label) {
  await getButton(page, label).click();
  await getButton(getDialog(page), confirmLabel).click();
}

async function recordEvent(page, type, playerName) {
  if (type !== 'Goal') await page.getByRole('radio', { name: type }).click();
  await getButton(page, `${type}: ${playerName}`).click();
}

/** Records five events and undoes one of them, which leaves three goals and a tackle. */
async function recordHalf(page, [first, second, third, fourth]) {
  await recordEvent(page, 'Goal', first);
  await getButton(page, /^Assist: /)
    .first()
    .click();
  await recordEvent(page, 'Tackle', second);
  await recordEvent(page, 'Goal', third);
  await getButton(page, `Undo Goal: ${third}`).click();
  await recordEvent(page, 'Own goal', fourth);
  await recordEvent(page, 'Goal', second);
  await getButton(page, 'No assist').click();
}

const readResult = (page) =>
  page.getByTestId(/^(result-hero|podium|timeline-entry|lineup)$/).allInnerTexts();

test('a whole matchday played offline reaches the server as the admin saw it', async ({
  server,
  openApp,
}) => {
  const group = await createTestGroup(server, { memberCount: 5 });
  const { id } = await group.createMatchday({}, group.players);
  const names = group.players.map(({ name }) => name);
  let page = await openApp(group.admin, '/', { serviceWorkers: 'allow' });
  // The group list alone caches everything that Build needs.
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('ratings')))
    .toBe(true);
  await waitForServiceWorker(page);
  await goOffline(page);

  await getVisibleText(page, 'Campo da Luz').click();
  await getButton(page, 'Build teams').click();
  await pressAndConfirm(page, 'Lock', 'Lock teams');
  await getButton(page, 'Start').click();
  for (const gameIndex of [0, 1, 2]) {
    if (gameIndex > 0) await getButton(page, 'Next game').click();
    await getButton(page, 'Kick off').click();
    await recordHalf(page, names.slice(gameIndex));
    if (gameIndex === 1) page = await reopenApp(page);
    await recordHalf(page, names.slice(1));
    if (gameIndex === 2) await auditScreen(page, 'offline-live');
    await pressAndConfirm(page, 'End game');
  }
  await pressAndConfirm(page, 'Finish matchday');
  await expect(page.getByTestId('podium')).toBeVisible();
  const offlineResult = await readResult(page);
  await auditScreen(page, 'offline-result');

  await goOnline(page);
  await expect.poll(() => group.admin.get(`/matchdays/${id}`)).toMatchObject({ state: 'finished' });

  const { fixtures, highlights } = await group.admin.get(`/matchdays/${id}/result`);
  expect(fixtures).toHaveLength(3);
  expect(highlights).toHaveLength(24);
  const otherDevice = await openApp(group.admin, `/matchday/${id}/result`);
  await expect.poll(() => readResult(otherDevice)).toEqual(offlineResult);
  await expect(getSyncStrip(page)).toBeHidden();
});
