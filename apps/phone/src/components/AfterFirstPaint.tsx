import { useDeferredValue, type PropsWithChildren } from 'react';

export const useHasPainted = (): boolean => useDeferredValue(true, false);

/** Lets the frame around it answer the tap at once, and renders in slices that block no animation. */
export function AfterFirstPaint({ children }: PropsWithChildren) {
  return useHasPainted() ? children : null;
}
