import { startAreaLists } from './areaLists';
import { startBlocks } from './blocks';
import { startBrowsing } from './browsing';
import { startChat } from './chat';
import { startLocation } from './location';
import { startMeetupDetails } from './meetupDetail';
import { startNotificationPermission } from './notificationPermission';
import { startNotifications } from './notifications';
import { startSocketSession } from './socketSession';

/** Each is `start(accountId) => stop`. Its `stop` also forgets what it holds of that account. */
const services = [
  startLocation,
  startAreaLists,
  startBrowsing,
  startMeetupDetails,
  startChat,
  startBlocks,
  startNotificationPermission,
  startNotifications,
  // Last, so that the others are listening before the socket connects.
  startSocketSession,
];

export function startAccountServices(accountId) {
  const stops = services.map((start) => start(accountId));
  return () => stops.forEach((stop) => stop());
}
