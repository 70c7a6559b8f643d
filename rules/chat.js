import { isLive } from './meetupStatus.js';
import { changesIn, timingRefusal } from './planning.js';
import { DAY_MS, HOUR_MS, toMs } from './time.js';

export const ARRIVALS = ['on_my_way', 'late', 'arrived'];
export const VOTES = ['yes', 'no'];
export const MAX_UNREAD_COUNT = 999;
export const MAX_LISTED_PROPOSALS = 10;
export const CHATS_PER_PAGE = 20;
export const MAX_CHECKED_PAGES = 10;
export const MAX_QUOTES_AT_ONCE = 100;
/** How long a message can be reported after it was taken back, or after its reader lost the seat. */
export const REPORTABLE_FOR_MS = 7 * DAY_MS;

/** One-tap statuses run from an hour before the start until the end. */
export const isArrivalOpen = (meetup, now) =>
  isLive(meetup, now) && now >= toMs(meetup.startAt) - HOUR_MS;

export const MESSAGE_KINDS = ['text', 'photo', 'proposal', 'system'];
/** The system lines that count as unread. All of them are the host's doing. */
export const NEWS_EVENTS = [
  'plan_changed',
  'time_changed',
  'place_changed',
  'note_changed',
  'cancelled',
];
const SYSTEM_EVENTS = ['created', 'joined', 'left', ...NEWS_EVENTS];

export const REACTIONS = ['👍', '❤️', '😂', '😮', '😢', '👌'];

export const PHOTO_LIMITS = { sidePx: 1600, waiting: 10, perMember: 50 };

/** Every field of a message, with its value in one that does not set it. */
export const BLANK_MESSAGE = Object.freeze({
  id: null,
  meetupId: null,
  seq: null,
  changeSeq: null,
  kind: 'text',
  senderId: null,
  clientId: null,
  text: '',
  data: null,
  replyToId: null,
  reactions: Object.freeze({}),
  hidden: false,
  takenBack: false,
  sentAt: null,
});

/** A withheld message keeps its place in the room, with no text, data or reactions. */
export const isWithheld = ({ hidden, takenBack }) => Boolean(hidden || takenBack);

/** False for what only a newer app can show. It still has its number in the room's sequence. */
export const isKnownMessage = (message) =>
  MESSAGE_KINDS.includes(message.kind) &&
  (message.kind !== 'system' || isWithheld(message) || SYSTEM_EVENTS.includes(message.data.event));

export function countsAsUnread(message, userId, isBlocked, hostId) {
  if (isWithheld(message) || message.senderId === userId || isBlocked(message.senderId)) {
    return false;
  }
  return (
    message.kind !== 'system' || (NEWS_EVENTS.includes(message.data.event) && userId !== hostId)
  );
}

/** Whatever a member wrote, the host's note included. A message in the outbox has no id yet. */
export const canTakeBack = (message, userId) =>
  Boolean(message.id) &&
  message.senderId === userId &&
  !isWithheld(message) &&
  (message.kind !== 'system' || message.data.event === 'note_changed');

export const canReact = (message) =>
  Boolean(message.id) && message.kind !== 'system' && !isWithheld(message);

/** `reactions` with one person's set to `emoji`, or removed by null. */
export function withReaction(reactions, userId, emoji) {
  const others = Object.entries(reactions).filter(([id]) => id !== userId);
  return Object.fromEntries(emoji ? [...others, [userId, emoji]] : others);
}

/** `[{ emoji, userIds }]` in the order of `REACTIONS`, less those of blocked people. */
export const reactionsOf = ({ reactions = {} }, isBlocked = () => false) =>
  REACTIONS.map((emoji) => ({
    emoji,
    userIds: Object.keys(reactions).filter((id) => reactions[id] === emoji && !isBlocked(id)),
  })).filter(({ userIds }) => userIds.length > 0);

/** The number beside a bubble: members who can see the message and have not read it. */
export const yetToRead = ({ seq, senderId }, members) =>
  members.filter(
    ({ id, joinedSeq, readSeq }) => id !== senderId && joinedSeq <= seq && readSeq < seq
  ).length;

export const isOpenProposal = (message) =>
  message.kind === 'proposal' && !isWithheld(message) && message.data.state === 'open';

/** Who answered Works and who Can't. The vote of someone who left no longer counts. */
export function tallyOf({ data }, members) {
  const voters = (vote) => members.map(({ id }) => id).filter((id) => data?.votes[id] === vote);
  return { yes: voters('yes'), no: voters('no') };
}

/** Why the meetup cannot move to `plan`, or null. The server also checks the host's reach. */
export function planRefusal(plan, meetup, now) {
  const changes = changesIn(plan, meetup);
  return (
    timingRefusal(meetup, changes, now) ??
    (Object.keys(changes).length === 0 ? 'proposal_changes_nothing' : null)
  );
}

/** Why a proposal can no longer be answered or confirmed, or null. */
export const proposalRefusal = (message, meetup, now) =>
  isOpenProposal(message) ? planRefusal(message.data.plan, meetup, now) : 'proposal_closed';

/**
 * `open`, or how a proposal ended: `confirmed`, `declined`, `withdrawn`, `superseded` (that part of
 * the plan changed), `author_left` or `expired`. Only the last is not stored: it follows the clock.
 */
export function proposalStateOf({ data }, meetup, now) {
  const refusal = data.state === 'open' && planRefusal(data.plan, meetup, now);
  if (!refusal) return data.state;
  return refusal === 'proposal_changes_nothing' ? 'superseded' : 'expired';
}

/** What `rooms:check` says of a room that is still as `chat` has it. */
export const marksOf = ({ meetupId, headSeq, readSeq, members, stamp }) => ({
  meetupId,
  headSeq,
  readSeq,
  readTotal: members.reduce((sum, member) => sum + member.readSeq, 0),
  stamp,
});
