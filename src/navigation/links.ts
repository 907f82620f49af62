import {Linking} from 'react-native';
import {appRedirectUri} from '../../contract/accounts.ts';
import type {LinkSource} from './links.types';

const scheme = 'hrtaskapproval://';

/** These links finish a sign-in or announce a share, and name no screen. */
const notForScreens = [appRedirectUri, `${scheme}shared`];

const namesScreen = (url: string): boolean =>
  !notForScreens.some(start => url.startsWith(start));

let listener: ((url: string) => void) | undefined;

/** A link that arrives before sign-in waits here for the navigator. */
let waiting: string | undefined;

Linking.addEventListener('url', ({url}) => {
  if (namesScreen(url)) {
    waiting = listener ? undefined : url;
    listener?.(url);
  }
});

let launched: Promise<void> | undefined;

/**
 * Call this for each new window. Android can keep the app running without a
 * window, and sends no event for a link that then opens one.
 */
export function readLaunchLink(): void {
  launched = Linking.getInitialURL().then(url => {
    waiting ??= url && namesScreen(url) ? url : undefined;
  });
}

export const linkSource: LinkSource = {
  prefixes: [scheme],
  async getInitialURL() {
    await launched;
    const url = waiting;
    waiting = undefined;
    return url;
  },
  subscribe(next) {
    listener = next;
    return () => {
      listener = undefined;
    };
  },
};
