import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const commands = ['chromium', 'chromium-browser', 'google-chrome'];

const usualPlaces = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The browser for tests: CHROMIUM_PATH, or else an installed one. */
export function findChromium(): string | undefined {
  const {CHROMIUM_PATH: chosen, PATH: folders = ''} = process.env;
  const onPath = commands.flatMap(command =>
    folders.split(delimiter).map(folder => join(folder, command)),
  );
  return chosen || [...onPath, ...usualPlaces].find(path => existsSync(path));
}
