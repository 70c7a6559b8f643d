import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isOpenProposal } from '../../rules/chat.js';
import { refuseChat } from './refusals.js';
import { toMessage } from './shapes.js';

/** A version 7 UUID. Ids that rise with time fill one end of the index, however large it grows. */
export function newMessageId(now) {
  const time = Math.floor(now).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

export const findMessage = (db, messageId) =>
  db.selectFrom('messages').selectAll().where('id', '=', messageId).executeTakeFirst();

/** The message that an earlier try of this request stored, if there was one. */
export async function findEarlierTry(db, { meetupId, senderId, clientId }, kind) {
  const row = await db
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (row && (row.meetupId !== meetupId || row.kind !== kind)) throw refuseChat('client_id_reused');
  return row;
}

/** The members who may see a stored message: those who were there, or all for an open proposal. */
async function audienceOf(db, row) {
  const { rows } = await sql`
    select user_id from participations join meetups on meetups.id = meetup_id
    where meetup_id = ${row.meetupId} and user_id = any(member_ids)
      and (joined_seq <= ${row.seq} or ${isOpenProposal(row)})`.execute(db);
  return rows.map(({ userId }) => userId);
}

const takeSeq = (db, meetupId) =>
  db
    .updateTable('meetups')
    .set({ headSeq: sql`head_seq + 1` })
    .where('id', '=', meetupId)
    .returning(['headSeq', 'memberIds'])
    .executeTakeFirstOrThrow();

/** Stores a system line or a proposal, and announces it as `event`. Texts come by `textBatches`. */
export async function appendMessage(work, event, values) {
  const { headSeq, memberIds } = await takeSeq(work.db, values.meetupId);
  const row = await work.db
    .insertInto('messages')
    .values({
      ...values,
      id: newMessageId(work.now),
      seq: headSeq,
      changeSeq: headSeq,
      sentAt: new Date(work.now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const message = toMessage(row);
  work.afterCommit(() => work.realtime.emitTo(memberIds, event, message));
  return message;
}

/** Changes a stored message under a new number, so that catching up finds it again. */
export async function changeMessage(work, before, values) {
  const { headSeq } = await takeSeq(work.db, before.meetupId);
  const after = await work.db
    .updateTable('messages')
    .set({ ...values, changeSeq: headSeq })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  // Whoever could see a proposal while it was open also hears how it closed.
  const audience = await audienceOf(work.db, isOpenProposal(before) ? before : after);
  const message = toMessage(after);
  const event = message.hidden ? 'message:hidden' : 'message:changed';
  work.afterCommit(() => work.realtime.emitTo(audience, event, message));
  return message;
}
