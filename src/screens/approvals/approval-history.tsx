import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {approvalApi, type PastDecision} from '../../../contract/approvals.ts';
import {RequestStatusChip} from '../../components/approvals/request-status-chip';
import {useSummaryText} from '../../components/approvals/use-summary-text';
import {Card} from '../../components/card';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {Muted, Text} from '../../components/text';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';
import {useDirectory, useMembership} from '../../store/session';

function DecisionCard({item}: {item: PastDecision}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const {nameOf} = useDirectory();
  const wasMine = useMembership().id === item.approver_id;
  const {what, when} = useSummaryText()(item.summary);
  return (
    <Card
      title={item.requester_name}
      subtitle={
        wasMine ? '' : t('approvals.onBehalf', {name: nameOf(item.approver_id)})
      }
      at={item.decided_at ?? undefined}
      right={<RequestStatusChip status={item.decision} />}
      onPress={
        item.status ? () => go.to('ApprovalDetail', {id: item.id}) : undefined
      }>
      <Text variant="bodyMedium">{when ? `${what}\n${when}` : what}</Text>
      {item.reason ? <Muted variant="bodyMedium">{item.reason}</Muted> : null}
      {item.status === null ? (
        <Muted>{t('approvals.noLongerApprover')}</Muted>
      ) : null}
      {!item.status || item.status === item.decision ? null : (
        <Muted>
          {t('approvals.statusNow', {
            status: t(`approvals.status.${item.status}`),
          })}
        </Muted>
      )}
    </Card>
  );
}

export default function ApprovalHistory(): ReactNode {
  const {t} = useTranslation();
  const read = useReadPages(approvalApi.history, {});
  return (
    <Screen scroll={false}>
      <List
        read={read}
        items={read.items}
        keyOf={item => item.id}
        renderItem={item => <DecisionCard item={item} />}
        empty={{icon: 'history', title: t('approvals.noDecisions')}}
      />
    </Screen>
  );
}
