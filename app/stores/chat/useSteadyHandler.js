import { useCallback, useInsertionEffect, useRef } from 'react';

/**
 * A function that never changes and calls the newest `handler`, even from a child's layout effect.
 * React's `useEffectEvent` will not do: 19.2.3 does not refresh it inside a `memo` component.
 */
export function useSteadyHandler(handler) {
  const newest = useRef(handler);
  useInsertionEffect(() => {
    newest.current = handler;
  });
  return useCallback((input) => newest.current(input), []);
}
