// Hermes has no crypto, and ids are made while modules load.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import App from './src/App';
// Metro loads a named import at its first use. Alerts need their language with
// no screen open, so this one is loaded now.
import './src/context/language';
import {readLaunchLink} from './src/navigation/links';
import {pushChannel} from './src/services/push';
import {followPush} from './src/store/notifications';

// Here, because a reply from a notification runs this file and no screen.
followPush(pushChannel);

AppRegistry.registerComponent(name, () => {
  readLaunchLink();
  return App;
});
