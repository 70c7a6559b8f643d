import { isOpenProposal, MAX_LISTED_PROPOSALS, MAX_UNREAD_COUNT } from '../../../../rules/chat.js';

// What a live event does to a chat. Applying one twice changes nothing.

function withProposal(proposals, message) {
  if (message.kind !== 'proposal') return proposals;
  const others = proposals.filter(({ id }) => id !== message.id);
  if (!isOpenProposal(message)) return others;
  return [...others, message].sort((a, b) => a.seq - b.seq).slice(-MAX_LISTED_PROPOSALS);
}

/** Only the very next number is applied: after a gap, the count would be a guess. */
export function withMessage(chat, message, isUnread) {
  if (message.changeSeq !== chat.headSeq + 1) return chat;
  const isNew = message.seq === message.changeSeq;
  const added = isNew && isUnread && message.seq > chat.readSeq ? 1 : 0;
  return {
    ...chat,
    headSeq: message.changeSeq,
    lastMessage: isNew || chat.lastMessage?.id === message.id ? message : chat.lastMessage,
    unreadCount: Math.min(chat.unreadCount + added, MAX_UNREAD_COUNT),
    proposals: withProposal(chat.proposals, message),
  };
}

export function withRead(chat, { userId, seq }, ownId) {
  if (!chat.members.some(({ id, readSeq }) => id === userId && readSeq < seq)) return chat;
  const members = chat.members.map((one) => (one.id === userId ? { ...one, readSeq: seq } : one));
  if (userId !== ownId) return { ...chat, members };
  const unreadCount = seq >= (chat.lastMessage?.seq ?? 0) ? 0 : chat.unreadCount;
  return { ...chat, members, readSeq: seq, unreadCount };
}
