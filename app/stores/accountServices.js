// nearby
import { startAreaLists } from './areaLists';
import { startBrowsing } from './browsing';
import { startLocation } from './location';

// meetups
import { startMeetupDetails } from './meetupDetail';

// chat
import { startChat } from './chat';

// account
import { startBlocks } from './blocks';
import { startNotificationPermission } from './notificationPermission';
import { startNotifications } from './notifications';

import { startSocketSession } from './socketSession';

/** Each is `start(accountId) => stop`. Its `stop` also forgets what it holds of that account. */
const services = [
  // nearby
  startLocation,
  startAreaLists,
  startBrowsing,

  // meetups
  startMeetupDetails,

  // chat
  startChat,

  // account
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
