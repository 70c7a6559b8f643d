import { countsAsUnread, proposalRefusal, yetToRead } from '../../../rules/chat.js';
import { nextSeoulMidnight } from '../../../rules/seoulTime.js';
import { MINUTE_MS, toMs } from '../../../rules/time.js';
import { messageKey } from './sync/selectors.js';

export const UNREAD_DIVIDER = 'unread';

const RUN_GAP_MS = 5 * MINUTE_MS;
const minuteOf = (row) => Math.floor(row.at / MINUTE_MS);

function findFirstUnread({ messages, hasOlder }, { myId, blockedIds, opened }) {
  // Until history reaches back to the read position, the first unread message is unknown.
  if (hasOlder && messages[0]?.seq > opened.readSeq + 1) return undefined;
  return messages.find(
    (message) =>
      message.seq > opened.readSeq &&
      (message.seq <= opened.headSeq || toMs(message.sentAt) < opened.at) &&
      countsAsUnread(message, myId, (id) => blockedIds.has(id))
  );
}

function rowFor(message, { members, people }, { myId, blockedIds }) {
  const row = {
    key: messageKey(message),
    at: toMs(message.sentAt),
    message,
    blocked: blockedIds.has(message.senderId),
  };
  if (message.kind === 'system') {
    return { ...row, type: 'system', person: people[message.data?.userId] };
  }
  return {
    ...row,
    type: 'message',
    person: people[message.senderId],
    mine: message.senderId === myId,
    yetToRead: message.delivery || message.hidden ? 0 : yetToRead(message, members),
    startsRun: true,
    showsTime: true,
  };
}

const continuesRun = (previous, row) =>
  previous?.type === 'message' &&
  row.type === 'message' &&
  row.message.senderId !== null &&
  row.message.senderId === previous.message.senderId &&
  row.at - previous.at < RUN_GAP_MS;

/**
 * A room's rows, newest first, of type `day`, `unread`, `system` or `message`. Their fields are
 * primitives or the sync's own objects, so a row that did not change is not drawn again.
 */
export function buildTimeline(room, viewer) {
  const { history = { messages: [], hasOlder: true }, unsent = [], proposals, joinedSeq } = room;
  const fromBeforeJoining = history.hasOlder ? [] : proposals.filter(({ seq }) => seq < joinedSeq);
  const firstUnread = findFirstUnread(history, viewer);
  const rows = [];
  let dayEndsAt = 0;

  for (const message of [...fromBeforeJoining, ...history.messages, ...unsent]) {
    const row = rowFor(message, room, viewer);
    if (row.at >= dayEndsAt) {
      dayEndsAt = nextSeoulMidnight(row.at);
      rows.push({ type: 'day', key: `day:${dayEndsAt}`, at: dayEndsAt - 1 });
    }
    if (message === firstUnread) rows.push({ type: 'unread', key: UNREAD_DIVIDER });

    const previous = rows.at(-1);
    if (continuesRun(previous, row)) {
      row.startsRun = false;
      const coversTime = message.kind === 'text' && !message.delivery;
      previous.showsTime = !coversTime || minuteOf(previous) !== minuteOf(row);
    }
    rows.push(row);
  }
  return rows.reverse();
}

/** How many of the others' messages came after `seq`. */
export function countNewSince(rows, seq) {
  const seen = rows.findIndex((row) => row.message?.seq <= seq);
  return rows
    .slice(0, seen < 0 ? undefined : seen)
    .filter((row) => row.type === 'message' && !row.mine && !row.blocked && !row.message.hidden)
    .length;
}

/** The open proposals that can still be confirmed, less those of blocked people. */
export const answerableProposals = ({ proposals, meetup }, blockedIds, now) =>
  proposals.filter(
    (proposal) => !blockedIds.has(proposal.senderId) && !proposalRefusal(proposal, meetup, now)
  );
