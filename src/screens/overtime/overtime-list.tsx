import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {yearOf} from '../../../contract/dates.ts';
import {overtimeApi} from '../../../contract/overtime.ts';
import {
  RequestCard,
  RequestsScreen,
  useRequestScope,
} from '../../components/approvals/request-list';
import {YearTotal} from '../../components/overtime/year-total';
import {Text} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';

export default function OvertimeList(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {filters, tabs} = useRequestScope();
  const read = useReadPages(overtimeApi.list, filters);
  const add = {label: t('overtime.add'), onPress: () => go.to('OvertimeForm')};
  return (
    <RequestsScreen
      tabs={tabs}
      add={add}
      read={read}
      header={
        filters.membership_id && <YearTotal year={yearOf(format.today())} />
      }
      empty={{icon: 'clock-plus-outline', title: t('overtime.empty')}}
      renderItem={entry => (
        <RequestCard
          request={entry}
          title={format.date(entry.date)}
          subtitle={`${entry.start}–${entry.end} · ${format.minutes(entry.minutes)}`}
          onPress={() => go.to('OvertimeDetail', {id: entry.id})}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {entry.reason}
          </Text>
        </RequestCard>
      )}
    />
  );
}
