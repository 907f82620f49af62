import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from '@react-navigation/native';
import {useContext, useLayoutEffect, type ReactNode} from 'react';
import {Keyboard, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {layout} from '../styles';
import {Coverable, useLayer} from './layers';
import type {OverlayProps} from './overlay.types';
import {useBackButton} from '../hooks/use-back-button';
import {useInFront} from '../hooks/use-in-front';

/**
 * A portal, because iOS cannot show the camera or a second dialog while a
 * native modal is closing.
 */
function Layer({label, onDismiss, children}: OverlayProps): ReactNode {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const preventRemove = useContext(PreventRemoveContext);
  const layer = useLayer();
  useBackButton(onDismiss);
  // KeyboardAvoidingView does not notice a keyboard that was already open.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>
            <KeyboardAvoidingView
              behavior="padding"
              style={StyleSheet.absoluteFill}>
              <Coverable layer={layer}>
                <View
                  aria-modal
                  aria-label={label}
                  onAccessibilityEscape={onDismiss}
                  style={layout.fill}>
                  {children}
                </View>
              </Coverable>
            </KeyboardAvoidingView>
          </PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

/** The layer that dialogs and sheets are drawn on. It hides with its screen. */
export function Overlay(props: OverlayProps): ReactNode {
  return useInFront() ? <Layer {...props} /> : null;
}
