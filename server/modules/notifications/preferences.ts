import type {Page} from '../../../contract/fields.ts';
import {
  defaultChannels,
  notificationTypes,
  type Preference,
  type PreferenceChange,
} from '../../../contract/notifications.ts';
import type {AccountReading, AccountWriting} from '../../platform/context.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {tellUser} from '../../platform/realtime/realtime.ts';

export async function listPreferences({
  db,
  caller,
}: AccountReading): Promise<Page<Preference>> {
  const chosen = await db
    .selectFrom('notification_prefs')
    .select(['type', 'in_app', 'push', 'email'])
    .where('user_id', '=', caller.user_id)
    .execute();
  return wholeList(
    notificationTypes.map(
      type =>
        chosen.find(row => row.type === type) ?? {type, ...defaultChannels},
    ),
  );
}

export async function setPreferences(
  tx: AccountWriting,
  {items}: {items: PreferenceChange[]},
): Promise<Page<Preference>> {
  const {user_id} = tx.caller;
  await tx.lock(`preferences:${user_id}`);
  for (const {type, ...channels} of items) {
    await tx.db
      .insertInto('notification_prefs')
      .values({user_id, type, ...defaultChannels, ...channels})
      .onConflict(conflict =>
        conflict.columns(['user_id', 'type']).doUpdateSet({type, ...channels}),
      )
      .execute();
  }
  tellUser(tx, user_id, {topics: ['preferences']});
  return listPreferences(tx);
}
