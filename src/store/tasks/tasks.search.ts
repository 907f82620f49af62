import {useMemo} from 'react';
import {
  excerptOf,
  termMatcher,
  wordingBelowTitle,
  wordingOf,
} from '../../../contract/search-terms.ts';
import {
  hitOf,
  searchedNumber,
  type SearchHit,
} from '../../../contract/search.ts';
import {taskLogApi, type TaskRecord} from '../../../contract/tasks-log.ts';
import type {Task} from '../../../contract/tasks.ts';
import {useAppSelector} from '../hooks';
import {entriesFor, selectWaiting} from '../outbox';
import {useStoredTasks} from './tasks.hooks';
import {records} from './tasks.tables';

type FoundText = [found_in: SearchHit['found_in'], text: string];

function textsOf({log, attachments}: TaskRecord): FoundText[] {
  const files = log.items.flatMap(entry =>
    entry.kind === 'activity' ? entry.attachments : [],
  );
  return [
    ...log.items.flatMap((entry): FoundText[] =>
      'body' in entry ? [['log', entry.body]] : [],
    ),
    ...[...attachments, ...files].map(({name}): FoundText => ['file', name]),
  ];
}

function taskHit(
  {id, title, number}: Task,
  more?: Partial<SearchHit>,
): SearchHit {
  return hitOf({subject_type: 'task', subject_id: id, title, number, ...more});
}

/** Searches the tasks, logs and file names on the device, and work that is yet to be sent. */
export function useStoredTaskHits(q: string): SearchHit[] {
  const tasks = useStoredTasks();
  const held = useAppSelector(records.select);
  const waiting = useAppSelector(selectWaiting);
  return useMemo(() => {
    const holdsTerms = termMatcher(q);
    const unsent = entriesFor(waiting, taskLogApi.addActivity);
    const hits = tasks.flatMap(task => {
      if (holdsTerms(wordingOf(task))) {
        return taskHit(task, {excerpt: excerptOf(wordingBelowTitle(task), q)});
      }
      const record = held.get(task.id);
      const found = [
        ...unsent
          .filter(({input}) => input.task_id === task.id)
          .map(({input}): FoundText => ['log', input.body ?? '']),
        ...(record ? textsOf(record) : []),
      ].find(([, text]) => holdsTerms(text));
      return found
        ? taskHit(task, {found_in: found[0], excerpt: excerptOf(found[1], q)})
        : [];
    });
    const number = searchedNumber(q);
    return [
      ...tasks
        .filter(task => task.number === number)
        .map(task => taskHit(task)),
      ...hits,
    ];
  }, [q, tasks, held, waiting]);
}
