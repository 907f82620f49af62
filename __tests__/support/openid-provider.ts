import {once} from 'node:events';
import {createServer} from 'node:http';
import Provider from 'oidc-provider';

/** A real OpenID Connect provider on loopback that vouches for whoever is named. */
export async function startOpenIdProvider(redirect_uri: string) {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const issuer = `http://127.0.0.1:${http.address().port}`;
  const client = {client_id: 'workspace', client_secret: 'fictional-secret'};
  /** Claims by subject. Anyone else's subject is also their verified address. */
  const people: Record<string, object> = {};
  const provider = new Provider(issuer, {
    clients: [
      {
        ...client,
        redirect_uris: [redirect_uri],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: {
      email: ['email', 'email_verified', 'xms_edov'],
      profile: ['upn', 'preferred_username'],
    },
    findAccount: (_, sub) => ({
      accountId: sub,
      claims: () => ({
        sub,
        email: sub,
        email_verified: !sub.startsWith('unverified'),
        ...people[sub],
      }),
    }),
  });
  http.on('request', provider.callback());

  /** Logs in and consents as a browser would, and gives the callback address. */
  async function authorise(start: string, login: string) {
    const cookies = new Map();
    const prompts = ['login', 'consent'];
    let address = start;
    while (!address.startsWith(redirect_uri)) {
      const isPrompt = address.includes('/interaction/');
      const response = await fetch(address, {
        redirect: 'manual',
        headers: {cookie: [...cookies.values()].join('; ')},
        ...(isPrompt && {
          method: 'POST',
          body: new URLSearchParams({prompt: prompts.shift(), login}),
        }),
      });
      for (const cookie of response.headers.getSetCookie()) {
        cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
      }
      if (response.status !== 303) {
        throw new Error(`${address} answered ${response.status}`);
      }
      address = new URL(response.headers.get('location'), address).href;
    }
    return address;
  }

  return {
    settings: {label: 'Test ID', issuer, ...client},
    people,
    authorise,
    stop: () => http.close().closeAllConnections(),
  };
}
