import { sql } from 'kysely';
import { findMessage } from '../messageStore/messages.js';
import { notify } from '../notifications/notify.js';

/** Tells the author of a hidden message or profile why, once. An undo takes that back. */
export async function tellAuthor(tx, { targetType, targetId, reason }, author, hidden) {
  const earlier = sql`user_id = ${author.id} and kind = 'content_hidden'
    and data ->> 'targetId' = ${targetId}`;
  if (!hidden) {
    await sql`delete from notifications where ${earlier}`.execute(tx.db);
    return;
  }
  const { rows } = await sql`select from notifications where ${earlier}`.execute(tx.db);
  if (rows.length > 0) return;
  const message = targetType === 'message' ? await findMessage(tx.db, targetId) : undefined;
  const event = { kind: 'content_hidden', meetupId: message?.meetupId, data: { targetId, reason } };
  await notify(tx, [author.id], event);
}
