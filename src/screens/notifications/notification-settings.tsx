import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  notificationApi,
  type Preference,
  type PreferenceChange,
} from '../../../contract/notifications.ts';
import {Divider} from '../../components/divider';
import {Icon} from '../../components/icon';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {DeviceAlerts} from '../../components/notifications/device-alerts';
import {Screen} from '../../components/screen';
import {Muted, Text} from '../../components/text';
import {Touchable} from '../../components/touchable';
import {useToast} from '../../context/feedback';
import {useRead, useWrite} from '../../store/api';
import {useAccount} from '../../store/session';
import {layout, touchTarget} from '../../styles';
import {useAppTheme} from '../../themes';

const channels = ['in_app', 'push', 'email'] as const;

type Channel = (typeof channels)[number];

interface RowProps {
  stored: Preference;
  refresh: () => unknown;
}

/**
 * Shows a tick at once and sends only that tick, in order. Once it has been
 * answered the server's settings show again, with any change made elsewhere.
 */
function useChoice({
  stored,
  refresh,
}: RowProps): [Preference, (channel: Channel, on: boolean) => void] {
  const {showError} = useToast();
  const [save] = useWrite(notificationApi.setPreferences);
  const [unanswered, setUnanswered] = useState<PreferenceChange[]>([]);
  const turn = useRef<Promise<unknown>>(Promise.resolve());
  const choose = (channel: Channel, on: boolean): void => {
    const change = {type: stored.type, [channel]: on};
    setUnanswered(changes => [...changes, change]);
    turn.current = turn.current
      .then(() => save({items: [change]}))
      .then(() => refresh(), showError)
      .then(() => setUnanswered(changes => changes.slice(1)));
  };
  return [Object.assign({...stored}, ...unanswered), choose];
}

function TypeRow({stored, refresh}: RowProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {mail_available} = useAccount();
  const [preference, choose] = useChoice({stored, refresh});
  const name = t(`notifications.types.${stored.type}`);
  return (
    <>
      <Divider />
      <View style={styles.line}>
        <Text variant="bodyMedium" style={styles.name}>
          {name}
        </Text>
        {channels.map(channel => {
          const disabled = channel === 'email' && !mail_available;
          const checked = preference[channel] && !disabled;
          const unchecked = disabled ? 'minus' : 'checkbox-blank-outline';
          return (
            <Touchable
              key={channel}
              role="checkbox"
              aria-label={`${name}: ${t(`notifications.channels.${channel}`)}`}
              aria-checked={checked}
              disabled={disabled}
              style={[styles.column, styles.box]}
              onPress={() => choose(channel, !checked)}>
              <Icon
                source={checked ? 'checkbox-marked' : unchecked}
                size={24}
                color={checked ? colors.primary : colors.outline}
              />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

export default function NotificationSettings(): ReactNode {
  const {t} = useTranslation();
  const {mail_available} = useAccount();
  const read = useRead(notificationApi.preferences, {});
  return (
    <Screen read={read}>
      <Loaded read={read}>
        {({items}) => (
          <View>
            <View aria-hidden style={styles.line}>
              {channels.map(channel => (
                <Muted
                  key={channel}
                  style={[styles.column, layout.centredText]}>
                  {t(`notifications.channels.${channel}`)}
                </Muted>
              ))}
            </View>
            {items.map(item => (
              <TypeRow key={item.type} stored={item} refresh={read.refresh} />
            ))}
          </View>
        )}
      </Loaded>
      {mail_available ? null : (
        <Notice
          tone="neutral"
          icon="email-off-outline"
          text={t('notifications.noMail')}
        />
      )}
      <DeviceAlerts />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: touchTarget,
  },
  name: {flex: 1, minWidth: 0},
  column: {width: 60},
  box: {
    height: touchTarget + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
