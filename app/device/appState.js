import { AppState } from 'react-native';

export const isAppActive = () => AppState.currentState !== 'background';

/** Calls `handler` with each new state of the app. Returns the function that stops. */
export function onAppStateChange(handler) {
  const subscription = AppState.addEventListener('change', handler);
  return () => subscription.remove();
}

/** The same, for each return to the foreground. */
export const onAppResume = (handler) =>
  onAppStateChange((state) => state === 'active' && handler());

/** Resolves once someone is using the app, which means that the phone is unlocked. */
export const untilInFront = () =>
  new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const stop = onAppResume(() => {
      stop();
      resolve();
    });
  });
