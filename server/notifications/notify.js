import { sql } from 'kysely';
import { SETTING_OF_KIND } from '../../rules/notifications.js';
import { toNotification, withWords } from './shapes.js';

/** Stores one event for each user who wants its kind, and tells their open apps on commit. */
export async function notify(work, userIds, { kind, meetupId, actorId = null }) {
  if (userIds.length === 0) return;
  const { rows } = await sql`
    with stored as (
      insert into notifications (user_id, kind, meetup_id, actor_id, created_at)
      select id, ${kind}, ${meetupId}, ${actorId}, ${new Date(work.now)} from users
      where id = any(${userIds}) and status in ('active', 'suspended')
        and notification_settings ->> ${SETTING_OF_KIND[kind]}::text is distinct from 'false'
      returning *)
    ${withWords(sql`stored`)}`.execute(work.db);
  work.afterCommit(() => {
    for (const row of rows) work.realtime.emitTo([row.userId], 'notification', toNotification(row));
  });
}
