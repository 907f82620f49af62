import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {leaveApi, type LeaveRequest} from '../../../contract/leave.ts';
import {
  RequestCard,
  useRequestScope,
} from '../../components/approvals/request-list';
import {BalanceList} from '../../components/leave/balance-list';
import {useLengthText} from '../../components/leave/use-length-text';
import {useSpanText} from '../../components/leave/use-span-text';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useRead, useReadPages} from '../../store/api';
import {useViewer} from '../../store/session';

function LeaveCard({leave}: {leave: LeaveRequest}): ReactNode {
  const go = useGo();
  const format = useFormat();
  const language = useLanguage();
  const spanText = useSpanText();
  const lengthText = useLengthText();
  return (
    <RequestCard
      request={leave}
      title={spanText(leave)}
      subtitle={format.ago(leave.created_at)}
      onPress={() => go.to('LeaveDetail', {id: leave.id})}>
      <Text variant="bodyMedium" numberOfLines={2}>
        {[leave.type_names[language], lengthText(leave), leave.note]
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
  const leadsAnyone = useViewer().leadsAnyone();
  const isComing = ({end, status}: LeaveRequest): boolean =>
    end >= today && (status === 'pending' || status === 'approved');
  const whenIs = (leave: LeaveRequest): string =>
    t(isComing(leave) ? 'leave.coming' : 'leave.earlier');
  // The server lists the latest first, but what comes next matters most.
  const ownInOrder = [
    ...requests.items.filter(isComing).reverse(),
    ...requests.items.filter(leave => !isComing(leave)),
  ];
  const refresh = async (): Promise<void> => {
    await Promise.all([balances.refresh(), requests.refresh()]);
  };
  return (
    <Screen
      scroll={false}
      top={tabs}
      actions={[
        leadsAnyone && {
          icon: 'medical-bag',
          label: t('leave.reportSick'),
          onPress: () => go.to('LeaveForm', {by: 'manager'}),
        },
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
        items={filters.membership_id ? ownInOrder : requests.items}
        read={{...requests, refresh}}
        keyOf={leave => leave.id}
        renderItem={leave => <LeaveCard leave={leave} />}
        sectionOf={filters.membership_id ? whenIs : undefined}
        header={
          filters.membership_id && (
            <BalanceList items={balances.data?.items ?? []} />
          )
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
