// Takes the README's pictures from a fresh demo.
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {chromium, type Browser, type Page} from 'playwright-core';
import sharp from 'sharp';
import {addDays, dateIn, weekdayOf} from '../contract/dates.ts';
import {demoPassword, loginOf} from '../server/demo/cast.ts';
import {findChromium} from './chromium.ts';
import {root, runMain} from './project.ts';
import {startServerProcess} from './server-process.ts';

interface Picture {
  name: string;
  path: string;
  /** Brings the screen to the state that is pictured. */
  prepare?: (page: Page) => Promise<void>;
}

const folder = join(root, 'docs/screenshots');
const timezoneId = 'Europe/Istanbul';

async function openLeakTask(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^Basınç hattındaki/}).click();
  await page.getByRole('button', {name: 'Log work'}).waitFor();
}

/** Thursday to Tuesday, clear of the leave that the demo has already booked. */
async function fillInLeave(page: Page): Promise<void> {
  const earliest = addDays(dateIn(new Date(), timezoneId), 70);
  const thursday = addDays(earliest, (11 - weekdayOf(earliest)) % 7);
  await page.getByLabel('First day').fill(thursday);
  await page.getByLabel('Last day', {exact: true}).fill(addDays(thursday, 5));
  await page.getByText('Day by day').waitFor();
  await page.getByRole('heading', {level: 1}).click();
}

const picturesByRole: Record<string, Picture[]> = {
  manager: [
    {name: 'home', path: '/home'},
    {name: 'kanban', path: '/tasks?view=kanban&scope=team'},
    {name: 'approvals', path: '/approvals'},
  ],
  employee: [
    {name: 'tasks', path: '/tasks'},
    {name: 'task', path: '/tasks', prepare: openLeakTask},
    {name: 'leave', path: '/leave/new', prepare: fillInLeave},
  ],
};

async function signedInAs(
  browser: Browser,
  baseURL: string,
  role: string,
): Promise<Page> {
  const page = await browser.newPage({
    baseURL,
    timezoneId,
    locale: 'en-GB',
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 2,
  });
  await page.addInitScript("localStorage.setItem('device/language', 'en')");
  await page.goto('/');
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.locator('[name=login]').fill(loginOf(role));
  await page.locator('[name=password]').fill(demoPassword);
  await page.locator('[name=password]').press('Enter');
  if (role === 'manager') {
    await page.getByRole('button', {name: /^Kurgu Makina/}).click();
  }
  await page.getByRole('tablist').waitFor();
  return page;
}

async function take(page: Page, {name, path, prepare}: Picture): Promise<void> {
  await page.goto(path, {waitUntil: 'networkidle'});
  await prepare?.(page);
  await page.mouse.move(0, 0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    // The app animates in JavaScript, which a screenshot cannot fast-forward.
    await page.waitForTimeout(1500);
    await sharp(await page.screenshot())
      .png({palette: true, dither: 0, effort: 10})
      .toFile(join(folder, `${name}-${colorScheme}.png`));
  }
}

async function takeAll(url: string): Promise<void> {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('Install Chromium, or set CHROMIUM_PATH.');
  }
  const browser = await chromium.launch({executablePath});
  try {
    for (const [role, pictures] of Object.entries(picturesByRole)) {
      const page = await signedInAs(browser, url, role);
      for (const picture of pictures) {
        await take(page, picture);
      }
    }
  } finally {
    await browser.close();
  }
}

await runMain(async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'hr-gallery-'));
  const demo = await startServerProcess({DATA_DIR}, 'demo');
  try {
    mkdirSync(folder, {recursive: true});
    await takeAll(demo.url);
  } finally {
    await demo.stop();
    rmSync(DATA_DIR, {recursive: true, force: true});
  }
});
