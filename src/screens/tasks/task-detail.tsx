import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {approvalApi} from '../../../contract/approvals.ts';
import {mayLiftApproval} from '../../../contract/tasks-rules.ts';
import {openStatuses, type Task} from '../../../contract/tasks.ts';
import type {Actions} from '../../components/action-menu';
import {AfterFirstPaint} from '../../components/after-first-paint';
import {ApprovalTimeline} from '../../components/approvals/approval-timeline';
import {DecisionBar} from '../../components/approvals/decision-bar';
import {Button} from '../../components/button';
import {AttachmentList} from '../../components/files/attachment-list';
import {NotLoaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {PendingMark} from '../../components/pending-mark';
import {Screen} from '../../components/screen';
import type {Refreshable} from '../../components/screen/scrolling';
import {StatusPicker} from '../../components/tasks/detail/status-picker';
import {Subtasks} from '../../components/tasks/detail/subtasks';
import {TaskFacts} from '../../components/tasks/detail/task-facts';
import {TaskLogSection} from '../../components/tasks/detail/task-log';
import {WorkBar, type Writing} from '../../components/tasks/detail/work-bar';
import {useSetStatus} from '../../components/tasks/use-set-status';
import {SectionTitle, Text} from '../../components/text';
import {useConfirm} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {skip, useRead} from '../../store/api';
import {useMembership} from '../../store/session';
import {
  type ShownTask,
  useTask,
  useTaskLinks,
  useTaskLog,
  useTaskViewer,
} from '../../store/tasks';
import {layout, space} from '../../styles';

function useCancelAction(task: Task): Actions[number] {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const setStatus = useSetStatus();
  const viewer = useTaskViewer();
  const cancel = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('tasks.detail.cancelTitle'),
      message: t('tasks.detail.cancelMessage'),
      confirmLabel: t('tasks.detail.cancel'),
      cancelLabel: t('tasks.detail.keep'),
      danger: true,
    });
    if (isSure) {
      setStatus(task, 'cancelled');
    }
  };
  return (
    openStatuses.includes(task.status) &&
    mayLiftApproval(task, viewer) && {
      icon: 'close-circle-outline',
      label: t('tasks.detail.cancel'),
      danger: true,
      onPress: cancel,
    }
  );
}

interface DetailProps {
  task: ShownTask;
  read: Refreshable;
  writing: Writing;
  setWriting: (writing: Writing) => void;
}

function Detail({task, read, writing, setWriting}: DetailProps): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const {id, status} = task;
  const myId = useMembership().id;
  const log = useTaskLog(task);
  const {parent, steps, read_only: readOnly, comment_only} = useTaskLinks(task);
  const mayChange = !readOnly && !comment_only;
  const isAwaited = status === 'awaiting_approval' && steps.length > 0;
  const approval = useRead(approvalApi.get, isAwaited ? {id} : skip);
  const myStep = approval.data?.my_step_id;
  const cancel = useCancelAction(task);
  const access = task.creator_id === myId ? 'manage' : 'attach';
  return (
    <Screen
      read={read}
      actions={[
        mayChange && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => go.to('TaskForm', {id}),
        },
      ]}
      menu={[mayChange && cancel]}
      footer={
        myStep && !writing ? (
          <DecisionBar stepId={myStep} />
        ) : readOnly && !writing ? null : (
          <WorkBar task={task} writing={writing} onWrite={setWriting} />
        )
      }>
      {parent ? (
        <Button
          compact
          icon="arrow-up-left"
          style={styles.parent}
          onPress={() => go.to('TaskDetail', {id: parent.id})}>
          {parent.title}
        </Button>
      ) : null}
      <View style={layout.row}>
        <Text
          selectable
          role="heading"
          aria-level={2}
          variant="headlineSmall"
          style={layout.fill}>
          {task.title}
        </Text>
        <PendingMark state={task.sync} />
      </View>
      {status === 'cancelled' ? (
        <Notice tone="neutral" text={t('tasks.detail.cancelled')} />
      ) : null}
      <StatusPicker task={task} readOnly={!mayChange} />
      <TaskFacts task={task} totalMinutes={log.totalMinutes} />
      {steps.length > 0 ? (
        <>
          <SectionTitle title={t('approvals.timeline.title')} />
          <ApprovalTimeline steps={steps} />
        </>
      ) : null}
      <AfterFirstPaint>
        <Subtasks task={task} readOnly={!mayChange} />
        <SectionTitle title={t('files.attachments')} />
        <AttachmentList
          owner={{owner_type: 'task', owner_id: id}}
          access={readOnly ? 'read' : access}
          {...log.files}
        />
        <TaskLogSection
          log={log}
          onCorrect={
            readOnly ? undefined : activity => setWriting(writing ?? {activity})
          }
        />
      </AfterFirstPaint>
    </Screen>
  );
}

export default function TaskDetail({id}: {id: string}): ReactNode {
  const read = useTask(id);
  const [writing, setWriting] = useState<Writing>();
  // An entry that is being written outlasts the task being taken away.
  const last = useRef(read.data);
  last.current = read.data ?? (writing && last.current);
  return last.current ? (
    <Detail task={last.current} {...{read, writing, setWriting}} />
  ) : (
    <Screen>
      <NotLoaded error={read.error} refresh={read.refresh} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  parent: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    margin: -space.sm,
  },
});
