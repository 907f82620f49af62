import {screen} from '../../navigation/screen-route';

export const ownRecordRoutes = {
  OwnRecord: screen({
    path: 'me',
    load: () => import('./own-record'),
    menu: {group: 'me', icon: 'card-account-details-outline', order: 1},
  }),
};
