import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useMemo} from 'react';
import {Provider, useStore} from 'react-redux';

const calmMs = 500;

/**
 * A covered screen hears of changes once they have calmed down, or when it is
 * uncovered, so that a tap pays only for the screen in front.
 */
export function ScreenStore({children}: {children: ReactNode}): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const patient = useMemo(() => {
    const subscribe = (listener: () => void): (() => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopFocus = navigation.addListener('focus', listener);
      const stopStore = store.subscribe(() => {
        clearTimeout(timer);
        if (navigation.isFocused()) {
          listener();
        } else {
          timer = setTimeout(listener, calmMs);
        }
      });
      return () => {
        clearTimeout(timer);
        stopFocus();
        stopStore();
      };
    };
    return {...store, subscribe};
  }, [store, navigation]);
  return <Provider store={patient}>{children}</Provider>;
}
