import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const minTargetPx = 44;
const controlSelector =
  'a, input, textarea, button, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]';

async function findWcagViolations(page: Page) {
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

function findSmallTargets(page: Page) {
  return page
    .locator(controlSelector)
    .filter({ visible: true })
    .evaluateAll(
      (targets: HTMLElement[], minSize) =>
        targets
          .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < minSize)
          .map((target) => target.ariaLabel ?? target.textContent),
      minTargetPx,
    );
}

/** Saves `screens/<name>.png`, and fails on a WCAG A or AA violation or a small touch target. */
export async function auditScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.screenshot({ path: `${test.info().project.outputDir}/screens/${name}.png` });
  expect.soft(await findWcagViolations(page), `${name} violates WCAG`).toEqual([]);
  expect
    .soft(await findSmallTargets(page), `${name} has touch targets under ${minTargetPx} px`)
    .toEqual([]);
}
