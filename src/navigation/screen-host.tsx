import {useNavigation} from '@react-navigation/native';
import {
  memo,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import {ErrorBoundary} from '../components/error-boundary';
import {Spinner} from '../components/loaded';
import {NotAuthorised} from '../components/not-authorised';
import {Screen} from '../components/screen';
import {useMayCall} from '../store/session';
import type {NamedRoute} from './routes';
import {loadedScreen, loadScreen} from './screen-code';
import {ScreenStore} from './screen-store';

/** Code that is on the device arrives well within this. */
const patienceMs = 1000;

function Arriving(): ReactNode {
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), patienceMs);
    return () => clearTimeout(timer);
  }, []);
  return <Screen>{isLate ? <Spinner /> : null}</Screen>;
}

interface Props {
  route: NamedRoute;
  params: object | undefined;
}

// React's own lazy() holds every new screen back for 300 ms.
function LazyScreen({route, params}: Props): ReactNode {
  const [, setArrived] = useState(false);
  const navigation = useNavigation();
  const Content = loadedScreen(route);
  // Out of sight it is drawn in slices, between which a tap is answered.
  const isWanted =
    useDeferredValue(Boolean(Content), false) || navigation.isFocused();
  useEffect(() => {
    if (Content) {
      return undefined;
    }
    // A tab that fails to load ahead of its visit says so only then.
    const fail = (error: unknown): void => {
      if (navigation.isFocused()) {
        setArrived(() => {
          throw error;
        });
      }
    };
    const load = (): void =>
      void loadScreen(route).then(() => setArrived(true), fail);
    load();
    return navigation.addListener('focus', load);
  }, [route, Content, navigation]);
  // A form opened again for another record must not keep the first one's text.
  const {id} = (params ?? {}) as {id?: string};
  return Content && isWanted ? <Content {...params} key={id} /> : <Arriving />;
}

function Host({route, params}: Props): ReactNode {
  if (!useMayCall({access: route.access ?? 'member'})) {
    return (
      <Screen>
        <NotAuthorised />
      </Screen>
    );
  }
  return (
    <ErrorBoundary frame={Screen}>
      <ScreenStore>
        <LazyScreen route={route} params={params} />
      </ScreenStore>
    </ErrorBoundary>
  );
}

/** Checks access, loads the screen's code, and contains its crashes. */
export const ScreenHost = memo(Host);
