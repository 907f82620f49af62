import type {NavigationState, PartialState} from '@react-navigation/native';
import {accountRoutes} from '../screens/account/routes';
import {announcementsRoutes} from '../screens/announcements/routes';
import {approvalsRoutes} from '../screens/approvals/routes';
import {assistantRoutes} from '../screens/assistant/routes';
import {filesRoutes} from '../screens/files/routes';
import {homeRoutes} from '../screens/home/routes';
import {importRoutes} from '../screens/imports/routes';
import {leaveRoutes} from '../screens/leave/routes';
import {messagesRoutes} from '../screens/messages/routes';
import {notificationsRoutes} from '../screens/notifications/routes';
import {overtimeRoutes} from '../screens/overtime/routes';
import {ownRecordRoutes} from '../screens/own-record/routes';
import {payslipsRoutes} from '../screens/payslips/routes';
import {performanceRoutes} from '../screens/performance/routes';
import {portalRoutes} from '../screens/portal/routes';
import {projectsRoutes} from '../screens/projects/routes';
import {qualityRoutes} from '../screens/quality/routes';
import {searchRoutes} from '../screens/search/routes';
import {servicesRoutes} from '../screens/services/routes';
import {settingsRoutes} from '../screens/settings/routes';
import {tasksRoutes} from '../screens/tasks/routes';
import {vehiclesRoutes} from '../screens/vehicles/routes';
import {adminRoutes} from './admin-routes';
import type {ScreenRoute} from './screen-route';

const declared = {
  ...accountRoutes,
  ...homeRoutes,
  ...searchRoutes,
  ...announcementsRoutes,
  ...tasksRoutes,
  ...importRoutes,
  ...projectsRoutes,
  ...filesRoutes,
  ...leaveRoutes,
  ...approvalsRoutes,
  ...overtimeRoutes,
  ...vehiclesRoutes,
  ...ownRecordRoutes,
  ...payslipsRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...assistantRoutes,
  ...settingsRoutes,
  ...portalRoutes,
  ...servicesRoutes,
  ...qualityRoutes,
  ...performanceRoutes,
  ...adminRoutes,
};

type Declared = typeof declared;

export type ScreenName = keyof Declared;

export type ParamsOf<Name extends ScreenName> = Declared[Name] extends
  ScreenRoute<infer Params> | undefined
  ? Params
  : never;

export type NamedRoute = ScreenRoute & {name: ScreenName};

/** Every screen that this platform has. */
export const routes = Object.entries(declared).map(
  ([name, route]) => ({...route, name}) as NamedRoute,
);

export function routeNamed(name: string): NamedRoute | undefined {
  return routes.find(route => route.name === name);
}

/** The bottom bar's screens, in its order. */
export const tabs = routes
  .flatMap(route => (route.tab ? [{...route, ...route.tab}] : []))
  .sort((a, b) => a.order - b.order);

export const startScreen: ScreenName = tabs[0]?.name ?? 'More';

export const isTab = (name: string): boolean =>
  tabs.some(tab => tab.name === name);

/** The stack's name for the navigator that holds the tabs. */
export const tabHost = 'Tabs';

/** The state of a stack that shows nothing but this tab. */
export function withinTabs(tab: {
  name: string;
  params?: object;
}): PartialState<NavigationState> {
  return {routes: [{name: tabHost, state: {routes: [tab]}}]};
}

/** The screen whose address is the nearest above: tasks for tasks/:id. */
export function parentOf(name: string): ScreenName {
  const path = routeNamed(name)?.path ?? '';
  const [nearest] = routes
    .filter(route => path.startsWith(`${route.path}/`))
    .filter(route => !route.path.includes(':'))
    .sort((a, b) => b.path.length - a.path.length);
  return nearest?.name ?? (routeNamed(name)?.menu ? 'More' : startScreen);
}
