import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {InputOf} from '../../../contract/endpoint.ts';
import {
  statisticsApi,
  type TaskStatistics,
} from '../../../contract/performance.ts';
import {useRead} from '../../store/api';
import {useMembership} from '../../store/session';
import {layout} from '../../styles';
import {Card} from '../card';
import {Muted, Text} from '../text';

/** Today's totals. Nothing is drawn for someone whose totals the reader may not see. */
export function TaskTotals(
  whose: InputOf<typeof statisticsApi.get>,
): ReactNode {
  const {data} = useRead(statisticsApi.get, whose);
  return data ? <TotalsCard id={whose.id} data={data} /> : null;
}

export function TotalsCard({
  id,
  data,
  note,
}: {
  id: string;
  data: TaskStatistics;
  note?: string;
}): ReactNode {
  const {t} = useTranslation();
  const isOwn = useMembership().id === id;
  const covered =
    data.organisations > 1
      ? t('performance.totals.across', {total: data.organisations})
      : t('performance.totals.here');
  return (
    <Card
      title={t(isOwn ? 'performance.totals.mine' : 'performance.totals.theirs')}
      subtitle={note ?? covered}>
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
