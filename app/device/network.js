import { addNetworkStateListener } from 'expo-network';

/** Calls `handler` with each new `{ isConnected, type }`. Returns the function that stops. */
export function onNetworkChange(handler) {
  const subscription = addNetworkStateListener(handler);
  return () => subscription.remove();
}
