import { sql } from 'kysely';
import { groupedBy } from '../db/groupedBy.js';
import { lockRows } from '../db/transactions.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { setMessagesHidden } from '../messageStore/withholding.js';
import { accountIdsOf } from '../users/sanctions.js';
import { hasPostsHidden, hasStandingHide } from './hiddenContent.js';

// A ban can hide all that someone posted. They may have posted any amount, so that, and its
// undoing, goes in batches: the ruling does the first, and a job the rest.

const BATCH = { meetups: 10, messages: 2000 };

/** Brings one batch of a person's posts in line with the record, and says whether more remain. */
export async function syncHiddenPosts(tx, { userId, reason }) {
  const { db } = tx;
  await lockRows(db, 'users', [userId]);
  const [{ hidden, authorIds }] = (
    await sql`select ${hasPostsHidden(userId)} as hidden,
      ${accountIdsOf(userId)} as author_ids`.execute(db)
  ).rows;
  const isOutdated = (isHidden, id) =>
    hidden ? sql`not ${isHidden}` : sql`${isHidden} and not ${hasStandingHide(id)}`;

  const { rows: meetups } = await sql`
    select meetups.id from participations join meetups on meetups.id = participations.meetup_id
    where user_id = any(${authorIds}) and host_id = user_id
      and ${isOutdated(sql`(hidden_at is not null)`, sql`meetups.id`)}
    order by start_at desc limit ${BATCH.meetups}`.execute(db);
  for (const { id } of meetups) await setMeetupHidden(tx, id, hidden, reason);

  const { rows: messages } = await sql`
    select id, meetup_id from messages
    where (sender_id = any(${authorIds}) or former_sender_id = any(${authorIds}))
      and (kind <> 'system' or text <> '') and ${isOutdated(sql`hidden`, sql`messages.id`)}
    limit ${BATCH.messages}`.execute(db);
  const messagesIn = groupedBy(messages, ({ meetupId }) => meetupId);
  const roomIds = [...new Set(messages.map(({ meetupId }) => meetupId))];
  for (const roomId of roomIds.slice(0, BATCH.meetups)) {
    const ids = messagesIn(roomId).map(({ id }) => id);
    await setMessagesHidden(tx, roomId, ids, hidden);
  }

  const postsPending =
    Math.max(meetups.length, roomIds.length) >= BATCH.meetups || messages.length === BATCH.messages;
  await db
    .updateTable('moderationActions')
    .set({ postsPending })
    .where((eb) => eb.and({ userId, hidesPosts: true }))
    .execute();
  return postsPending;
}
