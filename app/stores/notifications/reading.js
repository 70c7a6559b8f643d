import { openRoute } from '../navigation';
import { pushService } from './device';
import { isUpdate, showAsRead, useInbox } from './inbox';
import { isReached } from './onScreen';

/** Takes the notifications with these ids off the bell's count, on every device. */
export function markRead(ids) {
  const { items } = useInbox.getState();
  const unreadIds = ids.filter((id) => !items.find((one) => one.id === id)?.read);
  if (unreadIds.length === 0) return;
  pushService().markRead(unreadIds);
  showAsRead(unreadIds);
}

/** A room keeps its own read position, so the server need not hear of a message. */
export function readWhatIsReached() {
  const reached = useInbox.getState().items.filter((one) => !one.read && isReached(one));
  markRead(reached.filter(isUpdate).map(({ id }) => id));
  if (!reached.every(isUpdate)) showAsRead(reached.map(({ id }) => id));
}

/** For a tap on a banner, or in the tray. */
export function openNotice(route, ids) {
  markRead(ids);
  openRoute(route);
}
