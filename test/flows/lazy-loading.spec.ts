import { createComebackResult, expect, getButton, getVisibleText, test } from '../browser';

const blockRequests = (page, urlPattern) => page.route(urlPattern, (route) => route.abort());

async function openRankings(server, openApp) {
  const { group } = await createComebackResult(server);
  const page = await openApp(group.admin, `/group/${group.id}/rankings`);
  return { page, chart: page.getByTestId('points-chart') };
}

test('Retry downloads a chunk again after a failed download', async ({ server, openApp }) => {
  const { bruno, resultPath } = await createComebackResult(server);
  const page = await openApp(bruno, resultPath);
  await blockRequests(page, '**/PosterCapture-*.js');
  await getButton(page, 'Share').click();
  await expect(getVisibleText(page, "The image couldn't be made")).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Share story')).toBeEnabled();
});

test('Retry draws a chart whose WebAssembly failed to download', async ({ server, openApp }) => {
  const { page, chart } = await openRankings(server, openApp);
  await blockRequests(page, '**/*.wasm');
  await getButton(page, /^1\. Bruno/).click();
  await expect(getVisibleText(page, "The chart didn't load")).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await expect(chart.locator('canvas')).toBeVisible();
});

test('the chart shows a skeleton while it downloads', async ({ server, openApp }) => {
  const { page, chart } = await openRankings(server, openApp);
  // A route that is never fulfilled keeps the download pending.
  await page.route('**/*.wasm', () => {});

  await getButton(page, /^1\. Bruno/).click();

  await expect(chart.getByRole('progressbar', { includeHidden: true })).toBeVisible();
});
