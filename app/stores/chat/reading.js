import { throttle } from 'es-toolkit/function';
import { isKnownMessage } from '../../../rules/chat.js';

// The one rule for reading, on phones and in browsers: a message is read when it, or a later one
// that the reader went to, has been on screen, in front and uncovered. `timelineView.js` sees to it
// that the list never carries a reader past what they missed.

const TELL_EVERY_MS = 500;

/** How far the `visibleRows` of a `timeline` read its room: a message's number, or 0. */
export function readThrough(visibleRows, { messages, syncedSeq }) {
  // A divider, a date and an unsent message have no number.
  const lowestSeq = Math.max(0, ...visibleRows.map(({ message }) => message?.seq ?? 0));
  if (lowestSeq === 0) return 0;
  // What this app cannot draw goes with the message before it. What lies in a gap was not seen.
  const next = messages.find((message) => message.seq > lowestSeq && isKnownMessage(message));
  return messages.findLast(({ seq }) => seq <= syncedSeq && !(seq >= next?.seq))?.seq ?? 0;
}

/** Whether unread messages lie before all that the `timeline` holds. */
export const skipsUnread = ({ hasOlder, fromSeq }, { unreadCount, readSeq }) =>
  unreadCount > 0 && hasOlder && fromSeq > readSeq + 1;

/** The timeline may hear of missed messages before the chat's count does. */
export const hasUnread = ({ messages, counts }, { unreadCount, readSeq }) =>
  unreadCount > 0 || messages.some((message) => message.seq > readSeq && counts(message));

/** It calls `markRead(seq)` at once at the latest message, and twice a second during a scroll. */
export function createReader(markRead) {
  let untold = 0;
  const tell = throttle(() => {
    markRead(untold);
    untold = 0;
  }, TELL_EVERY_MS);

  return {
    flush: tell.flush,
    see(visibleRows, { timeline, view, chat, isWatching }) {
      // The unread messages could not be fetched. The reader did not go to the later ones on show.
      const wasCarriedPast = view.goal === 'unread' && skipsUnread(timeline, chat);
      const seq = isWatching && !wasCarriedPast ? readThrough(visibleRows, timeline) : 0;
      if (seq <= Math.max(chat.readSeq, untold)) return;
      untold = seq;
      tell();
      if (seq === timeline.messages.at(-1).seq) tell.flush();
    },
  };
}
