import {useTranslation} from 'react-i18next';
import {
  mayUseQuickAction,
  quickActionKeys,
  type QuickActionKey,
} from '../../../contract/home.ts';
import {useGo, type Destination} from '../../navigation/go';
import {routes, type ScreenName} from '../../navigation/routes';
import {useOpenRoutes} from '../../navigation/use-open-routes';
import {useMembership} from '../../store/session';

/** A screen that has a row on More keeps that row's icon. */
const targets: Record<QuickActionKey, {screen: ScreenName; icon?: string}> = {
  quick_task: {screen: 'QuickTask', icon: 'lightning-bolt-outline'},
  request_leave: {screen: 'LeaveForm', icon: 'calendar-plus-outline'},
  record_overtime: {screen: 'OvertimeForm', icon: 'clock-plus-outline'},
  payslips: {screen: 'Payslips'},
  new_task: {screen: 'TaskForm', icon: 'clipboard-plus-outline'},
  assistant: {screen: 'Assistant', icon: 'creation-outline'},
  request_vehicle: {screen: 'VehicleRequestForm', icon: 'car-outline'},
  team_calendar: {screen: 'TeamCalendar'},
  workload: {screen: 'Workload'},
  projects: {screen: 'Projects'},
  new_announcement: {screen: 'AnnouncementForm', icon: 'bullhorn-outline'},
  messages: {screen: 'Conversations'},
  address_book: {screen: 'AddressBook'},
  portal: {screen: 'Portal'},
  services: {screen: 'Services'},
  quality: {screen: 'Quality'},
  performance: {screen: 'Performance'},
};

export interface QuickAction {
  key: QuickActionKey;
  icon: string;
  label: string;
  open: () => void;
}

/** The given actions in order, without those that this user cannot open. */
export function useQuickActions(
  keys: readonly QuickActionKey[] = quickActionKeys,
): QuickAction[] {
  const {t} = useTranslation();
  const go = useGo();
  const {roles} = useMembership();
  const openRoutes = useOpenRoutes(routes);
  return keys.flatMap(key => {
    const {screen, icon: own} = targets[key];
    const route = openRoutes.find(({name}) => name === screen);
    if (!route || !mayUseQuickAction(key, roles)) {
      return [];
    }
    const open = (): void => go.to(...([route.name] as Destination));
    const icon = own ?? route.menu?.icon ?? 'open-in-app';
    return {key, icon, label: t(`home.actions.names.${key}`), open};
  });
}
