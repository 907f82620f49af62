export {Divider} from 'react-native-paper';
