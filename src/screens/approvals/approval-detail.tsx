import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  approvalApi,
  changeIn,
  type Approval,
} from '../../../contract/approvals.ts';
import {ApprovalTimeline} from '../../components/approvals/approval-timeline';
import {DecisionBar} from '../../components/approvals/decision-bar';
import {RequestStatusChip} from '../../components/approvals/request-status-chip';
import {SubjectFacts} from '../../components/approvals/subject-facts';
import {Avatar} from '../../components/avatar';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {useGo} from '../../navigation/go';
import {destinationOf} from '../../navigation/subjects';
import {useRead} from '../../store/api';
import {useDirectory, useMembership} from '../../store/session';

/** Says so when a step that was the reader's to decide went to someone else. */
function DecidedFirst({approval}: {approval: Approval}): ReactNode {
  const {t} = useTranslation();
  const me = useMembership().id;
  const {nameOf} = useDirectory();
  const offered = useRef(approval.my_step_id);
  offered.current = approval.my_step_id ?? offered.current;
  const step = approval.steps
    .filter(
      ({id, asked_ids}) => id === offered.current || asked_ids.includes(me),
    )
    .at(-1);
  if (
    !step?.decided_by ||
    step.decided_by === me ||
    step.decision === 'pending'
  ) {
    return null;
  }
  const name = nameOf(step.decided_by);
  return (
    <Notice
      tone="info"
      text={t(`approvals.decidedFirst.${step.decision}`, {name})}
    />
  );
}

/** An approval is corrected on the request's own page. */
function RequestLink({approval}: {approval: Approval}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const {subject_type, status} = approval;
  return subject_type !== 'task' && status === 'approved' ? (
    <Button
      icon="open-in-app"
      onPress={() => go.to(...destinationOf(approval))}>
      {t('approvals.facts.openRequest')}
    </Button>
  ) : null;
}

export default function ApprovalDetail({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const {leavers} = useDirectory();
  const read = useRead(approvalApi.get, {id});
  const stepId = read.data?.my_step_id;
  return (
    <Screen read={read} footer={stepId && <DecisionBar stepId={stepId} />}>
      <Loaded read={read}>
        {approval => (
          <>
            <DecidedFirst approval={approval} />
            <Card
              left={<Avatar name={approval.requester_name} />}
              title={
                leavers.has(approval.requester_id)
                  ? t('leaving.leaverName', {name: approval.requester_name})
                  : approval.requester_name
              }
              subtitle={t(
                changeIn(approval.summary)
                  ? 'approvals.timeline.changeAsked'
                  : `approvals.types.${approval.subject_type}`,
              )}
              right={<RequestStatusChip status={approval.status} />}>
              <SubjectFacts approval={approval} />
            </Card>
            <Card title={t('approvals.timeline.title')}>
              <ApprovalTimeline
                steps={approval.steps}
                requestedAt={
                  approval.steps.every(step => step.round === 1)
                    ? approval.requested_at
                    : undefined
                }
              />
            </Card>
            <RequestLink approval={approval} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
