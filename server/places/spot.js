import { sql } from 'kysely';
import { distanceKm } from '../../rules/distance.js';

const RADIANS = Math.PI / 180;

/** A PostgreSQL point in Mercator's projection, where east and north count alike for "nearest". */
export const spotOf = ({ lat, lng }) => `(${lng * RADIANS},${Math.asinh(Math.tan(lat * RADIANS))})`;

export const isInBox = ({ minLat, minLng, maxLat, maxLng }) => {
  const corners = [spotOf({ lat: minLat, lng: minLng }), spotOf({ lat: maxLat, lng: maxLng })];
  return sql`spot <@ ${corners.join()}::text::box`;
};

export const distanceFrom = (origin) => sql`spot <-> ${spotOf(origin)}::text::point`;

export const nearestFirst = (places, origin) =>
  places.sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b));
