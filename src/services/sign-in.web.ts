import {
  joinedPath,
  joinedQuery,
  webRedirectPath,
} from '../../contract/accounts.ts';
import {type Attempt, beginAttempt, finishAttempt} from './pkce';
import type {SignInPage} from './sign-in.types';

interface Departure extends Attempt {
  /** The address first asked for. */
  returnTo: string;
}

const departureKey = 'sign-in';

// The first match wins: Edge also claims to be Chrome, and Chrome Safari.
const browsers = {
  Edge: 'Edg',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const systems = {
  Android: 'Android',
  iPhone: 'iPhone',
  Windows: 'Windows',
  macOS: 'Mac OS',
  Linux: 'Linux',
};

function deviceName(): string {
  const nameIn = (marks: Record<string, string>): string | undefined =>
    Object.entries(marks).find(([, mark]) =>
      navigator.userAgent.includes(mark),
    )?.[0];
  return [nameIn(browsers) ?? 'Web', nameIn(systems)]
    .filter(Boolean)
    .join(' · ');
}

function depart(returnTo: string, path?: string): string {
  const departure: Departure = {
    ...beginAttempt(window.location.origin + webRedirectPath, path),
    returnTo,
  };
  sessionStorage.setItem(departureKey, JSON.stringify(departure));
  return departure.url;
}

export const signInPage: SignInPage = {
  async open() {
    window.location.assign(depart(window.location.href));
    return undefined;
  },

  resume() {
    const {pathname, search, href} = window.location;
    if (pathname !== webRedirectPath) {
      return undefined;
    }
    if (search === joinedQuery) {
      window.location.replace(depart('/', joinedPath));
      return undefined;
    }
    const saved = sessionStorage.getItem(departureKey);
    const departure = saved ? (JSON.parse(saved) as Departure) : undefined;
    sessionStorage.removeItem(departureKey);
    window.history.replaceState(null, '', departure?.returnTo ?? '/');
    return finishAttempt(departure, href, deviceName());
  },
};
