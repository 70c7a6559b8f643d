import { sql } from 'kysely';
import { PHOTO_LIMITS } from '../../rules/chat.js';
import { lockActiveUser } from '../meetupStore/locks.js';
import { reportsRestingOn } from '../reports/restingOn.js';
import { findSeat, lockSeat, requireWritable } from '../messageStore/membership.js';
import {
  appendMessage,
  authorOf,
  findEarlierTry,
  findMessage,
  mayRead,
  requireQuotable,
} from '../messageStore/messages.js';
import { refuseChat } from '../messageStore/refusals.js';
import { toMessage } from '../messageStore/shapes.js';

/** Resolves to the message of an earlier try, or to nothing if this one may be stored. */
export async function checkPhoto({ db, now }, seat, send) {
  const earlier = await findEarlierTry(db, send, 'photo');
  if (earlier) return toMessage(earlier);
  requireWritable(seat, now);
  await requireQuotable(db, send);
  const { count } = await db
    .selectFrom('messagePhotos')
    .select(sql`count(*)::integer`.as('count'))
    .where('authorId', '=', send.senderId)
    .where('meetupId', '=', send.meetupId)
    .executeTakeFirstOrThrow();
  if (count >= PHOTO_LIMITS.perMember) throw refuseChat('too_many_photos');
  return undefined;
}

/** `send` is `{ meetupId, senderId, clientId, replyToId? }`. */
export async function storePhoto(tx, send, { jpeg, width, height }) {
  const { meetupId, senderId } = send;
  await lockActiveUser(tx, senderId);
  const earlier = await checkPhoto(tx, await lockSeat(tx, meetupId, senderId), send);
  if (earlier) return earlier;
  const message = await appendMessage(tx, 'message:new', {
    ...send,
    kind: 'photo',
    data: { width, height },
  });
  await tx.db
    .insertInto('messagePhotos')
    .values({ messageId: message.id, meetupId, authorId: senderId, jpeg })
    .execute();
  return message;
}

async function isReported(db, row) {
  const reports = reportsRestingOn(sql.val(row.id), sql.val(authorOf(row)));
  return (await sql`select from ${reports} limit 1`.execute(db)).rows.length > 0;
}

/** A photo is for those who may read its message and, once reported, for moderators but its author. */
export async function requirePhotoAccess(db, { id, messageId }, { userId, isModerator }) {
  const [seat, row] = await Promise.all([findSeat(db, id, userId), findMessage(db, messageId)]);
  const isKept = row?.meetupId === id && row.kind === 'photo' && row.data && !row.data.erased;
  if (isKept && isModerator && authorOf(row) !== userId && (await isReported(db, row))) return;
  if (!seat) throw refuseChat('not_member');
  if (!isKept || !mayRead(seat, row) || !toMessage(row).data) throw refuseChat('message_not_found');
}

export async function readMessagePhoto(db, messageId) {
  const photo = await db
    .selectFrom('messagePhotos')
    .select('jpeg')
    .where('messageId', '=', messageId)
    .executeTakeFirst();
  if (!photo) throw refuseChat('message_not_found');
  return Buffer.from(photo.jpeg);
}
