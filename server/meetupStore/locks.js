import { requireAccess } from '../runtime/access.js';
import { lockRows } from '../db/transactions.js';
import { refuse } from './refusals.js';
import { toMeetup } from './shapes.js';
import { requireVisible } from './visibility.js';

/** The lock on a user makes their joins and creates take turns, and wait for a sanction. */
export async function lockActiveUser(tx, userId) {
  const [user] = await lockRows(tx.db, 'users', [userId]);
  requireAccess('active', user, tx.now);
  return user;
}

export async function lockMeetups(tx, meetupIds) {
  const rows = await lockRows(tx.db, 'meetups', meetupIds);
  return rows.map((row) => toMeetup(row, tx.now));
}

export async function lockMeetup(tx, meetupId) {
  const [meetup] = await lockMeetups(tx, [meetupId]);
  if (!meetup) throw refuse('meetup_unavailable');
  return meetup;
}

export function requireHost(meetup, userId) {
  if (meetup.hostId !== userId) throw refuse('host_only');
}

export async function lockHostedMeetup(tx, meetupId, hostId) {
  const meetup = await lockMeetup(tx, meetupId);
  await requireVisible(tx.db, meetup, hostId);
  requireHost(meetup, hostId);
  return meetup;
}
