import { latDegrees, lngDegrees } from '../../../rules/distance.js';
import { NEARBY_KM } from '../../../rules/limits.js';
import { PART_RADIUS_KM } from '../../../rules/neighborhood.js';
import { polygonsOf } from '../../../rules/tiles.js';

const WORLD_PX = 256;
const VIEW_MARGIN = 1.08;

/** The width of a square about `center` that holds all the `points`. */
const spanToHold = (center, points) =>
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

export const pxPerKmAt = (zoom, lat) => (2 ** zoom * WORLD_PX * lngDegrees(1, lat)) / 360;

/** A boundary's polygons, each a list of rings of `{ lat, lng }`, the outer ring first. */
export const outlinesOf = ({ geometry }) =>
  polygonsOf(geometry).map((rings) =>
    rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng })))
  );

/** The width of a square about a dong's `center` that holds anyone for whom it is the nearest. */
export const spanOfPart = (center, boundary) =>
  Math.min(2 * PART_RADIUS_KM, spanToHold(center, outlinesOf(boundary).flat(2)));

/**
 * The `center` and `spanKm` that show 3 km around each of `centers` or, given the `boundary` of the
 * one dong, around wherever in it the user stands.
 */
export function viewOfAreas(centers, boundary) {
  const mean = (axis) => centers.reduce((sum, point) => sum + point[axis], 0) / centers.length;
  const center = { lat: mean('lat'), lng: mean('lng') };
  const origins = boundary ? spanOfPart(center, boundary) : spanToHold(center, centers);
  return { center, spanKm: (origins + 2 * NEARBY_KM) * VIEW_MARGIN };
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

/** `point`, or if it is drawn within `clearPx` of `other`, the nearest point that is not. */
export function clearOf(point, other, clearPx, pxPerKm) {
  const { toPixel, toPoint } = flatProjection(other, 1, { width: pxPerKm, height: pxPerKm });
  const middle = pxPerKm / 2;
  const { x, y } = toPixel(point);
  const gap = Math.hypot(x - middle, y - middle);
  if (gap >= clearPx) return point;
  const [east, south] = gap < 1 ? [0, -1] : [(x - middle) / gap, (y - middle) / gap];
  return toPoint({ x: middle + east * clearPx, y: middle + south * clearPx });
}
