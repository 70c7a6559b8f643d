import * as notificationsApi from '../api/notifications';
import { devicePlatform } from './devicePlatform';

const MOST_IDS = 500;

/** Sends ids with `marks`. Those that fail go with the next call, which may bring none. */
function createMarker(marks, isRunning) {
  const waiting = new Set();
  let isSending = false;

  // Batched behind the request under way, not behind a timer: Android stops those in the background.
  return async (newIds = []) => {
    newIds.forEach((id) => waiting.add(id));
    if (isSending) return;
    isSending = true;
    try {
      while (isRunning() && waiting.size > 0) {
        const ids = [...waiting].slice(0, MOST_IDS);
        await notificationsApi.markNotifications({ ids, ...marks });
        ids.forEach((id) => waiting.delete(id));
      }
    } catch {
      // They are still waiting.
    }
    isSending = false;
  };
}

/**
 * The local PushService, which needs no vendor: `deliver` is fed the server's event list when the
 * app opens, and the socket's events while it runs. A vendor's SDK would go behind the same methods.
 */
export function createPushService() {
  let handler = null;
  let isRegistered = false;
  const delivered = new Set();
  const markSeen = createMarker({}, () => handler);
  const markRead = createMarker({ read: true }, () => handler);

  return {
    markRead,

    /** Hands each notification to the handler once, by whichever way it comes first. */
    deliver(notifications) {
      for (const notification of notifications.filter(({ id }) => !delivered.has(id))) {
        delivered.add(notification.id);
        handler(notification).then(
          () => markSeen([notification.id]),
          () => delivered.delete(notification.id)
        );
      }
      markSeen();
      markRead();
    },

    async register(token) {
      if (!devicePlatform || isRegistered) return;
      await notificationsApi.registerDevice({ token, platform: devicePlatform });
      isRegistered = true;
    },

    async unregister(token) {
      if (devicePlatform) await notificationsApi.forgetDevice(token);
    },

    /** A notification counts as seen, on every device, once the promise of `show` resolves. */
    onNotification(show) {
      handler = show;
      return () => (handler = null);
    },
  };
}
