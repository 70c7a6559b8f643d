import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { errorText } from '../utils/errors';

/** True on the tabs, whose header holds nothing that a toast could keep anyone from. */
export const useToastCoversHeader = create(() => false);

let bannerRoute;

function show(toast, route) {
  bannerRoute = route;
  Toast.show(toast);
}

export const showToast = (text) => show({ type: 'success', text1: text });

/** Takes whatever `errorText` does. A request that signing out aborted is nothing to report. */
export function showError(error) {
  if (error?.code !== 'aborted') show({ type: 'error', text1: errorText(error) });
}

/** For a notification or a message in another room. A tap calls `open(route)`. */
export function showBanner({ title, text, icon = 'bell-outline', visibleMs, route }, open) {
  const onPress = () => {
    Toast.hide();
    open(route);
  };
  const content = { text1: title, text2: text, props: { icon } };
  show({ type: 'banner', ...content, visibilityTime: visibleMs, onPress }, route);
}

/** A banner has nothing to add once the member has reached its screen by another way. */
export function dismissBannerIf(isReached) {
  if (bannerRoute && isReached(bannerRoute)) Toast.hide();
}
