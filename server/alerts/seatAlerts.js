import { couldTakeFreedSeat } from '../../rules/participation.js';
import { compiledOnce } from '../db/compiledOnce.js';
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

/** Everyone who asked hears at once. Their alerts stay, since only one of them gets the seat. */
export async function tellOfFreedSeat(tx, before, after) {
  if (before.status === 'open' || after.status !== 'open') return;
  const alerts = await tx.db
    .selectFrom('seatAlerts')
    .select('userId')
    .where('meetupId', '=', after.id)
    .execute();
  await notifyThoseWho(tx, after, alerts, couldTakeFreedSeat, { kind: 'seat_opened' });
}

export const dropLapsedSeatAlerts = (db, now) =>
  db
    .deleteFrom('seatAlerts')
    .using(['meetups', 'users'])
    .whereRef('meetups.id', '=', 'meetupId')
    .whereRef('users.id', '=', 'userId')
    .where((eb) => eb('startAt', '<=', new Date(now)).or('users.status', '=', 'deleted'))
    .execute();
