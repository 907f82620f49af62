import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenText} from '../context/language';
import {useTranslation} from '../context/translation';
import {useMembership} from '../store/session';
import {layout, useIsWide} from '../styles';
import {useAppTheme} from '../themes';
import {navigationRef, openParked} from './go';
import {linking} from './linking';
import {routes, startScreen} from './routes';
import {loadAhead} from './screen-code';
import {ScreenHost} from './screen-host';
import {Stack} from './stack';
import {SideRail} from './tab-bars';
import {useOpenRoutes} from './use-open-routes';

const screens = routes.map(declared => (
  <Stack.Screen
    key={declared.name}
    name={declared.name}
    options={declared.tab && {animation: 'none'}}>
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
      initialState={afresh ? {routes: [{name: startScreen}]} : undefined}
      onReady={openParked}
      documentTitle={{
        formatter: (_, route) =>
          `${textOf(route?.name ?? startScreen).title} · ${t('common.appName')}`,
      }}>
      <Stack.Navigator
        initialRouteName={startScreen}
        screenOptions={{headerShown: false}}
        layout={({state, children}) => (
          <View style={styles.columns}>
            {wide ? (
              <SideRail stack={state.routes.map(route => route.name)} />
            ) : null}
            <View style={layout.fill}>{children}</View>
          </View>
        )}>
        {screens}
      </Stack.Navigator>
      {open.map(({name, useInBackground}) =>
        useInBackground ? (
          <Background key={name} useWork={useInBackground} />
        ) : null,
      )}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({columns: {flex: 1, flexDirection: 'row'}});
