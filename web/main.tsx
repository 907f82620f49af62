import {findFocusedRoute} from '@react-navigation/native';
import {AppRegistry} from 'react-native';
import App from '../src/App';
import {linking} from '../src/navigation/linking';
import {routeNamed} from '../src/navigation/routes';
import {loadScreen} from '../src/navigation/screen-code';
// Most visits open on Home, which then need not wait for files of its own.
import '../src/screens/home/home';
import {pushChannel} from '../src/services/push';
import {startStore} from '../src/store';
import {followPush} from '../src/store/notifications';

function draw(): void {
  AppRegistry.registerComponent('app', () => App);
  AppRegistry.runApplication('app', {rootTag: document.getElementById('root')});
}

followPush(pushChannel);

// The device is read while the addressed screen loads, so it is drawn only once.
const addressed = linking.getStateFromPath?.(location.pathname, linking.config);
const route = addressed && routeNamed(findFocusedRoute(addressed)?.name ?? '');
void Promise.allSettled([route && loadScreen(route)]).then(draw);
void startStore();
