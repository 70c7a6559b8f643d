import {
  isListedProposal,
  MAX_LISTED_PROPOSALS,
  MAX_UNREAD_COUNT,
} from '../../../../rules/chat.js';

// What a live event does to a chat. Applying one twice changes nothing.

function withProposal({ proposals, joinedSeq }, message) {
  if (message.kind !== 'proposal') return proposals;
  const others = proposals.filter(({ id }) => id !== message.id);
  if (!isListedProposal(message, joinedSeq)) return others;
  return [...others, message].sort((a, b) => a.seq - b.seq).slice(-MAX_LISTED_PROPOSALS);
}

/** A chat without its stamp fails every check, also after a restart, until it is fetched again. */
export const asStale = (chat) => ({ ...chat, stamp: null });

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
    proposals: withProposal(chat, message),
  };
}

export function withRead(chat, { userId, seq }, ownId) {
  if (!chat.members.some(({ id, readSeq }) => id === userId && readSeq < seq)) return chat;
  const members = chat.members.map((one) => (one.id === userId ? { ...one, readSeq: seq } : one));
  if (userId !== ownId) return { ...chat, members };
  const read = { ...chat, members, readSeq: seq };
  // Only the server can count what is left of a room that is partly read.
  return seq >= (chat.lastMessage?.seq ?? 0) ? { ...read, unreadCount: 0 } : asStale(read);
}

export const withPerson = (chat, person) =>
  person.id in chat.people ? chat : { ...chat, people: { ...chat.people, [person.id]: person } };

/** Whether `message` changes more of its chat than `withMessage` can work out. */
export function needsRefetch(chat, message, { isShownAsBefore }) {
  if (message.changeSeq !== chat?.headSeq + 1) return true;
  if (message.changeSeq === message.seq) return false;
  const mayUnlistOthers =
    message.kind === 'proposal' && chat.proposals.length >= MAX_LISTED_PROPOSALS;
  return mayUnlistOthers || (message.seq > chat.readSeq && !isShownAsBefore);
}
