import {screen} from '../../navigation/screen-route';

export const vehiclesRoutes = {
  VehicleRequests: screen({
    path: 'vehicle-requests',
    load: () => import('./vehicle-request-list'),
    menu: {group: 'me', icon: 'car-outline', order: 30},
  }),
  VehicleRequestForm: screen({
    path: 'vehicle-requests/new',
    load: () => import('./vehicle-request-form'),
  }),
  VehicleRequestDetail: screen({
    path: 'vehicle-requests/:id',
    load: () => import('./vehicle-request-detail'),
  }),
};
