import { sql } from 'kysely';
import { couldTakeFreedSeat } from '../../rules/participation.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { blockedEitherWay } from '../users/blockedEitherWay.js';
import { announceAccountChange } from '../users/users.js';
import { notifyThoseWho } from './audience.js';

export const addSeatAlert = (db, meetupId, userId) =>
  db
    .insertInto('seatAlerts')
    .values({ meetupId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const dropSeatAlert = compiledOnce((db, meetupId, userId) =>
  db.deleteFrom('seatAlerts').where('meetupId', '=', meetupId).where('userId', '=', userId)
);

/** Those who still wait for a seat, and can still see the meetup. */
export async function readSeatWaiters({ db, now }, meetup) {
  const { rows } = await sql`
    select user_id from seat_alerts join meetups on meetups.id = meetup_id
    where meetup_id = ${meetup.id} and start_at > ${new Date(now)}
      and user_id <> all(${blockedEitherWay('meetups.hostId')})`.execute(db);
  return rows.map(({ userId }) => userId);
}

const hasSeatToTake = ({ status, requestsPaused }) => status === 'open' && !requestsPaused;

/**
 * Everyone who asked hears of a freed seat at once. Their alerts stay, since only one of them gets
 * it. Once it is gone, their open apps fetch Updates again, which no longer offers it.
 */
export async function tellSeatWaiters(tx, before, after) {
  if (hasSeatToTake(before) === hasSeatToTake(after)) return;
  const userIds = await readSeatWaiters(tx, after);
  if (hasSeatToTake(after)) {
    const rows = userIds.map((userId) => ({ userId }));
    await notifyThoseWho(tx, after, rows, couldTakeFreedSeat, { kind: 'seat_opened' });
  } else {
    announceAccountChange(tx, userIds, { changed: 'meetups', meetupId: after.id });
  }
}

export const dropLapsedSeatAlerts = (db, now) =>
  db
    .deleteFrom('seatAlerts')
    .using(['meetups', 'users'])
    .whereRef('meetups.id', '=', 'meetupId')
    .whereRef('users.id', '=', 'userId')
    .where((eb) => eb('startAt', '<=', new Date(now)).or('users.status', '=', 'deleted'))
    .execute();
