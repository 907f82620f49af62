import assert from 'node:assert/strict';
import {setTimeout as pause} from 'node:timers/promises';
import axe from 'axe-core';
import type {Page} from 'playwright-core';

// An opacity in motion has many decimals; one that is meant to stay has few.
const isFading = `[...document.querySelectorAll('[style*="opacity"]')]
  .some(({style}) => /^0[.][0-9]{3}/.test(style.opacity))`;

/** What axe finds against WCAG 2.1 A and AA. */
export async function accessProblems(page: Page) {
  if (!(await page.evaluate("'axe' in window"))) {
    await page.evaluate(axe.source);
  }
  // Text that is still fading in has too little contrast.
  for (let tries = 0; tries < 100 && (await page.evaluate(isFading)); tries++) {
    await pause(50);
  }
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'], resultTypes: ['violations']})
      .then(results => results.violations)`,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

export async function assertAccessible(page: Page) {
  assert.deepEqual(await accessProblems(page), []);
}

/** Saves .cache/screenshots/NAME.png. */
export async function screenshot(page: Page, name: string) {
  await page.screenshot({
    path: `.cache/screenshots/${name}.png`,
    animations: 'disabled',
  });
}
