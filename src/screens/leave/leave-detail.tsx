import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveApi} from '../../../contract/leave.ts';
import {DecisionBar} from '../../components/approvals/decision-bar';
import {RequestDetail} from '../../components/approvals/request-detail';
import {useMyStep} from '../../components/approvals/use-my-step';
import {Card} from '../../components/card';
import {DayByDay} from '../../components/leave/day-by-day';
import {LeaveActions} from '../../components/leave/leave-actions';
import {LeaveChanges} from '../../components/leave/leave-changes';
import {LeaveDocuments} from '../../components/leave/leave-documents';
import {LeaveFacts} from '../../components/leave/leave-facts';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';

export default function LeaveDetail({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const read = useRead(leaveApi.get, {id});
  const [cancel] = useWrite(leaveApi.cancel);
  const stepId = useMyStep(read.data);
  return (
    <Screen
      read={read}
      footer={stepId && <DecisionBar stepId={stepId} />}
      actions={[
        read.data && {
          icon: 'printer-outline',
          label: t('leave.print'),
          onPress: () => go.to('LeavePrint', {id}),
        },
      ]}>
      <Loaded read={read}>
        {leave => (
          <RequestDetail
            request={leave}
            cancellable={leave.status === 'pending'}
            cancel={cancel}
            more={
              <>
                <LeaveChanges changes={leave.changes} />
                {leave.from_time ? null : (
                  <Card title={t('leave.count.title')}>
                    <DayByDay breakdown={leave.breakdown} />
                  </Card>
                )}
                <Card title={t('leave.document.title')}>
                  <LeaveDocuments leave={leave} />
                </Card>
                <LeaveActions leave={leave} />
              </>
            }>
            <LeaveFacts leave={leave} />
          </RequestDetail>
        )}
      </Loaded>
    </Screen>
  );
}
