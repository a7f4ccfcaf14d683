import AxeSource from 'axe-core';
import { expect, test } from '@playwright/test';
import { createI18n } from '../../apps/mobile/src/i18n/translations';

/** A Thursday evening, so that the demo diary has a full day. */
const NOW = new Date('2027-04-22T21:40:00+02:00');
const ANIMATION_MS = 600;
const LARGE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'large-light-en', viewport: LARGE, colorScheme: 'light', locale: 'en-GB' },
  { name: 'large-dark-de', viewport: LARGE, colorScheme: 'dark', locale: 'de-DE' },
  { name: 'small-light-de', viewport: SMALL, colorScheme: 'light', locale: 'de-DE' },
  { name: 'small-dark-en', viewport: SMALL, colorScheme: 'dark', locale: 'en-GB' },
];

async function listSeriousViolations(page) {
  await page.evaluate(AxeSource.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/**
 * Declares one walk through the preview, run in every variant. `walk` receives:
 * `page`; `t`, the variant's translations; `press(name, role)`; and `capture(state)`, which saves
 * output/screenshots/<variant>/<name>-<state>.png and fails on a serious accessibility violation.
 */
export function defineScreenshots(name, url, walk) {
  for (const { name: variantName, ...contextOptions } of VARIANTS) {
    test.describe(variantName, () => {
      test.use(contextOptions);
      test(name, async ({ page }) => {
        page.on('pageerror', (error) => expect.soft(error).toBeUndefined());
        // Against a running `npm run dev`, Fast Refresh would restart the walk.
        await page.routeWebSocket(/\/(hot|message)/, () => {});
        await page.clock.setSystemTime(NOW);
        await page.goto(url);
        await walk({
          page,
          t: createI18n(contextOptions.locale.slice(0, 2)).t,
          press: (label, role = 'button') => page.getByRole(role, { name: label }).first().click(),
          async capture(state) {
            await page.getByRole('heading').first().waitFor();
            await page.waitForTimeout(ANIMATION_MS);
            await page.screenshot({ path: `output/screenshots/${variantName}/${name}-${state}.png` });
            expect.soft(await listSeriousViolations(page), `${name}-${state}`).toEqual([]);
          },
        });
      });
    });
  }
}
