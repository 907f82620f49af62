import {useTranslation} from 'react-i18next';
import {
  mayUseQuickAction,
  quickActionKeys,
  type QuickActionKey,
} from '../../../contract/home.ts';
import {useGo, type Destination} from '../../navigation/go';
import {routes} from '../../navigation/routes';
import {useOpenRoutes} from '../../navigation/use-open-routes';
import {useMembership} from '../../store/session';

const targets: Record<QuickActionKey, {screen: string; icon: string}> = {
  quick_task: {screen: 'QuickTask', icon: 'lightning-bolt-outline'},
  request_leave: {screen: 'LeaveForm', icon: 'calendar-plus-outline'},
  record_overtime: {screen: 'OvertimeForm', icon: 'clock-plus-outline'},
  payslips: {screen: 'Payslips', icon: 'file-document-outline'},
  new_task: {screen: 'TaskForm', icon: 'clipboard-plus-outline'},
  assistant: {screen: 'Assistant', icon: 'creation-outline'},
  request_vehicle: {screen: 'VehicleRequestForm', icon: 'car-outline'},
  team_calendar: {screen: 'TeamCalendar', icon: 'calendar-account-outline'},
  workload: {screen: 'Workload', icon: 'chart-bar'},
  projects: {screen: 'Projects', icon: 'folder-outline'},
  new_announcement: {screen: 'AnnouncementForm', icon: 'bullhorn-outline'},
  messages: {screen: 'Conversations', icon: 'message-text-outline'},
  address_book: {screen: 'AddressBook', icon: 'contacts-outline'},
  portal: {screen: 'Portal', icon: 'newspaper-variant-outline'},
  services: {screen: 'Services', icon: 'briefcase-outline'},
  quality: {screen: 'Quality', icon: 'shield-check-outline'},
  performance: {screen: 'Performance', icon: 'trending-up'},
};

export interface QuickAction {
  key: QuickActionKey;
  icon: string;
  label: string;
  open: () => void;
}

/** Those of the actions, in their order, whose screen this user can open here. */
export function useQuickActions(
  keys: readonly QuickActionKey[] = quickActionKeys,
): QuickAction[] {
  const {t} = useTranslation();
  const go = useGo();
  const {roles} = useMembership();
  const openRoutes = useOpenRoutes(routes);
  return keys.flatMap(key => {
    const {screen, icon} = targets[key];
    const route = openRoutes.find(({name}) => name === screen);
    if (!route || !mayUseQuickAction(key, roles)) {
      return [];
    }
    const open = (): void => go.to(...([route.name] as Destination));
    return {key, icon, label: t(`home.actions.names.${key}`), open};
  });
}
