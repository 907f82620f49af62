import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Task, TaskStatus} from '../../../../contract/tasks.ts';
import {cornerRadius, layout, space} from '../../../styles';
import {taskStatusTones, useAppTheme} from '../../../themes';
import {Icon} from '../../icon';
import {Text} from '../../text';
import {Touchable} from '../../touchable';
import {statusIcons} from '../task-looks';
import {useSetStatus} from '../use-set-status';

/** The three stages of a task, each one tap away. */
export function StatusPicker({
  task,
  readOnly,
}: {
  task: Task;
  readOnly: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const setStatus = useSetStatus();
  const last = task.status === 'awaiting_approval' ? task.status : 'done';
  const stages: TaskStatus[] = ['todo', 'in_progress', last];
  return (
    <View
      role="radiogroup"
      aria-label={t('tasks.fields.status')}
      style={styles.stages}>
      {stages.map((status, place) => {
        const checked = status === task.status;
        const {text, fill} = tones[taskStatusTones[status]];
        const color = checked ? text : colors.onSurfaceVariant;
        const label = t(`tasks.statuses.${status}`);
        return (
          <Touchable
            key={place}
            role="radio"
            aria-label={label}
            aria-checked={checked}
            disabled={readOnly}
            style={[
              styles.stage,
              {borderColor: checked ? text : colors.outlineVariant},
              checked && {backgroundColor: fill},
            ]}
            onPress={() => setStatus(task, status)}>
            <View style={styles.content}>
              <Icon
                source={
                  status === 'done' && !checked
                    ? 'check-circle-outline'
                    : statusIcons[status]
                }
                size={20}
                color={color}
              />
              <Text variant="labelMedium" style={[layout.centredText, {color}]}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: {flexDirection: 'row', gap: space.sm},
  stage: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: cornerRadius,
  },
  content: {alignItems: 'center', gap: 2},
});
