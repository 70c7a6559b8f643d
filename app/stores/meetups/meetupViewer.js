import { joinRefusal, limitRefusal, STATUS_REFUSALS } from '../../../rules/joining.js';
import { isLive, isUpcoming, statusOf } from '../../../rules/meetupStatus.js';
import { isExpired } from '../../../rules/neighborhood.js';

// What the signed-in member can do. A list item has no `viewer`, so `me` answers until the detail
// has come; after that the server does, and the clock overrides both.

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

/** The state of the member's participation, or null. */
export function participationOf(meetup, me) {
  if (meetup.viewer) return meetup.viewer.state;
  if (meetup.hostId === me.id || me.activeMeetupIds.includes(meetup.id)) return 'joined';
  return me.pendingMeetupIds.includes(meetup.id) ? 'pending' : null;
}

/**
 * The detail's main button as `{ action, refusal }`. `action` is openChat, pending, join, request,
 * or the status that closes the meetup to outsiders. `refusal` says why joining is not possible.
 */
export function mainActionOf(meetup, me, now) {
  const status = statusOf(meetup, now);
  const state = participationOf(meetup, me);
  if (state === 'joined') return { action: 'openChat', refusal: null };
  if (state === 'pending' && meetup.approvalRequired && isUpcoming(meetup, now)) {
    return { action: 'pending', refusal: null };
  }
  if (status !== 'open') return { action: status, refusal: STATUS_REFUSALS[status] };
  return {
    action: meetup.approvalRequired ? 'request' : 'join',
    refusal: meetup.viewer ? meetup.viewer.joinRefusal : joinRefusal(meetup, me, now),
  };
}
