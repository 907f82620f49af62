import {useAppSelector} from '../hooks';

/** Whether our server answers, which having a network does not prove. */
export function useOnline(): boolean {
  return useAppSelector(state => state.connection.online);
}
