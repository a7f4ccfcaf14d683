import axe from 'axe-core';
import { SIZE } from '../../apps/mobile/src/constants/layout';

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea', 'select')
  .join(',');

export async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export async function listSmallTargets(page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
  return controls.filter(({ width, height }) => Math.min(width, height) < SIZE.touchTarget);
}
