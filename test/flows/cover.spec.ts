import sharp from 'sharp';
import {
  auditScreen,
  createComebackResult,
  createSidewaysPhoto,
  createSolidPhoto,
  expect,
  getButton,
  getVisibleText,
  readPixel,
  test,
  uploadCover,
} from '../browser';

const getCover = (page) => page.getByRole('img', { name: 'Cover photo' });

async function chooseFile(page, sourceLabel, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, sourceLabel).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function openResultWithCover(server, openApp) {
  const { ana, matchday, resultPath } = await createComebackResult(server);
  await uploadCover(ana, matchday.id, await createSolidPhoto('white'));
  return openApp(ana, resultPath);
}

test('a sideways 12-megapixel photo from the library becomes an upright cover', async ({
  server,
  openApp,
}) => {
  const { ana, matchday, resultPath } = await createComebackResult(server);
  const page = await openApp(ana, resultPath);

  await getButton(page, 'Add cover photo').click();
  await chooseFile(page, 'Choose from library', await createSidewaysPhoto());

  await expect(getCover(page)).toBeVisible();
  const { coverPhotoUrl } = await ana.get(`/matchdays/${matchday.id}`);
  const stored = await ana.get(coverPhotoUrl);
  const [topRed] = await readPixel(stored, 0.9, 0.1);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1920, height: 2560 });
  expect(topRed).toBeGreaterThan(240);
});

test('a file that is no photo gets a message, and the old cover stays', async ({
  server,
  openApp,
}) => {
  const page = await openResultWithCover(server, openApp);

  await getButton(page, 'Change cover photo').click();
  await auditScreen(page, 'cover-sources');
  await chooseFile(page, 'Choose a file', Buffer.from('not a photo'));

  await expect(getVisibleText(page, "That file isn't a photo")).toBeVisible();
  await expect(getCover(page)).toBeVisible();
});

test('a failed upload is retried without choosing the photo again', async ({ server, openApp }) => {
  const { ana, resultPath } = await createComebackResult(server);
  const page = await openApp(ana, resultPath);
  const firstUpload = new Promise((resolve) => page.route('**/cover', resolve, { times: 1 }));
  await getButton(page, 'Add cover photo').click();
  await chooseFile(page, 'Take a photo', await createSolidPhoto('green'));
  await expect(page.getByRole('progressbar', { name: 'Sending the photo' })).toBeVisible();
  await auditScreen(page, 'cover-uploading');

  await (await firstUpload).abort();
  await expect(getVisibleText(page, "The photo wasn't sent")).toBeVisible();
  await auditScreen(page, 'cover-failed');
  await getButton(page.getByTestId('result-hero'), 'Retry').click();

  await expect(getCover(page)).toBeVisible();
});

test('an admin removes the cover after confirming', async ({ server, openApp }) => {
  const page = await openResultWithCover(server, openApp);

  await getButton(page, 'Change cover photo').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, 'Add cover photo')).toBeVisible();
  await expect(getCover(page)).toBeHidden();
});

test('a cover that was seen once is shown without downloading it again', async ({
  server,
  openApp,
}) => {
  const page = await openResultWithCover(server, openApp);
  await expect(getCover(page)).toBeVisible();

  await page.route('**/photos/*', (route) => route.abort());
  await page.reload();

  await expect(getCover(page)).toBeVisible();
  await auditScreen(page, 'cover-white');
});

test('the cover is shown in a browser without Cache Storage', async ({ server, openApp }) => {
  const page = await openResultWithCover(server, openApp);

  await page.addInitScript(() => Object.defineProperty(window, 'caches', { value: undefined }));
  await page.reload();

  await expect(getCover(page)).toBeVisible();
});
