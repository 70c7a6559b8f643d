import { DURATION_MIN } from '../../../rules/limits.js';
import { wantsNotification } from '../../../rules/notifications.js';
import { MINUTE_MS, toMs } from '../../../rules/time.js';

// After the start there is nothing left to get ready for, to approve or to join.
const UNTIL_THE_START = [
  'meetup_reminder',
  'join_requested',
  'seat_opened',
  'meetup_nearby',
  'invited',
];

/** Whether a notification deserves a banner or a place in the tray. Updates lists it either way. */
export function isWorthShowing({ kind, startAt, reason, read, preview }, settings, now, isInFront) {
  if (read) return false;
  // The setting for messages is about those that arrive while the app is away.
  if (!wantsNotification(settings, kind) && !(preview && isInFront)) return false;
  if (kind === 'chat_message' || reason) return true;
  if (UNTIL_THE_START.includes(kind)) return toMs(startAt) > now;
  // After days away, news of a meetup that is long over is only noise.
  return toMs(startAt) + DURATION_MIN.max * MINUTE_MS > now;
}
