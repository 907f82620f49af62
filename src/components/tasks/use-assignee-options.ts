import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDirectory} from '../../store/session';
import {useMemberOptions} from '../form';
import type {Option} from '../tabs';

/** For filtering: colleagues, and then leavers, whose tasks outlast them. */
export function useAssigneeOptions(): Option<string>[] {
  const {t} = useTranslation();
  const colleagues = useMemberOptions();
  const {leavers, nameOf} = useDirectory();
  return useMemo(
    () => [
      ...colleagues,
      ...[...leavers].map(id => ({
        value: id,
        label: t('leaving.leaverName', {name: nameOf(id)}),
      })),
    ],
    [colleagues, leavers, nameOf, t],
  );
}
