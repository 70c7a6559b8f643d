import { isLive } from '../../../../rules/meetupStatus.js';
import { toMs } from '../../../../rules/time.js';

/** A list key that a message keeps from the outbox into the history. */
export const messageKey = ({ id, senderId, clientId }) =>
  clientId ? `${senderId}:${clientId}` : id;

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
