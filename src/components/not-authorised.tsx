import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './empty-state';

export function NotAuthorised(): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('common.errors.notAuthorised')}
      hint={t('common.errors.notAuthorisedHint')}
    />
  );
}
