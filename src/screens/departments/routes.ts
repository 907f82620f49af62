import {departmentApi} from '../../../contract/departments.ts';
import {screen} from '../../navigation/screen-route';

export const departmentRoutes = {
  AdminDepartments: screen({
    path: 'admin/departments',
    load: () => import('./departments'),
    access: departmentApi.create.access,
    menu: {group: 'admin', icon: 'file-tree-outline', order: 25},
  }),
};
