import { sql } from 'kysely';
import { boxContains, venueOf } from '../../rules/distance.js';
import { DURATION_MIN } from '../../rules/limits.js';
import { isLive } from '../../rules/meetupStatus.js';
import { nextSeoulMidnight } from '../../rules/seoulTime.js';
import { MINUTE_MS, toMs } from '../../rules/time.js';
import { readMeetupPage } from '../meetups/paging.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** What a request asks for, as bounds on the venue and on the start. */
export function toCriteria(dong, { category, when, cursor }, now) {
  const midnight = when && nextSeoulMidnight(now);
  // Nothing that started earlier can still be running, so ended meetups are never scanned.
  const earliestRunning = now - DURATION_MIN.max * MINUTE_MS;
  return {
    box: dong.reach,
    category,
    cursor,
    startsFrom: when === 'upcoming' ? midnight : earliestRunning,
    startsBefore: when === 'today' ? midnight : undefined,
  };
}

/** Which meetups a page holds, as `{ rows, next }`. */
export function readNearby(db, criteria, now, hiddenHostIds = []) {
  const { box, category, cursor, startsFrom, startsBefore } = criteria;
  const nearby = db
    .selectFrom('meetups')
    .select(['id', 'version', 'startAt'])
    .where('cancelledAt', 'is', null)
    .where('hiddenAt', 'is', null)
    // Not `end_at`: the planner would count the ended meetups out twice, and choose to sort.
    .where(sql`start_at + duration_min * interval '1 minute'`, '>', new Date(now))
    .where((eb) => eb.between('placeLat', box.minLat, box.maxLat))
    .where((eb) => eb.between('placeLng', box.minLng, box.maxLng))
    .$if(Boolean(startsBefore), (query) => query.where('startAt', '<', new Date(startsBefore)))
    .$if(Boolean(category), (query) => query.where('category', '=', category))
    .$if(hiddenHostIds.length > 0, (query) => query.where('hostId', 'not in', hiddenHostIds));
  // One lower bound only, or the index scan may start from the earlier of the two.
  const after = cursor && cursor[0] >= startsFrom ? cursor : [startsFrom, LOWEST_ID];
  return readMeetupPage(nearby, after);
}

/** Whether `readNearby` would find this meetup on some page. */
export const meetsCriteria = (item, { box, category, startsFrom, startsBefore }, now) =>
  boxContains(box, venueOf(item)) &&
  (category ?? item.category) === item.category &&
  toMs(item.startAt) >= startsFrom &&
  toMs(item.startAt) < (startsBefore ?? Infinity) &&
  isLive(item, now);
