import {useRef} from 'react';
import {changedFields} from '../../../contract/edits.ts';
import {type NewTask, taskChanges} from '../../../contract/tasks.ts';
import {useAppDispatch} from '../../store';
import {useViewer} from '../../store/session';
import {createTask, editTask, useTasksById} from '../../store/tasks';
import type {AttachmentDraft} from '../files/use-attachment-draft';
import {useProjectCheck} from './task-options';

/** Queues a task and then its files, and gives its id. */
export function useCreateTask(
  draft: AttachmentDraft,
): (fields: NewTask) => Promise<string> {
  const dispatch = useAppDispatch();
  const viewer = useViewer();
  const held = useTasksById();
  // If a file could not be kept, saving again must not make a second task.
  const created = useRef<string>(undefined);
  const checkProject = useProjectCheck();
  return async fields => {
    checkProject(fields.project_id);
    const earlier = held.get(created.current ?? '');
    if (earlier) {
      const changes = changedFields(earlier, taskChanges.parse(fields));
      dispatch(editTask(earlier, changes, viewer));
    }
    const id = earlier?.id ?? dispatch(createTask(fields, viewer));
    created.current = id;
    await draft.attachTo({owner_type: 'task', owner_id: id});
    return id;
  };
}
