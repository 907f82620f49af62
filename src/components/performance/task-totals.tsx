import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {statisticsApi} from '../../../contract/performance.ts';
import {useRead} from '../../store/api';
import {useMembership} from '../../store/session';
import {layout} from '../../styles';
import {Card} from '../card';
import {Muted, Text} from '../text';

/** Nothing is drawn for someone whose totals the reader may not see. */
export function TaskTotals({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const isOwn = useMembership().id === id;
  const {data} = useRead(statisticsApi.get, {id});
  if (!data) {
    return null;
  }
  return (
    <Card
      title={t(isOwn ? 'performance.totals.mine' : 'performance.totals.theirs')}
      subtitle={
        data.organisations > 1
          ? t('performance.totals.across', {total: data.organisations})
          : t('performance.totals.here')
      }>
      <View style={layout.row}>
        {(['done', 'open', 'overdue'] as const).map(figure => (
          <View key={figure} accessible style={[layout.fill, layout.centred]}>
            <Text variant="headlineSmall">{data[figure]}</Text>
            <Muted>{t(`performance.totals.${figure}`)}</Muted>
          </View>
        ))}
      </View>
    </Card>
  );
}
