import { sql } from 'kysely';
import { PAGE_SIZE } from '../../rules/limits.js';
import { wantsNotification } from '../../rules/notifications.js';
import { DAY_MS } from '../../rules/time.js';
import { findUser } from '../accounts/users.js';
import { isSeated } from '../chat/membership.js';
import { toPage } from '../http/paging.js';
import { toNotification } from './shapes.js';
import { selectTrueNotifications } from './truth.js';

export const NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;

const storedEvents = (userId) => sql`
  select id, user_id, kind, meetup_id, actor_id, seen, read, created_at, data, null as text
  from notifications where user_id = ${userId}`;

// Sending stores nothing for its recipients: each unread room stands for its latest message.
const unreadRooms = (userId, since) => sql`
  select latest.id, user_id, 'chat_message', meetups.id, latest.sender_id,
    latest.seq <= notified_seq, false, latest.sent_at::timestamptz(3), null, latest.text
  from participations join meetups on meetups.id = meetup_id
  cross join lateral (
    select id, seq, sender_id, sent_at, text from messages
    where meetup_id = meetups.id and seq > read_seq 
      and (kind <> 'system' or (data ->> 'event' = 'note_changed' and text <> ''))
      and not hidden and taken_back_at is null
      and sender_id <> all(array(
        select blocked_id from blocks where blocker_id = ${userId}) || ${userId}::uuid)
    order by seq desc limit 1) latest
  where user_id = ${userId} and ${isSeated} and not muted
    and head_seq > read_seq and end_at > ${since}`;

async function readAgenda(db, userId, now) {
  const { rows } = await sql`
    select meetup_id, title as meetup_title, start_at,
      (select count(*)::integer from participations as request
        where request.meetup_id = meetups.id and state = 'pending' and host_id = ${userId})
        as waiting_count
    from participations join meetups on meetups.id = meetup_id
    where user_id = ${userId} and ${isSeated}
      and start_at > ${now} and cancelled_at is null and hidden_at is null
    order by start_at, meetup_id`.execute(db);
  return rows;
}

/** Newest first. */
export async function listNotifications({ db, clock }, userId, { cursor, unseen }) {
  const now = new Date(clock.now());
  const since = new Date(now - NOTIFICATION_LIFETIME_MS);
  const { notificationSettings } = await findUser(db, userId);
  const sources = [storedEvents(userId)];
  if (wantsNotification(notificationSettings, 'chat_message')) {
    sources.push(unreadRooms(userId, since));
  }
  const found = await sql`
    select * from (
      ${selectTrueNotifications(sql`(${sql.join(sources, sql` union all `)})`, now)}) as event
    where ${unseen ? sql`not (seen or settled)` : sql`true`}
    ${cursor ? sql`and (event.created_at, event.id) < (${new Date(cursor[0])}, ${cursor[1]})` : sql``}
    order by event.created_at desc, event.id desc limit ${PAGE_SIZE + 1}`.execute(db);
  const { rows, next } = toPage(found.rows, PAGE_SIZE, (row) => [row.createdAt, row.id]);
  return { items: rows.map(toNotification), next, agenda: await readAgenda(db, userId, now) };
}

/** A chat message's id also covers the earlier messages of its room. */
export async function markSeen(db, userId, { ids, read = false }) {
  await sql`update notifications set seen = true, read = read or ${read}
    where user_id = ${userId} and id = any(${ids})`.execute(db);
  await sql`update participations set notified_seq = shown.seq
    from (select meetup_id, max(seq) as seq from messages where id = any(${ids}) group by 1) shown
    where user_id = ${userId} and participations.meetup_id = shown.meetup_id
      and notified_seq < shown.seq`.execute(db);
}
