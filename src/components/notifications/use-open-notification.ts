import {useTranslation} from 'react-i18next';
import {
  type Notification,
  notificationApi,
} from '../../../contract/notifications.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {go} from '../../navigation/go';
import {routeNamed} from '../../navigation/routes';
import {destinationOf} from '../../navigation/subjects';
import {useAppDispatch} from '../../store';
import {call} from '../../store/api';
import {
  chooseOrganisation,
  useMembership,
  useMemberships,
} from '../../store/session';

export type NotifiedRecord = Pick<
  Notification,
  'org_id' | 'subject_type' | 'subject_id' | 'entry_id'
>;

function markRead({org_id: orgId, subject_id}: NotifiedRecord): void {
  // Offline it stays unread, which is no reason not to open it.
  call(notificationApi.markRead, {subject_id}, {orgId}).catch(() => undefined);
}

/** Opens a notification's record. For another organisation's, it asks first. */
export function useOpenNotification(): (of: NotifiedRecord) => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const here = useMembership().org_id;
  const memberships = useMemberships();

  return async notification => {
    const {org_id} = notification;
    const name = memberships.find(each => each.org_id === org_id)?.org_name;
    const destination = destinationOf(notification);
    if (!name) {
      toast.show(t('notifications.notAMember'));
    } else if (!routeNamed(destination[0])) {
      markRead(notification);
      toast.show(t('notifications.browserOnly'));
    } else if (org_id === here) {
      markRead(notification);
      go.to(...destination);
    } else if (
      await confirm({
        title: t('common.switchOrganisation'),
        message: t('notifications.switch.message', {name}),
        confirmLabel: t('notifications.switch.confirm'),
      })
    ) {
      markRead(notification);
      go.afterSwitch(...destination);
      dispatch(chooseOrganisation(org_id));
    }
  };
}
