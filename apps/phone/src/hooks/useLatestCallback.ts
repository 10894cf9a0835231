import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that keeps its identity and calls the newest `callback`, for memoised children. */
export function useLatestCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
