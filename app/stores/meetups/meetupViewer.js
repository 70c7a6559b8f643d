import { limitRefusal, STATUS_REFUSALS } from '../../../rules/joining.js';
import { isLive, isUpcoming, statusOf } from '../../../rules/meetupStatus.js';
import { isExpired } from '../../../rules/neighborhood.js';
import { participationIn } from '../../../rules/participation.js';

const REMEDY_ROUTES = {
  neighborhood_required: 'VerifyNeighborhood',
  neighborhood_expired: 'VerifyNeighborhood',
  venue_too_far: 'VerifyNeighborhood',
  meetup_limit: 'MyMeetups',
};

/** The screen on which a refusal can be lifted, if there is one. */
export const remedyFor = (refusal) => REMEDY_ROUTES[refusal];

/** Hidden, blocked, never there, or a link whose id is damaged: all look the same. */
export const isUnavailable = (error) => error?.status === 404 || error?.status === 400;

const suspension = (me) => (me.status === 'active' ? null : 'suspended');

/** Why `me` could create no meetup at all, or null. */
export function hostingRefusal(me, now) {
  const unverified = me.neighborhoods.length > 0 ? 'neighborhood_expired' : 'neighborhood_required';
  const verified = me.neighborhoods.some((one) => !isExpired(one, now));
  return suspension(me) ?? (verified ? null : unverified) ?? limitRefusal(me);
}

/** Why `me` could change nothing about the meetup, or null. */
export function editingRefusal(meetup, me, now) {
  if (meetup.hostId !== me.id) return 'host_only';
  return isLive(meetup, now) ? suspension(me) : STATUS_REFUSALS[statusOf(meetup, now)];
}

/** Which of `meetup.confirm.leave`'s texts says what leaving costs. */
export function leaveWarningOf(meetup, now) {
  if (isUpcoming(meetup, now)) return 'message';
  return isLive(meetup, now) ? 'noWayBack' : 'forgotten';
}

/**
 * The detail's main button as `{ action, refusal }`. `action` is openChat, pending, join, request,
 * or the status that closes the meetup to outsiders. `refusal` says why joining is not possible.
 */
export function mainActionOf(meetup, me, now) {
  const { role, refusal } = participationIn(meetup, me, now);
  if (role !== 'outsider') return { action: role === 'waiting' ? 'pending' : 'openChat', refusal };
  const status = statusOf(meetup, now);
  if (status !== 'open') return { action: status, refusal };
  return { action: meetup.approvalRequired ? 'request' : 'join', refusal };
}
