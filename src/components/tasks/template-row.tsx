import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {dueOn} from '../../../contract/tasks-dates.ts';
import type {TaskTemplate} from '../../../contract/tasks-templates.ts';
import {useToast} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import type {Destination} from '../../navigation/go';
import {useAppDispatch} from '../../store';
import {createTask} from '../../store/tasks';
import {layout, space} from '../../styles';
import {IconButton} from '../button';
import {Row} from '../rows';
import type {TaskPlace} from './add-sheet';
import {useTaskLookups} from './task-lookups';
import {useProjectCheck} from './task-options';
import {useSeriesText} from './use-series-text';

interface Props {
  template: TaskTemplate;
  place: TaskPlace;
  open: (...destination: Destination) => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** The row opens the filled form. Its button makes the task mine, due today, at once. */
export function TemplateRow({
  template,
  place,
  open,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {viewer, format} = useTaskLookups();
  const checkProject = useProjectCheck();
  const {id, name, fields, subtask_count} = template;
  const lines = fields.checklist.length;
  const contents = [
    lines > 0 && t('tasks.checklist.count', {count: lines}),
    subtask_count > 0 && t('tasks.templates.subtasks', {count: subtask_count}),
    useSeriesText()(fields),
  ];
  const [createNow] = useAction(() => {
    const {project_id, due_at = dueOn(format.today(), null, format.zone)} =
      place;
    checkProject(project_id);
    const task = {
      ...fields,
      project_id,
      due_at,
      assignee_ids: [viewer.id],
      subtasks_from: subtask_count > 0 ? id : undefined,
    };
    open('TaskDetail', {id: dispatch(createTask(task, viewer))});
    toast.show(t('tasks.form.created'));
  });
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Row
          icon="bookmark-outline"
          title={name}
          description={contents.filter(Boolean).join(' · ') || undefined}
          right={<View />}
          onPress={() => open('TaskForm', {...place, template_id: id})}
        />
      </View>
      {children}
      <IconButton
        icon="lightning-bolt-outline"
        mode="tonal"
        label={t('tasks.templates.createNow', {name})}
        onPress={() => createNow()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: space.md},
});
