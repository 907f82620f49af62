import type {ServerStatus} from '../../../contract/server-status.ts';
import type {Reading} from '../../platform/context.ts';

export async function mailQueue({db}: Reading): Promise<ServerStatus['mail']> {
  const {all, failed} = await db
    .selectFrom('outgoing_mail')
    .select(({fn}) => [
      fn.countAll<number>().as('all'),
      fn.count<number>('failed_at').as('failed'),
    ])
    .executeTakeFirstOrThrow();
  // Of waiting mail only: one unknown recipient says nothing about the server.
  const latest = await db
    .selectFrom('outgoing_mail')
    .select('last_error')
    .where('last_error', 'is not', null)
    .where('failed_at', 'is', null)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    waiting: all - failed,
    failed,
    last_error: latest?.last_error ?? null,
  };
}

/** The address that one of the account's organisations has for it. */
export async function addressOf(
  {db}: Reading,
  userId: string,
): Promise<string | undefined> {
  const member = await db
    .selectFrom('memberships')
    .select('email')
    .where('user_id', '=', userId)
    .where('email', 'is not', null)
    .orderBy('id')
    .executeTakeFirst();
  return member?.email ?? undefined;
}

/** One membership of the operator, through which they can be notified. */
export function operatorMembership({
  db,
}: Reading): Promise<{id: string; org_id: string} | undefined> {
  return db
    .selectFrom('users as u')
    .innerJoin('memberships as m', 'm.user_id', 'u.id')
    .select(['m.id', 'm.org_id'])
    .where('u.is_operator', '=', true)
    .where('m.active', '=', true)
    .orderBy('m.id')
    .executeTakeFirst();
}
