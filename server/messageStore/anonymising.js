import { sql } from 'kysely';
import { lockRows } from '../db/transactions.js';
import { changeMessages } from './messages.js';

/**
 * Takes the author off everything that these users wrote, except in rooms where a member blocks
 * them: there the id is what keeps their messages collapsed. It locks every room that they were
 * ever in, so call it before anything else in the transaction locks a meetup.
 */
export async function anonymiseMessages(tx, userIds) {
  const seats = await tx.db
    .selectFrom('participations')
    .select('meetupId')
    .where(sql`user_id = any(${userIds})`)
    .execute();
  const meetupIds = seats.map(({ meetupId }) => meetupId);
  await lockRows(tx.db, 'meetups', meetupIds);
  const isTheirsAndUnblocked = sql`sender_id = any(${userIds}) and not exists (
    select from blocks join meetups on blocker_id = any(member_ids)
    where meetups.id = meetup_id and blocked_id = sender_id)`;
  await changeMessages(tx, meetupIds, isTheirsAndUnblocked, {
    formerSenderId: sql`sender_id`,
    senderId: null,
    clientId: null,
  });
}
