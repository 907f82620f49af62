import * as z from 'zod';
import {newPassword} from '../../../contract/accounts.ts';
import {
  transactIn,
  type Reading,
  type Writing,
} from '../../platform/context.ts';
import {parseInput} from '../../platform/http/input.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import {saveMember} from '../members/save-member.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {createUser} from '../accounts/accounts.service.ts';
import type {LinkRow, UserRow} from '../../schema/tables/accounts.ts';
import {deadLink, findLink, spendLink} from '../accounts/links.ts';
import {checkPassword, hashPassword} from '../accounts/passwords.ts';
import type {Visit} from '../../platform/pages/hosted-form.ts';
import {handOverToApp} from './sign-in-after-joining.ts';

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
  {services, source, language}: Visit,
  {login, display_name, user_id}: Invitation,
  password: string,
): Promise<(tx: Writing) => Promise<UserRow>> {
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
  visit: Visit,
  password: string,
): ReturnType<typeof handOverToApp> {
  const invitation = await findInvitation(visit, visit.token);
  const {org_id, membership_id} = invitation;
  const userIn = await prepareUser(visit, invitation, password);
  return transactIn(visit.services, org_id, async tx => {
    await spendLink(tx, invitation.link);
    const user = await userIn(tx);
    const before = await loadMemberRow(tx, org_id, membership_id);
    await saveMember(tx, {before, after: {...before, user_id: user.id}});
    return handOverToApp(tx, visit, user);
  });
}
