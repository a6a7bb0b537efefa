import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  auditScreen,
  createComebackResult,
  createSolidPhoto,
  expect,
  getButton,
  getVisibleText,
  readPixel,
  recordEvent,
  test,
  uploadCover,
} from '../browser';

// Where the story of `createComebackResult` draws each digit of its score, in pixels.
const homeDigitRegion = { left: 340, top: 1230, width: 160, height: 260 };
const awayDigitRegion = { ...homeDigitRegion, left: 580 };
const scoreYFraction = 0.69;

const isGold = ([red, green, blue]) => red > 225 && green > 160 && green < 200 && blue < 70;
const isWhite = (pixel) => pixel.every((channel) => channel > 240);
const isMagenta = ([red, green, blue]) => red > green + 25 && blue > green + 25;

/** Returns the fraction of the pixels in `region` that satisfy `predicate`. */
async function measureCoverage(image, region, predicate) {
  const data = await sharp(image).extract(region).removeAlpha().raw().toBuffer();
  const pixels = Array.from({ length: data.length / 3 }, (_, index) =>
    data.subarray(index * 3, index * 3 + 3),
  );
  return pixels.filter(predicate).length / pixels.length;
}

async function downloadImage(page, format) {
  await page.getByRole('radio', { name: format }).click();
  const download = page.waitForEvent('download');
  await getButton(page, `Share ${format}`).click();
  return readFile(await (await download).path());
}

async function openShareScreen(server, openApp, photoColor) {
  const result = await createComebackResult(server);
  await uploadCover(result.ana, result.matchday.id, await createSolidPhoto(photoColor, 1200, 1600));
  const page = await openApp(result.bruno, result.resultPath);
  await getButton(page, 'Share').click();
  return { ...result, page };
}

test('Check 12: the story is a 9:16 image with the score over the photo', async ({
  server,
  openApp,
}) => {
  const { page } = await openShareScreen(server, openApp, 'magenta');

  const image = await downloadImage(page, 'story');

  expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 });
  expect(await readPixel(image, 0.5, 0.45)).toEqual([
    expect.closeTo(255, -1),
    expect.closeTo(0, -1),
    expect.closeTo(255, -1),
  ]);
  expect(await measureCoverage(image, homeDigitRegion, isGold)).toBeGreaterThan(0.2);
  expect(await measureCoverage(image, awayDigitRegion, isWhite)).toBeGreaterThan(0.2);
  expect(await measureCoverage(image, homeDigitRegion, isMagenta)).toBeGreaterThan(0.2);
  await auditScreen(page, 'share-story');
});

test('the story follows a corrected score', async ({ server, openApp }) => {
  const { page, ana, matchday } = await openShareScreen(server, openApp, 'black');
  await expect(getButton(page, 'Share story')).toBeEnabled();

  await recordEvent(ana, matchday.fixtures[0].id, { teamId: matchday.teams[1].id });
  await recordEvent(ana, matchday.fixtures[0].id, { teamId: matchday.teams[1].id });

  await expect
    .poll(async () => measureCoverage(await downloadImage(page, 'story'), awayDigitRegion, isGold))
    .toBeGreaterThan(0.2);
});

test('a white photo is darkened behind the score', async ({ server, openApp }) => {
  const { page } = await openShareScreen(server, openApp, 'white');

  const image = await downloadImage(page, 'story');

  // Gold has a contrast of 4.5 on a grey of 77.
  expect(Math.max(...(await readPixel(image, 0.02, scoreYFraction)))).toBeLessThan(77);
  expect(isWhite(await readPixel(image, 0.5, 0.45))).toBe(true);
});

test('the post is a square image with the photo', async ({ server, openApp }) => {
  const { page } = await openShareScreen(server, openApp, 'magenta');

  const image = await downloadImage(page, 'post');

  expect(await sharp(image).metadata()).toMatchObject({ width: 1080, height: 1080 });
  expect(isMagenta(await readPixel(image, 0.5, 0.4))).toBe(true);
  await auditScreen(page, 'share-post');
});

test('a cover that fails to load is reported, and the image is still offered', async ({
  server,
  openApp,
}) => {
  const { ana, matchday } = await createComebackResult(server);
  const page = await openApp(ana, `/matchday/${matchday.id}/share`);
  await page.route('**/photos/*', (route) => route.abort());

  await uploadCover(ana, matchday.id, await createSolidPhoto('magenta'));

  await expect(getVisibleText(page, "The cover photo didn't load")).toBeVisible();
  await expect(getButton(page, 'Share story')).toBeEnabled();
  await auditScreen(page, 'share-without-photo');
});

test('the result is shared as text', async ({ server, openApp }) => {
  const { page, resultPath } = await openShareScreen(server, openApp, 'green');

  await getButton(page, 'Share as text').click();

  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n\n')).toEqual([
    '⚽ Tuesday Football, Tue 12 Jan 2027',
    'Orange 3–2 Blue',
    'Scorers: Bruno (3), Carla (1), Diogo (1)',
    `Full result: ${server.url}${resultPath}`,
  ]);
});
