import { sql } from 'kysely';
import { DURATION_MIN } from '../../rules/limits.js';
import { listingOf } from '../../rules/listDigest.js';
import { endOf } from '../../rules/meetupStatus.js';
import { MINUTE_MS } from '../../rules/time.js';

const CELLS_PER_DEGREE = 20;

const indexOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
const cellAt = (row, column) => row * 10_000 + column;

/** The number of a point's grid cell, as `cell_of` in the database gives it. */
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

/** The listings of a cell's meetups that are listed at `now`, by start and id. */
export async function readCell(db, cell, now) {
  // One JSON value: for thousands of meetups that takes a fraction of the time of rows.
  const { rows } = await sql`
    select json_agg(listed order by "startAt", id)::text as meetups from (
      select id, version, category, host_id as "hostId", duration_min as "durationMin",
        round(date_part('epoch', start_at) * 1000)::bigint as "startAt",
        place_lat as "placeLat", place_lng as "placeLng"
      from meetups
      where cell_of(place_lat, place_lng) = ${cell}
        and cancelled_at is null and hidden_at is null and not requests_paused
        and start_at > ${new Date(now - DURATION_MIN.max * MINUTE_MS)}) as listed`.execute(db);
  return JSON.parse(rows[0].meetups ?? '[]').map(toListing);
}
