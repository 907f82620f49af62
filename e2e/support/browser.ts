import assert from 'node:assert/strict';
import {chromium, type Browser, type Page} from 'playwright-core';
import {testPassword} from '../../__tests__/support/sign-in.ts';
import {findTestBrowser} from '../../scripts/chromium.ts';

export interface PageOptions {
  language?: 'tr' | 'en';
  theme?: 'light' | 'dark';
  /** The device's zone, which need not be the organisation's. */
  timeZone?: string;
  width?: number;
  height?: number;
  /** Needed to reload while offline. It hides requests from `page.route`. */
  serviceWorker?: boolean;
}

export function launchBrowser() {
  const executablePath = findTestBrowser();
  assert.ok(executablePath, 'Install Chromium, or set CHROMIUM_PATH.');
  return chromium.launch({executablePath});
}

/** A new device, phone-sized unless stated. What goes wrong is told to `report`. */
export async function openPage(
  browser: Browser,
  baseURL: string,
  report: (problem: string) => void,
  {
    language = 'en',
    theme = 'light',
    timeZone = 'Europe/Istanbul',
    width = 390,
    height = 800,
    serviceWorker = false,
  }: PageOptions = {},
) {
  const context = await browser.newContext({
    baseURL,
    viewport: {width, height},
    locale: {tr: 'tr-TR', en: 'en-GB'}[language],
    colorScheme: theme,
    timezoneId: timeZone,
    serviceWorkers: serviceWorker ? 'allow' : 'block',
  });
  context.setDefaultTimeout(20_000);
  context.on('weberror', event =>
    report(event.error().stack ?? String(event.error())),
  );
  context.on('console', message => {
    // The browser logs every refused request, and tests provoke those.
    const expected = /^(Failed to load resource|WebSocket connection)/;
    if (message.type() === 'error' && !expected.test(message.text())) {
      report(message.text());
    }
  });
  const page = await context.newPage();
  await page.addInitScript(
    `localStorage.getItem('${languageKey}') ?? localStorage.setItem('${languageKey}', '${language}')`,
  );
  return page;
}

const languageKey = 'device/language';

/** Goes from the app's sign-in screen through the hosted page, and back. */
export async function signIn(
  page: Page,
  login: string,
  password = testPassword,
) {
  await page.getByRole('button', {name: /^(Sign in|Giriş yap)$/}).click();
  await page.locator('[name=login]').fill(login);
  await page.locator('[name=password]').fill(password);
  await page.locator('[name=password]').press('Enter');
  await page.getByRole('button', {name: /^(Help|Yardım)$/}).waitFor();
}
