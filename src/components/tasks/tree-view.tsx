import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  type TaskNode,
  taskTree,
  treeRows,
} from '../../../contract/tasks-tree.ts';
import {openStatuses} from '../../../contract/tasks.ts';
import type {ShownTask} from '../../store/tasks';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {IconButton} from '../button';
import {List} from '../list';
import {BranchProgress} from './branch-progress';
import {TaskRow} from './task-row';
import type {ViewProps} from './view-props';

/** Deeper levels are not indented further, or no room would be left for the title. */
const mostIndents = 5;

interface BranchProps {
  node: TaskNode<ShownTask>;
  folded: boolean;
  onToggle: () => void;
}

function Branch({node, folded, onToggle}: BranchProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {task, depth, children, progress} = node;
  const guide = [styles.guide, {borderColor: colors.outlineVariant}];
  return (
    <View style={styles.branch}>
      {Array.from({length: Math.min(depth, mostIndents)}, (_, level) => (
        <View key={level} style={guide} />
      ))}
      <View style={layout.fill}>
        <TaskRow
          task={task}
          omit={progress.total > 0 ? 'subtasks' : undefined}
          progress={progress.total > 0 && <BranchProgress {...progress} />}
          right={
            children.length > 0 && (
              <IconButton
                icon={folded ? 'chevron-down' : 'chevron-up'}
                label={t(folded ? 'tasks.tree.unfold' : 'tasks.tree.fold', {
                  title: task.title,
                })}
                onPress={onToggle}
              />
            )
          }
        />
      </View>
    </View>
  );
}

const keyOf = (node: TaskNode): string => node.task.id;

/** Tasks with subtasks come first, and closed tasks last. */
function rankOf({task, progress}: TaskNode): number {
  return openStatuses.includes(task.status) ? Number(progress.total === 0) : 2;
}

export function TreeView({list, empty}: ViewProps): ReactNode {
  const [folded, setFolded] = useState<Record<string, boolean>>({});
  const tree = useMemo(
    () => taskTree(list.items).sort((a, b) => rankOf(a) - rankOf(b)),
    [list.items],
  );
  const rows = useMemo(
    () => treeRows(tree, id => folded[id] ?? false),
    [tree, folded],
  );
  const toggle = (id: string): void =>
    setFolded(before => ({...before, [id]: !before[id]}));
  return (
    <List
      read={list}
      items={rows}
      keyOf={keyOf}
      empty={empty}
      renderItem={node => (
        <Branch
          node={node}
          folded={folded[node.task.id] ?? false}
          onToggle={() => toggle(node.task.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  branch: {flexDirection: 'row'},
  // Reaches across the gap between rows, so that the lines join.
  guide: {
    width: space.md,
    marginLeft: space.sm,
    marginTop: -space.md,
    borderLeftWidth: 2,
  },
});
