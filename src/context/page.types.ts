import type {Language} from '../../contract/language.ts';

/** What lies around the app: the browser's page, or the phone's system. */
export interface Page {
  setLanguage(language: Language): void;
  /** Makes the system's own pickers and scroll bars match the theme. */
  setScheme(scheme: 'light' | 'dark' | undefined): void;
  setTitle?(title: string): void;
  /** Asks before the tab is closed, until the returned function is called. */
  warnBeforeUnload?(): () => void;
  /** Only the browser can, and must when a part of the app failed to load. */
  reload?(): void;
}
