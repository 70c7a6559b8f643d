import * as notificationsApi from '../api/notifications';
import { listenToSocket } from '../api/socket';
import { onAppResume } from './appState';
import { devicePlatform } from './devicePlatform';

async function fetchUnseen(cursor) {
  const { items, next } = await notificationsApi.fetchUnseenNotifications(cursor);
  return next ? [...items, ...(await fetchUnseen(next))] : items;
}

// What fails here is done again at the next connection or resume.
const laterAgain = () => {};

/**
 * The local PushService, which needs no vendor: it reads the server's event list when the app
 * opens, and the socket while it runs. A vendor's SDK would go behind the same methods.
 */
export function createPushService() {
  let handler = null;
  const showings = new Map();
  const toAcknowledge = new Set();
  let acknowledging = false;

  // Batched behind the request under way, not behind a timer: Android stops those in the background.
  async function acknowledge(id) {
    toAcknowledge.add(id);
    if (acknowledging) return;
    acknowledging = true;
    while (handler && toAcknowledge.size > 0) {
      const ids = [...toAcknowledge];
      toAcknowledge.clear();
      await notificationsApi.markNotificationsSeen(ids).catch(laterAgain);
    }
    acknowledging = false;
  }

  /** Hands a notification to the handler once, by whichever way it comes first. */
  function deliver(notification) {
    const { id } = notification;
    if (!showings.has(id)) showings.set(id, Promise.resolve(handler?.(notification)));
    showings.get(id).then(() => acknowledge(id));
  }

  async function catchUp() {
    const unseen = await fetchUnseen().catch(() => []);
    unseen.reverse().forEach(deliver);
  }

  return {
    deliver,

    /** For a chat message that the app has shown by itself. */
    skip(id) {
      showings.set(id, Promise.resolve());
      acknowledge(id);
    },

    async register(token) {
      if (!devicePlatform) return;
      await notificationsApi.registerDevice({ token, platform: devicePlatform }).catch(laterAgain);
    },

    async unregister(token) {
      if (devicePlatform) await notificationsApi.forgetDevice(token);
    },

    /** A notification counts as seen, on every device, once the promise of `show` resolves. */
    onNotification(show) {
      handler = show;
      const stops = [
        onAppResume(catchUp),
        listenToSocket({ notification: deliver, connect: catchUp, resync: catchUp }),
      ];
      return () => {
        stops.forEach((stop) => stop());
        handler = null;
      };
    },
  };
}
