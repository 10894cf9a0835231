import { useDeferredValue, type PropsWithChildren } from 'react';

/** Lets the frame around it answer the tap at once, and renders in slices that block no animation. */
export function AfterFirstPaint({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
