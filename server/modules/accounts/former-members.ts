import type {Reading, Writing} from '../../platform/context.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {signOutEverywhere} from './sessions.ts';

/** An account is open while it has an active membership. The operator's always is. */
export async function isOpen({db}: Reading, userId: string): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(eb =>
      eb.or([
        eb('is_operator', '=', true),
        eb.exists(
          eb
            .selectFrom('memberships')
            .select('id')
            .where('user_id', '=', userId)
            .where('active', '=', true),
        ),
      ]),
    )
    .executeTakeFirst();
  return user !== undefined;
}

export async function checkOpen(tx: Writing, userId: string): Promise<void> {
  await tx.lock(`account:${userId}`);
  if (!(await isOpen(tx, userId))) {
    throw new Refusal(403, 'no_membership', {
      en: 'This account no longer belongs to any organisation. If that is a mistake, ask HR.',
      tr: 'Bu hesap artık hiçbir kuruma bağlı değil. Bir yanlışlık varsa İK’ya başvurun.',
    });
  }
}

export async function signOutLeavers(
  tx: Writing,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const userIds = revisions.flatMap(({before, after}) =>
    before?.active && !after.active ? (after.user_id ?? []) : [],
  );
  // In order, since two organisations may deactivate the same people at once.
  for (const userId of userIds.sort()) {
    await tx.lock(`account:${userId}`);
    if (!(await isOpen(tx, userId))) {
      await signOutEverywhere(tx, userId);
    }
  }
}
