import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import merge from 'deepmerge';
import {
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import {dark} from './dark';
import {light} from './light';
import type {Palette, Tone} from './palette';

export type {Tone};

/** One object that both Paper and the navigator read. */
export type AppTheme = MD3Theme & Theme & Pick<Palette, 'tones'>;

function build(navigation: Theme, paper: MD3Theme, own: Palette): AppTheme {
  const {surface, onSurface, outlineVariant, error} = own.colors;
  const forNavigator = {
    card: surface,
    text: onSurface,
    border: outlineVariant,
    notification: error,
  };
  return merge.all([
    navigation,
    paper,
    own,
    {colors: forNavigator},
  ]) as AppTheme;
}

export const themes = {
  light: build(DefaultTheme, MD3LightTheme, light),
  dark: build(DarkTheme, MD3DarkTheme, dark),
};

/** A status's colour in a chart or on a dot is its tone's `text`. */
export const taskStatusTones = {
  todo: 'neutral',
  in_progress: 'info',
  awaiting_approval: 'warning',
  done: 'success',
  cancelled: 'danger',
} as const satisfies Record<string, Tone>;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
