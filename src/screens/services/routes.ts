import {screen} from '../../navigation/screen-route';

export const servicesRoutes = {
  Services: screen({
    path: 'services',
    load: () => import('./services'),
    menu: {group: 'company', icon: 'lifebuoy', order: 40},
  }),
  ServiceForm: screen({
    path: 'services/:tab/write',
    load: () => import('./service-form'),
  }),
  ServiceEntry: screen({
    path: 'services/:tab/:id',
    load: () => import('./service-entry'),
  }),
  AddressBook: screen({
    path: 'address-book',
    load: () => import('./address-book'),
    menu: {group: 'company', icon: 'contacts-outline', order: 30},
  }),
};
