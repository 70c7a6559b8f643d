import { NEARBY_KM } from '../../../rules/limits.js';
import { polygonsOf } from '../../../rules/tiles.js';

const KM_PER_DEGREE = 111.195;
const WORLD_PX = 256;
const VIEW_MARGIN = 1.08;

export const latDegrees = (km) => km / KM_PER_DEGREE;
export const lngDegrees = (km, lat) => latDegrees(km) / Math.cos((lat * Math.PI) / 180);

/** The box that reaches `km` north, south, east and west of `point`. */
export const boxAround = ({ lat, lng }, km) => ({
  minLat: lat - latDegrees(km),
  maxLat: lat + latDegrees(km),
  minLng: lng - lngDegrees(km, lat),
  maxLng: lng + lngDegrees(km, lat),
});

/** The width of a square about `center` that holds all the `points`. */
export const spanToHold = (center, points) =>
  points.reduce(
    (span, { lat, lng }) =>
      Math.max(
        span,
        (2 * Math.abs(lat - center.lat)) / latDegrees(1),
        (2 * Math.abs(lng - center.lng)) / lngDegrees(1, center.lat)
      ),
    0
  );

/** The web map zoom level at which `pixels` cover `degrees` of longitude. */
export const zoomOf = (degrees, pixels) => Math.log2((360 * pixels) / (WORLD_PX * degrees));

/** A boundary's polygons, each a list of rings of `{ lat, lng }`, the outer ring first. */
export const outlinesOf = ({ geometry }) =>
  polygonsOf(geometry).map((rings) =>
    rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng })))
  );

/**
 * The `center` and `spanKm` that show 3 km around each of `centers`, and all of `boundary`: in a
 * rural dong the user can be further than that from its centre.
 */
export function viewOfAreas(centers, boundary) {
  const mean = (axis) => centers.reduce((sum, point) => sum + point[axis], 0) / centers.length;
  const center = { lat: mean('lat'), lng: mean('lng') };
  const aroundCenters = spanToHold(center, centers) + 2 * NEARBY_KM;
  const wholeDong = boundary ? spanToHold(center, outlinesOf(boundary).flat(2)) : 0;
  return { center, spanKm: Math.max(aroundCenters, wholeDong) * VIEW_MARGIN };
}

/** Maps between points and pixels for a flat drawing whose shorter side covers `spanKm`. */
export function flatProjection(center, spanKm, { width, height }) {
  const pxPerKm = Math.min(width, height) / spanKm;
  const perLat = pxPerKm / latDegrees(1);
  const perLng = pxPerKm / lngDegrees(1, center.lat);
  return {
    pxPerKm,
    toPixel: ({ lat, lng }) => ({
      x: width / 2 + (lng - center.lng) * perLng,
      y: height / 2 - (lat - center.lat) * perLat,
    }),
    toPoint: ({ x, y }) => ({
      lat: center.lat - (y - height / 2) / perLat,
      lng: center.lng + (x - width / 2) / perLng,
    }),
  };
}

const NAME_GAP_PX = { x: 62, y: 26 };

/** Of names at `{ x, y }`, keeps each that is in view and clear of those kept before it. */
export function namesThatFit(names, { width, height }) {
  const kept = [];
  for (const name of names) {
    const inView =
      Math.abs(name.x - width / 2) < (width - NAME_GAP_PX.x) / 2 &&
      Math.abs(name.y - height / 2) < (height - NAME_GAP_PX.y) / 2;
    const collides = ({ x, y }) =>
      Math.abs(x - name.x) < NAME_GAP_PX.x && Math.abs(y - name.y) < NAME_GAP_PX.y;
    if (inView && !kept.some(collides)) kept.push(name);
  }
  return kept;
}
