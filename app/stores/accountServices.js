import { startAreaLists } from './nearby/areaLists';
import { startLive } from './live/live';
import { startBrowsing } from './nearby/browsing';
import { startPhotoRecovery } from './chat/photoSending';
import { startUnreadTitle } from './chat/unreadTitle';
import { startLocation } from './nearby/location';
import { startNotificationPermission } from './notifications/notificationPermission';
import { startNotifications } from './notifications/notifications';
import { startPersonalData } from './session/personalData';

/** Each is `start(accountId) => stop`. Its `stop` also forgets what it holds of that account. */
const services = [
  startLocation,
  startAreaLists,
  startBrowsing,
  startLive,
  startPhotoRecovery,
  startUnreadTitle,
  startNotificationPermission,
  startNotifications,
  startPersonalData,
];

export function startAccountServices(accountId) {
  const stops = services.map((start) => start(accountId));
  return () => stops.forEach((stop) => stop());
}
