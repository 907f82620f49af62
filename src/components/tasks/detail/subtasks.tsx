import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {taskTree} from '../../../../contract/tasks-tree.ts';
import type {Task} from '../../../../contract/tasks.ts';
import {useGo} from '../../../navigation/go';
import {useSubtasks} from '../../../store/tasks';
import {Button, IconButton} from '../../button';
import {SectionTitle} from '../../text';
import {BranchProgress} from '../branch-progress';
import {TaskRow} from '../task-row';

const shownAtOnce = 20;

export function Subtasks({
  task,
  readOnly,
}: {
  task: Task;
  readOnly: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const subtasks = useSubtasks(task.id);
  const [shown, setShown] = useState(shownAtOnce);
  const progress = taskTree([task, ...subtasks])[0]?.progress;
  if (subtasks.length + task.subtask_count === 0) {
    return null;
  }
  const add = (): void =>
    go.to('TaskForm', {
      parent_id: task.id,
      project_id: task.project_id ?? undefined,
    });
  return (
    <>
      <SectionTitle
        title={t('tasks.detail.subtasks')}
        right={
          readOnly ? null : (
            <IconButton
              icon="plus"
              label={t('tasks.detail.addSubtask')}
              onPress={add}
            />
          )
        }
      />
      {progress?.total ? <BranchProgress {...progress} /> : null}
      {subtasks.slice(0, shown).map(subtask => (
        <TaskRow
          key={subtask.id}
          task={subtask}
          omit={subtask.project_id === task.project_id ? 'project' : undefined}
        />
      ))}
      {subtasks.length > shown ? (
        <Button onPress={() => setShown(shown + shownAtOnce)}>
          {t('files.showMore')}
        </Button>
      ) : null}
    </>
  );
}
