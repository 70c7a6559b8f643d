import { sql } from 'kysely';
import { lockRows } from '../db/transactions.js';
import { findMessage, mayRead } from './messages.js';
import { findSeat } from './membership.js';
import { changeWithNote } from './withholding.js';

/** The stored row, content included even if hidden, when `userId` can see the message. */
export async function readableMessage(db, messageId, userId) {
  const row = await findMessage(db, messageId);
  const seat = row && (await findSeat(db, row.meetupId, userId));
  return seat && mayRead(seat, row) ? row : undefined;
}

export async function setMessageHidden(work, messageId, hidden) {
  const { meetupId } = await findMessage(work.db, messageId);
  const [meetup] = await lockRows(work.db, 'meetups', [meetupId]);
  const row = await findMessage(work.db, messageId);
  if (row.hidden !== hidden) await changeWithNote(work, meetup, row, { hidden });
}

/**
 * Takes the author off everything that a user wrote. It locks every room that they were ever in,
 * so call it before anything else in the transaction locks a meetup.
 */
export async function anonymiseMessages(work, userId) {
  const seats = await work.db
    .selectFrom('participations')
    .select('meetupId')
    .where('userId', '=', userId)
    .execute();
  const meetupIds = seats.map(({ meetupId }) => meetupId);
  await lockRows(work.db, 'meetups', meetupIds);
  const { rows } = await sql`
    with rooms as (
      update meetups set head_seq = head_seq + 1 where id = any(${meetupIds})
      returning id, head_seq, member_ids
    ), anonymised as (
      update messages set sender_id = null, client_id = null, change_seq = rooms.head_seq
      from rooms where sender_id = ${userId} and meetup_id = rooms.id
    )
    select id, member_ids from rooms`.execute(work.db);
  work.afterCommit(() => {
    for (const { id, memberIds } of rows) {
      work.realtime.emitTo(memberIds, 'meetup:touched', { meetupId: id });
    }
  });
}
