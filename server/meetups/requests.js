import { venueOf } from '../../rules/distance.js';
import { conditionRefusal } from '../../rules/joining.js';
import { venueRefusal } from '../../rules/neighborhood.js';
import { canJoin } from '../../rules/participation.js';
import { PERSON_COLUMNS, toPerson } from '../users/publicProfile.js';
import { trackRecordOf } from '../users/trackRecord.js';
import { lockRows } from '../db/transactions.js';
import { notify } from '../notifications/notify.js';
import { readEligibilities } from '../meetupStore/eligibility.js';
import { tellOfJoin } from './blockedMembers.js';
import { endPendingRequests, takeSeat } from './seats.js';

const MAX_REQUESTS_LISTED = 200;

const waitingFor = (db, meetupId) =>
  db
    .selectFrom('participations')
    .innerJoin('users', 'users.id', 'userId')
    .where('meetupId', '=', meetupId)
    .where('state', '=', 'pending')
    .orderBy('updatedAt');

export async function readRequests(db, meetupId, now) {
  const rows = await waitingFor(db, meetupId)
    .select([...PERSON_COLUMNS, 'bio', 'requestNote', 'updatedAt'])
    .select(trackRecordOf(new Date(now)).as('trackRecord'))
    .limit(MAX_REQUESTS_LISTED)
    .execute();
  return rows.map((row) => ({
    ...toPerson(row),
    ...row.trackRecord,
    bio: row.bio,
    note: row.requestNote,
    requestedAt: row.updatedAt,
  }));
}

/** Seats someone who asked, tells them and the other guests, and returns the meetup. */
export async function grantRequest(tx, meetup, guestId) {
  const seated = await takeSeat(tx, meetup, guestId);
  const otherGuests = meetup.memberIds.filter((id) => id !== meetup.hostId);
  await notify(tx, [guestId], { kind: 'request_approved', meetupId: meetup.id });
  await tellOfJoin(tx, meetup, guestId, otherGuests, { wasApproved: true });
  return seated;
}

/** Ends requests that the host did not reject, and says why. Those people may come again. */
export async function closeRequests(tx, meetup, outcome, onlyIds) {
  const userIds = await endPendingRequests(tx, meetup, 'left', onlyIds);
  await notify(tx, userIds, { kind: 'request_closed', meetupId: meetup.id, data: { outcome } });
}

/** After new conditions or a move, a request that could no longer be approved does not wait on. */
export async function closeExcludedRequests(tx, meetup) {
  const waiting = await waitingFor(tx.db, meetup.id).selectAll('users').execute();
  if (waiting.length === 0) return;
  const isExcluded = (person) =>
    conditionRefusal(meetup, person) ||
    venueRefusal(person.neighborhoods, venueOf(meetup), tx.now) === 'venue_too_far';
  const people = await readEligibilities(tx.db, waiting, tx.now);
  const excludedIds = people.filter(isExcluded).map(({ id }) => id);
  await closeRequests(tx, meetup, 'conditions', excludedIds);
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
  await closeRequests(tx, current, current.status === 'full' ? 'full' : 'unavailable');
  return current;
}
