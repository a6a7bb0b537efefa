import {
  auditScreen,
  createComebackResult,
  expect,
  getButton,
  getDialog,
  getVisibleText,
  test,
} from '../browser';

async function selectMvp(page, name) {
  await getButton(page, 'Vote for MVP').click();
  await getDialog(page).getByRole('radio', { name }).click();
}

test('Check 8: a second MVP vote is refused, and self-voting is not offered', async ({
  server,
  openApp,
}) => {
  const { carla, resultPath } = await createComebackResult(server);
  const firstPage = await openApp(carla, resultPath);
  const secondPage = await openApp(carla, resultPath);
  await selectMvp(firstPage, 'Bruno');
  await selectMvp(secondPage, 'Diogo');
  await expect(getDialog(firstPage).getByRole('radio')).toHaveText([/Bruno/, /Ana/, /Diogo/]);
  await auditScreen(firstPage, 'awards-vote');

  await getButton(firstPage, 'Vote for Bruno').click();
  await expect(getVisibleText(firstPage, 'You voted for Bruno')).toBeVisible();
  await expect(getButton(firstPage, 'Vote for MVP')).toBeHidden();
  await getButton(secondPage, 'Vote for Diogo').click();

  await expect(getDialog(secondPage).getByRole('alert')).toContainText("You've already voted");
  await expect(secondPage.getByTestId('awards')).toContainText('You voted for Bruno');
});

test('a member who did not attend sees the time left but no Vote button', async ({
  server,
  openApp,
}) => {
  const { elena, resultPath } = await createComebackResult(server);
  server.clock.advance({ hours: 20, minutes: 30 });
  const page = await openApp(elena, resultPath);

  await expect(getVisibleText(page, '3 h left')).toBeVisible();
  await expect(getVisibleText(page, 'Only those who played can vote')).toBeVisible();
  await expect(getButton(page, /^Vote/)).toHaveCount(0);
});

test('at the close, an open result shows the shared winners and their points', async ({
  server,
  openApp,
}) => {
  const { ana, bruno, matchday, resultPath } = await createComebackResult(server);
  const votesPath = `/matchdays/${matchday.id}/votes`;
  await ana.post(votesPath, { category: 'mvp', nomineeId: bruno.membershipId });
  await bruno.post(votesPath, { category: 'mvp', nomineeId: ana.membershipId });
  const page = await openApp(bruno, resultPath);
  await expect(getVisibleText(page, 'You voted for Ana')).toBeVisible();

  server.clock.advance({ hours: 24 });
  await server.runSweep();

  await expect(getButton(page, /MVP · shared/i)).toHaveText([/Ana/, /Bruno/]);
  await expect(page.getByRole('group', { name: 'Points: 8' })).toBeVisible();
  await page.getByTestId('your-day').scrollIntoViewIfNeeded();
  await auditScreen(page, 'awards-winners');
});
