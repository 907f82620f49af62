import type {Page} from './page.types';

export const page: Page = {
  setLanguage(language) {
    document.documentElement.lang = language;
  },
  setScheme(scheme) {
    document.documentElement.style.colorScheme = scheme ?? '';
  },
  setTitle(title) {
    document.title = title;
  },
  warnBeforeUnload() {
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  },
  reload: () => window.location.reload(),
};
