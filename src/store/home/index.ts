export {useHome, useMyTasks, useTaskOverview} from './home.hooks';
