import {findFocusedRoute} from '@react-navigation/native';
import {AppRegistry} from 'react-native';
import App from '../src/App';
import {linking} from '../src/navigation/linking';
import {routeNamed} from '../src/navigation/routes';
import {loadScreen} from '../src/navigation/screen-code';
// Most visits start on Home, so its code is part of the first download.
import '../src/screens/home/home';
import {pushChannel} from '../src/services/push';
import {startStore} from '../src/store';
import {followPush} from '../src/store/notifications';

function draw(): void {
  AppRegistry.registerComponent('app', () => App);
  AppRegistry.runApplication('app', {rootTag: document.getElementById('root')});
}

followPush(pushChannel);

// Draw once the code of the screen in the address bar has loaded. Meanwhile the
// store reads what the browser has saved.
const addressed = linking.getStateFromPath?.(location.pathname, linking.config);
const route = addressed && routeNamed(findFocusedRoute(addressed)?.name ?? '');
void Promise.allSettled([route && loadScreen(route)]).then(draw);
void startStore();
