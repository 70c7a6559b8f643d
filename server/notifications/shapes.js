import { sql } from 'kysely';
import * as z from 'zod';
import { SETTING_OF_KIND } from '../../rules/notifications.js';
import { id } from '../../rules/schemas/fields.js';
import { personSchema, toPerson } from '../accounts/publicProfile.js';
import { timestamp } from '../http/schemas.js';

export const notificationSchema = z.object({
  id: id.describe("For a chat message, the message's id"),
  kind: z.enum(Object.keys(SETTING_OF_KIND)),
  meetupId: id,
  meetupTitle: z.string(),
  startAt: timestamp,
  actor: personSchema.nullable().describe('Who joined, asked or wrote'),
  text: z.string().nullable().describe("A room's latest unread message"),
  seen: z.boolean(),
  createdAt: timestamp,
});

/**
 * A notification stores only ids. Its words are looked up on every read, so that nothing hidden,
 * blocked or purged lingers in it. `events` is SQL for rows shaped like `notifications`.
 */
export const withWords = (events) => sql`
  select event.*, meetups.title as meetup_title, meetups.start_at,
    (select json_build_object('id', id, 'nickname', nickname, 'photoId', photo_id,
        'mannerScore', manner_score, 'status', status, 'isSample', is_sample)
      from users where id = event.actor_id) as actor
  from ${events} as event join meetups on meetups.id = event.meetup_id
  where meetups.hidden_at is null
    and not exists (
      select from blocks where blocker_id = event.user_id and blocked_id = event.actor_id)`;

export const toNotification = ({ userId, actorId, actor, text = null, ...event }) => ({
  ...event,
  text,
  actor: actor && toPerson(actor),
});
