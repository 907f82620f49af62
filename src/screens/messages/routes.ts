import {messageApi} from '../../../contract/messages.ts';
import {screen} from '../../navigation/screen-route';
import {useRead} from '../../store/api';

function useUnreadMessages(): number {
  return useRead(messageApi.unread, {}).data?.count ?? 0;
}

export const messagesRoutes = {
  Conversations: screen({
    path: 'messages',
    load: () => import('./conversations'),
    menu: {group: 'me', icon: 'message-text-outline', order: 1},
    shortcut: {icon: 'message-text-outline'},
    useBadge: useUnreadMessages,
  }),
  Thread: screen({path: 'messages/:id', load: () => import('./thread')}),
};
