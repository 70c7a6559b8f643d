import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce.js';
import { isSeated, requireSeat } from './membership.js';
import { refuseChat } from './refusals.js';
import { toMessage } from './shapes.js';

/** A version 7 UUID. Ids that rise with time fill one end of the index, however large it grows. */
export function newMessageId(now) {
  const time = Math.floor(now).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

export const findMessage = (db, messageId) =>
  db.selectFrom('messages').selectAll().where('id', '=', messageId).executeTakeFirst();

/** For reports, which find a deleted account behind its messages until the purge. */
export const authorOf = (row) => row.senderId ?? row.formerSenderId;

/** Whoever joined by this number may read the row. For a proposal, that is all who could vote. */
export function readableUntilSeq({ kind, seq, data, takenBackAt, changeSeq }) {
  if (kind !== 'proposal') return seq;
  if (data?.state !== 'open') return data?.closedSeq ?? seq;
  return takenBackAt ? changeSeq : Infinity;
}

/** A member reads from their own join onward, plus the note and the proposals that were open. */
export const mayRead = (seat, row) =>
  row.meetupId === seat.id &&
  (seat.joinedSeq <= readableUntilSeq(row) || row.id === seat.noteMessageId);

/** The stored row, content included even if withheld, of a message that `seat` may read. */
export async function requireMessage(db, seat, messageId) {
  const row = await findMessage(db, messageId);
  if (!row || !mayRead(seat, row)) throw refuseChat('message_not_found');
  return row;
}

/** A reply holds only an id, so any message of its room will do: each reader looks it up. */
export async function requireQuotable(db, { meetupId, replyToId }) {
  if (replyToId && (await findMessage(db, replyToId))?.meetupId !== meetupId) {
    throw refuseChat('message_not_found');
  }
}

export async function readQuoted(db, meetupId, userId, ids) {
  const seat = await requireSeat(db, meetupId, userId);
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('id', 'in', ids)
    .where('seq', '<=', seat.headSeq)
    .orderBy('seq')
    .execute();
  const items = rows.filter((row) => mayRead(seat, row)).map(toMessage);
  return { items, next: null, headSeq: seat.headSeq };
}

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

async function audienceOf(db, row) {
  const { rows } = await sql`
    select user_id from participations join meetups on meetups.id = meetup_id
    where meetup_id = ${row.meetupId} and ${isSeated}
      and joined_seq <= ${readableUntilSeq(row)}::float8`.execute(db);
  return rows.map(({ userId }) => userId);
}

const takeSeq = compiledOnce((db, meetupId) =>
  db
    .updateTable('meetups')
    .set({ headSeq: sql`head_seq + 1` })
    .where('id', '=', meetupId)
    .returning(['headSeq', 'memberIds'])
);

/** Stores a message, and announces it as `event`. Texts come by `textBatches` instead. */
export async function appendMessage(tx, event, values) {
  const [{ headSeq, memberIds }] = await takeSeq(tx.db, values.meetupId);
  const row = await tx.db
    .insertInto('messages')
    .values({
      ...values,
      id: newMessageId(tx.now),
      seq: headSeq,
      changeSeq: headSeq,
      sentAt: new Date(tx.now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const message = toMessage(row);
  tx.afterCommit(() => tx.realtime.emitTo(memberIds, event, message));
  return message;
}

/** Changes a stored message under a new number, so that catching up finds it again. */
export async function changeMessage(tx, before, values) {
  const [{ headSeq }] = await takeSeq(tx.db, before.meetupId);
  const after = await tx.db
    .updateTable('messages')
    .set({ ...values, changeSeq: headSeq })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const message = toMessage(after);
  const audience = await audienceOf(tx.db, after);
  const event = message.hidden ? 'message:hidden' : 'message:changed';
  tx.afterCommit(() => tx.realtime.emitTo(audience, event, message));
  return message;
}

/**
 * Changes every message that meets `condition` in these locked rooms, under one new number a room.
 * Members are only told to look, since there may be any number of them.
 */
export async function changeMessages(tx, meetupIds, condition, values) {
  const rooms = await tx.db
    .updateTable('meetups')
    .set({ headSeq: sql`head_seq + 1` })
    .where(sql`id = any(${meetupIds})`)
    .returning(['id', 'memberIds'])
    .execute();
  await tx.db
    .updateTable('messages')
    .set({ ...values, changeSeq: sql`(select head_seq from meetups where id = meetup_id)` })
    .where(sql`meetup_id = any(${meetupIds}) and (${condition})`)
    .execute();
  tx.afterCommit(() => {
    for (const { id, memberIds } of rooms) {
      tx.realtime.emitTo(memberIds, 'meetup:touched', { meetupId: id });
    }
  });
}
