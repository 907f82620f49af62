import {identityProviderApi} from '../../../contract/identity-providers.ts';
import {read, staged, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {hostPage} from '../../platform/pages/hosted-form.ts';
import {
  endProviderSessionsOnJoining,
  finishProviderSignIn,
  startProviderSignIn,
} from './provider-sign-in.ts';
import {
  providerLinks,
  providerSettings,
  replaceProvider,
  setProvider,
} from './providers.ts';

export const identityProvidersModule: Module = {
  routes: [
    read(identityProviderApi.get, providerSettings),
    staged(identityProviderApi.set, setProvider),
    write(identityProviderApi.remove, tx => replaceProvider(tx)),
  ],
  pages(app, services) {
    hostPage(app, services, '/oidc/:token', async (visit, reply) =>
      reply.redirect(await startProviderSignIn(visit), 303),
    );
    hostPage(app, services, '/oidc/:token/callback', async (visit, reply) => {
      const returnedTo = new URL(
        reply.request.url,
        services.settings.publicUrl,
      );
      return reply.redirect(await finishProviderSignIn(visit, returnedTo), 303);
    });
  },
  signInLinks: providerLinks,
  membersChanged: endProviderSessionsOnJoining,
};
