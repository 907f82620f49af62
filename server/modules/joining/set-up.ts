import type {NewOrganisation} from '../../../contract/organisations.ts';
import {
  reading,
  transact,
  type Reading,
  type Services,
} from '../../platform/context.ts';
import {createOrganisation} from './new-organisation.ts';
import {createUser} from '../accounts/accounts.service.ts';
import {deadLink, findLink, issueLink} from '../accounts/links.ts';
import {hashPassword} from '../accounts/passwords.ts';

async function hasAccounts({db}: Reading): Promise<boolean> {
  return Boolean(
    await db.selectFrom('users').select('id').limit(1).executeTakeFirst(),
  );
}

/** The link that sets an empty server up; nothing once it has an account. */
export async function setUpLink(
  services: Services,
): Promise<string | undefined> {
  if (await hasAccounts(reading(services))) {
    return undefined;
  }
  return transact(services, tx => issueLink(tx, 'setup', {}));
}

interface FirstAccount {
  login: string;
  display_name: string;
  password: string;
}

export async function setUpServer(
  services: Services,
  token: string,
  {password, ...person}: FirstAccount,
  organisation: NewOrganisation,
): Promise<void> {
  await findLink(reading(services), 'setup', token);
  const password_hash = await hashPassword(password);
  await transact(services, async tx => {
    await tx.lock('set-up');
    if (await hasAccounts(tx)) {
      throw deadLink();
    }
    await tx.db
      .deleteFrom('account_links')
      .where('kind', '=', 'setup')
      .execute();
    const operator = await createUser(tx, {
      ...person,
      password_hash,
      language: organisation.locale,
      is_operator: true,
    });
    await createOrganisation(tx, operator, {
      ...organisation,
      work_week_confirmed: true,
    });
  });
}
