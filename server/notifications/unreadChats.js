import { sql } from 'kysely';
import { MINUTE_MS } from '../../rules/time.js';
import { isSeated } from '../messageStore/membership.js';
import { latestUnreadMessage } from '../messageStore/unread.js';
import { UNSEEN_FOR_MS } from './smsQueue.js';

const AROUND_START_MS = 30 * MINUTE_MS;

/** SQL for the unmuted seats with an unread message, which is `latest`. It ends in a `where` clause. */
export const unreadSeats = (functions) => sql`
  participations join meetups on meetups.id = participations.meetup_id
  cross join lateral ${latestUnreadMessage(functions)} as latest
  where ${isSeated} and not muted and head_seq > read_seq`;

const unseenSeats = (functions) => sql`${unreadSeats(functions)}
  and head_seq > notified_seq and latest.seq > notified_seq
  and cancelled_at is null and hidden_at is null
  and (select notification_settings ->> 'messages' from users where id = participations.user_id)
    is distinct from 'false'`;

/** Queues one SMS for each member who has not seen a message around the start: "where are you?" */
export async function queueUnreadChats({ db, clock, functions, settings }) {
  if (settings.noticeTextsPerDay === 0) return;
  const now = clock.now();
  await sql`
    insert into notice_texts (id, user_id, meetup_id, topic, class, cause_id, message_seq, due_at)
    select gen_random_uuid(), user_id, meetups.id, 'chat_message', 'nudge', latest.sender_id,
      latest.seq, latest.sent_at + ${`${UNSEEN_FOR_MS} milliseconds`}::interval
    from ${unseenSeats(functions)}
      and start_at between ${new Date(now - AROUND_START_MS)} and ${new Date(now + AROUND_START_MS)}
    on conflict do nothing`.execute(db);
}

/** Those of the queued rows `ids` whose message is still unseen, in the form of notifications. */
export async function readUnseenChats({ db, functions }, ids) {
  const { rows } = await sql`
    select id, 'chat_message' as kind, true as is_news from notice_texts as queued
    where id = any(${ids}) and message_seq is not null and exists (
      select from ${unseenSeats(functions)}
        and participations.user_id = queued.user_id and meetups.id = queued.meetup_id
        and greatest(read_seq, notified_seq) < message_seq
      offset 0)`.execute(db);
  return rows;
}
