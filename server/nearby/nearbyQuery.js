import { sql } from 'kysely';
import * as z from 'zod';
import { boxContains, venueOf } from '../../rules/distance.js';
import { DURATION_MIN } from '../../rules/limits.js';
import { isLive } from '../../rules/meetupStatus.js';
import { nextSeoulMidnight } from '../../rules/seoulTime.js';
import { MINUTE_MS, toMs } from '../../rules/time.js';
import { readMeetupPage } from '../meetups/paging.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export const reachSchema = z
  .object({ minLat: z.number(), minLng: z.number(), maxLat: z.number(), maxLng: z.number() })
  .describe("The box that a dong's list covers");

/** Nothing that started earlier can still be running, so ended meetups are never scanned. */
export const earliestRunning = (now) => now - DURATION_MIN.max * MINUTE_MS;

/** What a request asks for, as bounds on the venue and on the start. */
export function toCriteria(dong, { category, when, cursor, limit }, now) {
  const midnight = when && nextSeoulMidnight(now);
  return {
    box: dong.reach,
    category,
    cursor,
    limit,
    startsFrom: when === 'upcoming' ? midnight : earliestRunning(now),
    startsBefore: when === 'today' ? midnight : undefined,
  };
}

/** A query, with nothing selected yet, of the live meetups in `box`. */
export const liveWithin = (db, box, now) =>
  db
    .selectFrom('meetups')
    .where('cancelledAt', 'is', null)
    .where('hiddenAt', 'is', null)
    // Not `end_at`: the planner would count the ended meetups out twice, and choose to sort.
    .where(sql`start_at + duration_min * interval '1 minute'`, '>', new Date(now))
    .where((eb) => eb.between('placeLat', box.minLat, box.maxLat))
    .where((eb) => eb.between('placeLng', box.minLng, box.maxLng));

/** Which meetups a page holds, as `{ rows, next }`. */
export function readNearby(db, criteria, now, hiddenHostIds = []) {
  const { box, category, cursor, limit, startsFrom, startsBefore } = criteria;
  const nearby = liveWithin(db, box, now)
    .select(['id', 'version', 'startAt'])
    .$if(Boolean(startsBefore), (query) => query.where('startAt', '<', new Date(startsBefore)))
    .$if(Boolean(category), (query) => query.where('category', '=', category))
    .$if(hiddenHostIds.length > 0, (query) => query.where('hostId', 'not in', hiddenHostIds));
  // One lower bound only, or the index scan may start from the earlier of the two.
  const after = cursor && cursor[0] >= startsFrom ? cursor : [startsFrom, LOWEST_ID];
  return readMeetupPage(nearby, after, limit);
}

/** Whether `readNearby` would find this meetup on some page. */
export const meetsCriteria = (item, { box, category, startsFrom, startsBefore }, now) =>
  boxContains(box, venueOf(item)) &&
  (category ?? item.category) === item.category &&
  toMs(item.startAt) >= startsFrom &&
  toMs(item.startAt) < (startsBefore ?? Infinity) &&
  isLive(item, now);
