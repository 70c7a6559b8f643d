import { throttle } from 'es-toolkit/function';
import { roomMap } from './state.js';

const TELL_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

/** Keeps `state.typing`. Nobody says that they stopped: it ends by time, or with their message. */
export function createTyping({ store, socket, events, timers, signal, isBlocked }) {
  const typing = roomMap(store, 'typing');
  const tell = throttle(events.tellTyping, TELL_EVERY_MS, { edges: ['leading'], signal });

  function stop(meetupId, userId) {
    if (!typing.get(meetupId)?.includes(userId)) return;
    const others = typing.get(meetupId).filter((id) => id !== userId);
    typing.set(meetupId, others.length > 0 ? others : undefined);
  }

  return {
    stop,

    hear({ meetupId, userId }) {
      if (isBlocked(userId)) return;
      const typists = typing.get(meetupId) ?? [];
      if (!typists.includes(userId)) typing.set(meetupId, [...typists, userId]);
      timers.set(`typing ${meetupId} ${userId}`, SHOWN_FOR_MS, () => stop(meetupId, userId));
    },

    tell: (meetupId) => socket.connected && tell(meetupId),

    /** After a send, or in another room, the next keystroke is news again. */
    reset: tell.cancel,
  };
}
