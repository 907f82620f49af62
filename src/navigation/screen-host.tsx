import {memo, type ReactNode, useEffect, useState} from 'react';
import {ErrorBoundary} from '../components/error-boundary';
import {Spinner} from '../components/loaded';
import {NotAuthorised} from '../components/not-authorised';
import {Screen} from '../components/screen';
import {useMayCall} from '../store/session';
import type {NamedRoute} from './routes';
import {loadedScreen, loadScreen} from './screen-code';
import {usePageTitle} from './use-page-title';

/** Code that is already on the device loads sooner, and shows no spinner. */
const spinnerDelayMs = 1000;

function Loading(): ReactNode {
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), spinnerDelayMs);
    return () => clearTimeout(timer);
  }, []);
  return <Screen>{isLate ? <Spinner /> : null}</Screen>;
}

interface Props {
  route: NamedRoute;
  params: object | undefined;
}

// React's own lazy() would show its fallback for at least 300 ms.
function LazyScreen({route, params}: Props): ReactNode {
  const [Content, setContent] = useState(() => loadedScreen(route));
  useEffect(() => {
    loadScreen(route).then(
      () => setContent(() => loadedScreen(route)),
      // Thrown while React updates the state, it reaches the error boundary.
      (error: unknown) =>
        setContent(() => {
          throw error;
        }),
    );
  }, [route]);
  // A form opened again for another record must not keep the first one's text.
  const {id} = (params ?? {}) as {id?: string};
  return Content ? <Content {...params} key={id} /> : <Loading />;
}

function Host({route, params}: Props): ReactNode {
  usePageTitle(route.name);
  if (!useMayCall({access: route.access ?? 'member'})) {
    return (
      <Screen>
        <NotAuthorised />
      </Screen>
    );
  }
  return (
    <ErrorBoundary frame={Screen}>
      <LazyScreen route={route} params={params} />
    </ErrorBoundary>
  );
}

/** Checks access, loads the screen's code, and contains its crashes. */
export const ScreenHost = memo(Host);
