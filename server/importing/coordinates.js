import { boxContains } from '../../rules/distance.js';

const KOREA = { minLat: 32, maxLat: 39, minLng: 124, maxLng: 132 };

// Korean grids count metres from an origin that is hundreds of kilometres away.
const isInMetres = (value) => Math.abs(value) > 10_000;

export const PROJECTED =
  'projected coordinates (metres, as in EPSG:5179) where WGS84 degrees (EPSG:4326) are needed';

/** Why a point is not a position in Korea in degrees, or null when it is. */
export function coordinateFault({ lat, lng }) {
  if (boxContains(KOREA, { lat, lng })) return null;
  if (isInMetres(lat) && isInMetres(lng)) return PROJECTED;
  if (boxContains(KOREA, { lat: lng, lng: lat })) return 'latitude and longitude swapped';
  return 'coordinates outside Korea';
}
