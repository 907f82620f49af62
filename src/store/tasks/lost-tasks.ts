import {useEffect, useRef} from 'react';
import {departmentApi} from '../../../contract/departments.ts';
import {memberApi} from '../../../contract/members.ts';
import {projectApi} from '../../../contract/projects.ts';
import {sightOf} from '../../../contract/tasks-rules.ts';
import {useRead} from '../api';
import {useAppDispatch} from '../hooks';
import {useMembership, useViewer} from '../session';
import type {TaskTest} from './tasks.lists';
import {forget} from './tasks.retention';

/**
 * When I stop leading someone or leave a project, no list of mine covers those
 * tasks any more, so no load would take them off the device.
 */
export function useLostTasksForgotten(): void {
  const dispatch = useAppDispatch();
  const {org_id} = useMembership();
  const viewer = useViewer();
  const projects = useRead(projectApi.names, {}).data?.items;
  const departments = useRead(departmentApi.list, {}).data;
  const directory = useRead(memberApi.directory, {}).data;
  const last = useRef<{org_id: string; saw: TaskTest}>(undefined);
  useEffect(() => {
    if (!projects || !departments || !directory) {
      return;
    }
    const sees = sightOf(viewer, projects);
    if (last.current?.org_id === org_id) {
      const {saw} = last.current;
      dispatch(forget(org_id, task => saw(task) && !sees(task)));
    }
    last.current = {org_id, saw: sees};
  }, [dispatch, org_id, viewer, projects, departments, directory]);
}
