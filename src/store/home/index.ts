export {useHome, useTaskOverview, type ShownOverview} from './home.hooks';
