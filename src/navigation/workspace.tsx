import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TaskLookupsProvider} from '../components/tasks/task-lookups';
import {useScreenText} from '../context/language';
import {useMembership} from '../store/session';
import {layout, useIsWide} from '../styles';
import {useAppTheme} from '../themes';
import {navigationRef, openParked} from './go';
import {linking} from './linking';
import {Stack} from './navigators';
import {routes, startScreen, tabHost, withinTabs} from './routes';
import {loadAhead} from './screen-code';
import {ScreenHost} from './screen-host';
import {SideRail} from './tab-bars';
import {TabScreens} from './tab-screens';
import {useOpenRoutes} from './use-open-routes';

// A tab's screen is here too: a deeper screen that links to it pushes it.
const screens = routes.map(declared => (
  <Stack.Screen key={declared.name} name={declared.name}>
    {({route}) => <ScreenHost route={declared} params={route.params} />}
  </Stack.Screen>
));

function Background({useWork}: {useWork: () => void}): ReactNode {
  useWork();
  return null;
}

let lastOrgId: string | undefined;

/** After a switch, the address still names a record of the other organisation. */
function useStartsAfresh(orgId: string): boolean {
  const [afresh] = useState(lastOrgId !== undefined && lastOrgId !== orgId);
  useEffect(() => {
    lastOrgId = orgId;
  }, [orgId]);
  return afresh;
}

/** Everything behind the sign-in, for one organisation. */
export function Workspace(): ReactNode {
  const {t} = useTranslation();
  const theme = useAppTheme();
  const textOf = useScreenText();
  const wide = useIsWide();
  const afresh = useStartsAfresh(useMembership().org_id);
  const open = useOpenRoutes(routes);
  useEffect(() => loadAhead(open), [open]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={afresh ? withinTabs({name: startScreen}) : undefined}
      onReady={openParked}
      documentTitle={{
        formatter: (_, route) =>
          `${textOf(route?.name ?? startScreen).title} · ${t('common.appName')}`,
      }}>
      <TaskLookupsProvider>
        <Stack.Navigator
          initialRouteName={tabHost}
          screenOptions={{headerShown: false}}
          layout={({state, children}) => (
            <View style={styles.columns}>
              {wide ? (
                <SideRail
                  stack={state.routes.map(
                    route => getFocusedRouteNameFromRoute(route) ?? route.name,
                  )}
                />
              ) : null}
              <View style={layout.fill}>{children}</View>
            </View>
          )}>
          <Stack.Screen name={tabHost} component={TabScreens} />
          {screens}
        </Stack.Navigator>
      </TaskLookupsProvider>
      {open.map(({name, useInBackground}) =>
        useInBackground ? (
          <Background key={name} useWork={useInBackground} />
        ) : null,
      )}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({columns: {flex: 1, flexDirection: 'row'}});
