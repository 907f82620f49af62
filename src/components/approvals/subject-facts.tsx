import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Approval, SubjectType} from '../../../contract/approvals.ts';
import {leaveApi} from '../../../contract/leave.ts';
import {overtimeApi} from '../../../contract/overtime.ts';
import {taskApi} from '../../../contract/tasks.ts';
import {vehicleRequestApi} from '../../../contract/vehicles.ts';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import {Button} from '../button';
import {AttachmentList} from '../files/attachment-list';
import {LeaveDocuments} from '../leave/leave-documents';
import {LeaveFacts} from '../leave/leave-facts';
import {Notice} from '../notice';
import {OvertimeFacts} from '../overtime/overtime-facts';
import {Fact} from '../rows';
import {Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {VehicleFacts} from '../vehicles/vehicle-facts';
import {useSummaryText} from './use-summary-text';

interface Props {
  approval: Approval;
}

/** Shown until the subject itself has loaded, and when it cannot be. */
function InBrief({approval, error}: Props & {error?: Error}): ReactNode {
  const {what, when} = useSummaryText()(approval.summary);
  return (
    <>
      <Text variant="bodyMedium">{when ? `${what}\n${when}` : what}</Text>
      {error ? <Notice tone="warning" text={error.message} /> : null}
    </>
  );
}

function Leave({approval}: Props): ReactNode {
  const {data, error} = useRead(leaveApi.get, {id: approval.subject_id});
  return data ? (
    <>
      <LeaveFacts leave={data} />
      <LeaveDocuments strip leave={data} />
    </>
  ) : (
    <InBrief approval={approval} error={error} />
  );
}

function Overtime({approval}: Props): ReactNode {
  const {data, error} = useRead(overtimeApi.get, {id: approval.subject_id});
  return data ? (
    <OvertimeFacts entry={data} />
  ) : (
    <InBrief approval={approval} error={error} />
  );
}

function Vehicle({approval}: Props): ReactNode {
  const id = approval.subject_id;
  const {data, error} = useRead(vehicleRequestApi.get, {id});
  return data ? (
    <VehicleFacts request={data} />
  ) : (
    <InBrief approval={approval} error={error} />
  );
}

function Task({approval}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const id = approval.subject_id;
  const {data: task, error} = useRead(taskApi.get, {id});
  if (!task) {
    return <InBrief approval={approval} error={error} />;
  }
  return (
    <>
      <Text variant="titleSmall">{task.title}</Text>
      {task.description ? (
        <Text variant="bodyMedium">{task.description}</Text>
      ) : null}
      <Fact label={t('approvals.facts.due')}>
        {task.due_at && format.dateTime(task.due_at)}
      </Fact>
      <Fact label={t('approvals.facts.timeSpent')}>
        {task.total_minutes > 0 && format.minutes(task.total_minutes)}
      </Fact>
      <Fact label={t('approvals.facts.subtasksDone')}>
        {task.subtask_count > 0 &&
          `${task.subtasks_done} / ${task.subtask_count}`}
      </Fact>
      <AttachmentList strip owner={{owner_type: 'task', owner_id: id}} />
      <Button icon="open-in-app" onPress={() => go.to('TaskDetail', {id})}>
        {t('approvals.facts.openTask')}
      </Button>
    </>
  );
}

const factsOf: Record<SubjectType, (props: Props) => ReactNode> = {
  leave: Leave,
  overtime: Overtime,
  vehicle: Vehicle,
  task: Task,
};

/** The details of a request that an approver needs in order to decide. */
export function SubjectFacts({approval}: Props): ReactNode {
  const Facts = factsOf[approval.subject_type];
  return <Facts approval={approval} />;
}
