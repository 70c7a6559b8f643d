import { isAppActive, untilInFront } from '../../device/appState';
import { singleFlight } from '../../utils/singleFlight';
import { serverNow } from '../clock';
import { leftOf } from '../meetups/planChange';
import { refresh } from '../queryClient';
import { useSession } from '../session/session';
import { INBOX_KEY, isUpdate, useInbox } from './inbox';
import { toNotice } from './notices';
import { isTrayAllowed } from './notificationPermission';
import { isInOpenRoom, isOnScreen } from './onScreen';
import { markRead } from './reading';
import { showInTray } from './tray';
import { isWorthShowing } from './worthShowing';

export const notificationSettings = () => useSession.getState().me?.notificationSettings ?? {};

/** A notification as it stands now. Nobody may be told a time or place that has changed again. */
function standing(id) {
  const { items } = useInbox.getState();
  const index = items.findIndex((one) => one.id === id);
  const found = items[index];
  if (!found?.change) return found;
  const later = items
    .slice(0, index)
    .filter((one) => one.meetupId === found.meetupId && one.change)
    .map((one) => one.change);
  const change = leftOf(found.change, later);
  return change && { ...found, change };
}

function isNews(id) {
  const current = standing(id);
  return (
    Boolean(current) &&
    !isOnScreen(current) &&
    isWorthShowing(current, notificationSettings(), serverNow(), isAppActive())
  );
}

/**
 * Returns `present(notification)`, which shows it in the system's tray while the app is away, and
 * else as a banner. It resolves once the notification needs no more showing.
 */
export function createPresenter(banners) {
  // What waited for the member may have been overtaken while the app was asleep.
  const untilBack = singleFlight(() => untilInFront().then(() => refresh(INBOX_KEY)));

  return async (notification) => {
    const { id } = notification;
    if (isUpdate(notification) && isInOpenRoom(notification)) return markRead([id]);
    while (isNews(id)) {
      if (isAppActive()) {
        if (await banners.show(toNotice(standing(id), serverNow()), () => isNews(id))) return;
      } else if (isTrayAllowed() && (await showInTray(standing(id)))) return;
      else await untilBack();
    }
  };
}
