import {lazy, Suspense, useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ErrorBoundary} from './components/error-boundary';
import {Spinner} from './components/loaded';
import {ClashProvider} from './context/clashes';
import {FeedbackProvider} from './context/feedback';
import {useAccountLanguage} from './context/language';
import {ThemeProvider} from './context/theme';
import {Workspace} from './navigation/workspace';
import {OrganisationPicker} from './screens/account/organisation-picker';
import {SignIn} from './screens/account/sign-in';
import {startStore, store, useAppSelector} from './store';
import {selectOrgId, useSessionStage} from './store/session';
import {layout} from './styles';
import {useAppTheme} from './themes';

// Asked once and on phones only, and its text field brings the form library.
const ServerAddress = lazy(() => import('./screens/account/server-address'));

const stages = {
  starting: Spinner,
  'needs-server': ServerAddress,
  'signed-out': SignIn,
  choosing: OrganisationPicker,
  ready: Workspace,
};

function CurrentStage(): ReactNode {
  const Stage = stages[useSessionStage()];
  const orgId = useAppSelector(selectOrgId);
  const {colors} = useAppTheme();
  useAccountLanguage();
  return (
    <View style={[layout.fill, {backgroundColor: colors.background}]}>
      <ErrorBoundary>
        {/* Nothing on screen outlives the organisation that it came from. */}
        <FeedbackProvider key={orgId}>
          <ClashProvider>
            <Suspense>
              <Stage />
            </Suspense>
          </ClashProvider>
        </FeedbackProvider>
      </ErrorBoundary>
    </View>
  );
}

export default function App(): ReactNode {
  useEffect(() => void startStore(), []);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <CurrentStage />
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
