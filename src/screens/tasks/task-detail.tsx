import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {approvalApi} from '../../../contract/approvals.ts';
import {numberText} from '../../../contract/tasks-names.ts';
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
import {
  Checklist,
  ChecklistDialog,
} from '../../components/tasks/detail/checklist';
import {ReportDialog} from '../../components/tasks/detail/report-dialog';
import {StatusPicker} from '../../components/tasks/detail/status-picker';
import {Subtasks} from '../../components/tasks/detail/subtasks';
import {TaskFacts} from '../../components/tasks/detail/task-facts';
import {TaskLogSection} from '../../components/tasks/detail/task-log';
import {TemplateDialog} from '../../components/tasks/detail/template-dialog';
import {ToolRow} from '../../components/tasks/detail/tool-row';
import {useBringIntoView} from '../../components/tasks/detail/use-bring-into-view';
import {useDeleteEntry} from '../../components/tasks/detail/use-delete-entry';
import {
  type TaskDialog,
  useTaskMenu,
} from '../../components/tasks/detail/use-task-menu';
import {WorkBar, type Writing} from '../../components/tasks/detail/work-bar';
import {TimerBar} from '../../components/tasks/timer-bar';
import {Muted, SectionTitle, Text} from '../../components/text';
import {useGo} from '../../navigation/go';
import {skip, useRead} from '../../store/api';
import {useMembership} from '../../store/session';
import {
  type ShownTask,
  useTask,
  useTaskLinks,
  useTaskLog,
  useTimer,
} from '../../store/tasks';
import {layout, space} from '../../styles';

const dialogs = {
  checklist: ChecklistDialog,
  report: ReportDialog,
  template: TemplateDialog,
};

interface DetailProps {
  task: ShownTask;
  /** The entry of the log to open it at. */
  entry?: string;
  read: Refreshable;
  writing: Writing;
  setWriting: (writing: Writing) => void;
}

function Detail({
  task,
  entry,
  read,
  writing,
  setWriting,
}: DetailProps): ReactNode {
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
  const [dialog, setDialog] = useState<TaskDialog>();
  const OpenDialog = dialog && dialogs[dialog];
  const menu = useTaskMenu(task, {mayChange, mayCopy: !readOnly}, setDialog);
  const deleteEntry = useDeleteEntry(task);
  const {page, measure, bring} = useBringIntoView();
  const isTiming = useTimer() !== undefined;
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
      menu={menu}
      scrollRef={page}
      top={isTiming && <TimerBar taskId={id} onLogged={() => bring('log')} />}
      footer={
        myStep && !writing ? (
          <DecisionBar stepId={myStep} />
        ) : readOnly && !writing ? null : (
          <WorkBar
            task={task}
            writing={writing}
            onWrite={setWriting}
            onAdded={bring}
          />
        )
      }>
      <View style={layout.stack} onLayout={measure}>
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
          <Muted selectable variant="titleMedium">
            {numberText(task.number)}
          </Muted>
        </View>
        {status === 'cancelled' ? (
          <Notice tone="neutral" text={t('tasks.detail.cancelled')} />
        ) : null}
        <StatusPicker task={task} readOnly={!mayChange} />
        <TaskFacts {...{task, mayChange}} totalMinutes={log.totalMinutes} />
        {readOnly ? null : <ToolRow task={task} onAdded={bring} />}
        {steps.length > 0 ? (
          <>
            <SectionTitle title={t('approvals.timeline.title')} />
            <ApprovalTimeline steps={steps} />
          </>
        ) : null}
        <Checklist
          task={task}
          onEdit={mayChange ? () => setDialog('checklist') : undefined}
        />
        <AfterFirstPaint>
          <Subtasks task={task} readOnly={!mayChange} />
        </AfterFirstPaint>
      </View>
      <AfterFirstPaint>
        <TaskLogSection
          log={log}
          markedId={entry}
          onMarked={offset => bring('log', offset)}
          onCorrect={
            readOnly ? undefined : activity => setWriting(writing ?? {activity})
          }
          onDelete={readOnly ? undefined : deleteEntry}
        />
        <AttachmentList
          title={t('files.attachments')}
          owner={{owner_type: 'task', owner_id: id}}
          access={readOnly ? 'read' : access}
          {...log.files}
        />
      </AfterFirstPaint>
      {OpenDialog ? (
        <OpenDialog task={task} onDismiss={() => setDialog(undefined)} />
      ) : null}
    </Screen>
  );
}

export default function TaskDetail({
  id,
  entry,
}: {
  id: string;
  entry?: string;
}): ReactNode {
  const read = useTask(id);
  const [writing, setWriting] = useState<Writing>();
  // An entry that is being written outlasts the task being taken away.
  const last = useRef(read.data);
  last.current = read.data ?? (writing && last.current);
  return last.current ? (
    <Detail task={last.current} {...{entry, read, writing, setWriting}} />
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
