import { joinRefusal, STATUS_REFUSALS } from './joining.js';
import { endOf, isLive, isUpcoming, statusOf } from './meetupStatus.js';
import { HOUR_MS, toMs } from './time.js';

const UP_NEXT_LEAD_MS = 3 * HOUR_MS;

export const PARTICIPATION_STATES = ['pending', 'joined', 'rejected', 'left', 'removed'];

/** There is no way back from these. */
export const BARRED_STATES = ['rejected', 'removed'];

/** A detail names the viewer's state. A list item is the same for everyone, so `me` answers. */
function stateIn(meetup, me) {
  if (meetup.viewer) return meetup.viewer.state;
  if (meetup.hostId === me.id || me.activeMeetupIds.includes(meetup.id)) return 'joined';
  if (me.pendingMeetupIds.includes(meetup.id)) return 'pending';
  return me.barredMeetupIds.includes(meetup.id) ? 'removed' : null;
}

/**
 * Where `me` stands with a meetup, for every screen: `role` is `host`, `guest`, `waiting` or
 * `outsider`, and `refusal` is why an outsider cannot join, or null.
 */
export function participationIn(meetup, me, now) {
  const state = stateIn(meetup, me);
  if (state === 'joined') {
    return { role: meetup.hostId === me.id ? 'host' : 'guest', refusal: null };
  }
  if (state === 'pending' && meetup.approvalRequired && isUpcoming(meetup, now)) {
    return { role: 'waiting', refusal: null };
  }
  // The detail can be newer than `me`.
  const person = {
    ...me,
    activeMeetupIds: me.activeMeetupIds.filter((id) => id !== meetup.id),
    barredMeetupIds: BARRED_STATES.includes(state) ? [meetup.id] : [],
  };
  return { role: 'outsider', refusal: joinRefusal(meetup, person, now) };
}

export function canJoin(meetup, me, now) {
  const { role, refusal } = participationIn(meetup, me, now);
  return role === 'outsider' && refusal === null;
}

/** Guests' photos are for those who could join, were the meetup not full or they at their limit. */
export const maySeeGuestPhotos = (meetup, me, now) =>
  joinRefusal({ ...meetup, participantCount: 0 }, { ...me, activeMeetupIds: [] }, now) === null;

/** Why `me` cannot ask to be told when a seat opens, or null. */
export function seatAlertRefusal(meetup, me, now) {
  const refusal = joinRefusal(meetup, me, now);
  if (refusal === 'meetup_full') return null;
  return refusal ?? 'seat_free';
}

/** A lapsed neighborhood or a full diary is no bar here: they can be mended once a seat opens. */
export const couldTakeFreedSeat = (meetup, me, now) =>
  seatAlertRefusal({ ...meetup, participantCount: meetup.maxParticipants }, me, now) === null;

/** Why the host can no longer remove a guest, or null. A past meetup is the guest's history. */
export const removalRefusal = (meetup, now) =>
  isLive(meetup, now) ? null : STATUS_REFUSALS[statusOf(meetup, now)];

const byStart = (a, b) => toMs(a.startAt) - toMs(b.startAt);

/** Those of `mine` that are about to start or are running, by start. */
export const upNextAmong = (mine, now) =>
  mine
    .filter((one) => isLive(one, now) && toMs(one.startAt) - now <= UP_NEXT_LEAD_MS)
    .sort(byStart);

/** Those of `mine` that take place during `plan`, by start. Back to back is no clash. */
export const clashesWith = (plan, mine, now) =>
  mine
    .filter((other) => other.id !== plan.id && isLive(other, now))
    .filter((other) => toMs(other.startAt) < endOf(plan) && toMs(plan.startAt) < endOf(other))
    .sort(byStart);

/** Why a member cannot host this meetup again, or null. */
export function repeatRefusal(meetup, now) {
  if (meetup.status === 'hidden') return 'meetup_unavailable';
  return isLive(meetup, now) ? 'meetup_not_over' : null;
}
