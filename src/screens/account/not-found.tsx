import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/empty-state';
import {Screen} from '../../components/screen';
import {useGo} from '../../navigation/go';
import {startScreen} from '../../navigation/routes';

export default function NotFound(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('account.notFound.title')}
        hint={t('account.notFound.hint')}
        action={{
          label: t('account.notFound.action'),
          onPress: () => go.toTab(startScreen),
        }}
      />
    </Screen>
  );
}
