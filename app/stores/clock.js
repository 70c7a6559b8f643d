import { useSyncExternalStore } from 'react';

let offsetMs = 0;
const listeners = new Set();
let ticker;

/** The server's time in epoch milliseconds, right even when the phone's clock is wrong. */
export const serverNow = () => Date.now() + offsetMs;

const tick = () => listeners.forEach((listener) => listener());

/** Takes how far the server's clock is ahead of the phone's. */
export function syncClock(aheadMs) {
  offsetMs = aheadMs;
  tick();
}

function subscribe(listener) {
  if (listeners.size === 0) ticker = setInterval(tick, 1000);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

/** Follows `select(serverNow())`, which must be a primitive, and redraws only when it changes. */
export const useClock = (select) => useSyncExternalStore(subscribe, () => select(serverNow()));

/** The server's time in epoch milliseconds, rounded down to `stepMs`. */
export const useNow = (stepMs = 5000) => useClock((now) => now - (now % stepMs));
