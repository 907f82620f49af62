import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  type Notification,
  notificationApi,
  type NotificationType,
} from '../../../contract/notifications.ts';
import {Icon} from '../../components/icon';
import {List} from '../../components/list';
import {useOpenNotification} from '../../components/notifications/use-open-notification';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Muted} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useReadPages, useWrite} from '../../store/api';
import {useMembership} from '../../store/session';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';

const icons: Record<NotificationType, string> = {
  task: 'clipboard-check-outline',
  leave: 'calendar-outline',
  overtime: 'clock-plus-outline',
  vehicle: 'car-outline',
  payslip: 'file-document-outline',
  announcement: 'bullhorn-outline',
  message: 'message-text-outline',
  other: 'bell-outline',
};

function NotificationRow({item}: {item: Notification}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const format = useFormat();
  const open = useOpenNotification();
  return (
    <View style={!item.read && {backgroundColor: colors.surfaceVariant}}>
      <Row
        icon={icons[item.type]}
        title={item.title}
        description={item.body}
        descriptionLines={3}
        right={
          <View style={layout.centred}>
            <Muted>{format.time(item.created_at)}</Muted>
            {item.read ? null : (
              <View
                accessible
                role="img"
                aria-label={t('notifications.unread')}>
                <Icon source="circle-medium" size={24} color={colors.primary} />
              </View>
            )}
          </View>
        }
        onPress={() => open(item)}
      />
    </View>
  );
}

export default function Notifications(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {unread} = useMembership();
  const read = useReadPages(notificationApi.list, {});
  const [markRead] = useWrite(notificationApi.markRead);
  const [markAll] = useAction(() => markRead({}));
  return (
    <Screen
      scroll={false}
      actions={[
        unread > 0 && {
          icon: 'check-all',
          label: t('notifications.markAllRead'),
          onPress: markAll,
        },
        {
          icon: 'cog-outline',
          label: t('notifications.screens.NotificationSettings.title'),
          onPress: () => go.to('NotificationSettings'),
        },
      ]}>
      <List
        rows
        items={read.items}
        read={read}
        keyOf={item => item.id}
        sectionOf={item => format.day(format.dateOf(item.created_at))}
        renderItem={item => <NotificationRow item={item} />}
        empty={{
          icon: 'bell-outline',
          title: t('notifications.none'),
          hint: t('notifications.noneHint'),
        }}
      />
    </Screen>
  );
}
