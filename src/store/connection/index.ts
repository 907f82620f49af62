import {useSyncExternalStore} from 'react';
import {reachability} from '../../services/reachability';

/** Whether our server answers, which having a network does not prove. */
export function useOnline(): boolean {
  return useSyncExternalStore(reachability.on, reachability.get);
}
