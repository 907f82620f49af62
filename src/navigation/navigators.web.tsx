import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {type CSSProperties, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {layout} from '../styles';
import type * as phone from './navigators.ts';

const scene: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  contain: 'strict',
};

// The libraries hide a screen with `display: none`, which throws its layout
// away. A long list then measures its rows as zero and loses its place.
const covered: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? {...scene, contentVisibility: 'hidden', zIndex: -1}
  : {...scene, visibility: 'hidden'};

interface SceneProps {
  inFront: boolean;
  /** Not drawn until it has been in front. */
  lazy?: boolean;
  children: ReactNode;
}

function Scene({inFront, lazy, children}: SceneProps): ReactNode {
  const [isDrawn, setDrawn] = useState(inFront || !lazy);
  if (!isDrawn && (inFront || !lazy)) {
    setDrawn(true);
  }
  return (
    <div aria-hidden={!inFront} style={inFront ? scene : covered}>
      {isDrawn ? children : null}
    </div>
  );
}

type Builder = Parameters<typeof useNavigationBuilder>;

function navigatorOn(router: typeof StackRouter | typeof TabRouter): never {
  function Navigator(props: Builder[1]): ReactNode {
    const {state, descriptors, NavigationContent} = useNavigationBuilder(
      router as Builder[0],
      props,
    );
    return (
      <NavigationContent>
        <View style={layout.fill}>
          {state.routes.map(({key}, place) => {
            const options: Partial<SceneProps> =
              descriptors[key]?.options ?? {};
            return (
              <Scene
                key={key}
                inFront={place === state.index}
                lazy={options.lazy}>
                {descriptors[key]?.render()}
              </Scene>
            );
          })}
        </View>
      </NavigationContent>
    );
  }
  return createNavigatorFactory(Navigator)() as never;
}

export const Stack: typeof phone.Stack = navigatorOn(StackRouter);
export const Tabs: typeof phone.Tabs = navigatorOn(TabRouter);
