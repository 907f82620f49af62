import {screen} from '../../navigation/screen-route';

export const leaveRoutes = {
  Leave: screen({
    path: 'leave',
    load: () => import('./leave-list'),
    tab: {order: 3, icon: 'calendar-outline', activeIcon: 'calendar'},
  }),
  LeaveForm: screen({
    path: 'leave/new',
    load: () => import('./leave-form'),
    everyday: true,
  }),
  TeamCalendar: screen({
    path: 'leave/calendar',
    load: () => import('./team-calendar'),
    menu: {group: 'work', icon: 'calendar-account-outline', order: 40},
  }),
  LeaveLedger: screen({
    path: 'leave/ledger/:leave_type_id',
    load: () => import('./leave-ledger'),
    parse: {year: Number},
  }),
  LeaveDetail: screen({
    path: 'leave/:id',
    load: () => import('./leave-detail'),
    everyday: true,
  }),
  LeavePrint: screen({
    path: 'leave/:id/form',
    load: () => import('./leave-print'),
  }),
};
