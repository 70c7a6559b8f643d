import { sql } from 'kysely';
import { withoutRepeats } from './repeats.js';

const RECENT_MEETUPS = 30;
const MAX_VENUES = 5;

/** Where the user's latest meetups were, each place once. */
export async function recentVenues(db, userId) {
  const meetups = await db
    .selectFrom('participations')
    .innerJoin('meetups', 'meetups.id', 'meetupId')
    .select(['placeName as name', 'placeAddress as address', 'placeLat as lat', 'placeLng as lng'])
    // Not a name that is hidden, or that a host whom the user blocks gave in the chat.
    .whereRef('placeName', '<>', 'neighborhoodName')
    .where(
      sql`(place_message_id is null
      or not exists (select from blocks where blocker_id = user_id and blocked_id = host_id))`
    )
    .where('userId', '=', userId)
    .where('state', '=', 'joined')
    .where('hiddenAt', 'is', null)
    .orderBy('startAt', 'desc')
    .limit(RECENT_MEETUPS)
    .execute();
  return withoutRepeats(meetups).slice(0, MAX_VENUES);
}
