import { sql } from 'kysely';
import { typesWith } from '../../rules/messageKinds.js';

/**
 * SQL for a seat's latest unread message that is announced as a chat message. Join it laterally
 * to `participations` and `meetups`. `functions` is the service of that name.
 */
export const latestUnreadMessage = (functions) => sql`(
  select unread.* from (
    select array(select blocked_id from blocks where blocker_id = participations.user_id) as ids
    offset 0) blocked,
  lateral (
    select * from ${sql.raw(functions.unread_messages)}(meetups.id, meetups.host_id,
      participations.user_id, participations.read_seq, blocked.ids, ${typesWith('notifies')})
    where sender_id is not null order by seq desc limit 1) unread)`;
