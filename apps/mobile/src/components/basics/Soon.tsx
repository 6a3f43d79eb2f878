import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** For what lies below the fold: it is drawn a moment after the top of its screen. */
export function Soon({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
