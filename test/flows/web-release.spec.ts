import { execFile } from 'node:child_process';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import {
  test as base,
  createTestGroup,
  expect,
  getButton,
  getVisibleText,
  startTestServer,
} from '../browser';
import { reopenApp, waitForServiceWorker } from '../browser/offline';

const exportDirectory = new URL('../../dev/dist/', import.meta.url);
const finalizeScript = new URL('../../mobile/scripts/finalize-web-export.mts', import.meta.url);
const nextTitle = 'Next release';

const getWebRoot = () => base.info().outputPath('dist');

// Each test serves its own copy of the web export, which it can then replace.
const test = base.extend({
  server: async ({ browserName: _ }, provide) => {
    await cp(exportDirectory, getWebRoot(), { recursive: true });
    const server = await startTestServer({ webRoot: getWebRoot() });
    await provide(server);
    await server.close();
    await rm(getWebRoot(), { recursive: true });
  },
});

async function deployNextRelease() {
  const pagePath = `${getWebRoot()}/index.html`;
  const html = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, html.replace(/<title>.*<\/title>/, `<title>${nextTitle}</title>`));
  const nodeArguments = ['--import', 'tsx', fileURLToPath(finalizeScript), '--brotli-quality', '1'];
  await promisify(execFile)(process.execPath, nodeArguments, { cwd: test.info().outputDir });
}

/** Opens the matchday form, and waits until the current release is precached. */
async function openInstalledApp(server, openApp) {
  const { id, admin } = await createTestGroup(server);
  const page = await openApp(admin, `/group/${id}/new-matchday`, { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  return page;
}

test('a reopened web app switches to a new release by itself', async ({ server, openApp }) => {
  const firstPage = await openInstalledApp(server, openApp);
  await deployNextRelease();

  const page = await reopenApp(firstPage);

  await expect(page).toHaveTitle(nextTitle);
});

test('a new release waits until a form with typed input is saved', async ({ server, openApp }) => {
  const page = await openInstalledApp(server, openApp);
  await page.getByLabel('Venue').fill('Parque Norte');
  await page.clock.install();
  // Dispatched by the test, because the browser decides when to replace an open page's worker.
  await page.evaluate(() => navigator.serviceWorker.dispatchEvent(new Event('controllerchange')));
  await page.clock.runFor(5000);
  await expect(page.getByLabel('Venue')).toHaveValue('Parque Norte');

  const reload = page.waitForEvent('load');
  await getButton(page, 'Save and tell the group').click();

  await reload;
  await expect(getVisibleText(page, 'Parque Norte')).toBeVisible();
});

test('the service worker leaves API paths to the server', async ({ server, openApp }) => {
  const page = await openInstalledApp(server, openApp);

  const response = await page.goto('/health');

  expect(await response.json()).toEqual({ ok: true });
});

test("the service worker doesn't precache the chart's wasm", async () => {
  expect(await readFile(new URL('sw.js', exportDirectory), 'utf8')).not.toContain('.wasm');
});

test('the app is served precompressed', async ({ server }) => {
  const { headers } = await server.request('GET', '/', undefined, { 'Accept-Encoding': 'br' });

  expect(headers.get('Content-Encoding')).toBe('br');
});
