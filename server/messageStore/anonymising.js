import { sql } from 'kysely';
import { lockRows } from '../db/transactions.js';
import { changeMessages } from './messages.js';

// A batch's rooms are locked until it commits, and their chats wait that long.
const ROOMS_PER_BATCH = 100;
export const MESSAGES_PER_BATCH = 2500;

/** A cursor says that all rooms before `meetupId` are done, and that one up to `seq`. */
export const FIRST_ROOM = { meetupId: '00000000-0000-0000-0000-000000000000', seq: 0 };

/** Whole rooms for as long as they fit, or else the next part of the first. */
function planBatch(rooms, cursor) {
  const fromSeq = rooms[0].id === cursor.meetupId ? cursor.seq : 0;
  const toSeq = fromSeq + MESSAGES_PER_BATCH;
  if (rooms[0].headSeq > toSeq) {
    const range = sql`seq > ${fromSeq} and seq <= ${toSeq}`;
    return { count: 1, range, next: { meetupId: rooms[0].id, seq: toSeq } };
  }
  let total = 0;
  const fitting = rooms.filter(({ headSeq }) => (total += headSeq) <= MESSAGES_PER_BATCH);
  const count = fromSeq > 0 ? 1 : Math.min(fitting.length, ROOMS_PER_BATCH);
  const next = rooms[count] ? { meetupId: rooms[count].id, seq: 0 } : null;
  return { count, range: sql`seq > ${fromSeq}`, next };
}

/**
 * Takes the author off one batch of this user's messages, except in rooms where a member blocks
 * them: there the id is what keeps their messages collapsed. Returns the cursor of the next batch,
 * or null after the last.
 */
export async function anonymiseMessages(tx, userId, cursor) {
  const rooms = await tx.db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select(['meetups.id', 'headSeq'])
    .where('userId', '=', userId)
    .where('meetupId', '>=', cursor.meetupId)
    .orderBy('meetupId')
    .limit(ROOMS_PER_BATCH + 1)
    .execute();
  if (rooms.length === 0) return null;
  const { count, range, next } = planBatch(rooms, cursor);
  const meetupIds = rooms.slice(0, count).map(({ id }) => id);
  await lockRows(tx.db, 'meetups', meetupIds);
  const isTheirsAndUnblocked = sql`${range} and sender_id = ${userId} and meetup_id not in (
    select meetups.id from meetups join blocks on blocker_id = any(member_ids)
    where meetups.id = any(${meetupIds}) and blocked_id = ${userId})`;
  await changeMessages(tx, meetupIds, isTheirsAndUnblocked, {
    formerSenderId: userId,
    senderId: null,
    clientId: null,
  });
  return next;
}
