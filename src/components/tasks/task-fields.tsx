import {type ReactNode, useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type * as z from 'zod';
import {addDays} from '../../../contract/dates.ts';
import {instant} from '../../../contract/fields.ts';
import {defaultDueTime, dueOn} from '../../../contract/tasks-dates.ts';
import {compareTasks} from '../../../contract/tasks-filters.ts';
import {mayLiftApproval} from '../../../contract/tasks-rules.ts';
import {taskTree, treeRows} from '../../../contract/tasks-tree.ts';
import {
  newTask,
  openStatuses,
  type Task,
  type TaskChanges,
} from '../../../contract/tasks.ts';
import {useViewer} from '../../store/session';
import {useStoredTasks} from '../../store/tasks';
import {layout} from '../../styles';
import {AfterFirstPaint} from '../after-first-paint';
import {Button} from '../button';
import {
  Chip,
  ChipsField,
  DateTimeField,
  type EndpointForm,
  MemberField,
  SelectField,
  SwitchField,
  TextField,
} from '../form';
import type {Option} from '../tabs';
import {useFormat} from '../../hooks/use-format';
import {ChecklistField} from './checklist-field';
import {LabelsField} from './labels-field';
import {SeriesFields} from './series-fields';
import {LeaveWarnings} from './leave-warnings';
import {usePriorityOptions, useProjectOptions} from './task-options';

export type TaskValues = z.input<typeof newTask>;

const inForm = newTask.omit({
  id: true,
  status: true,
  repeat_from: true,
  subtasks_from: true,
});

export function formValuesOf(task: Task): z.output<typeof inForm> {
  return inForm.parse(task);
}

interface Props {
  form: EndpointForm<TaskValues>;
  /** The task that is being edited. */
  task?: Task;
}

/** Open tasks on the device, without the task's own branch, which would make a circle. */
function useParentOptions(
  taskId: string | undefined,
  chosen: string | null | undefined,
): Option<string>[] {
  const {t} = useTranslation();
  const stored = useStoredTasks();
  return useMemo(() => {
    const branch = taskId
      ? treeRows(taskTree(stored)).filter(node => node.task.id === taskId)
      : [];
    const barred = new Set(treeRows(branch).map(node => node.task.id));
    const options = stored
      .filter(({id}) => !barred.has(id))
      .filter(({id, status}) => id === chosen || openStatuses.includes(status))
      .sort(compareTasks)
      .map(({id, title}) => ({value: id, label: title}));
    return chosen && !options.some(option => option.value === chosen)
      ? [{value: chosen, label: t('tasks.form.hiddenParent')}, ...options]
      : options;
  }, [stored, taskId, chosen, t]);
}

function ParentField({form: {control}, task}: Props): ReactNode {
  const {t} = useTranslation();
  const chosen = useWatch({control, name: 'parent_id'});
  return (
    <SelectField
      optional
      control={control}
      name="parent_id"
      label={t('tasks.fields.parent_id')}
      options={useParentOptions(task?.id, chosen)}
    />
  );
}

export function DueField({form}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {control} = form;
  const typed = useWatch({control, name: 'due_at'});
  const due = instant.safeParse(typed).data ?? null;
  const choose = (date: string): void =>
    form.setValue('due_at', dueOn(date, due, format.zone), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <View style={layout.stack}>
      <DateTimeField
        optional
        control={control}
        name="due_at"
        label={t('tasks.fields.due_at')}
        defaultTime={defaultDueTime}
      />
      <View style={layout.wrap}>
        {[0, 1, 7]
          .map(days => addDays(format.today(), days))
          .map(date => (
            <Chip
              key={date}
              label={format.day(date)}
              checked={due !== null && format.dateOf(due) === date}
              onPress={() => choose(date)}
            />
          ))}
      </View>
    </View>
  );
}

/** Only a button, until the task has a checklist or is given one. */
function OptionalChecklist({form: {control}}: Props): ReactNode {
  const {t} = useTranslation();
  const hasLines = Boolean(useWatch({control, name: 'checklist'})?.length);
  const [shown, setShown] = useState<'filled' | 'asked'>();
  if (hasLines && !shown) {
    setShown('filled');
  }
  return shown ? (
    <ChecklistField
      control={control}
      name="checklist"
      autoFocus={shown === 'asked'}
    />
  ) : (
    <View style={layout.row}>
      <Button
        compact
        icon="format-list-checks"
        onPress={() => setShown('asked')}>
        {t('tasks.checklist.add')}
      </Button>
    </View>
  );
}

export function TaskFields({form, task}: Props): ReactNode {
  const {t} = useTranslation();
  const viewer = useViewer();
  const {control} = form;
  const [assignee_ids, due_at] = useWatch({
    control,
    name: ['assignee_ids', 'due_at'],
  });
  const field = <Name extends keyof TaskChanges>(
    name: Name,
  ): {control: typeof control; name: Name; label: string} => {
    const key: keyof TaskChanges = name;
    return {control, name, label: t(`tasks.fields.${key}`)};
  };
  return (
    <>
      <TextField {...field('title')} autoFocus={!task} />
      <TextField {...field('description')} multiline />
      <OptionalChecklist form={form} />
      <MemberField {...field('assignee_ids')} multiple />
      <DueField form={form} />
      <LeaveWarnings {...{assignee_ids, due_at}} />
      <ChipsField {...field('priority')} options={usePriorityOptions()} />
      <SelectField
        {...field('project_id')}
        optional
        options={useProjectOptions(form.formState.defaultValues?.project_id)}
      />
      <AfterFirstPaint>
        <LabelsField control={control} name="labels" />
        <ParentField form={form} task={task} />
        <SeriesFields control={control} />
        <SwitchField
          {...field('needs_approval')}
          hint={t('tasks.form.approvalHint')}
          disabled={task && !mayLiftApproval(task, viewer)}
        />
      </AfterFirstPaint>
    </>
  );
}
