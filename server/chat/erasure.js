import { sql } from 'kysely';
import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { lockRows } from '../db/transactions.js';
import { reportsRestingOn } from '../reports/restingOn.js';
import { changeMessages } from '../messageStore/messages.js';

const ERASURE_BATCH = 200;

const hasNoOpenReport = (messageId, authorId) => sql`not exists (
  select from ${reportsRestingOn(messageId, authorId)} where resting.status = 'open')`;

/** The messages stay, and say that their photo is gone. */
async function erasePhotos(tx, photos) {
  if (photos.length === 0) return 0;
  const ids = photos.map(({ messageId }) => messageId);
  const meetupIds = [...new Set(photos.map(({ meetupId }) => meetupId))];
  await lockRows(tx.db, 'meetups', meetupIds);
  await tx.db
    .deleteFrom('messagePhotos')
    .where(sql`message_id = any(${ids})`)
    .execute();
  await changeMessages(tx, meetupIds, sql`id = any(${ids})`, {
    data: sql`data || '{"erased": true}'`,
  });
  return photos.length;
}

const photosIn = (db) => db.selectFrom('messagePhotos').select(['messageId', 'meetupId']);

/** Erases some photos of accounts that are being purged, and returns how many. */
export const erasePhotosOf = async (tx, authorIds) =>
  erasePhotos(
    tx,
    await photosIn(tx.db).where('authorId', 'in', authorIds).limit(ERASURE_BATCH).execute()
  );

/** Erases some of the photos of chats that closed long enough ago, and returns how many. */
export async function erasePhotosOfClosedChats(tx) {
  const closedBy = tx.now - REPORTABLE_FOR_MS;
  const due = await photosIn(tx.db)
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .where(
      sql`(end_at <= ${new Date(closedBy - CHAT_OPEN_AFTER_END_MS)}
        or least(cancelled_at, hidden_at) <= ${new Date(closedBy)})`
    )
    .where(hasNoOpenReport(sql`message_id`, sql`author_id`))
    .limit(ERASURE_BATCH)
    .execute();
  return erasePhotos(tx, due);
}

/**
 * Erases the content of some messages that were taken back long enough ago, from decided reports
 * too, and returns how many. Members see no change, so it takes no sequence number.
 */
export async function eraseTakenBack({ db, now }) {
  const { rows } = await sql`
    with erased as (
      update messages set text = '', data = null where id = any(array(
        select id from messages
        where taken_back_at <= ${new Date(now - REPORTABLE_FOR_MS)}
          and (text <> '' or data is not null)
          and ${hasNoOpenReport(sql`messages.id`, sql`coalesce(sender_id, former_sender_id)`)}
        limit ${ERASURE_BATCH} for no key update skip locked))
      returning id
    ), photos as (
      delete from message_photos where message_id in (select id from erased)
    ), snapshots as (
      update reports set snapshot = snapshot - 'text'
      where target_id in (select id from erased)
    )
    select id from erased`.execute(db);
  return rows.length;
}
