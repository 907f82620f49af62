import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {projectApi} from '../../../contract/projects.ts';
import {dueGrouper} from '../../../contract/tasks-dates.ts';
import type {TaskViewer} from '../../../contract/tasks-rules.ts';
import {useRead} from '../../store/api';
import {type Directory, useDirectory, useViewer} from '../../store/session';
import type {Format} from '../format';
import {useFormat} from '../../hooks/use-format';

interface TaskLookups extends Pick<Directory, 'nameOf'> {
  viewer: TaskViewer;
  format: Format;
  groupOf: ReturnType<typeof dueGrouper>;
  projectName: (id?: string | null) => string | undefined;
}

const LookupsContext = createContext<TaskLookups | undefined>(undefined);

/** Keeps today's date current, since a list may stay open past midnight. */
function useToday({today}: Format): string {
  const [, setSeen] = useState(today);
  useEffect(() => {
    const timer = setInterval(() => setSeen(today()), 30_000);
    return () => clearInterval(timer);
  }, [today]);
  return today();
}

export function TaskLookupsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const viewer = useViewer();
  const format = useFormat();
  const today = useToday(format);
  const {nameOf} = useDirectory();
  const projects = useRead(projectApi.names, {}).data?.items;
  const lookups = useMemo((): TaskLookups => {
    const names = new Map(projects?.map(({id, name}) => [id, name]));
    return {
      viewer,
      format,
      nameOf,
      groupOf: dueGrouper(today, format.zone),
      projectName: id => names.get(id ?? ''),
    };
  }, [viewer, format, today, nameOf, projects]);
  return <LookupsContext value={lookups}>{children}</LookupsContext>;
}

/**
 * The names, projects and dates that task rows show, read from the store once
 * for all rows.
 */
export function useTaskLookups(): TaskLookups {
  const lookups = useContext(LookupsContext);
  if (!lookups) {
    throw new Error('TaskLookupsProvider is missing');
  }
  return lookups;
}
