import { CHAT_OPEN_AFTER_END_MS } from './limits.js';
import { MINUTE_MS, toMs } from './time.js';

export const MEETUP_STATUSES = ['open', 'full', 'ongoing', 'ended', 'cancelled', 'hidden'];

export const endOf = (meetup) => toMs(meetup.startAt) + meetup.durationMin * MINUTE_MS;

/**
 * Only `hidden` and `cancelled` are facts that someone sets. The rest follows from the clock,
 * so it is right even if the server was down, or the phone's copy is old.
 */
export function statusOf(meetup, now) {
  if (meetup.status === 'hidden' || meetup.status === 'cancelled') return meetup.status;
  if (now >= endOf(meetup)) return 'ended';
  if (now >= toMs(meetup.startAt)) return 'ongoing';
  return meetup.participantCount >= meetup.maxParticipants ? 'full' : 'open';
}

/** When the clock alone ends a copy's `status`, with no new version. */
export function statusHoldsUntil(meetup) {
  if (meetup.status === 'ongoing') return endOf(meetup);
  return ['open', 'full'].includes(meetup.status) ? toMs(meetup.startAt) : Infinity;
}

export const isUpcoming = (meetup, now) => ['open', 'full'].includes(statusOf(meetup, now));

/** A live meetup counts toward its members' limit. */
export const isLive = (meetup, now) => ['open', 'full', 'ongoing'].includes(statusOf(meetup, now));

/** Whether nearby lists hold it. `requestsPaused` is set while its host is suspended. */
export const isListed = (meetup, now) => isLive(meetup, now) && !meetup.requestsPaused;

export const chatClosesAt = (meetup) => endOf(meetup) + CHAT_OPEN_AFTER_END_MS;

/** Why the chat is read-only (`hidden`, `cancelled` or `ended`), or null while it is open. */
export function readOnlyReason(meetup, now) {
  const status = statusOf(meetup, now);
  if (status === 'hidden' || status === 'cancelled') return status;
  return now >= chatClosesAt(meetup) ? 'ended' : null;
}
