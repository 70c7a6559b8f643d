import { sql } from 'kysely';
import { readEligibilities } from '../meetupStore/eligibility.js';
import { notify } from '../notifications/notify.js';

// Judging a crowd in steps lets other requests in between.
const PEOPLE_PER_STEP = 1000;

/** Tells those of `rows` (each with a `userId`) who can see the meetup and pass a rule's `test`. */
export async function notifyThoseWho(tx, meetup, rows, test, event) {
  const { db, now } = tx;
  const { id: meetupId, hostId } = meetup;
  const userIds = [...new Set(rows.map(({ userId }) => userId))];
  for (let from = 0; from < userIds.length; from += PEOPLE_PER_STEP) {
    const users = await sql`
      select id, birth_date, gender, status, suspended_until from users
      where id = any(${userIds.slice(from, from + PEOPLE_PER_STEP)})
        and status in ('active', 'suspended')
        and not exists (select from blocks where blocker_id = ${hostId} and blocked_id = users.id)
        and not exists (select from blocks where blocked_id = ${hostId} and blocker_id = users.id)
      `.execute(db);
    const people = await readEligibilities(db, users.rows, now);
    const audience = people.filter((person) => test(meetup, person, now)).map(({ id }) => id);
    await notify(tx, audience, { ...event, meetupId });
  }
}

/** SQL: the user in `users` has room for another invitation from this host. */
export const isOpenToInvitation = ({ shares, now }, hostId) => sql`(
  select count(*) from notifications
  where user_id = users.id and kind = 'invited' and actor_id = ${hostId}
    and notifications.created_at > ${shares.windowStart('invitationsPerRecipientFromHost', now)})
  < ${shares.sizeOf('invitationsPerRecipientFromHost')}`;
