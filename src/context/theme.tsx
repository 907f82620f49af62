import {useEffect, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useAppDispatch, useAppSelector} from '../store';
import {
  themeChosen,
  type ThemeMode,
} from '../store/preferences/preferences.reducer';
import {themes} from '../themes';
import {page} from './page';

export {themeModes} from '../store/preferences/preferences.reducer';

interface ThemeChoice {
  mode: ThemeMode;
  choose: (mode: ThemeMode) => void;
}

export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const {mode} = useThemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const forced = mode === 'system' ? undefined : mode;
  const theme = themes[forced ?? system];
  useEffect(() => page.setScheme(forced), [forced]);
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}

export function useThemeChoice(): ThemeChoice {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(state => state.preferences.theme);
  return {mode, choose: next => dispatch(themeChosen(next))};
}
