import { appendMessage } from './messages.js';
import { updateSeat } from './membership.js';

const movesPlan = ({ event, to }) => event === 'plan_changed' && (to.startAt || to.placeName);

// "Arrived" was said of the old plan.
const clearArrivals = (db, meetupId) =>
  db
    .updateTable('participations')
    .set({ arrival: null })
    .where('meetupId', '=', meetupId)
    .where('arrival', 'is not', null)
    .execute();

/**
 * Adds a line such as `{ event: 'joined', userId }` to a meetup's chat, and returns the message.
 * The phone words it. `written` is `{ senderId, text }` for a line that carries someone's words.
 */
export async function postSystemLine(work, meetupId, data, written = {}) {
  const line = await appendMessage(work, 'system', { meetupId, kind: 'system', data, ...written });
  if (movesPlan(data)) await clearArrivals(work.db, meetupId);
  if (data.event === 'left') await updateSeat(work.db, meetupId, data.userId, { arrival: null });
  return line;
}
