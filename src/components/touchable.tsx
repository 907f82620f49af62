import type {ReactNode} from 'react';
import {Platform, Pressable, StyleSheet, View} from 'react-native';
import type {TouchableProps} from './touchable.types';

/** Shows on light and dark grounds alike. touchable.css has the same. */
const shade = 'rgba(110, 128, 160, 0.28)';
const ripple = {color: shade, foreground: true};

/** Anything that can be tapped. It shows the press within its own corners. */
export function Touchable({
  role = 'button',
  selected,
  style,
  onPress,
  children,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-selected={selected}
      android_ripple={ripple}
      style={[styles.clipped, style]}
      onPress={() => onPress?.()}>
      {({pressed}) => (
        <>
          {children}
          {pressed && Platform.OS !== 'android' ? (
            <View style={[StyleSheet.absoluteFill, styles.pressed]} />
          ) : null}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: {overflow: 'hidden'},
  pressed: {backgroundColor: shade, pointerEvents: 'none'},
});
