import {AppRegistry} from 'react-native';
import App from '../src/App';
import {pushChannel} from '../src/services/push';
import {followPush} from '../src/store/notifications';

followPush(pushChannel);

AppRegistry.registerComponent('app', () => App);
AppRegistry.runApplication('app', {rootTag: document.getElementById('root')});
