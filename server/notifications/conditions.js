import { sql } from 'kysely';
import { REMINDER_LEAD_MS } from '../../rules/limits.js';

// SQL about a notification (`event`) and its meetup (`meetups`).

export const isMember = (userId) => sql`${sql.ref(userId)} = any(meetups.member_ids)`;
export const seatOf = (userId, column) => sql`(select ${sql.ref(column)} from participations
  where meetup_id = event.meetup_id and user_id = ${sql.ref(userId)})`;
export const blocks = (blockerId, blockedId) => sql`exists (select from blocks
  where blocker_id = ${sql.ref(blockerId)} and blocked_id = ${sql.ref(blockedId)})`;

export const isBlockedWithHost = sql`exists (select from blocks
  where (blocker_id = event.user_id and blocked_id = meetups.host_id)
    or (blocker_id = meetups.host_id and blocked_id = event.user_id))`;

const notCancelled = sql`meetups.cancelled_at is null`;
const readerIn = sql`${seatOf('event.user_id', 'state')} in ('joined', 'pending')`;

/** What the table of kinds can name in `trueWhile` and `newsWhile`. */
export const conditionsAt = (now) => ({
  notCancelled,
  live: sql`${notCancelled} and meetups.end_at > ${now}`,
  hidden: sql`meetups.hidden_at is not null`,
  offered: sql`${notCancelled} and not meetups.requests_paused and not ${isBlockedWithHost}`,
  seatFree: sql`meetups.start_at > ${now} and not ${isMember('event.user_id')}
    and cardinality(meetups.member_ids) < meetups.max_participants`,
  startUnmoved: sql`meetups.start_at - event.created_at
    <= ${`${REMINDER_LEAD_MS} milliseconds`}::interval`,

  readerSeated: isMember('event.user_id'),
  readerIn,
  readerOut: sql`not ${readerIn}`,
  readerModerates: sql`(select role from users where id = event.user_id) = 'moderator'`,

  actorSeated: isMember('event.actor_id'),
  actorGone: sql`not ${isMember('event.actor_id')}`,
  actorLate: sql`${seatOf('event.actor_id', 'arrival')} = 'late'`,
  actorPending: sql`${seatOf('event.actor_id', 'state')} = 'pending'`,
  notWithdrawn: sql`${seatOf('event.actor_id', 'state')} <> 'left'`,
  actorAllowsReader: sql`not ${blocks('event.actor_id', 'event.user_id')}`,

  // A report about the reader is left out, as it is from their queue.
  reportOpen: sql`exists (select from reports as head join reports on reports.case_id = head.id
    where head.status = 'open' and head.id = head.case_id
      and reports.reason = event.data ->> 'reason'
      and reports.subject_id is distinct from event.user_id)`,
});
