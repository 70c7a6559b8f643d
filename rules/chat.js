import { isLive } from './meetupStatus.js';
import { traitsOf } from './messageKinds.js';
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

export const REACTIONS = ['👍', '❤️', '😂', '😮', '😢', '👌'];

export const PHOTO_LIMITS = { waiting: 10, perMember: 50 };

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

/** A blocked host's line less what they typed. That the plan changed, and the new pin, remain. */
export function withoutWords(message) {
  const unnamed = (part) => ('placeName' in part ? { ...part, placeName: '' } : part);
  if (!message.data) return { ...message, text: '' };
  const { from, to, placeAddress, ...data } = unnamed(message.data);
  const change = to && { from: unnamed(from), to: unnamed(to) };
  return { ...message, text: '', data: { ...data, ...change } };
}

export const oneLine = (text) => text.replace(/[\s\u0085]+/g, ' ');

/** False for what only a newer app can show. It still has its number in the room's sequence. */
export const isKnownMessage = (message) => traitsOf(message).known;

/** A line with no sender is the host's doing. `unread_messages.sql` applies this to stored rows. */
export function countsAsUnread(message, userId, isBlocked, hostId) {
  const { kind, senderId } = message;
  const isOwn = userId === senderId || (kind === 'system' && userId === hostId);
  return traitsOf(message).unread && !isWithheld(message) && !isOwn && !isBlocked(senderId);
}

/** A message in the outbox has no id yet. */
const isStoredAndShown = (message) => Boolean(message.id) && !isWithheld(message);

/** A confirmed proposal has become the plan, which is not its author's to take from everyone. */
export const canTakeBack = (message, userId) =>
  isStoredAndShown(message) &&
  message.senderId === userId &&
  traitsOf(message).retractable &&
  message.data?.state !== 'confirmed';

export const canReact = (message) => isStoredAndShown(message) && traitsOf(message).answerable;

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

/**
 * Whether a chat's `proposals` hold it. Beside the open ones, they keep those from before the
 * member's join, which their history lacks, so that a newcomer sees how those ended.
 */
export const isListedProposal = (message, joinedSeq) =>
  isOpenProposal(message) ||
  (message.kind === 'proposal' && !isWithheld(message) && message.seq < joinedSeq);

/**
 * Who answered Works and who Can't, out of `total` members. While it is open, the vote of someone
 * who left does not count. Once it is closed, it stays as it closed.
 */
export function tallyOf({ data }, members) {
  const ids = data?.memberIds ?? members.map(({ id }) => id);
  const voters = (vote) => ids.filter((id) => data?.votes[id] === vote);
  return { yes: voters('yes'), no: voters('no'), total: ids.length };
}

/** Why the meetup cannot move to `plan`, or null. The server also checks the host's range. */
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
 * the plan changed), `author_left` or `expired`. Expiry follows the clock, so it may not be stored yet.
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
