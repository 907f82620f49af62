import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../navigation/go';
import {useAppSelector} from '../../store';
import {useOnline} from '../../store/connection';
import {selectRefused, selectWaiting} from '../../store/outbox';
import {Notice} from '../notice';

export function Banners({screen}: {screen: string}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const online = useOnline();
  const waiting = useAppSelector(state => selectWaiting(state).length);
  const refused = useAppSelector(state => selectRefused(state).length);
  return (
    <>
      {online ? null : (
        <Notice
          banner
          tone="neutral"
          icon="cloud-off-outline"
          text={
            waiting > 0
              ? t('common.sync.waiting', {count: waiting})
              : t('common.sync.offline')
          }
        />
      )}
      {refused > 0 && screen !== 'NotSent' ? (
        <Notice
          banner
          tone="danger"
          icon="cloud-alert-outline"
          text={t('common.sync.refused', {count: refused})}
          action={{
            label: t('common.sync.review'),
            onPress: () => go.to('NotSent'),
          }}
        />
      ) : null}
    </>
  );
}
