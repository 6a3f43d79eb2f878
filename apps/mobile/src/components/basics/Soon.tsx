import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** For what lies below the fold: it is drawn, and redrawn, a moment after the top of its screen. */
export function Soon({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
