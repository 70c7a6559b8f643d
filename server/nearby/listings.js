import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { boxContains } from '../../rules/distance.js';
import { boxOfTile, tileOf, tilesOfBox } from '../../rules/tiles.js';
import { earliestRunning, liveWithin } from './nearbyQuery.js';

// After a read, the next waits this many times as long, so that a crowd shares it.
const REST_FACTOR = 3;
const LONGEST_REST_MS = 500;

const combine = (lower, upper) => (a, b) => ({
  minLat: lower(a.minLat, b.minLat),
  minLng: lower(a.minLng, b.minLng),
  maxLat: upper(a.maxLat, b.maxLat),
  maxLng: upper(a.maxLng, b.maxLng),
});
const union = combine(Math.min, Math.max);
const overlap = combine(Math.max, Math.min);

/** By tile: the part of it that any of `wishes` needs, and the latest start. */
function needsByTile(wishes) {
  const needs = new Map();
  for (const { box, until } of wishes) {
    for (const tile of tilesOfBox(box)) {
      const part = overlap(box, boxOfTile(tile));
      const need = needs.get(tile) ?? { box: part, until };
      needs.set(tile, { box: union(need.box, part), until: Math.max(need.until, until) });
    }
  }
  return needs;
}

// One JSON value: for thousands of rows that takes a fraction of the time that rows would.
async function readTile(db, tile, { box, until }, now) {
  const columns = sql`id, version, host_id, start_at, place_lat, place_lng`;
  const inTime = sql`and start_at between ${new Date(earliestRunning(now))}
    and ${until < Infinity ? new Date(until) : 'infinity'}`;
  const { rows } = await sql`
    select json_agg(json_build_array(id, version, host_id,
      (extract(epoch from start_at) * 1000)::float8, place_lat, place_lng))::text as found
    from ${liveWithin(box, now, columns, inTime)}`.execute(db);
  return JSON.parse(rows[0].found ?? '[]')
    .map(([id, version, hostId, start, lat, lng]) => ({ id, version, hostId, start, lat, lng }))
    .filter((row) => tileOf(row) === tile);
}

/**
 * `readListings(box, until)` resolves to a function that gives `{ id, version, hostId, start }` of each live meetup in the box
 * that starts no later than `until`. Every answer comes from a read that began after the question,
 * so nothing is cached or can be stale; questions that wait together share one read a tile.
 */
export function createListings({ db, clock }) {
  let rested = Promise.resolve();

  async function readTiles(wishes) {
    const tiles = new Map();
    for (const [tile, need] of needsByTile(wishes)) {
      tiles.set(tile, await readTile(db, tile, need, clock.now()));
    }
    return wishes.map(() => tiles);
  }

  const reads = new DataLoader(
    (wishes) => {
      const startedAt = performance.now();
      const reading = readTiles(wishes);
      const rest = () =>
        sleep(Math.min((performance.now() - startedAt) * REST_FACTOR, LONGEST_REST_MS));
      rested = reading.then(rest, rest);
      return reading;
    },
    { cache: false, batchScheduleFn: (read) => rested.then(() => setImmediate(read)) }
  );

  return async (box, until) => {
    const tiles = await reads.load({ box, until });
    const isWanted = (row) => row.start <= until && boxContains(box, row);
    return () => [].concat(...tilesOfBox(box).map((tile) => tiles.get(tile).filter(isWanted)));
  };
}
