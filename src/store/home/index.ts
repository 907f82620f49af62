export {useHome, useTaskOverview, useWorkDueBy} from './home.hooks';
