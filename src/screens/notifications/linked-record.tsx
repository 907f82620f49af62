import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {
  type NotifiedRecord,
  useOpenNotification,
} from '../../components/notifications/use-open-notification';
import {useGo} from '../../navigation/go';

/** The address in an e-mail. It opens the record as a tap in the inbox would. */
export default function LinkedRecord(record: NotifiedRecord): ReactNode {
  const go = useGo();
  const open = useOpenNotification();
  const follow = useEffectEvent(() => {
    go.replace('Notifications');
    void open(record);
  });
  useEffect(() => follow(), []);
  return null;
}
