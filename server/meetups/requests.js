import { canJoin } from '../../rules/participation.js';
import { PERSON_COLUMNS, toPerson } from '../users/publicProfile.js';
import { lockRows } from '../db/transactions.js';
import { notify } from '../notifications/notify.js';
import { readEligibilities } from '../meetupStore/eligibility.js';
import { endPendingRequests, takeSeat } from './seats.js';

const MAX_REQUESTS_LISTED = 200;

const waitingFor = (db, meetupId) =>
  db
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'userId')
    .where('meetupId', '=', meetupId)
    .where('state', '=', 'pending')
    .orderBy('updatedAt');

export async function readRequests(db, meetupId) {
  const rows = await waitingFor(db, meetupId)
    .select([...PERSON_COLUMNS, 'bio', 'requestNote', 'updatedAt'])
    .limit(MAX_REQUESTS_LISTED)
    .execute();
  return rows.map((row) => ({
    ...toPerson(row),
    bio: row.bio,
    note: row.requestNote,
    requestedAt: row.updatedAt,
  }));
}

/** Seats someone who asked, tells them and the other guests, and returns the meetup. */
export async function grantRequest(tx, meetup, guestId) {
  const seated = await takeSeat(tx, meetup, guestId);
  const otherGuests = meetup.memberIds.filter((id) => id !== meetup.hostId);
  const meetupId = meetup.id;
  await notify(tx, [guestId], { kind: 'request_approved', meetupId });
  await notify(tx, otherGuests, { kind: 'participant_joined', meetupId, actorId: guestId });
  return seated;
}

/** Users are locked before meetups, so this comes before the edit that may seat them. */
export async function lockRequesters({ db }, meetupId, hostId) {
  const rows = await waitingFor(db, meetupId)
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select('userId')
    .where('hostId', '=', hostId)
    .execute();
  await lockRows(
    db,
    'users',
    rows.map(({ userId }) => userId)
  );
}

/**
 * Once approval is off, nobody answers requests: they are granted in order while seats last. The
 * rest end without a bar, so those people can still take a seat that opens.
 */
export async function settleRequests(tx, meetup) {
  // Someone who asked since `lockRequesters` is locked too, but never waited for.
  const waiting = await waitingFor(tx.db, meetup.id)
    .selectAll('users')
    .forNoKeyUpdate('users')
    .skipLocked()
    .execute();
  let current = meetup;
  for (const person of await readEligibilities(tx.db, waiting, tx.now)) {
    if (canJoin(current, person, tx.now)) current = await grantRequest(tx, current, person.id);
  }
  const unseated = await endPendingRequests(tx, current, 'left');
  await notify(tx, unseated, { kind: 'request_rejected', meetupId: meetup.id });
  return current;
}
