import { sql } from 'kysely';
import { PAGE_SIZE, REMINDER_LEAD_MS } from '../../rules/limits.js';
import { wantsNotification } from '../../rules/notifications.js';
import { DAY_MS } from '../../rules/time.js';
import { findUser } from '../accounts/users.js';
import { isSeated } from '../chat/membership.js';
import { toPage } from '../http/paging.js';
import { toNotification, withWords } from './shapes.js';

export const NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;

// A reminder is void once its meetup has moved away, is over or off, or the user has left it.
const storedEvents = (userId, now) => sql`
  select notifications.id, user_id, kind, meetup_id, actor_id, seen, notifications.created_at,
    null as text
  from notifications join meetups on meetups.id = meetup_id
  where user_id = ${userId} and (kind <> 'meetup_reminder' or (
    start_at - notifications.created_at <= ${`${REMINDER_LEAD_MS} milliseconds`}::interval
    and end_at > ${now} and cancelled_at is null and user_id = any(member_ids)))`;

// Sending stores nothing for its recipients: each unread room stands for its latest message.
const unreadRooms = (userId, since) => sql`
  select latest.id, user_id, 'chat_message', meetups.id, latest.sender_id,
    latest.seq <= notified_seq, latest.sent_at::timestamptz(3), latest.text
  from participations join meetups on meetups.id = meetup_id
  cross join lateral (
    select id, seq, sender_id, sent_at, text from messages
    where meetup_id = meetups.id and seq > read_seq and kind <> 'system' and not hidden
      and sender_id <> all(array(
        select blocked_id from blocks where blocker_id = ${userId}) || ${userId}::uuid)
    order by seq desc limit 1) latest
  where user_id = ${userId} and ${isSeated} and not muted
    and head_seq > read_seq and end_at > ${since}`;

/** Newest first. */
export async function listNotifications({ db, clock }, userId, { cursor, unseen }) {
  const now = new Date(clock.now());
  const since = new Date(now - NOTIFICATION_LIFETIME_MS);
  const { notificationSettings } = await findUser(db, userId);
  const sources = [storedEvents(userId, now)];
  if (wantsNotification(notificationSettings, 'chat_message')) {
    sources.push(unreadRooms(userId, since));
  }
  const found = await sql`
    ${withWords(sql`(${sql.join(sources, sql` union all `)})`)}
    ${unseen ? sql`and not event.seen` : sql``}
    ${cursor ? sql`and (event.created_at, event.id) < (${new Date(cursor[0])}, ${cursor[1]})` : sql``}
    order by event.created_at desc, event.id desc limit ${PAGE_SIZE + 1}`.execute(db);
  const { rows, next } = toPage(found.rows, PAGE_SIZE, (row) => [row.createdAt, row.id]);
  return { items: rows.map(toNotification), next };
}

/** A chat message's id also covers the earlier messages of its room. */
export async function markSeen(db, userId, ids) {
  await sql`update notifications set seen = true
    where user_id = ${userId} and id = any(${ids})`.execute(db);
  await sql`update participations set notified_seq = shown.seq
    from (select meetup_id, max(seq) as seq from messages where id = any(${ids}) group by 1) shown
    where user_id = ${userId} and participations.meetup_id = shown.meetup_id
      and notified_seq < shown.seq`.execute(db);
}
