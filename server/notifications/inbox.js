import { sql } from 'kysely';
import { PAGE_SIZE } from '../../rules/limits.js';
import { wantsNotification } from '../../rules/notifications.js';
import { DAY_MS } from '../../rules/time.js';
import { isSeated } from '../messageStore/membership.js';
import { sharedQuery } from '../db/batchLoader.js';
import { toPage } from '../http/paging.js';
import { toNotification } from './shapes.js';
import { selectTrueNotifications } from './truth.js';
import { unreadSeats } from './unreadChats.js';

export const NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;

const storedEvents = (userId) => sql`
  select id, user_id, kind, meetup_id, actor_id, seen, read, created_at, data, null as text,
    known_title, known_start_at
  from notifications where user_id = ${userId}`;

// Sending stores nothing for its recipients: each unread room stands for its latest message.
const unreadRooms = (functions, userId, since) => sql`
  select latest.id, user_id, 'chat_message', meetups.id, latest.sender_id,
    latest.seq <= notified_seq, false, latest.sent_at::timestamptz(3), null, latest.text,
    title, start_at
  from ${unreadSeats(functions)} and user_id = ${userId} and end_at > ${since}`;

const AGENDA_VALUES = { userId: 'uuid', now: 'timestamptz' };

const selectAgenda = ({ userId, now }) => sql`
  select meetup_id, title as meetup_title, start_at,
    (select count(*)::integer from participations as request
      where request.meetup_id = meetups.id and state = 'pending' and host_id = ${userId})
      as waiting_count
  from participations join meetups on meetups.id = meetup_id
  where user_id = ${userId} and ${isSeated}
    and start_at > ${now} and cancelled_at is null and hidden_at is null
  order by start_at, meetup_id`;

const PAGE_VALUES = {
  ...AGENDA_VALUES,
  since: 'timestamptz',
  wantsChat: 'boolean',
  unseenOnly: 'boolean',
  beforeTime: 'timestamptz',
  beforeId: 'uuid',
};

function selectPage(
  functions,
  { userId, now, since, wantsChat, unseenOnly, beforeTime, beforeId }
) {
  const events = sql`(${storedEvents(userId)} union all ${unreadRooms(functions, userId, since)} and ${wantsChat})`;
  return sql`
    select * from (${selectTrueNotifications(events, now)}) as event
    where not (${unseenOnly} and seen) and not (${unseenOnly} and settled)
      and (${beforeId} is null or (created_at, id) < (${beforeTime}, ${beforeId}))
    order by created_at desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}`;
}

/** `listNotifications({ id, notificationSettings }, { cursor, unseen })`, newest first. */
export function createInboxReader({ db, clock, functions }) {
  const readPage = sharedQuery(db, PAGE_VALUES, (values) => selectPage(functions, values));
  const readAgenda = sharedQuery(db, AGENDA_VALUES, selectAgenda);
  return async (user, { cursor, unseen = false }) => {
    const now = new Date(clock.now());
    const values = {
      userId: user.id,
      now,
      since: new Date(now - NOTIFICATION_LIFETIME_MS),
      wantsChat: wantsNotification(user.notificationSettings, 'chat_message'),
      unseenOnly: unseen,
      beforeTime: cursor && new Date(cursor[0]),
      beforeId: cursor?.[1],
    };
    const [found, agenda] = await Promise.all([readPage(values), readAgenda(values)]);
    const { rows, next } = toPage(found, PAGE_SIZE, (row) => [row.createdAt, row.id]);
    return { items: rows.map(toNotification), next, agenda };
  };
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
