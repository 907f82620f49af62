import {useTranslation} from 'react-i18next';
import {editableFields} from '../../../../contract/tasks-log.ts';
import type {Task, TaskChanges} from '../../../../contract/tasks.ts';
import type {ValueText} from '../../../hooks/use-settle-clash';
import {useTasksById} from '../../../store/tasks';
import {priorityKey} from '../task-looks';
import {useTaskLookups} from '../task-lookups';
import {useSeriesText} from '../use-series-text';

type FieldText = (field: keyof TaskChanges, values: Partial<Task>) => string;

/** A field's value in words. Empty when it has none. */
export function useFieldText(): FieldText {
  const {t} = useTranslation();
  const {format, nameOf, projectName} = useTaskLookups();
  const held = useTasksById();
  const writers: Record<
    keyof TaskChanges,
    (values: Partial<Task>) => string | null | undefined
  > = {
    title: ({title}) => title,
    description: ({description}) => description,
    assignee_ids: ({assignee_ids}) => assignee_ids?.map(nameOf).join(', '),
    project_id: ({project_id}) => projectName(project_id),
    parent_id: ({parent_id}) =>
      parent_id && (held.get(parent_id)?.title ?? t('tasks.form.hiddenParent')),
    status: ({status}) => status && t(`tasks.statuses.${status}`),
    priority: ({priority}) => (priority ? t(priorityKey(priority)) : ''),
    due_at: ({due_at}) => due_at && format.dateTime(due_at),
    needs_approval: ({needs_approval}) =>
      t(needs_approval ? 'common.yes' : 'common.no'),
    repeat: useSeriesText(),
    repeat_every: ({repeat_every}) => repeat_every?.toString(),
    repeat_weekdays: ({repeat_weekdays}) =>
      repeat_weekdays?.map(format.weekday).join(', '),
    repeat_until: ({repeat_until}) => repeat_until && format.date(repeat_until),
    repeat_from: ({repeat_from}) => repeat_from && format.dateTime(repeat_from),
    labels: ({labels}) => labels?.join(', '),
    checklist: ({checklist}) => checklist?.map(line => line.text).join('\n'),
  };
  return (field, values) => writers[field](values) ?? '';
}

/** The same for the two values of a clash. */
export function useTaskValueText(): ValueText {
  const textOf = useFieldText();
  return (name, value) => {
    const field = editableFields.find(each => each === name);
    return field && textOf(field, {[field]: value});
  };
}
