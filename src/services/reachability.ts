import {createEmitter} from './emitter';

const changes = createEmitter<boolean>();
let reachable = true;

/** Whether the server answered last time. Unknown counts as yes. */
export const reachability = {
  get: (): boolean => reachable,
  on: changes.on,
  report(answered: boolean): void {
    if (answered !== reachable) {
      reachable = answered;
      changes.emit(answered);
    }
  },
};
