import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LeaveChange} from '../../../contract/leave.ts';
import {useDirectory} from '../../store/session';
import {Card} from '../card';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';

export function LeaveChanges({changes}: {changes: LeaveChange[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  if (changes.length === 0) {
    return null;
  }
  return (
    <Card title={t('leave.changes.title')}>
      {changes.map((change, index) => (
        <View key={index}>
          <Text variant="titleSmall">
            {t(`leave.changes.${change.kind}`, {
              before: format.days(change.days_before),
              after: format.days(change.days_after),
            })}
          </Text>
          <Muted>
            {[
              change.kind === 'recounted'
                ? t('leave.changes.calendar')
                : nameOf(change.actor_id),
              format.dateTime(change.at),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Muted>
          {change.reason ? (
            <Text variant="bodyMedium">{change.reason}</Text>
          ) : null}
        </View>
      ))}
    </Card>
  );
}
