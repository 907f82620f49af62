import {reading, transact, type Reading, type Services} from '../context.ts';
import {belongsOnlyTo, replacePassword} from './accounts.service.ts';
import type {LinkRow} from './accounts.tables.ts';
import {deadLink, findLink, spendLink} from './links.ts';
import {hashPassword} from './passwords.ts';

interface Reset {
  link: LinkRow;
  user_id: string;
  login: string;
}

export async function findReset(
  context: Reading,
  token: string,
): Promise<Reset> {
  const link = await findLink(context, 'reset', token);
  const {user_id, login, org_id} = await context.db
    .selectFrom('users as u')
    .leftJoin('memberships as m', join =>
      join.on('m.id', '=', link.membership_id),
    )
    .select(['u.id as user_id', 'u.login', 'm.org_id'])
    .where('u.id', '=', link.user_id)
    .executeTakeFirstOrThrow(deadLink);
  // The account may have joined another organisation since the link was made.
  if (org_id && !(await belongsOnlyTo(context, user_id, org_id))) {
    throw deadLink();
  }
  return {link, user_id, login};
}

export async function resetPassword(
  services: Services,
  token: string,
  password: string,
): Promise<void> {
  await findReset(reading(services), token);
  const passwordHash = await hashPassword(password);
  await transact(services, async tx => {
    const {link, user_id} = await findReset(tx, token);
    await spendLink(tx, link);
    await replacePassword(tx, user_id, passwordHash);
  });
}
