import type {ReactNode} from 'react';
import {useIsWide} from '../styles';
import {Tabs} from './navigators';
import {tabs} from './routes';
import {ScreenHost} from './screen-host';
import {BottomBar} from './tab-bars';

const screens = tabs.map(declared => (
  <Tabs.Screen
    key={declared.name}
    name={declared.name}
    // A link with other filters mounts the tab again.
    getId={({params}) => JSON.stringify(params)}>
    {({route}) => <ScreenHost route={declared} params={route.params} />}
  </Tabs.Screen>
));

/** The bottom bar's screens. Each is drawn at its first visit, and then kept. */
export function TabScreens(): ReactNode {
  const wide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="firstRoute"
      screenOptions={{headerShown: false, lazy: true, freezeOnBlur: true}}
      tabBar={({state}) => (wide ? null : <BottomBar index={state.index} />)}>
      {screens}
    </Tabs.Navigator>
  );
}
