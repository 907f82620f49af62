export {assertAccessible, screenshot} from './checks.ts';
export {launchBrowser, openPage, signIn, type PageOptions} from './browser.ts';
export {startApp, type TestApp} from './app.ts';
