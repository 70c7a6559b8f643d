import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { searchColumns } from './spelling.js';
import { spotOf } from './spot.js';

// A spreadsheet damages the publishers' long ids, so a place is its name and position, to 11 m.
const idOf = (spelling, { lat, lng }) =>
  createHash('sha256')
    .update(`${spelling} ${lat.toFixed(4)} ${lng.toFixed(4)}`)
    .digest('hex')
    .slice(0, 32);

function toRow(place) {
  const columns = searchColumns(place.name);
  return { ...place, ...columns, id: idOf(columns.spelling, place), spot: spotOf(place) };
}

/** Adds those of `places` (each `{ name, kind, address, lat, lng }`) that are new; counts them. */
export async function storePlaces(db, places) {
  const { numAffectedRows } = await sql`
    insert into places
    select * from json_populate_recordset(null::places, ${JSON.stringify(places.map(toRow))}::text::json)
    on conflict do nothing`.execute(db);
  return Number(numAffectedRows);
}
