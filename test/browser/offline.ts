import { expect, type Page } from '@playwright/test';

export const getSyncStrip = (page: Page) =>
  page.getByTestId('sync-strip').filter({ visible: true });

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(getSyncStrip(page)).toContainText('Offline');
}

export const goOnline = (page: Page) => page.context().setOffline(false);

/** Resolves once the app is precached. The context needs `serviceWorkers: 'allow'`. */
export const waitForServiceWorker = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

/** Opens `url` in a new tab that shares the storage of `page`. */
export async function openTab(page: Page, url = page.url()) {
  const tab = await page.context().newPage();
  await tab.goto(url);
  return tab;
}

export async function reopenApp(page: Page, url = page.url()) {
  // Navigating away first fires the lifecycle events that closing a real tab fires.
  await page.goto('about:blank');
  await page.close();
  return openTab(page, url);
}
