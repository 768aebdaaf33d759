import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the latest `callback`, for memoized rows. */
export function useStableCallback<Argument>(callback: (argument: Argument) => void) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument: Argument) => callbackRef.current(argument), []);
}
