import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const commands = ['chromium', 'chromium-browser', 'google-chrome'];

const usualPlaces = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function onPath(command: string): string[] {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return folders.map(folder => join(folder, command));
}

/** The whole browser: CHROMIUM_PATH, or else an installed one. */
export function findChromium(): string | undefined {
  const places = [...commands.flatMap(onPath), ...usualPlaces];
  return process.env.CHROMIUM_PATH || places.find(path => existsSync(path));
}

/** Chromium without its windows and toolbars, which cost a third of a test's CPU time. */
export function findHeadlessShell(): string | undefined {
  return onPath('chromium-headless-shell').find(path => existsSync(path));
}

export function findTestBrowser(): string | undefined {
  return process.env.CHROMIUM_PATH || findHeadlessShell() || findChromium();
}
