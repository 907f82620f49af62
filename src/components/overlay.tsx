import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from '@react-navigation/native';
import {useContext, useEffect, type ReactNode} from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import {Portal} from 'react-native-paper';
import {layout} from '../styles';
import type {OverlayProps} from './overlay.types';

/**
 * The layer that dialogs and sheets are drawn on. It is a portal, because iOS
 * cannot show the camera or a second dialog while a native modal is closing.
 */
export function Overlay({label, onDismiss, children}: OverlayProps): ReactNode {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const preventRemove = useContext(PreventRemoveContext);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>
            <KeyboardAvoidingView
              behavior="padding"
              style={StyleSheet.absoluteFill}>
              <View aria-modal aria-label={label} style={layout.fill}>
                {children}
              </View>
            </KeyboardAvoidingView>
          </PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
