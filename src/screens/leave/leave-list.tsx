import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {leaveApi, type LeaveRequest} from '../../../contract/leave.ts';
import {
  RequestCard,
  useRequestScope,
} from '../../components/approvals/request-list';
import {BalanceCard} from '../../components/leave/balance-card';
import {useSpanText} from '../../components/leave/use-span-text';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useRead, useReadPages} from '../../store/api';

function LeaveCard({leave}: {leave: LeaveRequest}): ReactNode {
  const go = useGo();
  const format = useFormat();
  const language = useLanguage();
  const spanText = useSpanText();
  return (
    <RequestCard
      request={leave}
      title={spanText(leave)}
      subtitle={format.ago(leave.created_at)}
      onPress={() => go.to('LeaveDetail', {id: leave.id})}>
      <Text variant="bodyMedium" numberOfLines={2}>
        {[leave.type_names[language], format.days(leave.days), leave.note]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </RequestCard>
  );
}

export default function LeaveList(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const today = useFormat().today();
  const {filters, tabs} = useRequestScope();
  const balances = useRead(leaveBalanceApi.list, {});
  const requests = useReadPages(leaveApi.list, filters);
  const whenIs = ({end}: LeaveRequest): string =>
    t(end >= today ? 'leave.coming' : 'leave.earlier');
  const refresh = async (): Promise<void> => {
    await Promise.all([balances.refresh(), requests.refresh()]);
  };
  return (
    <Screen
      scroll={false}
      top={tabs}
      actions={[
        {
          icon: 'calendar-account-outline',
          label: t('leave.calendar.open'),
          onPress: () => go.to('TeamCalendar'),
        },
      ]}
      fab={{
        icon: 'plus',
        label: t('leave.request'),
        onPress: () => go.to('LeaveForm'),
      }}>
      <List
        items={requests.items}
        read={{...requests, refresh}}
        keyOf={leave => leave.id}
        renderItem={leave => <LeaveCard leave={leave} />}
        sectionOf={filters.membership_id ? whenIs : undefined}
        header={
          filters.membership_id &&
          balances.data?.items.map(balance => (
            <BalanceCard
              key={balance.leave_type_id}
              balance={balance}
              onPress={() =>
                go.to('LeaveLedger', {leave_type_id: balance.leave_type_id})
              }
            />
          ))
        }
        empty={{
          icon: 'beach',
          title: t('leave.empty'),
          hint: t('leave.emptyHint'),
        }}
      />
    </Screen>
  );
}
