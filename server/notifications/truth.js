import { sql } from 'kysely';
import { REMINDER_LEAD_MS } from '../../rules/limits.js';

// A notification stores ids, and is held against the present on every read. So nothing hidden,
// blocked or purged lingers in it, and no change has to remember to take one back.

// Whoever lost a seat is not told of a later hide, and must still know not to come.
const SHOWN_WHILE_HIDDEN = ['meetup_hidden', 'content_hidden', 'seat_lost'];

const isMember = (userId) => sql`${sql.ref(userId)} = any(meetups.member_ids)`;
const seatOf = (userId, column) => sql`(select ${sql.ref(column)} from participations
  where meetup_id = event.meetup_id and user_id = ${sql.ref(userId)})`;
const readerBlocks = (userId) => sql`exists (
  select from blocks where blocker_id = event.user_id and blocked_id = ${sql.ref(userId)})`;

// A notification's typed words are those of its line in the chat, which is what gets reported.
const isItsLine = sql`id = (event.data ->> 'lineId')::uuid`;
const isOn = sql`meetups.cancelled_at is null`;
const isInvolved = sql`${seatOf('event.user_id', 'state')} in ('joined', 'pending')`;
const isOffered = sql`${isOn} and not exists (select from blocks
  where (blocker_id = event.user_id and blocked_id = meetups.host_id)
    or (blocker_id = meetups.host_id and blocked_id = event.user_id))`;

/** What must hold for a kind not to mislead. */
const trueWhile = (now) => ({
  participant_joined: sql`${isMember('event.user_id')} and ${isMember('event.actor_id')}`,
  participant_left: sql`not ${isMember('event.actor_id')}`,
  participant_late: sql`${isOn} and ${isMember('event.user_id')} and meetups.end_at > ${now}
    and ${seatOf('event.actor_id', 'arrival')} = 'late'`,
  join_requested: sql`${seatOf('event.actor_id', 'state')} <> 'left'`,
  request_approved: sql`${isOn} and ${isMember('event.user_id')}`,
  request_rejected: sql`not ${isInvolved}`,
  seat_lost: sql`not ${isInvolved}`,
  meetup_reminder: sql`${isOn} and ${isMember('event.user_id')} and meetups.end_at > ${now}
    and meetups.start_at - event.created_at <= ${`${REMINDER_LEAD_MS} milliseconds`}::interval`,
  meetup_hidden: sql`meetups.hidden_at is not null`,
  meetup_restored: isOn,
  seat_opened: isOffered,
  meetup_nearby: isOffered,
  invited: isOffered,
});

/** What must hold for a kind to ask for attention. Otherwise it is settled, and only history. */
function newsWhile(now) {
  const canBeTaken = sql`meetups.start_at > ${now} and not ${isMember('event.user_id')}
    and cardinality(meetups.member_ids) < meetups.max_participants`;
  return {
    join_requested: sql`${seatOf('event.actor_id', 'state')} = 'pending'`,
    plan_changed: sql`${isOn} and ${isInvolved}`,
    seat_opened: canBeTaken,
    meetup_nearby: canBeTaken,
    invited: canBeTaken,
  };
}

function byKind(conditions) {
  const cases = Object.entries(conditions).map(
    ([kind, condition]) => sql`when ${sql.lit(kind)} then (${condition}) is true`
  );
  return sql`case event.kind ${sql.join(cases, sql` `)} else true end`;
}

/** Those of `events` that are still true at `now` (a Date, or SQL), with their words. It ends in a `where` clause. */
export const selectTrueNotifications = (events, now) => sql`
  select event.*, meetups.host_id,
    coalesce((event.data #>> '{lastTimes,startAt}')::timestamptz, meetups.start_at) as start_at,
    coalesce(case when meetups.hidden_at is null then meetups.title end, '') as meetup_title,
    not ${byKind(newsWhile(now))} as settled,
    (select json_build_object('id', id, 'nickname', nickname, 'photoId', photo_id,
        'mannerScore', manner_score, 'status', status, 'isSample', is_sample)
      from users where id = event.actor_id) as actor,
    (select hidden from messages where ${isItsLine}) as is_line_hidden,
    (select nullif(text, '') from messages
      where ${isItsLine} and not hidden and event.kind = 'meetup_cancelled'
        and not ${readerBlocks('sender_id')}) as line_text
  from ${events} as event left join meetups on meetups.id = event.meetup_id
  where (meetups.hidden_at is null or event.kind = any(${SHOWN_WHILE_HIDDEN}))
    and ${byKind(trueWhile(now))}
    and not ${readerBlocks('event.actor_id')}`;
