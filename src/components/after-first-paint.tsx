import {type ReactNode, useDeferredValue} from 'react';

/** For what starts below the fold, so that what is above it shows sooner. */
export function AfterFirstPaint({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
