import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isAppActive, onAppStateChange } from '../device/appState';

/** Whether someone can see this screen: it has the focus, and the app is in the foreground. */
export function useIsInView() {
  const inForeground = useSyncExternalStore(onAppStateChange, isAppActive);
  return useIsFocused() && inForeground;
}
