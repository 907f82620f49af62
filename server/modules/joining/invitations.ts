import * as z from 'zod';
import {newPassword} from '../../../contract/accounts.ts';
import type {Language} from '../../../contract/language.ts';
import {
  reading,
  transactIn,
  type Reading,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {parseInput} from '../../platform/http/input.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import {saveMember} from '../members/save-member.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {createUser} from '../accounts/accounts.service.ts';
import type {LinkRow} from '../../schema/tables/accounts.ts';
import {deadLink, findLink, spendLink} from '../accounts/links.ts';
import {checkPassword, hashPassword} from '../accounts/passwords.ts';

export interface Invitation {
  link: LinkRow;
  membership_id: string;
  org_id: string;
  org_name: string;
  login: string;
  display_name: string;
  /** The user who already has this login. */
  user_id: string | null;
}

interface Acceptance {
  password: string;
  source: string;
  language: Language;
}

export async function findInvitation(
  context: Reading,
  token: string,
): Promise<Invitation> {
  const link = await findLink(context, 'invite', token);
  const invited = await context.db
    .selectFrom('memberships as m')
    .innerJoin('organisations as o', 'o.id', 'm.org_id')
    .leftJoin('users as u', 'u.login', 'm.login')
    .select(['m.id as membership_id', 'm.org_id', 'o.name as org_name'])
    .select(['m.login', 'm.display_name', 'u.id as user_id'])
    .where('m.id', '=', link.membership_id)
    .where('m.active', '=', true)
    .where('m.user_id', 'is', null)
    .executeTakeFirstOrThrow(deadLink);
  return {link, ...invited};
}

/** Hashes or checks the password before the transaction, which then runs the returned step. */
async function prepareUser(
  services: Services,
  {login, display_name, user_id}: Invitation,
  {password, source, language}: Acceptance,
): Promise<(tx: Writing) => Promise<{id: string}>> {
  if (user_id === null) {
    parseInput(z.object({password: newPassword}), {password});
    const password_hash = await hashPassword(password);
    return tx =>
      createUser(tx, {
        login,
        display_name,
        language,
        password_hash,
        is_operator: false,
      });
  }
  const user = await checkPassword(services, {login, password, source});
  if (!user) {
    throw invalidField('password', {
      en: 'This is not the password of your existing account.',
      tr: 'Bu, mevcut hesabınızın parolası değil.',
    });
  }
  return async () => user;
}

export async function acceptInvitation(
  services: Services,
  token: string,
  acceptance: Acceptance,
): Promise<void> {
  const invitation = await findInvitation(reading(services), token);
  const {org_id, membership_id} = invitation;
  const userIn = await prepareUser(services, invitation, acceptance);
  await transactIn(services, org_id, async tx => {
    await spendLink(tx, invitation.link);
    const user = await userIn(tx);
    const before = await loadMemberRow(tx, org_id, membership_id);
    await saveMember(tx, {before, after: {...before, user_id: user.id}});
  });
}
