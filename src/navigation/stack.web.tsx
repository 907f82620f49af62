import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {NativeStackNavigatorProps} from '@react-navigation/native-stack';
import type {CSSProperties, ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from '../styles';
import type * as phone from './stack.ts';

const scene: CSSProperties = {position: 'absolute', inset: 0, display: 'flex'};

// The library hides a covered screen with `display: none`. A long list then
// measures its rows as zero, draws every one of them, and loses its place.
const covered: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? {...scene, contentVisibility: 'hidden'}
  : {...scene, visibility: 'hidden'};

function Navigator(props: NativeStackNavigatorProps): ReactNode {
  const {state, descriptors, NavigationContent} = useNavigationBuilder(
    StackRouter,
    props as Parameters<typeof useNavigationBuilder>[1],
  );
  return (
    <NavigationContent>
      <View style={layout.fill}>
        {state.routes.map(({key}, place) => (
          <div
            key={key}
            aria-hidden={place !== state.index}
            style={place === state.index ? scene : covered}>
            {descriptors[key]?.render()}
          </div>
        ))}
      </View>
    </NavigationContent>
  );
}

export const Stack: typeof phone.Stack = createNavigatorFactory(Navigator)();
