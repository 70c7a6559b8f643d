import { withReaction } from '../../../../rules/chat.js';
import { isLive } from '../../../../rules/meetupStatus.js';
import { toMs } from '../../../../rules/time.js';

/** A list key that a message keeps from the outbox into the history. */
export const messageKey = ({ id, senderId, clientId }) =>
  clientId ? `${senderId}:${clientId}` : id;

/** The copy of a message that a room's history holds, if it does. */
export function findHeld(history, messageId) {
  const isIt = ({ id }) => id === messageId;
  return history?.messages.findLast(isIt) ?? history?.excerpt?.messages.find(isIt);
}

/** The state as screens draw it: with the user's reactions that the server has yet to confirm. */
export function withOwnReactions(state, userId) {
  if (Object.keys(state.reacting).length === 0) return state;
  const histories = { ...state.histories };
  for (const [messageId, { meetupId, emoji }] of Object.entries(state.reacting)) {
    const react = (one) =>
      one.id === messageId
        ? { ...one, reactions: withReaction(one.reactions, userId, emoji) }
        : one;
    const within = (stretch) => stretch && { ...stretch, messages: stretch.messages.map(react) };
    const history = histories[meetupId];
    if (history) histories[meetupId] = { ...within(history), excerpt: within(history.excerpt) };
  }
  return { ...state, histories };
}

const lastActiveAt = (chat) => toMs(chat.lastMessage?.sentAt ?? chat.meetup.startAt);

/** Current meetups and past ones, each with the latest message first. */
export function sortChats(chats, now) {
  const sorted = Object.values(chats).sort((a, b) => lastActiveAt(b) - lastActiveAt(a));
  return {
    current: sorted.filter(({ meetup }) => isLive(meetup, now)),
    past: sorted.filter(({ meetup }) => !isLive(meetup, now)),
  };
}

export const totalUnread = (chats) =>
  Object.values(chats).reduce((sum, { unreadCount }) => sum + unreadCount, 0);
