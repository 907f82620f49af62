import {Platform} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {appRedirectUri} from '../../contract/accounts.ts';
import {beginAttempt, finishAttempt} from './pkce';
import type {SignInPage} from './sign-in.types';

function deviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const signInPage: SignInPage = {
  async open() {
    const attempt = beginAttempt(appRedirectUri);
    const result = await InAppBrowser.openAuth(attempt.url, appRedirectUri, {
      ephemeralWebSession: true,
      // Android must keep the page while the user fetches a password.
      showInRecents: true,
    });
    return result.type === 'success'
      ? finishAttempt(attempt, result.url, deviceName())
      : undefined;
  },
  resume: () => undefined,
};
