import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { errorText } from '../utils/errors';

/** True on the tabs, whose header holds nothing that a toast could keep anyone from. */
export const useToastCoversHeader = create(() => false);

/** The height of what a screen pins under its header. Toasts and banners stay below it. */
export const useToastInset = create(() => 0);

/** The head of the banner queue, or null: a notice with `open()` and `dismiss()`. */
export const useBanner = create(() => null);

export const showToast = (text) => Toast.show({ type: 'success', text1: text });

/** Takes whatever `errorText` does. A request that signing out aborted is no error of the next screen. */
export function showError(error) {
  if (error?.code !== 'aborted') Toast.show({ type: 'error', text1: errorText(error) });
}

export const hideToast = () => Toast.hide();
