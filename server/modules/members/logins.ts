import {isEmail} from '../../../contract/accounts.ts';
import {fold} from '../../../contract/text.ts';
import type {Reading} from '../../platform/context.ts';
import {clash, forbidden, type Refusal} from '../../platform/http/refusal.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {belongsOnlyTo} from '../accounts/accounts.service.ts';
import {loginsWithAccounts, takenUserNames} from './logins.queries.ts';
import type {BrokenRule} from './member-rules.ts';

/** Makes "cagri.yildiz", then "cagri.yildiz2", avoiding the names that are taken. */
export function userNamer(taken: Set<string>): (name: string) => string {
  const lastSuffix = new Map<string, number>();
  return name => {
    const stem =
      fold(name)
        .match(/[a-z\d]+/g)
        ?.join('.') ?? 'user';
    let suffix = lastSuffix.get(stem) ?? 1;
    let login = stem;
    while (taken.has(login)) {
      login = `${stem}${++suffix}`;
    }
    lastSuffix.set(stem, suffix);
    taken.add(login);
    return login;
  };
}

function userNameTaken(login: string, free: string): Refusal {
  const phrase = {
    en: `Someone in another organisation on this server has the user name ${login}. Choose another, such as ${free}.`,
    tr: `${login} kullanıcı adı bu sunucudaki başka bir kurumda kullanılıyor. Başka bir ad seçin; örneğin ${free}.`,
  };
  return clash('login_taken', phrase, 'login');
}

function addressTaken(login: string): Refusal {
  const phrase = {
    en: `Another account on this server signs in as ${login}.`,
    tr: `Bu sunucuda ${login} ile giriş yapan başka bir hesap var.`,
  };
  return clash('login_taken', phrase, 'login');
}

function sharedAccount(): Refusal {
  return forbidden({
    en: 'This account is also used outside this organisation, so its login cannot be changed here.',
    tr: 'Bu hesap kurum dışında da kullanıldığı için giriş adı buradan değiştirilemez.',
  });
}

/**
 * The rules about logins that reach beyond one organisation. An address names
 * one person everywhere, so it may be invited although it has an account. Two
 * people with the same user name are probably strangers.
 *
 * With `countInvited`, a user name is also taken by someone who has not joined
 * yet. An import leaves that out, so that a list can be moved from a trial
 * organisation to the real one.
 */
export async function brokenLoginRules(
  context: Reading,
  revisions: Revision<MemberRow>[],
  {countInvited}: {countInvited: boolean},
): Promise<BrokenRule[]> {
  const members = revisions
    .filter(({before, after}) => before?.login !== after.login)
    .map(({after}) => after);
  const logins = members.map(({login}) => login);
  const accounts = await loginsWithAccounts(context, logins);
  const userNames = logins.every(isEmail)
    ? new Set<string>()
    : await takenUserNames(context);
  const suggest = userNamer(new Set([...userNames, ...logins]));

  async function refusalFor({
    login,
    user_id,
    org_id,
  }: MemberRow): Promise<Refusal | undefined> {
    if (user_id && !(await belongsOnlyTo(context, user_id, org_id))) {
      return sharedAccount();
    }
    if (isEmail(login)) {
      return user_id && accounts.has(login) ? addressTaken(login) : undefined;
    }
    return (countInvited ? userNames : accounts).has(login)
      ? userNameTaken(login, suggest(login))
      : undefined;
  }

  const broken: BrokenRule[] = [];
  for (const member of members) {
    const refusal = await refusalFor(member);
    if (refusal) {
      broken.push({member, field: 'login', refusal});
    }
  }
  return broken;
}
