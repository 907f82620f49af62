export {Icon} from 'react-native-paper';
