import type {WatchNetwork} from './connectivity.types';

export const watchNetwork: WatchNetwork = (_healthUrl, listener) => {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
};
