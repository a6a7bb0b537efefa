import { fileURLToPath } from 'node:url';
import { signUp, type Client } from '@fullside/dev/server';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../support';

const webRoot = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Opens `path` in a new browser context, signed in as `user` unless that is null. */
type OpenApp = (
  user: Client | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

/** Signs in again: if the browser shared the API client's session, a refresh would revoke its tokens. */
async function createStoredSession(server: TestServer, user: Client) {
  await server.db.deleteFrom('rateLimits').where('key', 'like', `code-%:${user.email}`).execute();
  const { session } = await signUp(server.url, server.inbox, user.email, user.name);
  return { name: 'fullside.session', value: JSON.stringify({ version: 1, state: { session } }) };
}

export const test = base.extend<{ server: TestServer; openApp: OpenApp }>({
  server: async ({ browserName: _ }, provide) => {
    const server = await startTestServer({ webRoot });
    await provide(server);
    await server.close();
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (user, path = '/', options) => {
      const localStorage = user ? [await createStoredSession(server, user)] : [];
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        permissions: ['clipboard-read', 'clipboard-write'],
        // Only a test that reopens the app offline needs the whole app cached.
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(pageErrors).toEqual([]);
  },
});
