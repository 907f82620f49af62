import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {
  type NotifiedRecord,
  useOpenNotification,
} from '../../components/notifications/use-open-notification';
import {useGo} from '../../navigation/go';
import {routeNamed} from '../../navigation/routes';
import {destinationOf} from '../../navigation/subjects';
import {useMembership} from '../../store/session';

/** The address in an e-mail. It opens the record as a tap in the inbox would. */
export default function LinkedRecord(record: NotifiedRecord): ReactNode {
  const go = useGo();
  const open = useOpenNotification();
  const here = useMembership().org_id;
  const follow = useEffectEvent(() => {
    const destination = destinationOf(record);
    if (record.org_id === here && routeNamed(destination[0])) {
      go.replace(...destination);
    } else {
      // The inbox stays on screen while the user is asked to switch, or told why not.
      go.replace('Notifications');
      void open(record);
    }
  });
  useEffect(() => follow(), []);
  return null;
}
