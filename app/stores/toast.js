import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { errorText } from '../utils/errors';

/** True on the tabs, whose header holds nothing that a toast could keep anyone from. */
export const useToastCoversHeader = create(() => false);

export const showToast = (text) => Toast.show({ type: 'success', text1: text });

/** Takes whatever `errorText` does. */
export const showError = (error) => Toast.show({ type: 'error', text1: errorText(error) });

/** A banner that can be tapped, for a notification or a message in another room. */
export function showBanner({ title, text, icon = 'bell-outline', visibleMs, onPress }) {
  Toast.show({
    type: 'banner',
    text1: title,
    text2: text,
    props: { icon },
    visibilityTime: visibleMs,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
