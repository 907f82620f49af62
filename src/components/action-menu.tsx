import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Menu} from 'react-native-paper';
import {useAppTheme} from '../themes';
import {IconButton} from './button';
import {useLayer} from './layers';
import {useBackButton} from '../hooks/use-back-button';
import {singleTap} from './single-tap';

export interface Action {
  icon: string;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  danger?: boolean;
}

/** Lets a list be written as [mayEdit && edit, share]. */
export type Actions = (Action | false | null | undefined)[];

export function present(actions: Actions = []): Action[] {
  return actions.flatMap(action => (action ? [action] : []));
}

interface Props {
  actions: Actions;
  label?: string;
}

/** Three dots that open a menu. Without actions it draws nothing. */
export function ActionMenu({actions, label}: Props): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [open, setOpen] = useState(false);
  const items = present(actions);
  // With only Paper's handler, Back would close both the menu and the screen.
  useBackButton(() => setOpen(false), open && items.length > 0);
  useLayer(open && items.length > 0);
  const navigation = useContext(NavigationContext);
  useEffect(
    () =>
      open ? navigation?.addListener('blur', () => setOpen(false)) : undefined,
    [open, navigation],
  );
  const red = {
    colors: {onSurface: colors.error, onSurfaceVariant: colors.error},
  };
  if (items.length === 0) {
    return null;
  }
  const button = (
    <IconButton
      icon="dots-vertical"
      label={label ?? t('common.moreActions')}
      onPress={() => setOpen(true)}
    />
  );
  // A closed menu of Paper's still costs a portal and takes the focus.
  return open ? (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      // Edge to edge, Android's measurements already include the status bar.
      statusBarHeight={0}
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={singleTap(() => setOpen(false))}>
      <View role="menu">
        {items.map(item => (
          <Menu.Item
            key={item.label}
            title={item.label}
            leadingIcon={item.icon}
            disabled={item.disabled}
            theme={item.danger ? red : undefined}
            onPress={singleTap(() => {
              setOpen(false);
              item.onPress();
            })}
          />
        ))}
      </View>
    </Menu>
  ) : (
    button
  );
}
