import { sql } from 'kysely';
import { NOTIFICATION_KINDS } from '../../rules/notificationKinds.js';
import { kindsWhere } from '../../rules/notifications.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { toNotification } from './shapes.js';
import { queueSms, withdrawSms } from './smsQueue.js';
import { selectTrueNotifications } from './truth.js';

// A row that is being marked seen is left in place: waiting for it could deadlock.
// As a plain join, statistics from before a burst would have every row meet every recipient.
const store = compiledOnce(
  (db, userIds, meetupIds, kind, replacedKinds, oneForEach, setting, actorId, data, now) => sql`
    with recipient as (
      select distinct * from unnest(${userIds}::uuid[], ${meetupIds}::uuid[]) as one(user_id, meetup_id)
    ), replaced as (
      delete from notifications where id = any(array(
        select earlier.id from recipient cross join lateral (
          select id from notifications
          where user_id = recipient.user_id
            and (meetup_id = recipient.meetup_id or coalesce(meetup_id, recipient.meetup_id) is null)
            and kind = any(${replacedKinds}) and actor_id is not distinct from ${actorId}
            and data ->> ${oneForEach}::text is not distinct from ${data}::jsonb ->> ${oneForEach}::text
          for update skip locked) earlier))
    ), stored as (
      insert into notifications (user_id, kind, meetup_id, actor_id, data, created_at,
        known_title, known_start_at)
      select user_id, ${kind}, meetup_id, ${actorId}, ${data}::jsonb, ${now}, title, start_at
      from recipient join users on users.id = user_id left join meetups on meetups.id = meetup_id
      where users.status in ('active', 'suspended')
        and notification_settings ->> ${setting}::text is distinct from 'false'
      returning *)
    ${selectTrueNotifications(sql`stored`, now)}`
);

/** As `notify`, for many meetups at once. Each recipient is `{ userId, meetupId }`. */
export async function notifyEach(tx, recipients, { kind, actorId = null, urgent, ...event }) {
  if (recipients.length === 0) return;
  const userIds = recipients.map(({ userId }) => userId);
  const meetupIds = recipients.map(({ meetupId }) => meetupId);
  const { topic, oneForEach, setting, undoes } = NOTIFICATION_KINDS[kind];
  const replacedKinds = topic ? kindsWhere((row) => row.topic === topic) : [];
  const data = urgent === undefined ? event.data : { ...event.data, urgent };
  const values = [kind, replacedKinds, oneForEach, setting, actorId, data ?? null];
  const unaware = undoes ? await withdrawSms(tx.db, undoes, meetupIds) : [];
  const rows = await store(tx.db, userIds, meetupIds, ...values, new Date(tx.now));
  const toBeReached = rows.filter(({ userId }) => !unaware.includes(userId));
  await queueSms(tx, toBeReached, event.causeId);
  tx.afterCommit(() => {
    for (const row of rows) tx.realtime.emitTo([row.userId], 'notification', toNotification(row));
  });
}

/**
 * Stores a notification for each user who wants its kind, in place of their earlier one on that
 * topic, and tells their open apps on commit. Call it after the change that it tells of.
 * The event is `{ kind, meetupId?, actorId?, data?, urgent?, causeId? }`. `urgent` overrides the
 * kind's row, and `causeId` is the account that its SMS counts against, if not the actor or the host.
 */
export const notify = (tx, userIds, { meetupId = null, ...event }) =>
  notifyEach(
    tx,
    userIds.map((userId) => ({ userId, meetupId })),
    event
  );
