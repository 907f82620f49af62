import {useEffect, useState, type ComponentType, type ReactNode} from 'react';
import {ErrorBoundary} from '../components/error-boundary';
import {Spinner} from '../components/loaded';
import {NotAuthorised} from '../components/not-authorised';
import {Screen} from '../components/screen';
import {useMayCall} from '../store/session';
import type {NamedRoute} from './routes';

const loaded = new Map<string, ComponentType>();

export async function loadScreen({name, load}: NamedRoute): Promise<void> {
  loaded.set(name, (await load()).default);
}

interface Props {
  route: NamedRoute;
  params: object | undefined;
}

// React's own lazy() holds every new screen back for 300 ms.
function LazyScreen({route, params}: Props): ReactNode {
  const [, setArrived] = useState(false);
  const Content = loaded.get(route.name);
  useEffect(() => {
    if (!Content) {
      loadScreen(route).then(
        () => setArrived(true),
        (error: unknown) =>
          setArrived(() => {
            throw error;
          }),
      );
    }
  }, [route, Content]);
  // A form opened again for another record must not keep the first one's text.
  const {id} = (params ?? {}) as {id?: string};
  return Content ? (
    <Content {...params} key={id} />
  ) : (
    <Screen>
      <Spinner />
    </Screen>
  );
}

/** Checks access, loads the screen's code, and contains its crashes. */
export function ScreenHost({route, params}: Props): ReactNode {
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
