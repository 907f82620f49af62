import {memo, type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';
import {layout, useIsWide} from '../styles';
import {Tabs} from './navigators';
import {startScreen, tabs} from './routes';
import {afterHeadStart} from './screen-code';
import {ScreenHost} from './screen-host';
import {BottomBar} from './tab-bars';

const screens = tabs.map(declared => (
  <Tabs.Screen
    key={declared.name}
    name={declared.name}
    // A link that asks for other filters opens the tab afresh.
    getId={({params}) => JSON.stringify(params)}>
    {({route}) => <ScreenHost route={declared} params={route.params} />}
  </Tabs.Screen>
));

const noBar = (): null => null;

function Navigator(): ReactNode {
  const wide = useIsWide();
  const [lazy, setLazy] = useState(true);
  useEffect(() => afterHeadStart(() => setLazy(false)), []);
  return (
    <Tabs.Navigator
      backBehavior="firstRoute"
      screenOptions={{headerShown: false, lazy}}
      tabBar={noBar}
      layout={({state, children}) => (
        <View style={layout.fill}>
          {children}
          {wide ? null : (
            <BottomBar
              current={state.routes[state.index]?.name ?? startScreen}
            />
          )}
        </View>
      )}>
      {screens}
    </Tabs.Navigator>
  );
}

/** The bottom bar's screens. Each is drawn ahead of its first visit, and kept. */
export const TabScreens = memo(Navigator);
