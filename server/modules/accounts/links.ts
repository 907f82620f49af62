import type {Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import type {LinkRow} from '../../schema/tables/accounts.ts';
import {
  digest,
  minutesFromNow,
  minutesPerDay,
  newSecret,
} from '../../platform/secrets.ts';

type Kind = LinkRow['kind'];

type Target = Partial<
  Pick<
    LinkRow,
    'membership_id' | 'user_id' | 'sealed_until' | 'ends_second_factor'
  >
>;

export const lifetimeInDays: Record<Kind, number> = {
  setup: 7,
  invite: 14,
  reset: 1,
};

export async function revokeLinks(
  {db}: Writing,
  membershipIds: string[],
): Promise<void> {
  for (const batch of batches(membershipIds)) {
    await db
      .deleteFrom('account_links')
      .where('membership_id', 'in', batch)
      .execute();
  }
}

/** Gives each target an address that works once. */
export async function issueLinks<Given extends Target>(
  {db, services}: Writing,
  kind: Kind,
  targets: Given[],
): Promise<(Given & {url: string})[]> {
  const expires_at = minutesFromNow(lifetimeInDays[kind] * minutesPerDay);
  const links = targets.map(target => ({target, token: newSecret()}));
  for (const batch of batches(links)) {
    const rows = batch.map(({target, token}) => ({
      token_hash: digest(token),
      kind,
      membership_id: target.membership_id ?? null,
      user_id: target.user_id ?? null,
      sealed_until: target.sealed_until ?? '',
      ends_second_factor: target.ends_second_factor ?? false,
      expires_at,
    }));
    await db.insertInto('account_links').values(rows).execute();
  }
  return links.map(({target, token}) => ({
    ...target,
    url: `${services.settings.publicUrl}/${kind}/${token}`,
  }));
}

export async function issueLink(
  tx: Writing,
  kind: Kind,
  target: Target,
): Promise<string> {
  const links = await issueLinks(tx, kind, [target]);
  return links.map(link => link.url).join();
}

export function deadLink(): Refusal {
  return new Refusal(410, 'link_expired', {
    en: 'This link has expired or was already used. Ask for a new one.',
    tr: 'Bu bağlantının süresi dolmuş ya da bağlantı kullanılmış. Yenisini isteyin.',
  });
}

export async function findLink(
  {db}: Reading,
  kind: Kind,
  token: string,
): Promise<LinkRow> {
  return db
    .selectFrom('account_links')
    .selectAll()
    .where('token_hash', '=', digest(token))
    .where('kind', '=', kind)
    .where('expires_at', '>', new Date().toISOString())
    .executeTakeFirstOrThrow(deadLink);
}

export async function spendLink({db}: Writing, link: LinkRow): Promise<void> {
  await db
    .deleteFrom('account_links')
    .where('token_hash', '=', link.token_hash)
    .returning('kind')
    .executeTakeFirstOrThrow(deadLink);
}

export async function liveLinkCount(
  {db}: Reading,
  userId: string,
): Promise<number> {
  const links = await db
    .selectFrom('account_links')
    .select('kind')
    .where('user_id', '=', userId)
    .where('expires_at', '>', new Date().toISOString())
    .execute();
  return links.length;
}
