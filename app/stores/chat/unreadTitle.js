import { isAppActive, onAppStateChange } from '../../device/appState';
import { showCountInTitle } from '../../device/pageTitle';
import { useChats } from './chat';
import { totalUnread } from './sync/selectors.js';

/** Keeps the unread count in the title of a browser's tab while that is in the background. */
export function startUnreadTitle() {
  const update = () => showCountInTitle(isAppActive() ? 0 : totalUnread(useChats.getState().chats));
  const stops = [onAppStateChange(update), useChats.subscribe(update)];
  return () => {
    stops.forEach((stop) => stop());
    showCountInTitle(0);
  };
}
