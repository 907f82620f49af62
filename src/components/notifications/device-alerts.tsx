import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import {useToast} from '../../context/feedback';
import {alerts} from '../../services/push-alerts';
import type {Alerts} from '../../services/push.types';
import {SwitchRow} from '../form';
import {Notice} from '../notice';
import {Muted} from '../text';
import {useAction} from '../../hooks/use-action';
import {useAppInFront} from '../../hooks/use-app-in-front';

function PermissionNotice(): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const inFront = useAppInFront();
  const [permitted, setPermitted] = useState(true);
  // Asked again on coming back, perhaps from the system's settings.
  useEffect(() => void alerts.isPermitted().then(setPermitted), [inFront]);
  const [ask] = useAction(async () => {
    if (await alerts.askPermission()) {
      setPermitted(true);
    } else if (Platform.OS === 'web') {
      toast.show(t('notifications.permission.blocked'));
    } else {
      await Linking.openSettings();
    }
  });
  return permitted ? null : (
    <Notice
      tone="info"
      icon="bell-off-outline"
      text={t('notifications.permission.missing')}
      action={{label: t('notifications.permission.allow'), onPress: ask}}
    />
  );
}

function WhileClosed({
  isOn,
  turn,
}: NonNullable<Alerts['whileClosed']>): ReactNode {
  const {t} = useTranslation();
  const [change, busy] = useAction(turn);
  return (
    <SwitchRow
      label={t('notifications.whileClosed.label')}
      hint={t('notifications.whileClosed.hint')}
      value={isOn()}
      disabled={busy}
      onChange={change}
    />
  );
}

/** What this device needs before a push can show on it. */
export function DeviceAlerts(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <PermissionNotice />
      {alerts.whileClosed ? (
        <WhileClosed {...alerts.whileClosed} />
      ) : (
        <Muted>{t('notifications.whileClosed.impossible')}</Muted>
      )}
    </>
  );
}
