import { DURATION_MIN } from '../../../rules/limits.js';
import { NOTIFICATION_KINDS } from '../../../rules/notificationKinds.js';
import { wantsNotification } from '../../../rules/notifications.js';
import { MINUTE_MS, toMs } from '../../../rules/time.js';

/** Whether a notification deserves a banner or a place in the tray. Updates lists it either way. */
export function isWorthShowing({ kind, startAt, reason, read, preview }, settings, now, isInFront) {
  if (read) return false;
  // The setting for messages is about those that arrive while the app is away.
  if (!wantsNotification(settings, kind) && !(preview && isInFront)) return false;
  if (kind === 'chat_message' || reason || !startAt) return true;
  if (NOTIFICATION_KINDS[kind].untilStart) return toMs(startAt) > now;
  // After days away, news of a meetup that is long over is only noise.
  return toMs(startAt) + DURATION_MIN.max * MINUTE_MS > now;
}
