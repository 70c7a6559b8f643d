import { sql } from 'kysely';
import { readOnlyReason } from '../../rules/meetupStatus.js';
import { lockRows } from '../db/transactions.js';
import { toMeetupItem } from '../meetupStore/shapes.js';
import { refuseChat } from './refusals.js';

/** SQL for "this participation may use this meetup's chat". */
export const isSeated = sql`participations.state = 'joined'
  and participations.user_id = any(meetups.member_ids)`;

/** The meetup's row with the member's `joinedSeq` and `arrival`, or undefined for anyone else. */
export const findSeat = (db, meetupId, userId) =>
  db
    .selectFrom('meetups')
    .innerJoin('participations', 'participations.meetupId', 'meetups.id')
    .selectAll('meetups')
    .select(['participations.joinedSeq', 'participations.arrival'])
    .where('meetups.id', '=', meetupId)
    .where('participations.userId', '=', userId)
    .where(isSeated)
    .executeTakeFirst();

export async function requireSeat(db, meetupId, userId) {
  const seat = await findSeat(db, meetupId, userId);
  if (!seat) throw refuseChat('not_member');
  return seat;
}

/** As `requireSeat`, and nobody else changes the room until the transaction ends. */
export async function lockSeat(tx, meetupId, userId) {
  await lockRows(tx.db, 'meetups', [meetupId]);
  return requireSeat(tx.db, meetupId, userId);
}

export function requireWritable(seat, now) {
  const reason = readOnlyReason(toMeetupItem(seat, now), now);
  if (reason) throw refuseChat('chat_closed', { reason });
}

export const updateSeat = (db, meetupId, userId, values) =>
  db
    .updateTable('participations')
    .set(values)
    .where('meetupId', '=', meetupId)
    .where('userId', '=', userId)
    .execute();
