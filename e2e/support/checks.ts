import assert from 'node:assert/strict';
import axe from 'axe-core';
import type {Page} from 'playwright-core';

/** Fails on anything that axe finds against WCAG 2.1 A and AA. */
export async function assertAccessible(page: Page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate<axe.AxeResults>(
    `axe.run({runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']})`,
  );
  assert.deepEqual(
    violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    ),
    [],
  );
}

/** Saves .cache/screenshots/NAME.png. */
export async function screenshot(page: Page, name: string) {
  await page.screenshot({
    path: `.cache/screenshots/${name}.png`,
    animations: 'disabled',
  });
}
