import { isLive } from './meetupStatus.js';
import { changesIn, timingRefusal } from './planning.js';
import { HOUR_MS, toMs } from './time.js';

export const ARRIVALS = ['on_my_way', 'late', 'arrived'];
export const VOTES = ['yes', 'no'];
export const MAX_UNREAD_COUNT = 999;
export const MAX_LISTED_PROPOSALS = 10;

/** One-tap statuses run from an hour before the start until the end. */
export const isArrivalOpen = (meetup, now) =>
  isLive(meetup, now) && now >= toMs(meetup.startAt) - HOUR_MS;

export const countsAsUnread = (message, userId, isBlocked) =>
  message.kind !== 'system' &&
  !message.hidden &&
  message.senderId !== userId &&
  !isBlocked(message.senderId);

/** The number beside a bubble: members who can see the message and have not read it. */
export const yetToRead = ({ seq, senderId }, members) =>
  members.filter(
    ({ id, joinedSeq, readSeq }) => id !== senderId && joinedSeq <= seq && readSeq < seq
  ).length;

export const isOpenProposal = ({ kind, hidden, data }) =>
  kind === 'proposal' && !hidden && data.state === 'open';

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
