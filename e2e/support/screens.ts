import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Page, Request} from 'playwright-core';
import {filesUnder, root} from '../../scripts/project.ts';
import * as en from '../../src/locales/en/index.ts';
import * as tr from '../../src/locales/tr/index.ts';

/** Read from the source, since the table itself imports React Native. */
export const routeTable = filesUnder('src/screens')
  .filter(file => file.endsWith('routes.ts'))
  .flatMap(file => [
    ...readFileSync(join(root, file), 'utf8').matchAll(
      /(\w+): screen\b[^']*path: '([^']+)'/g,
    ),
  ])
  .map(([, name, path]) => ({name, path}));

export const texts = {en, tr};

export function titleOf(name: string, language: keyof typeof texts): string {
  const area = Object.values(texts[language]).find(
    ({screens}) => name in screens,
  );
  return area?.screens[name].title;
}

/** Gives a function that opens an address with no reload, and waits for its data. */
export function addressBar(page: Page) {
  const unanswered = new Set<Request>();
  const answered = (request: Request) => unanswered.delete(request);
  page
    .on('request', request => unanswered.add(request))
    .on('requestfinished', answered)
    .on('requestfailed', answered);
  return async (address: string, title: string) => {
    await page.evaluate(`
      history.pushState(null, '', ${JSON.stringify(`/${address}`)});
      dispatchEvent(new PopStateEvent('popstate'));
    `);
    await page
      .waitForFunction(start => document.title.startsWith(start), `${title} · `)
      .catch(async () => {
        throw new Error(
          `/${address} is titled ${await page.title()}, not ${title}`,
        );
      });
    const spinner = page.getByRole('progressbar', {
      name: /^(Loading|Yükleniyor)$/,
    });
    do {
      await Promise.all(
        [...unanswered].map(request => request.response().catch(() => null)),
      );
      await spinner.first().waitFor({state: 'hidden'});
      await page.evaluate(
        'new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)))',
      );
    } while (unanswered.size > 0);
  };
}

const slip = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+\\S*|{{.*?}}|\\b(undefined|NaN|Invalid date)\\b`,
  'g',
);

/** Text keys, unfilled placeholders and missing values, as shown or as spoken. */
export async function rawTexts(page: Page) {
  return (await page.locator('body').ariaSnapshot()).match(slip) ?? [];
}

/** Text and controls past the window's sides, outside anything made to scroll sideways. */
export function sidewaysOverflow(page: Page) {
  return page.evaluate<string[]>(`{
    const inScroller = node => node !== document.body &&
      (getComputedStyle(node).overflowX === 'auto' || inScroller(node.parentElement));
    [...document.querySelectorAll('[dir=auto], [role=button], input, textarea')]
      .filter(node => node.checkVisibility({opacityProperty: true, visibilityProperty: true}))
      .filter(node => {
        const {left, right} = node.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !inScroller(node);
      })
      .map(node => 'overflows: ' + (node.textContent || node.outerHTML).slice(0, 80));
  }`);
}
