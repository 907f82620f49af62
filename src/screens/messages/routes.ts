import {screen} from '../../navigation/screen-route';
import {useUnreadMessages} from '../../store/messages';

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
