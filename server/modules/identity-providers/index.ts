import {identityProviderApi} from '../../../contract/identity-providers.ts';
import {read, staged, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {hostPage} from '../../platform/pages/hosted-form.ts';
import {
  endProviderSessionsOnJoining,
  finishProviderSignIn,
  startProviderSignIn,
  startProviderTest,
} from './provider-sign-in.ts';
import {
  providerLinks,
  providerSettings,
  replaceProvider,
  setProvider,
} from './providers.ts';
import {releaseSubjects} from './subjects.queries.ts';

export const identityProvidersModule: Module = {
  routes: [
    read(identityProviderApi.get, providerSettings),
    staged(identityProviderApi.set, setProvider),
    staged(identityProviderApi.test, startProviderTest),
    write(identityProviderApi.remove, tx => replaceProvider(tx)),
  ],
  pages(app, services) {
    hostPage(app, services, '/oidc/:token', async visit => ({
      redirect: await startProviderSignIn(visit),
    }));
    hostPage(app, services, '/oidc/:token/callback', finishProviderSignIn);
  },
  signInLinks: providerLinks,
  accessReset: (tx, memberId) => releaseSubjects(tx, [memberId]),
  async membersChanged(tx, _orgId, revisions) {
    const renamed = revisions.filter(
      ({before, after}) => before?.user_id && before.login !== after.login,
    );
    await releaseSubjects(
      tx,
      renamed.map(({after}) => after.id),
    );
    await endProviderSessionsOnJoining(tx, revisions);
  },
};
