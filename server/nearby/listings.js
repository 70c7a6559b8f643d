import { sql } from 'kysely';
import { DURATION_MIN } from '../../rules/limits.js';
import { listingOf } from '../../rules/listDigest.js';
import { endOf } from '../../rules/meetupStatus.js';
import { MINUTE_MS } from '../../rules/time.js';

// Squares of about 5 km.
const CELLS_PER_DEGREE = 20;
const READ_AT_ONCE = 5000;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const indexOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
const cellAt = (row, column) => row * 10_000 + column;

/** The number of a point's grid cell. */
export const cellOf = ({ lat, lng }) => cellAt(indexOf(lat), indexOf(lng));

export function cellsOf({ minLat, minLng, maxLat, maxLng }) {
  const cells = [];
  for (let row = indexOf(minLat); row <= indexOf(maxLat); row++) {
    for (let column = indexOf(minLng); column <= indexOf(maxLng); column++) {
      cells.push(cellAt(row, column));
    }
  }
  return cells;
}

/** What decides whether a meetup is in a list, and where. */
export function toListing(meetup) {
  const { id, start, lat, lng, bucket, hash } = listingOf(meetup);
  const { version, hostId, category } = meetup;
  // Not a spread, which would give each a shape of its own and make every scan slow.
  return { id, start, end: endOf(meetup), lat, lng, bucket, hash, version, hostId, category };
}

// A JSON array for each column: for thousands of meetups that takes a fraction of the time of rows.
async function readSome(db, after) {
  const { rows } = await sql`
    select json_agg(id) as ids, json_agg(version) as versions, json_agg(host_id) as host_ids,
      json_agg(category) as categories, json_agg(duration_min) as durations,
      json_agg(round(date_part('epoch', start_at) * 1000)::bigint) as starts,
      json_agg(place_lat) as lats, json_agg(place_lng) as lngs
    from (select * from meetups
      where cancelled_at is null and hidden_at is null and not requests_paused
        and (start_at, id) > (${new Date(after.start)}, ${after.id})
      order by start_at, id limit ${sql.lit(READ_AT_ONCE)}) as listed`.execute(db);
  const [{ ids, versions, hostIds, categories, durations, starts, lats, lngs }] = rows;
  return (ids ?? []).map((id, at) =>
    toListing({
      id,
      version: versions[at],
      hostId: hostIds[at],
      category: categories[at],
      startAt: starts[at],
      durationMin: durations[at],
      placeLat: lats[at],
      placeLng: lngs[at],
    })
  );
}

/** By id, the listings of all that is listed at `now`, and of some that has lately ended. */
export async function readListings(db, now) {
  const byId = new Map();
  let after = { start: now - DURATION_MIN.max * MINUTE_MS, id: LOWEST_ID };
  while (after) {
    const some = await readSome(db, after);
    for (const listing of some) byId.set(listing.id, listing);
    after = some[READ_AT_ONCE - 1];
  }
  return byId;
}
