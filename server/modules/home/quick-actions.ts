import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  defaultQuickActions,
  mayUseQuickAction,
  type Home,
  type homeApi,
  type QuickActionKey,
} from '../../../contract/home.ts';
import type {
  Caller,
  MemberReading,
  MemberWriting,
} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {forbidden} from '../../platform/http/refusal.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';

function present(keys: QuickActionKey[]): Home['quick_actions'] {
  return keys.map((action_key, position) => ({action_key, position}));
}

const selectSaved = prepared((db, param: Params<Caller>) =>
  db
    .selectFrom('quick_actions')
    .select('action_keys')
    .where('membership_id', '=', param('id')),
);

export async function loadQuickActions({
  db,
  caller,
}: MemberReading): Promise<Home['quick_actions']> {
  const [saved] = await selectSaved(db, caller);
  const keys = saved?.action_keys ?? defaultQuickActions(caller.roles);
  // A role may have been taken away since they were saved.
  return present(keys.filter(key => mayUseQuickAction(key, caller.roles)));
}

export async function saveQuickActions(
  tx: MemberWriting,
  {action_keys}: ParsedInputOf<typeof homeApi.saveQuickActions>,
): Promise<Pick<Home, 'quick_actions'>> {
  const {id, org_id, roles} = tx.caller;
  if (!action_keys.every(key => mayUseQuickAction(key, roles))) {
    throw forbidden();
  }
  await tx.db
    .insertInto('quick_actions')
    .values({membership_id: id, org_id, action_keys})
    .onConflict(conflict =>
      conflict.column('membership_id').doUpdateSet({action_keys}),
    )
    .execute();
  tellMembers(tx, [id], {topics: ['quick_actions']});
  return {quick_actions: present(action_keys)};
}
