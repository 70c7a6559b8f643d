import { AppState } from 'react-native';

export const isAppActive = () => AppState.currentState !== 'background';

/** Calls `handler` whenever the app returns to the foreground. Returns the function that stops. */
export function onAppResume(handler) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handler();
  });
  return () => subscription.remove();
}
