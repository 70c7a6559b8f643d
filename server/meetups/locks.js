import { requireAccess } from '../auth/access.js';
import { lockRows } from '../db/transactions.js';
import { refuse } from './refusals.js';
import { toMeetup } from './shapes.js';
import { requireVisible } from './visibility.js';

/** The lock on a user makes their joins and creates take turns, and wait for a sanction. */
export async function lockActiveUser(work, userId) {
  const [user] = await lockRows(work.db, 'users', [userId]);
  requireAccess('active', user, work.now);
  return user;
}

export async function lockMeetups(work, meetupIds) {
  const rows = await lockRows(work.db, 'meetups', meetupIds);
  return rows.map((row) => toMeetup(row, work.now));
}

export async function lockMeetup(work, meetupId) {
  const [meetup] = await lockMeetups(work, [meetupId]);
  if (!meetup) throw refuse('meetup_unavailable');
  return meetup;
}

export function requireHost(meetup, userId) {
  if (meetup.hostId !== userId) throw refuse('host_only');
}

export async function lockHostedMeetup(work, meetupId, hostId) {
  const meetup = await lockMeetup(work, meetupId);
  await requireVisible(work.db, meetup, hostId);
  requireHost(meetup, hostId);
  return meetup;
}
