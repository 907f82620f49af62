import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {deviceStorage} from '../services/storage';
import {themes} from '../themes';
import {page} from './page';

export const themeModes = ['light', 'dark', 'system'] as const;

type ThemeMode = (typeof themeModes)[number];

interface ThemeChoice {
  mode: ThemeMode;
  choose: (mode: ThemeMode) => void;
}

const ThemeChoiceContext = createContext<ThemeChoice>({
  mode: 'system',
  choose() {},
});

function storedMode(): ThemeMode {
  const stored = deviceStorage.get('theme');
  return themeModes.find(mode => mode === stored) ?? 'system';
}

export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const [mode, setMode] = useState(storedMode);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const forced = mode === 'system' ? undefined : mode;
  const theme = themes[forced ?? system];
  useEffect(() => page.setScheme(forced), [forced]);
  const choice = useMemo(
    (): ThemeChoice => ({
      mode,
      choose(next) {
        setMode(next);
        deviceStorage.set('theme', next);
      },
    }),
    [mode],
  );
  return (
    <ThemeChoiceContext value={choice}>
      <PaperProvider theme={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ThemeChoiceContext>
  );
}

export function useThemeChoice(): ThemeChoice {
  return useContext(ThemeChoiceContext);
}
