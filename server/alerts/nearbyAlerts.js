import { sql } from 'kysely';
import { centerOf, isNearby, venueOf } from '../../rules/distance.js';
import { canJoin } from '../../rules/participation.js';
import { announceAccountChange } from '../users/users.js';
import { refuse } from '../meetupStore/refusals.js';
import { toMeetup } from '../meetupStore/shapes.js';
import { notifyThoseWho } from './audience.js';
import { alertsAround, isOpenToAlert } from './subscribers.js';

/** `categories` is null to turn the alert off, and empty for all of them. */
export async function setNearbyAlert(tx, userId, code, categories) {
  const held = await tx.db
    .updateTable('neighborhoods')
    .set({
      alertCategories: categories && [...new Set(categories)],
      alertSince: categories && new Date(tx.now),
    })
    .where('userId', '=', userId)
    .where('code', '=', code)
    .returning('id')
    .executeTakeFirst();
  if (categories && !held) throw refuse('neighborhood_not_held');
  announceAccountChange(tx, [userId], { changed: 'neighborhoods' });
}

/**
 * Queues a new meetup, or one that moved from where it was `before`. The alerts go out later, so
 * saving takes no longer among thousands of them.
 */
export const queueAnnouncement = ({ db }, meetup, before) =>
  sql`insert into unannounced_meetups
    select ${meetup.id}, ${before ? venueOf(before) : null}::jsonb
    where exists (select from ${alertsAround(venueOf(meetup))})
    on conflict do nothing`.execute(db);

async function readSubscribers(tx, meetup, movedFrom) {
  const { rows } = await sql`
    select user_id, center_lat, center_lng from ${alertsAround(venueOf(meetup))}
      and alert_since <= ${movedFrom ? new Date(tx.now) : meetup.createdAt}
      and ${isOpenToAlert(tx, meetup)}
      and not exists (
        select from notifications
        where user_id = neighborhoods.user_id and meetup_id = ${meetup.id}
          and kind in ('invited', 'meetup_nearby'))
    `.execute(tx.db);
  const isInRangeOf = (point, row) => Boolean(point) && isNearby(centerOf(row), point);
  return rows.filter((row) => isInRangeOf(venueOf(meetup), row) && !isInRangeOf(movedFrom, row));
}

/** Announces the oldest meetup in the queue, and returns whether there was one. */
export async function announceNextMeetup(tx) {
  const { db, now } = tx;
  // One node at a time, or two meetups could each be someone's fifth of the day.
  const { rows } = await sql`
    select pg_try_advisory_xact_lock(hashtext('announce meetups')) as my_turn`.execute(db);
  if (!rows[0].myTurn) return false;
  const row = await db
    .selectFrom('unannouncedMeetups')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .selectAll('meetups')
    .select('movedFrom')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!row) return false;

  const meetup = toMeetup(row, now);
  await db.deleteFrom('unannouncedMeetups').where('meetupId', '=', meetup.id).execute();
  const subscribers = await readSubscribers(tx, meetup, row.movedFrom);
  await notifyThoseWho(tx, meetup, subscribers, canJoin, { kind: 'meetup_nearby' });
  return true;
}
