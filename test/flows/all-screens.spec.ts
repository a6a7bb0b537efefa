import { auditScreen, expect, getVisibleText, test } from '../browser';
import { seedAllStates } from '../support/seeded-screens';

for (const viewport of [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
]) {
  test(`every screen of the sample group passes the audit at ${viewport.width} px`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const { admin, screens } = await seedAllStates(server);
    const page = await openApp(admin, '/', { viewport });

    for (const { name, path, text } of screens) {
      await page.goto(path);
      await expect(getVisibleText(page, text).first()).toBeVisible();
      await auditScreen(page, `${viewport.width}/${name}`);
    }
  });
}
