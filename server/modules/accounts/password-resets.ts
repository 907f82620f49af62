import {isEmail} from '../../../contract/accounts.ts';
import {
  reading,
  transact,
  type Reading,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {queueMail} from '../../platform/mail/queue-mail.ts';
import {belongsOnlyTo, replacePassword} from './accounts.service.ts';
import type {LinkRow, UserRow} from '../../schema/tables/accounts.ts';
import {
  deadLink,
  findLink,
  issueLink,
  liveLinkCount,
  spendLink,
} from './links.ts';
import {isOpen} from './former-members.ts';
import {hashPassword} from './passwords.ts';
import {sealOnMail} from './payslip-seals.ts';
import {forgiveFailures} from './throttle.ts';
import {membershipsOf, usersKnownAs} from './users.queries.ts';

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
  const password_hash = await hashPassword(password);
  await transact(services, async tx => {
    const {link, user_id, login} = await findReset(tx, token);
    await forgiveFailures(tx, login);
    await spendLink(tx, link);
    await replacePassword(tx, user_id, {
      password_hash,
      sealed_until: link.sealed_until,
    });
    for (const module of services.modules) {
      await module.passwordReset?.(tx, user_id, link);
    }
  });
}

const maxLiveResetLinks = 3;

/** The login itself if it is an address, else the one that HR has on record. */
async function recoveryAddress(
  tx: Writing,
  user: {id: string; login: string},
): Promise<{recipient: string; membership_id?: string} | undefined> {
  if (isEmail(user.login)) {
    return {recipient: user.login};
  }
  const member = await tx.db
    .selectFrom('memberships')
    .select(['id', 'org_id', 'email'])
    .where('user_id', '=', user.id)
    .executeTakeFirst();
  return member?.email && (await belongsOnlyTo(tx, user.id, member.org_id))
    ? {recipient: member.email, membership_id: member.id}
    : undefined;
}

async function mailResetLink(tx: Writing, user: UserRow): Promise<void> {
  const {login} = user;
  await tx.lock(`reset:${login}`);
  const address = await recoveryAddress(tx, user);
  if (!address || (await liveLinkCount(tx, user.id)) >= maxLiveResetLinks) {
    return;
  }
  const url = await issueLink(tx, 'reset', {
    ...address,
    user_id: user.id,
    sealed_until: await sealOnMail(tx, user.id, address.recipient),
  });
  const subject = {en: 'Reset your password', tr: 'Parolanızı sıfırlayın'};
  const body = {
    en: `Choose a new password for ${login} within a day:\n${url}\n\nIf you did not ask for this, ignore it.`,
    tr: `${login} için bir gün içinde yeni parola belirleyin:\n${url}\n\nBu isteği siz yapmadıysanız dikkate almayın.`,
  };
  const [membership, ...others] = await membershipsOf(tx, user.id);
  await queueMail(tx, [
    {
      org_id: others.length === 0 ? (membership?.org_id ?? null) : null,
      purpose: 'reset',
      recipient: address.recipient,
      subject: subject[user.language],
      body: body[user.language],
    },
  ]);
}

/** Takes a login or a recorded address, and does not tell whether anyone has it. */
export async function mailResetLinks(
  tx: Writing,
  typed: string,
): Promise<void> {
  for (const user of await usersKnownAs(tx, typed)) {
    if (await isOpen(tx, user.id)) {
      await mailResetLink(tx, user);
    }
  }
}
