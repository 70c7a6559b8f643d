import { sql } from 'kysely';
import { NOTIFICATION_KINDS } from '../../rules/notificationKinds.js';
import { kindsWhere } from '../../rules/notifications.js';
import { BARRED_STATES } from '../../rules/participation.js';
import { blocks, conditionsAt, isBlockedWithHost, isMember, seatOf } from './conditions.js';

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

// A removal counts as a block does, so that the one cannot be told from the other.
const isShutOut = sql`not ${isMember('event.user_id')} and (${isBlockedWithHost}
  or ${seatOf('event.user_id', 'state')} = any(${BARRED_STATES}))`;

/** Whoever is shut out of a meetup learns of no later change to it. */
const asKnown = (column) => sql`case when ${isShutOut}
  then ${sql.ref(`event.known_${column}`)} else ${sql.ref(`meetups.${column}`)} end`;

/** Those of `events` that are still true at `now` (a Date, or SQL), with their words. It ends in a `where` clause. */
export const selectTrueNotifications = (events, now) => sql`
  select event.*, meetups.host_id, meetups.approval_required,
    cardinality(meetups.member_ids) as member_count,
    coalesce((event.data #>> '{lastTimes,startAt}')::timestamptz, ${asKnown('start_at')}) as start_at,
    coalesce(case when meetups.hidden_at is null then ${asKnown('title')} end, '') as meetup_title,
    not ${holds('newsWhile', now)} as settled,
    (select json_build_object('id', id, 'nickname', nickname, 'photoId', photo_id,
        'mannerScore', manner_score, 'status', status, 'isSample', is_sample)
      from users where id = event.actor_id) as actor,
    (select json_agg(json_build_object('id', id, 'nickname', nickname)) from users
      where event.actor_id is not null and ${isMember('event.user_id')}
        and id = any(meetups.member_ids)) as members,
    (select to_json(messages) from messages where id = (event.data ->> 'lineId')::uuid) as line,
    event.data ->> 'lineId' is not null and ${blocks('event.user_id', 'meetups.host_id')}
      as is_line_collapsed
  from ${events} as event left join meetups on meetups.id = event.meetup_id
  where (meetups.hidden_at is null or event.kind = any(${kindsWhere((row) => row.survivesHiding)}))
    and ${holds('trueWhile', now)}
    and not ${blocks('event.user_id', 'event.actor_id')}`;
