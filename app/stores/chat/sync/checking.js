import { marksOf } from '../../../../rules/chat.js';

/** Asks the socket for the marks of the user's rooms. Resolves to the acknowledgement, or to null for none. */
export function askForMarks({ socket, events, timing, timers, newId }, scope) {
  if (!socket.connected) return Promise.resolve(null);
  const timer = `marks ${newId()}`;
  return new Promise((resolve) => {
    timers.set(timer, timing.ackTimeoutMs, () => resolve(null));
    events.checkRooms(scope, (answer) => {
      timers.clear(timer);
      resolve(answer);
    });
  });
}

const matches = (chat, marks) =>
  chat && Object.entries(marksOf(chat)).every(([name, value]) => marks[name] === value);

/** The rooms whose chat is missing or differs, and those that were left out though `isExpected`. */
export function staleRoomIds(chats, rooms, isExpected) {
  const named = new Set(rooms.map(({ meetupId }) => meetupId));
  return [
    ...rooms.filter((marks) => !matches(chats[marks.meetupId], marks)),
    ...Object.values(chats).filter((chat) => !named.has(chat.meetupId) && isExpected(chat)),
  ].map(({ meetupId }) => meetupId);
}
