import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addDays} from '../../../../contract/dates.ts';
import {date as dateSchema} from '../../../../contract/fields.ts';
import {dueOn} from '../../../../contract/tasks-dates.ts';
import {
  type Task,
  type TaskStatus,
  taskStatuses,
  workingStatuses,
} from '../../../../contract/tasks.ts';
import {useConfirm} from '../../../context/feedback';
import {handOver} from '../../../store/tasks';
import {layout} from '../../../styles';
import {Button} from '../../button';
import {Dialog} from '../../dialog';
import {Chip, ClockBox, SelectDialog, useMemberOptions} from '../../form';
import {Muted} from '../../text';
import {statusIcons} from '../task-looks';
import {useTaskLookups} from '../task-lookups';
import {useProjectOptions} from '../task-options';
import {LabelsDialog} from './labels-dialog';
import type {ChangeProps} from './use-edit-many';

function AssigneeDialog({
  tasks,
  holderId,
  edit,
  onDismiss,
}: ChangeProps): ReactNode {
  const {t} = useTranslation();
  const {nameOf} = useTaskLookups();
  const confirm = useConfirm();
  const give = async (to: string): Promise<void> => {
    if (holderId) {
      return edit(task => handOver(task, holderId, to));
    }
    const count = tasks.filter(task => task.assignee_ids.length > 1).length;
    const isSure =
      count === 0 ||
      (await confirm({
        title: t('manyTasks.replaceTitle', {name: nameOf(to)}),
        message: t('manyTasks.replaceMessage', {count}),
        confirmLabel: t('manyTasks.replace'),
      }));
    return isSure ? edit(() => ({assignee_ids: [to]})) : undefined;
  };
  return (
    <SelectDialog
      label={
        holderId
          ? t('manyTasks.inPlaceOf', {name: nameOf(holderId)})
          : t('tasks.assignee')
      }
      options={useMemberOptions().filter(({value}) => value !== holderId)}
      value={null}
      onChange={id => id && give(id)}
      onDismiss={onDismiss}
    />
  );
}

function DueDialog({tasks, edit, onDismiss}: ChangeProps): ReactNode {
  const {t} = useTranslation();
  const {format} = useTaskLookups();
  const [typed, setTyped] = useState<string | null>(null);
  const move = (date: string | null): void => {
    onDismiss();
    edit(({due_at}) => ({due_at: date && dueOn(date, due_at, format.zone)}));
  };
  return (
    <Dialog
      title={t('tasks.fields.due_at')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button onPress={onDismiss}>{t('common.cancel')}</Button>
          <Button
            mode="contained"
            disabled={!dateSchema.safeParse(typed).success}
            onPress={() => move(typed)}>
            {t('common.save')}
          </Button>
        </>
      }>
      <View style={layout.wrap}>
        {[...[0, 1, 7].map(days => addDays(format.today(), days)), null].map(
          date => (
            <Chip
              key={date}
              role="button"
              label={date ? format.day(date) : t('tasks.groups.undated')}
              checked={false}
              onPress={() => move(date)}
            />
          ),
        )}
      </View>
      <ClockBox
        mode="date"
        label={t('manyTasks.otherDate')}
        value={typed}
        onChange={setTyped}
      />
      <Muted>
        {t('manyTasks.keepsTime')}
        {tasks.some(task => task.repeat)
          ? ` ${t('manyTasks.keepsSeries')}`
          : ''}
      </Muted>
    </Dialog>
  );
}

const hasOpenWork = (task: Task): boolean =>
  workingStatuses.includes(task.status) &&
  (task.checklist.some(line => !line.done) ||
    task.subtasks_done < task.subtask_count);

const isApproved = (task: Task): boolean =>
  task.needs_approval && task.status === 'done';

function StatusDialog({tasks, edit, onDismiss}: ChangeProps): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const move = async (status: TaskStatus): Promise<void> => {
    const finishes = status === 'done';
    const count = tasks.filter(finishes ? hasOpenWork : isApproved).length;
    const isSure =
      count === 0 ||
      (await confirm({
        title: t('manyTasks.statusTitle'),
        message: t(finishes ? 'manyTasks.openWork' : 'manyTasks.approved', {
          count,
        }),
        confirmLabel: t('manyTasks.changeAnyway'),
      }));
    if (isSure) {
      edit(() => ({status}));
    }
  };
  return (
    <SelectDialog
      label={t('tasks.fields.status')}
      options={taskStatuses
        .filter(value => value !== 'awaiting_approval')
        .map(value => ({
          value,
          label: t(`tasks.statuses.${value}`),
          icon: statusIcons[value],
        }))}
      value={null}
      onChange={status => status && move(status)}
      onDismiss={onDismiss}
    />
  );
}

const noProject = 'none';

function ProjectDialog({edit, onDismiss}: ChangeProps): ReactNode {
  const {t} = useTranslation();
  const none = {value: noProject, label: t('manyTasks.noProject')};
  return (
    <SelectDialog
      label={t('tasks.fields.project_id')}
      options={[...useProjectOptions(), none]}
      value={null}
      onChange={id => edit(() => ({project_id: id === noProject ? null : id}))}
      onDismiss={onDismiss}
    />
  );
}

/** What can be changed in many tasks at once. */
export const manyChanges = [
  {label: 'tasks.assignee', icon: 'account-outline', Dialog: AssigneeDialog},
  {
    label: 'tasks.fields.due_at',
    icon: 'calendar-blank-outline',
    Dialog: DueDialog,
  },
  {
    label: 'tasks.fields.status',
    icon: 'checkbox-marked-circle-outline',
    Dialog: StatusDialog,
  },
  {
    label: 'tasks.fields.project_id',
    icon: 'folder-outline',
    Dialog: ProjectDialog,
  },
  {label: 'tasks.fields.labels', icon: 'tag-outline', Dialog: LabelsDialog},
] as const;
