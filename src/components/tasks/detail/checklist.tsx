import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {changedFields} from '../../../../contract/edits.ts';
import type {ChecklistLine} from '../../../../contract/tasks-checklist.ts';
import {type Task, taskChanges} from '../../../../contract/tasks.ts';
import {useToast} from '../../../context/feedback';
import {useAppDispatch} from '../../../store';
import {tickLine} from '../../../store/tasks';
import {layout, space} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {IconButton} from '../../button';
import {FormDialog, useEndpointForm} from '../../form';
import {Icon} from '../../icon';
import {SectionTitle, Text} from '../../text';
import {Touchable} from '../../touchable';
import {BranchProgress} from '../branch-progress';
import {ChecklistField} from '../checklist-field';
import {useSaveTaskEdit} from '../use-save-task-edit';

const schema = taskChanges.pick({checklist: true});

export function ChecklistDialog({
  task,
  onDismiss,
}: {
  task: Task;
  onDismiss: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const saveEdit = useSaveTaskEdit();
  const [seen] = useState({checklist: task.checklist});
  const form = useEndpointForm(schema, seen);
  return (
    <FormDialog
      {...{form, onDismiss}}
      title={t('tasks.fields.checklist')}
      onSubmit={values =>
        saveEdit(task, changedFields(seen, schema.parse(values)), seen)
      }>
      <ChecklistField autoFocus control={form.control} name="checklist" />
    </FormDialog>
  );
}

interface Props {
  task: Task;
  /** Absent for someone who may not change the task. */
  onEdit?: () => void;
}

export function Checklist({task, onEdit}: Props): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const lines = task.checklist;
  if (lines.length === 0) {
    return null;
  }
  const tick = (line: ChecklistLine): void => {
    try {
      dispatch(tickLine(task, line));
    } catch (error) {
      toast.showError(error);
    }
  };
  return (
    <View>
      <SectionTitle
        title={t('tasks.fields.checklist')}
        right={
          onEdit && (
            <IconButton
              icon="playlist-edit"
              label={t('tasks.checklist.edit')}
              onPress={onEdit}
            />
          )
        }
      />
      <BranchProgress
        done={lines.filter(line => line.done).length}
        total={lines.length}
      />
      <View
        role="group"
        aria-label={t('tasks.fields.checklist')}
        style={layout.bleed}>
        {lines.map(line => (
          <Touchable
            key={line.id}
            role="checkbox"
            aria-label={line.text}
            aria-checked={line.done}
            disabled={!onEdit}
            style={[layout.row, layout.touchable, styles.line]}
            onPress={() => tick(line)}>
            <Icon
              source={line.done ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={24}
              color={line.done ? colors.primary : colors.onSurfaceVariant}
            />
            <Text
              variant="bodyLarge"
              style={[
                layout.fill,
                line.done && {color: colors.onSurfaceVariant},
              ]}>
              {line.text}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm},
});
