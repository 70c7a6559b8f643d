import { sql } from 'kysely';
import { isInRange, listingOf } from '../../rules/listDigest.js';
import { throttledBatch } from '../runtime/throttledBatch.js';
import { cellsOf, earliestRunning, liveInCell } from './nearbyQuery.js';

const union = (a, b) => ({
  minLat: Math.min(a.minLat, b.minLat),
  minLng: Math.min(a.minLng, b.minLng),
  maxLat: Math.max(a.maxLat, b.maxLat),
  maxLng: Math.max(a.maxLng, b.maxLng),
});

/** By cell, the latest start that any of `ranges` needs of it. */
function latestStarts(ranges) {
  const latest = new Map();
  for (const { reach, last } of ranges) {
    for (const cell of cellsOf(reach)) {
      latest.set(cell, Math.max(latest.get(cell) ?? -Infinity, last?.[0] ?? Infinity));
    }
  }
  return latest;
}

const toListings = ({ ids, versions, hostIds, starts, lats, lngs }) =>
  (ids ?? []).map((id, at) => {
    const [version, hostId] = [versions[at], hostIds[at]];
    const meetup = { id, version, startAt: starts[at], placeLat: lats[at], placeLng: lngs[at] };
    // Not a spread, which would give each a shape of its own and make every comparison slow.
    return Object.assign(listingOf(meetup), { version, hostId });
  });

// A JSON array for each column: for thousands of meetups that takes a fraction of the time of rows.
async function readCells(db, ranges, now) {
  const latest = latestStarts(ranges);
  const box = ranges.map(({ reach }) => reach).reduce(union);
  const { rows } = await sql`
    select cell, found.*
    from unnest(${[...latest.keys()]}::integer[], ${[...latest.values()]}::float8[])
      as wanted (cell, until_ms), lateral (
      select json_agg(id) as ids, json_agg(version) as versions, json_agg(host_id) as "hostIds",
        json_agg(round(date_part('epoch', start_at) * 1000)::bigint) as starts,
        json_agg(place_lat) as lats, json_agg(place_lng) as lngs
      from ${liveInCell(box, now)}
        and start_at between ${new Date(earliestRunning(now))} and to_timestamp((until_ms + 1) / 1000)
    ) as found`.execute(db.withoutPlugins());
  return new Map(rows.map((row) => [row.cell, toListings(row)]));
}

/**
 * `readListings({ reach, last })` resolves to a function that gives the listing, with `version` and
 * `hostId`, of each live meetup in that range. Every answer comes from a read that began after the
 * question, so nothing is cached or can be stale; questions that wait together share one read.
 */
export function createListings({ db, clock }) {
  const read = throttledBatch((ranges) => readCells(db, ranges, clock.now()));
  return async (range) => {
    const cells = await read(range);
    const inCell = (cell) => cells.get(cell).filter((listing) => isInRange(range, listing));
    return () => [].concat(...cellsOf(range.reach).map(inCell));
  };
}
