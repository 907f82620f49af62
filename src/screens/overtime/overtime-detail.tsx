import type {ReactNode} from 'react';
import {overtimeApi} from '../../../contract/overtime.ts';
import {DecisionBar} from '../../components/approvals/decision-bar';
import {Overrule} from '../../components/approvals/overrule';
import {RequestDetail} from '../../components/approvals/request-detail';
import {useMyStep} from '../../components/approvals/use-my-step';
import {Loaded} from '../../components/loaded';
import {OvertimeFacts} from '../../components/overtime/overtime-facts';
import {Screen} from '../../components/screen';
import {useRead, useWrite} from '../../store/api';

export default function OvertimeDetail({id}: {id: string}): ReactNode {
  const read = useRead(overtimeApi.get, {id});
  const [cancel] = useWrite(overtimeApi.cancel);
  const stepId = useMyStep(read.data);
  return (
    <Screen read={read} footer={stepId && <DecisionBar stepId={stepId} />}>
      <Loaded read={read}>
        {entry => (
          <RequestDetail
            request={entry}
            cancellable={entry.status === 'pending'}
            cancel={cancel}
            more={
              <Overrule
                request={entry}
                withdrawable={entry.status === 'pending'}
                cancel={cancel}
              />
            }>
            <OvertimeFacts entry={entry} />
          </RequestDetail>
        )}
      </Loaded>
    </Screen>
  );
}
