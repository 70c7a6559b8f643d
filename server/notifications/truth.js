import { sql } from 'kysely';
import { NOTIFICATION_KINDS } from '../../rules/notificationKinds.js';
import { kindsWhere } from '../../rules/notifications.js';
import { blocks, conditionsAt } from './conditions.js';

// A notification stores ids, and is held against the present on every read. So nothing hidden,
// blocked or purged lingers in it, and no change has to remember to take one back.

/** SQL: every condition holds that the notification's kind names in `column`. */
function holds(column, now) {
  const conditions = conditionsAt(now);
  const cases = kindsWhere((row) => row[column].length > 0).map((kind) => {
    const all = NOTIFICATION_KINDS[kind][column].map((name) => sql`(${conditions[name]})`);
    return sql`when ${sql.lit(kind)} then (${sql.join(all, sql` and `)}) is true`;
  });
  return sql`case event.kind ${sql.join(cases, sql` `)} else true end`;
}

const isKindWhere = (test) => sql`event.kind = any(${kindsWhere(test)})`;

const personWith = (id) => sql`(
  select json_build_object('id', id, 'nickname', nickname, 'photoId', photo_id,
    'mannerScore', manner_score, 'status', status, 'isSample', is_sample)
  from users where id = ${id})`;

// A notification's typed words are those of its line in the chat, which is what gets reported.
const isItsLine = sql`id = (event.data ->> 'lineId')::uuid`;

/** Those of `events` that are still true at `now` (a Date, or SQL), with their words. It ends in a `where` clause. */
export const selectTrueNotifications = (events, now) => sql`
  select event.*, meetups.host_id, meetups.approval_required,
    coalesce((event.data #>> '{lastTimes,startAt}')::timestamptz, meetups.start_at) as start_at,
    coalesce(case when meetups.hidden_at is null then meetups.title end, '') as meetup_title,
    not ${holds('newsWhile', now)} as settled,
    ${personWith(sql`event.actor_id`)} as actor,
    (select hidden from messages where ${isItsLine}) as is_line_hidden,
    (select nullif(text, '') from messages
      where ${isItsLine} and not hidden and event.kind = 'meetup_cancelled'
        and not ${blocks('event.user_id', 'sender_id')}) as line_text
  from ${events} as event left join meetups on meetups.id = event.meetup_id
  where (meetups.hidden_at is null or ${isKindWhere(({ survivesHiding }) => survivesHiding)})
    and ${holds('trueWhile', now)}
    and not ${blocks('event.user_id', 'event.actor_id')}`;
