import type {Task} from './tasks.ts';

/** The most levels that a tree of tasks can have. */
export const maxTaskDepth = 20;

export interface Progress {
  done: number;
  total: number;
}

/** What a task adds to its parent's progress. A cancelled one adds nothing. */
export function shareOfProgress({status}: Pick<Task, 'status'>): Progress {
  return {
    done: Number(status === 'done'),
    total: Number(status !== 'cancelled'),
  };
}

export interface TaskNode<Row extends Task = Task> {
  task: Row;
  depth: number;
  children: TaskNode<Row>[];
  /** Of everything below the task. Hidden subtasks count, but not their own. */
  progress: Progress;
}

function branchProgress(task: Task, children: TaskNode[]): Progress {
  const direct = {done: 0, total: 0};
  const deeper = {done: 0, total: 0};
  for (const child of children) {
    const share = shareOfProgress(child.task);
    direct.done += share.done;
    direct.total += share.total;
    deeper.done += share.total * child.progress.done;
    deeper.total += share.total * child.progress.total;
  }
  // With every subtask at hand, they are fresher than the parent's counts.
  const own =
    direct.total >= task.subtask_count
      ? direct
      : {done: task.subtasks_done, total: task.subtask_count};
  return {done: own.done + deeper.done, total: own.total + deeper.total};
}

/**
 * Nests tasks, each once and in the order given. A task whose parent is absent
 * is a root, and so is the first of a cycle that unsent edits have made.
 */
export function taskTree<Row extends Task>(tasks: Row[]): TaskNode<Row>[] {
  const childrenOf = new Map(tasks.map(task => [task.id, [] as Row[]]));
  const tops: Row[] = [];
  for (const task of tasks) {
    (childrenOf.get(task.parent_id ?? '') ?? tops).push(task);
  }
  const placed = new Set<string>();
  function place(rows: Row[], depth: number): TaskNode<Row>[] {
    return rows.flatMap(task => {
      if (placed.has(task.id)) {
        return [];
      }
      placed.add(task.id);
      const children = place(childrenOf.get(task.id) ?? [], depth + 1);
      return {task, depth, children, progress: branchProgress(task, children)};
    });
  }
  return place([...tops, ...tasks], 0);
}

/** The tree as rows from top to bottom, without what is folded away. */
export function treeRows<Row extends Task>(
  nodes: TaskNode<Row>[],
  isFolded: (id: string) => boolean = () => false,
): TaskNode<Row>[] {
  return nodes.flatMap(node => [
    node,
    ...(isFolded(node.task.id) ? [] : treeRows(node.children, isFolded)),
  ]);
}
