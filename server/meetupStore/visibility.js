import { isBlockedEitherWay } from '../users/blockedEitherWay.js';
import { refuse } from './refusals.js';

export const findMeetup = (db, meetupId) =>
  db.selectFrom('meetups').selectAll().where('id', '=', meetupId).executeTakeFirst();

/**
 * A meetup that is missing, hidden or behind a block gets one answer, so nobody can tell which.
 * Members keep one that a block did not take from them, since losing it would tell them of it.
 * `isBlocked(hostId)` is asked only when it matters.
 */
export const isVisible = async (meetup, userId, isBlocked) =>
  Boolean(meetup) &&
  !meetup.hiddenAt &&
  (meetup.memberIds.includes(userId) || !(await isBlocked(meetup.hostId)));

export const isVisibleTo = (db, meetup, userId) =>
  isVisible(meetup, userId, (hostId) => isBlockedEitherWay(db, userId, hostId));

export async function requireVisible(db, meetup, userId) {
  if (!(await isVisibleTo(db, meetup, userId))) throw refuse('meetup_unavailable');
}
