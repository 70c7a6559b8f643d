import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSubmitting } from './submitting';

/** Gives Android's Back to `onBack`, if there is one, while the screen has the focus. */
export function useAndroidBack(onBack) {
  const listening = useIsFocused() && Boolean(onBack) && Platform.OS === 'android';
  const submitting = useSubmitting();
  // The newest listener is asked first, so subscribing at each draw would overtake an open dialog.
  const goBack = useEffectEvent(() => submitting || onBack());

  useEffect(() => {
    if (!listening) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [listening]);
}
