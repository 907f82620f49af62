import {appRedirectUri} from '../../../contract/accounts.ts';
import {id} from '../../../contract/fields.ts';
import type {Language} from '../../../contract/language.ts';
import {
  transact,
  transactIn,
  type MemberReading,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {found, Refusal} from '../../platform/http/refusal.ts';
import type {Revision} from '../../platform/module.ts';
import type {Notice, Outcome, Visit} from '../../platform/pages/hosted-form.ts';
import {digest, minutesFromNow, newSecret} from '../../platform/secrets.ts';
import type {SignInRequest} from '../../schema/tables/accounts.ts';
import type {
  IdentityProvidersTables,
  ProviderRow,
} from '../../schema/tables/identity-providers.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {createUser} from '../accounts/accounts.service.ts';
import {deadLink} from '../accounts/links.ts';
import {noPassword} from '../accounts/passwords.ts';
import {signOutEverywhere} from '../accounts/sessions.ts';
import {grantSignIn, readSignInRequest} from '../accounts/sign-in-request.ts';
import {saveMember} from '../members/save-member.ts';
import {authorisationUrl, fetchClaims, type Claims} from './openid.ts';
import {findProvider} from './providers.ts';
import {bindSubject, matchMember, refuseSharedAccount} from './subjects.ts';

const signInMinutes = 10;

async function visitedProvider(visit: Visit): Promise<ProviderRow> {
  return found(await findProvider(visit, id.safeParse(visit.token).data ?? ''));
}

/** Gives the provider's address to send the person to. */
async function depart(
  services: Services,
  provider: ProviderRow,
  request: IdentityProvidersTables['provider_sign_ins']['request'],
): Promise<string> {
  const [state, verifier] = [newSecret(), newSecret() + newSecret()];
  await transact(services, ({db}) =>
    db
      .insertInto('provider_sign_ins')
      .values({
        state_hash: digest(state),
        org_id: provider.org_id,
        verifier,
        request,
        expires_at: minutesFromNow(signInMinutes),
      })
      .execute(),
  );
  // Android's browser keeps the provider's cookie after the app signs out, so
  // the next person to hold the phone would get the last one's account. The
  // same holds on a shared computer.
  const authenticateAgain =
    'test' in request ||
    request.redirect_uri === appRedirectUri ||
    Boolean(request.shared_computer);
  return authorisationUrl(
    services.settings,
    provider,
    {state, verifier},
    {authenticateAgain},
  );
}

export async function startProviderSignIn(visit: Visit): Promise<string> {
  const request = readSignInRequest(visit);
  return depart(visit.services, await visitedProvider(visit), request);
}

export async function startProviderTest(
  context: MemberReading,
): Promise<{url: string}> {
  const provider = found(await findProvider(context, context.caller.org_id));
  return {url: await depart(context.services, provider, {test: true})};
}

/** A first sign-in takes the place of the invitation. */
async function join(
  tx: Writing,
  member: MemberRow,
  language: Language,
): Promise<string> {
  const {id: user_id} = await createUser(tx, {
    login: member.login,
    display_name: member.display_name,
    language,
    password_hash: noPassword,
    is_operator: false,
  });
  await saveMember(tx, {before: member, after: {...member, user_id}});
  return user_id;
}

/** Gives the address that takes the person back to the app. */
function signIn(
  {services, language}: Visit,
  provider: ProviderRow,
  request: SignInRequest,
  claims: Claims,
): Promise<string> {
  return transactIn(services, provider.org_id, async tx => {
    const member = await matchMember(tx, provider, claims);
    const user_id = member.user_id ?? (await join(tx, member, language));
    // Another organisation may be taking this account in at this moment.
    await tx.lock(`provider sessions:${user_id}`);
    await refuseSharedAccount(tx, {...member, user_id});
    return grantSignIn(tx, request, {
      user_id,
      via_provider: true,
      sealed_until: await bindSubject(tx, provider, user_id, claims),
    });
  });
}

function testPassed({display_name, login}: MemberRow): Notice {
  return {
    title: {
      en: 'The identity provider works',
      tr: 'Kimlik sağlayıcı çalışıyor',
    },
    text: {
      en: `This account would sign in as ${display_name} (${login}). It was only a test, so nobody was signed in.`,
      tr: `Bu hesap ${display_name} (${login}) olarak giriş yapar. Bu yalnızca bir denemeydi; oturum açılmadı.`,
    },
  };
}

export async function finishProviderSignIn(visit: Visit): Promise<Outcome> {
  const {services, address} = visit;
  const returnedTo = new URL(address, services.settings.publicUrl);
  const provider = await visitedProvider(visit);
  const {org_id} = provider;
  const state = returnedTo.searchParams.get('state') ?? '';
  const {verifier, request} = await transact(services, ({db}) =>
    db
      .deleteFrom('provider_sign_ins')
      .where(eb => eb.and({state_hash: digest(state), org_id}))
      .where('expires_at', '>', new Date().toISOString())
      .returning(['verifier', 'request'])
      .executeTakeFirstOrThrow(deadLink),
  );
  try {
    const claims = await fetchClaims(services.settings, provider, returnedTo, {
      state,
      verifier,
    });
    return 'test' in request
      ? testPassed(await matchMember(visit, provider, claims))
      : {redirect: await signIn(visit, provider, request, claims)};
  } catch (error) {
    if (error instanceof Refusal) {
      // The message is left out, because it may hold a person's address.
      services.log.warn(
        {org_id, reason: error.code},
        'Refused a sign-in through an identity provider',
      );
    }
    throw error;
  }
}

/** A session that one organisation's provider opened must not reach a second organisation. */
export async function endProviderSessionsOnJoining(
  tx: Writing,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  for (const {before, after} of revisions) {
    if (after.user_id && !before?.user_id) {
      await tx.lock(`provider sessions:${after.user_id}`);
      await signOutEverywhere(tx, after.user_id, {via_provider: true});
    }
  }
}
