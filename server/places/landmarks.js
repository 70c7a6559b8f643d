import { sql } from 'kysely';
import { centerOf, distanceKm, latDegrees, lngDegrees } from '../../rules/distance.js';
import { baseName, withoutRepeats } from './repeats.js';
import { distanceFrom, isInBox } from './spot.js';

const MAX_LANDMARKS = 3000;
// Of the other places, one in each such square is about as many as a map can name.
const SQUARE_KM = 0.05;
const PLACES_TO_THIN = 10_000;

const toLandmark = (place) => ({
  name: baseName(place),
  kind: place.kind,
  lat: Number(place.lat.toFixed(5)),
  lng: Number(place.lng.toFixed(5)),
});

/** The stations, then the parks, within 3 km of a dong's bounds. */
export async function stationsAndParks(db, dong) {
  const center = centerOf(dong);
  const ofKind = async (kind) => {
    const { rows } = await sql`
      select name, kind, lat, lng from places
      where kind = ${sql.lit(kind)} and ${isInBox(dong.box)}`.execute(db);
    return rows.sort((a, b) => distanceKm(center, a) - distanceKm(center, b));
  };
  const places = [...(await ofKind('station')), ...(await ofKind('park'))];
  return withoutRepeats(places).slice(0, MAX_LANDMARKS).map(toLandmark);
}

/** An even spread of the other places there, as far from the centre as the limit allows. */
export async function otherPlaces(db, dong) {
  const center = centerOf(dong);
  const square = sql`
    floor(lat / ${sql.lit(latDegrees(SQUARE_KM))}),
    floor(lng / ${sql.lit(lngDegrees(SQUARE_KM, center.lat))})`;
  const { rows } = await sql`
    select name, kind, lat, lng from (
      select distinct on (${square}) * from (
        select id, name, kind, lat, lng, ${distanceFrom(center)} as distance from places
        where ${isInBox(dong.box)} and kind not in ('station', 'park')
        order by distance limit ${sql.lit(PLACES_TO_THIN)}
      ) as nearest
      order by ${square}, kind <> 'library', length(name), id
    ) as spread
    order by distance limit ${sql.lit(MAX_LANDMARKS)}`.execute(db);
  return rows.map(toLandmark);
}
