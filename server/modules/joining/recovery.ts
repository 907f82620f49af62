import {fold} from '../../../contract/text.ts';
import type {Writing} from '../../platform/context.ts';
import type {UserRow} from '../../schema/tables/accounts.ts';
import {issueLink} from '../accounts/links.ts';
import {
  findOperator,
  findUser,
  membershipsOf,
} from '../accounts/users.queries.ts';
import {auditOperator} from '../audit/audit.ts';
import {notify} from '../notifications/notify.ts';

export interface Recovery {
  login: string;
  url: string;
}

async function recoveryLink(
  tx: Writing,
  {id: user_id, login}: UserRow,
  sealed_until: string,
): Promise<Recovery> {
  const target = {user_id, sealed_until, ends_second_factor: true};
  return {login, url: await issueLink(tx, 'reset', target)};
}

export async function recoverOperator(
  tx: Writing,
): Promise<Recovery | undefined> {
  const operator = await findOperator(tx);
  return operator && recoveryLink(tx, operator, '');
}

/** The operator sees this link, so it seals earlier payslips, and each organisation is told. */
export async function recoverUser(
  tx: Writing,
  login: string,
): Promise<Recovery | undefined> {
  const user = await findUser(tx, fold(login.trim()));
  if (!user) {
    return undefined;
  }
  for (const {id, org_id, display_name} of await membershipsOf(tx, user.id)) {
    await auditOperator(tx, org_id, {
      area: 'people',
      subject_id: id,
      summary: {
        en: `The server’s operator issued a recovery link for ${display_name}`,
        tr: `Sunucu yöneticisi, ${display_name} için kurtarma bağlantısı oluşturdu`,
      },
    });
    await notify(tx, [id], {
      org_id,
      type: 'other',
      subject_type: 'account',
      subject_id: id,
      title: {
        en: 'The server’s operator issued a recovery link for your account',
        tr: 'Sunucu yöneticisi hesabınız için kurtarma bağlantısı oluşturdu',
      },
    });
  }
  return recoveryLink(tx, user, tx.now.toISOString());
}
