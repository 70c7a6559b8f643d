import { isKnownMessage, isWithheld, proposalRefusal, yetToRead } from '../../../rules/chat.js';
import { nextSeoulMidnight } from '../../../rules/seoulTime.js';
import { MINUTE_MS, toMs } from '../../../rules/time.js';
import { personIn } from './people.js';
import { messageKey } from './sync/selectors.js';

const RUN_GAP_MS = 5 * MINUTE_MS;
// Unsent messages have no number yet, and come after all that do.
const FIRST_UNSENT_ORDER = 1e12;
// The first two lines of a room say that it was created, and that its first guest joined.
const FIRST_GUEST_SEQ = 2;

const minuteOf = (row) => Math.floor(row.at / MINUTE_MS);

function rowFor(message, { members, people }, { myId, blockedIds }) {
  const row = {
    key: messageKey(message),
    at: toMs(message.sentAt),
    message,
    blocked: blockedIds.has(message.senderId),
  };
  if (message.kind === 'system') {
    const { event, userId } = message.data ?? {};
    const aboutBlocked = ['joined', 'left'].includes(event) && blockedIds.has(userId);
    return { ...row, type: 'system', person: personIn(people, userId), aboutBlocked };
  }
  return {
    ...row,
    type: 'message',
    person: personIn(people, message.senderId),
    mine: message.senderId === myId,
    yetToRead: message.delivery || isWithheld(message) ? 0 : yetToRead(message, members),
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
 * The rows of a history's window, newest first, of type `earlier`, `day`, `unread`, `system` or
 * `message`. Their fields are primitives or the sync's own objects, so a row that did not change is
 * not drawn again.
 */
export function rowsOf({ messages, fromSeq, hasOlder, hasNewer }, room, viewer) {
  const { unsent = [], proposals, joinedSeq, isLoaded } = room;
  const { counts, missed } = viewer;
  const isWhole = isLoaded && !hasOlder;
  const isMissed = (message) =>
    message.seq > missed.afterSeq && message.seq <= missed.toSeq && counts(message);
  // Unless the window reaches back to the read position, the first unread message is unknown.
  const firstUnread = hasOlder && fromSeq > missed.afterSeq + 1 ? null : messages.find(isMissed);
  const shown = [
    ...(isWhole ? proposals.filter(({ seq }) => seq < joinedSeq) : []),
    ...messages,
    ...(hasNewer ? [] : unsent),
  ].filter(isKnownMessage);

  const rows = [];
  if (isWhole && joinedSeq > FIRST_GUEST_SEQ)
    rows.push({ type: 'earlier', key: 'earlier', order: 0 });
  let dayEndsAt = 0;
  let unsentCount = 0;

  for (const message of shown) {
    const order = message.seq ?? FIRST_UNSENT_ORDER + unsentCount++;
    const row = { ...rowFor(message, room, viewer), order };
    row.isNews = message.seq > missed.toSeq && counts(message);
    if (row.at >= dayEndsAt) {
      dayEndsAt = nextSeoulMidnight(row.at);
      rows.push({ type: 'day', key: `day:${dayEndsAt}`, at: dayEndsAt - 1, order });
    }
    if (message === firstUnread) rows.push({ type: 'unread', key: `unread:${order}`, order });

    const previous = rows.at(-1);
    if (continuesRun(previous, row)) {
      row.startsRun = false;
      const coversTime = message.kind !== 'proposal' && !message.delivery;
      previous.showsTime = !coversTime || minuteOf(previous) !== minuteOf(row);
    }
    rows.push(row);
  }
  return rows.reverse();
}

/** The open proposals that can still be confirmed, less those of blocked people. */
export const answerableProposals = ({ proposals, meetup }, blockedIds, now) =>
  proposals.filter(
    (proposal) => !blockedIds.has(proposal.senderId) && !proposalRefusal(proposal, meetup, now)
  );
