import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {closedProject, projectApi} from '../../../contract/projects.ts';
import {priorities} from '../../../contract/tasks.ts';
import {useLanguage} from '../../context/language';
import {ApiError, useRead} from '../../store/api';
import type {Option} from '../tabs';
import {priorityKey} from './task-looks';

export function usePriorityOptions(): Option<number>[] {
  const {t} = useTranslation();
  return priorities.map(value => ({value, label: t(priorityKey(value))}));
}

/** The active projects, and `chosen` even if it has closed. */
export function useProjectOptions(chosen?: string | null): Option<string>[] {
  const projects = useRead(projectApi.names, {}).data?.items;
  return useMemo(
    () =>
      (projects ?? [])
        .filter(({id, status}) => status === 'active' || id === chosen)
        .map(({id, name}) => ({value: id, label: name})),
    [projects, chosen],
  );
}

/** For a filter: closed projects too, which may still have open tasks. They come last. */
export function useEveryProjectOption(): Option<string>[] {
  const {t} = useTranslation();
  const projects = useRead(projectApi.names, {}).data?.items;
  const active = useProjectOptions();
  return useMemo(() => {
    const description = t('tasks.filters.closedProject');
    const closed = (projects ?? [])
      .filter(({status}) => status === 'closed')
      .map(({id, name}) => ({value: id, label: name, description}));
    return [...active, ...closed];
  }, [projects, active, t]);
}

/** Refuses at once, offline too, a project that the server would refuse later. */
export function useProjectCheck(): (id: string | null | undefined) => void {
  const projects = useRead(projectApi.names, {}).data?.items;
  const message = closedProject[useLanguage()];
  return id => {
    if (projects?.find(project => project.id === id)?.status === 'closed') {
      const fields = {project_id: message};
      throw new ApiError('refused', {code: 'invalid_input', message, fields});
    }
  };
}
