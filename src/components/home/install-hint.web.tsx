import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {areFilesInMemory} from '../../services/local-file.web';
import {deviceStorage} from '../../services/storage.web';
import {Notice} from '../notice';

const dismissedKey = 'install-hint-dismissed';

/**
 * Safari deletes a site's data, unsent work included, after a week without a
 * visit. It spares an app on the home screen.
 */
export function InstallHint(): ReactNode {
  const {t} = useTranslation();
  const [dismissed, setDismissed] = useState(deviceStorage.get(dismissedKey));
  const isIos = /iPhone|iPad/.test(navigator.userAgent);
  // A shared device is meant to keep nothing.
  const isOwnPhone =
    (isIos || /Android/.test(navigator.userAgent)) && !areFilesInMemory();
  useEffect(() => {
    if (isOwnPhone) {
      // Browsers have no `storage` on plain HTTP.
      void navigator.storage?.persist();
    }
  }, [isOwnPhone]);
  const isInstalled = matchMedia('(display-mode: standalone)').matches;
  const dismiss = (): void => {
    setDismissed('yes');
    deviceStorage.set(dismissedKey, 'yes');
  };
  return isOwnPhone && !isInstalled && !dismissed ? (
    <Notice
      tone="info"
      icon="cellphone-arrow-down"
      text={t(`home.install.${isIos ? 'ios' : 'android'}`)}
      action={{label: t('common.close'), onPress: dismiss}}
    />
  ) : null;
}
