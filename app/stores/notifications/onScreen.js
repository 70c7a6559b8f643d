import { NOTIFICATION_KINDS } from '../../../rules/notificationKinds.js';
import { isAppActive } from '../../device/appState';
import { isShowing } from '../navigation';
import { isUpdate } from './inbox';
import { routeOf, UPDATES_ROUTE } from './notices';

const isInView = (route) => isAppActive() && isShowing(route);

export const isInOpenRoom = ({ kind, meetupId }) =>
  NOTIFICATION_KINDS[kind].shownInRoom && isInView({ name: 'MeetupChat', params: { meetupId } });

/** Whether the screen in view says it by itself, so that a banner would add nothing. */
export const isOnScreen = (notification) =>
  isInOpenRoom(notification) ||
  isInView(isUpdate(notification) ? UPDATES_ROUTE : { name: 'Chats' });

/**
 * Whether the member has come to it by another way than a tap. A meetup's detail shows the new plan
 * but not that it is new, so urgent news takes its room. Updates reads what it lists by itself.
 */
export function isReached(notification) {
  if (isInOpenRoom(notification)) return true;
  const route = routeOf(notification);
  return !notification.urgent && route !== UPDATES_ROUTE && isInView(route);
}
