import {screen} from '../../navigation/screen-route';

export const tasksRoutes = {
  Tasks: screen({
    path: 'tasks',
    load: () => import('./task-list'),
    tab: {
      order: 2,
      icon: 'checkbox-marked-circle-outline',
      activeIcon: 'checkbox-marked-circle',
    },
  }),
  TaskForm: screen({
    path: 'tasks/form',
    load: () => import('./task-form'),
    everyday: true,
    parse: {priority: Number},
  }),
  QuickTask: screen({
    path: 'tasks/quick',
    load: () => import('./quick-task'),
    everyday: true,
  }),
  QuickTaskDefaults: screen({
    path: 'tasks/quick-defaults',
    load: () => import('./quick-task-defaults'),
  }),
  TaskTemplates: screen({
    path: 'tasks/templates',
    load: () => import('./task-templates'),
  }),
  TaskDetail: screen({
    path: 'tasks/:id',
    load: () => import('./task-detail'),
    everyday: true,
  }),
};
