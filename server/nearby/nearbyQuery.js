import { sql } from 'kysely';
import * as z from 'zod';
import { boxContains, venueOf } from '../../rules/distance.js';
import { DURATION_MIN } from '../../rules/limits.js';
import { isLive } from '../../rules/meetupStatus.js';
import { nextSeoulMidnight } from '../../rules/seoulTime.js';
import { MINUTE_MS, toMs } from '../../rules/time.js';
import { toPage } from '../http/paging.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const CELLS_PER_DEGREE = 20;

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
    dayEndsAt: midnight,
    startsFrom: when === 'upcoming' ? midnight : earliestRunning(now),
    startsBefore: when === 'today' ? midnight : undefined,
  };
}

/** The cells that a box touches, as `cell_of` in the database numbers them. */
export function cellsOf({ minLat, minLng, maxLat, maxLng }) {
  const indexOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
  const cells = [];
  for (let row = indexOf(minLat); row <= indexOf(maxLat); row++) {
    for (let column = indexOf(minLng); column <= indexOf(maxLng); column++) {
      cells.push(row * 10_000 + column);
    }
  }
  return cells;
}

/** SQL for the live meetups in `box` and in the outer query's `cell`, so that others cost nothing. */
export const liveInCell = (box, now) => sql`meetups
  where cell_of(place_lat, place_lng) = cell and cancelled_at is null and hidden_at is null
    and start_at + duration_min * interval '1 minute' > ${new Date(now).toISOString()}
    and place_lat between ${box.minLat} and ${box.maxLat}
    and place_lng between ${box.minLng} and ${box.maxLng}`;

/** Which meetups a page holds, as `{ rows, next }`. */
export async function readNearby(db, criteria, now, hiddenHostIds = []) {
  const { box, category, cursor, limit, startsFrom, startsBefore } = criteria;
  // One lower bound only, or the index scan may start from the earlier of the two.
  const [start, id] = cursor && cursor[0] >= startsFrom ? cursor : [startsFrom, LOWEST_ID];
  const inEachCell = sql.join(
    [
      sql`and (start_at, id) > (${new Date(start).toISOString()}, ${id})`,
      startsBefore && sql`and start_at < ${new Date(startsBefore).toISOString()}`,
      category && sql`and category = ${category}`,
      hiddenHostIds.length > 0 && sql`and host_id <> all(${hiddenHostIds})`,
      sql`order by start_at, id limit ${limit + 1}`,
    ].filter(Boolean),
    sql` `
  );
  // The cells are read from the index alone, and the page comes back as one value.
  const { rows } = await sql`
    select json_agg(json_build_array(id, (select version from meetups where id = page.id),
      (extract(epoch from start_at) * 1000)::float8) order by start_at, id)::text as found
    from (select found.* from unnest(${cellsOf(box)}::integer[]) as cell,
        lateral (select id, start_at from ${liveInCell(box, now)} ${inEachCell}) as found
      order by start_at, id limit ${limit + 1}) as page`.execute(db);
  const found = JSON.parse(rows[0].found ?? '[]').map(([id, version, start]) => ({
    id,
    version,
    start,
  }));
  return toPage(found, limit, (row) => [row.start, row.id]);
}

/** Whether `readNearby` would find this meetup on some page. */
export const meetsCriteria = (item, { box, category, startsFrom, startsBefore }, now) =>
  boxContains(box, venueOf(item)) &&
  (category ?? item.category) === item.category &&
  toMs(item.startAt) >= startsFrom &&
  toMs(item.startAt) < (startsBefore ?? Infinity) &&
  isLive(item, now);
