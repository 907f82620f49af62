// React Navigation's views hide a covered screen with `display: none`, which
// makes a long list lose its place, and leave a hidden tab within reach of the
// keyboard. These navigators use the library's routers with a view of our own.
import {
  createNavigatorFactory,
  type NavigationState,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {type CSSProperties, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {layout} from '../styles';
import type * as phone from './navigators.ts';

const shown: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};

const hidden: CSSProperties = {
  ...shown,
  visibility: 'hidden',
  contentVisibility: 'hidden',
};

interface SceneProps {
  inFront: boolean;
  /** Draw nothing until the scene has been in front. */
  lazy?: boolean;
  children: ReactNode;
}

function Scene({inFront, lazy, children}: SceneProps): ReactNode {
  const [isDrawn, setDrawn] = useState(inFront || !lazy);
  if (inFront && !isDrawn) {
    setDrawn(true);
  }
  return (
    <div aria-hidden={!inFront} style={inFront ? shown : hidden}>
      {isDrawn ? children : null}
    </div>
  );
}

type Builder = Parameters<typeof useNavigationBuilder>;

type Props = Builder[1] & {
  tabBar?: (props: {state: NavigationState}) => ReactNode;
};

function navigatorOn(router: typeof StackRouter | typeof TabRouter): never {
  function Navigator({tabBar, ...props}: Props): ReactNode {
    const {state, descriptors, NavigationContent} = useNavigationBuilder(
      router as Builder[0],
      props,
    );
    return (
      <NavigationContent>
        <View style={layout.fill}>
          {state.routes.map(({key}, place) => {
            const {lazy}: Partial<SceneProps> = descriptors[key]?.options ?? {};
            return (
              <Scene key={key} inFront={place === state.index} lazy={lazy}>
                {descriptors[key]?.render()}
              </Scene>
            );
          })}
        </View>
        {tabBar?.({state})}
      </NavigationContent>
    );
  }
  return createNavigatorFactory(Navigator)() as never;
}

export const Stack: typeof phone.Stack = navigatorOn(StackRouter);
export const Tabs: typeof phone.Tabs = navigatorOn(TabRouter);
