export {useAppDispatch, useAppSelector} from './hooks';
export {startStore} from './start';
export {type AppDispatch, type AppThunk, type RootState, store} from './store';
