import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type Task, workingStatuses} from '../../../../contract/tasks.ts';
import {useBackButton} from '../../../hooks/use-back-button';
import {layout, space} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {Button, IconButton} from '../../button';
import {Notice} from '../../notice';
import {Text} from '../../text';
import {Tool} from '../tool';
import {manyChanges} from './change-dialogs';
import {useEditMany} from './use-edit-many';
import type {Selection} from './use-selection';

/** Each is a write of its own, kept on the device until it is sent. */
const mostAtOnce = 200;

interface Props {
  /** What the list shows. A task that a filter has hidden is never changed. */
  listed: Task[];
  selection: Selection;
  holderId?: string;
}

export function SelectionBar({listed, selection, holderId}: Props): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [change, setChange] = useState<(typeof manyChanges)[number]>();
  const [problem, setProblem] = useState<string>();
  const tasks = listed.filter(task => selection.ids?.has(task.id));
  const open = listed.filter(task => workingStatuses.includes(task.status));
  const all = open.length > 0 ? open : listed;
  const hasAll = all.every(task => selection.ids?.has(task.id));
  const isTooMany = tasks.length > mostAtOnce;
  const edit = useEditMany(tasks, refused => {
    const [first] = refused;
    if (first) {
      selection.set(refused.map(({task}) => task.id));
      setProblem(
        `${t('manyTasks.refused', {count: refused.length})} ${first.reason}`,
      );
    } else {
      selection.end();
    }
  });
  const warning = isTooMany
    ? t('manyTasks.tooMany', {amount: mostAtOnce})
    : problem;
  useBackButton(selection.end);
  return (
    <View style={[styles.bar, {borderColor: colors.outlineVariant}]}>
      {warning ? <Notice tone="warning" text={warning} /> : null}
      <View style={layout.row}>
        <IconButton
          icon="close"
          label={t('manyTasks.end')}
          onPress={selection.end}
        />
        <Text role="status" variant="titleSmall" style={layout.fill}>
          {t('manyTasks.selected', {count: tasks.length})}
        </Text>
        <Button
          compact
          onPress={() => selection.set(hasAll ? [] : all.map(({id}) => id))}>
          {hasAll
            ? t('common.clear')
            : t(all === open ? 'manyTasks.allOpen' : 'manyTasks.all', {
                amount: all.length,
              })}
        </Button>
      </View>
      <View
        role="toolbar"
        aria-label={t('manyTasks.tools')}
        style={styles.tools}>
        {manyChanges.map(each => (
          <Tool
            key={each.label}
            icon={each.icon}
            label={t(each.label)}
            disabled={tasks.length === 0 || isTooMany}
            onPress={() => {
              setProblem(undefined);
              setChange(each);
            }}
          />
        ))}
      </View>
      {change ? (
        <change.Dialog
          {...{tasks, holderId, edit}}
          onDismiss={() => setChange(undefined)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  tools: {flexDirection: 'row'},
});
