import {useEffect} from 'react';
import {go} from '../../navigation/go';
import {shareInbox} from '../../services/shared-content';
import {useTasksKeptCurrent} from '../../store/tasks';

/** Runs behind the sign-in, so a share that arrived before it opens after it. */
export function useTasksInBackground(): void {
  useTasksKeptCurrent();
  useEffect(() => shareInbox.watch(id => go.to('QuickTask', {id})), []);
}
