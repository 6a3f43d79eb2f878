import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** For what lies below the fold: it is drawn, and redrawn, a moment after the top of its screen. */
export function Soon({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}

/** For what can wait for its screen's second frame, but must show later changes at once. */
export function SecondFrame({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
