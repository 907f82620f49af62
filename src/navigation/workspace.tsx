import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDueReminders} from '../components/notifications/use-due-reminders';
import {useNotificationWork} from '../components/notifications/use-notification-work';
import {TaskLookupsProvider} from '../components/tasks/task-lookups';
import {useTasksInBackground} from '../screens/tasks/use-tasks-in-background';
import {drafts} from '../services/drafts';
import {useMembership} from '../store/session';
import {layout, useIsWide} from '../styles';
import {useAppTheme} from '../themes';
import {navigationRef, openWaiting} from './go';
import {linking} from './linking';
import {Stack} from './navigators';
import {routes, startScreen, tabHost, withinTabs} from './routes';
import {preloadScreens} from './screen-code';
import {ScreenHost} from './screen-host';
import {SideRail} from './tab-bars';
import {TabScreens} from './tab-screens';
import {useOpenRoutes} from './use-open-routes';
import {useMessagesKeptCurrent} from '../store/messages';

// The tabs' screens are in the stack too, so that a deeper screen can push one.
const screens = routes.map(declared => (
  <Stack.Screen key={declared.name} name={declared.name}>
    {({route}) => <ScreenHost route={declared} params={route.params} />}
  </Stack.Screen>
));

/** Work that goes on whichever screen is in front. */
function BackgroundWork(): ReactNode {
  useTasksInBackground();
  useMessagesKeptCurrent();
  useNotificationWork();
  useDueReminders();
  return null;
}

let lastOrgId: string | undefined;

/** After a switch the address still names the other organisation's record, so the app starts on Home. */
function useHasSwitched(orgId: string): boolean {
  const [hasSwitched] = useState(
    lastOrgId !== undefined && lastOrgId !== orgId,
  );
  useEffect(() => {
    lastOrgId = orgId;
  }, [orgId]);
  return hasSwitched;
}

/** Everything behind the sign-in, for one organisation. */
export function Workspace(): ReactNode {
  const theme = useAppTheme();
  const wide = useIsWide();
  const orgId = useMembership().org_id;
  const hasSwitched = useHasSwitched(orgId);
  const [interrupted] = useState(() => drafts.recover(orgId));
  const saveScreens = (): void =>
    drafts.saveScreens(orgId, navigationRef.getRootState());
  const open = useOpenRoutes(routes);
  useEffect(() => preloadScreens(open), [open]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={hasSwitched ? withinTabs({name: startScreen}) : interrupted}
      onReady={() => {
        saveScreens();
        openWaiting();
      }}
      onStateChange={saveScreens}
      documentTitle={{enabled: false}}>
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
      <BackgroundWork />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({columns: {flex: 1, flexDirection: 'row'}});
