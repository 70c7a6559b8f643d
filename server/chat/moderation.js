import { sql } from 'kysely';
import { lockRows } from '../db/transactions.js';
import { findMessage } from './messages.js';
import { changeWithNote } from './withholding.js';

export async function setMessageHidden(work, messageId, hidden) {
  const { meetupId } = await findMessage(work.db, messageId);
  const [meetup] = await lockRows(work.db, 'meetups', [meetupId]);
  const row = await findMessage(work.db, messageId);
  if (row.hidden !== hidden) await changeWithNote(work, meetup, row, { hidden });
}

/**
 * Takes the author off everything that these users wrote, except in rooms where a member blocks
 * them: there the id is what keeps their messages collapsed. It locks every room that they were
 * ever in, so call it before anything else in the transaction locks a meetup.
 */
export async function anonymiseMessages(work, userIds) {
  const seats = await work.db
    .selectFrom('participations')
    .select('meetupId')
    .where(sql`user_id = any(${userIds})`)
    .execute();
  const meetupIds = seats.map(({ meetupId }) => meetupId);
  await lockRows(work.db, 'meetups', meetupIds);
  const { rows } = await sql`
    with rooms as (
      update meetups set head_seq = head_seq + 1 where id = any(${meetupIds})
      returning id, head_seq, member_ids
    ), anonymised as (
      update messages
      set former_sender_id = sender_id, sender_id = null, client_id = null,
        change_seq = rooms.head_seq
      from rooms where sender_id = any(${userIds}) and meetup_id = rooms.id
        and not exists (
          select from blocks where blocked_id = sender_id and blocker_id = any(rooms.member_ids))
    )
    select id, member_ids from rooms`.execute(work.db);
  work.afterCommit(() => {
    for (const { id, memberIds } of rows) {
      work.realtime.emitTo(memberIds, 'meetup:touched', { meetupId: id });
    }
  });
}
