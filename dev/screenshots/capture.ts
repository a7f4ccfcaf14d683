import { expect, test } from '@playwright/test';
import { createI18n } from '../../apps/mobile/src/i18n/translations';
import { listSeriousViolations, listSmallTargets } from './accessibility';

/** A Thursday evening, so that the demo diary has a full day. */
const NOW = new Date('2027-04-22T21:40:00+02:00');
const ANIMATION_MS = 600;
const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };
const LOCALES = { en: 'en-GB', de: 'de-DE' };

const VARIANTS = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${size}-${colorScheme}-${language}`,
      viewport,
      colorScheme,
      locale,
    })),
  ),
);

/**
 * Declares one walk through the preview, run in every variant. `walk` receives:
 * `page`; `t`, the variant's translations; `press(name, role)`; and `capture(state)`, which saves
 * output/screenshots/<variant>/<name>-<state>.png and fails on a serious axe violation or a small touch target.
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
            expect.soft(await listSmallTargets(page), `${name}-${state}`).toEqual([]);
          },
        });
      });
    });
  }
}
