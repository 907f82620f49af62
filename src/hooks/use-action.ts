import {useRef, useState} from 'react';
import {useToast} from '../context/feedback';

/** For a button outside a form: runs once at a time, and shows what is thrown. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): [run: (...args: Args) => Promise<void>, busy: boolean] {
  const {showError} = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (...args: Args): Promise<void> => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    }
    running.current = false;
    setBusy(false);
  };
  return [run, busy];
}
