import {projectApi} from '../../../contract/projects.ts';
import {screen} from '../../navigation/screen-route';

export const projectsRoutes = {
  Projects: screen({
    path: 'projects',
    load: () => import('./project-list'),
    menu: {group: 'work', icon: 'folder-outline', order: 10},
  }),
  ProjectForm: screen({
    path: 'projects/form',
    load: () => import('./project-form'),
  }),
  ProjectDetail: screen({
    path: 'projects/:id',
    load: () => import('./project-detail'),
  }),
  Workload: screen({
    path: 'workload',
    load: () => import('./workload'),
    access: projectApi.workload.access,
    menu: {group: 'work', icon: 'account-group-outline', order: 11},
  }),
  WorkloadPerson: screen({
    path: 'workload/:id',
    load: () => import('./workload-person'),
    access: projectApi.workload.access,
  }),
};
