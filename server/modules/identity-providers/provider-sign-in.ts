import {id, text} from '../../../contract/fields.ts';
import type {Language} from '../../../contract/language.ts';
import {belongsOnlyTo, createAccount} from '../accounts/accounts.service.ts';
import {deadLink} from '../accounts/links.ts';
import {hashPassword} from '../accounts/passwords.ts';
import {digest, minutesFromNow, newSecret} from '../../platform/secrets.ts';
import {endSessions} from '../accounts/sessions.ts';
import {grantSignIn, readSignInRequest} from '../accounts/sign-in-request.ts';
import {sealOnProvider} from '../accounts/standing.ts';
import {transact, transactIn, type Writing} from '../../platform/context.ts';
import {forbidden, found, type Refusal} from '../../platform/http/refusal.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {saveMember} from '../members/save-member.ts';
import type {Revision} from '../../platform/module.ts';
import type {Visit} from '../../platform/pages/hosted-form.ts';
import type {ProviderRow} from '../../schema/tables/identity-providers.ts';
import {authorisationUrl, vouchedEmail} from './openid.ts';
import {findProvider} from './providers.ts';

const signInMinutes = 10;

async function visitedProvider(visit: Visit): Promise<ProviderRow> {
  return found(await findProvider(visit, id.safeParse(visit.token).data ?? ''));
}

/** Gives the provider's address to send the person to. */
export async function startProviderSignIn(visit: Visit): Promise<string> {
  const request = readSignInRequest(visit);
  const provider = await visitedProvider(visit);
  const [state, verifier] = [newSecret(), newSecret() + newSecret()];
  await transact(visit.services, ({db}) =>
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
  return authorisationUrl(visit.services.settings, provider, {state, verifier});
}

function sharedAccount(): Refusal {
  return forbidden({
    en: 'This account is also used outside this organisation. Sign in with its password.',
    tr: 'Bu hesap kurum dışında da kullanılıyor. Parolasıyla giriş yapın.',
  });
}

/** A first sign-in joins, with an account whose password nobody knows. */
async function join(
  tx: Writing,
  member: MemberRow,
  language: Language,
  password_hash: string,
): Promise<string> {
  const {login, display_name} = member;
  if (
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('login', '=', login)
      .executeTakeFirst()
  ) {
    throw sharedAccount();
  }
  const account = await createAccount(tx, {
    login,
    display_name,
    language,
    password_hash,
    is_operator: false,
  });
  await saveMember(tx, {
    before: member,
    after: {...member, user_id: account.id},
  });
  return account.id;
}

function memberWithLogin(
  {db}: Writing,
  orgId: string,
  email = '',
): Promise<MemberRow> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('login', '=', text(254).toLowerCase().safeParse(email).data ?? '')
    .where('active', '=', true)
    .executeTakeFirstOrThrow(() =>
      forbidden({
        en: 'No member of this organisation signs in with that verified e-mail address.',
        tr: 'Bu kurumda, bu doğrulanmış e-posta adresiyle giriş yapan bir çalışan yok.',
      }),
    );
}

/** Gives the address that takes the person back to the app. */
export async function finishProviderSignIn(
  visit: Visit,
  returnedTo: URL,
): Promise<string> {
  const {services, language} = visit;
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
  const email = await vouchedEmail(services.settings, provider, returnedTo, {
    state,
    verifier,
  });
  const unknownPassword = await hashPassword(newSecret());
  return transactIn(services, org_id, async tx => {
    const member = await memberWithLogin(tx, org_id, email);
    const user_id =
      member.user_id ?? (await join(tx, member, language, unknownPassword));
    await tx.lock(`provider sessions:${user_id}`);
    if (!(await belongsOnlyTo(tx, user_id, org_id))) {
      throw sharedAccount();
    }
    return grantSignIn(tx, request, {
      user_id,
      via_provider: true,
      sealed_until: await sealOnProvider(tx, user_id, provider.chosen_at),
    });
  });
}

/** What one organisation's provider opened must not reach a second one. */
export async function endProviderSessionsOnJoining(
  tx: Writing,
  _orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  for (const {before, after} of revisions) {
    if (after.user_id && !before?.user_id) {
      const opened = {user_id: after.user_id, via_provider: true};
      await tx.lock(`provider sessions:${after.user_id}`);
      await tx.db
        .deleteFrom('sign_in_codes')
        .where(eb => eb.and(opened))
        .execute();
      await endSessions(tx, after.user_id, {via_provider: true});
    }
  }
}
