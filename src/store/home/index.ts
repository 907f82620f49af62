export {useHome, useTaskOverview} from './home.hooks';
