import { createHash } from 'node:crypto';
import { distanceKm, latDegrees, lngDegrees } from '../../rules/distance.js';
import { PART_RADIUS_KM } from '../../rules/neighborhood.js';
import { geometryContains, polygonsOf } from '../../rules/tiles.js';
import { pointsAlong, pointsInside } from './ground.js';
import { roundDegrees } from './shape.js';

const STEP_KM = 0.1;
// No ground is more than 121 m from a sample. The rest allows for measuring on a flat map.
const COVERED_STEPS = (PART_RADIUS_KM - 0.14) / STEP_KM;
// How far inside its dong a centre must lie, since neighbors' outlines overlap by a few metres: 10 m
// or, on a rock in the sea, 50 cm.
const INSETS_DEGREES = [1e-4, 5e-6];

const around = ({ lat, lng }, degrees) =>
  [0, degrees, -degrees].flatMap((north, _, shifts) =>
    shifts.map((east) => ({ lat: roundDegrees(lat + north), lng: roundDegrees(lng + east) }))
  );

const meanOf = (points) => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
});

/** The first `isAllowed` point inside `geometry` that is one of `samples`, or just beside it. */
function firstInside(geometry, samples, isAllowed) {
  for (const inset of INSETS_DEGREES) {
    const isInside = (point) =>
      around(point, inset).every((one) => geometryContains(geometry, one));
    for (const sample of samples) {
      const found = around(sample, 2 * inset).find((point) => isAllowed(point) && isInside(point));
      if (found) return found;
    }
  }
  return null;
}

// Named by its position, so that a part from another edition is refused, and not taken for another.
const toPart = ({ lat, lng }) => ({
  id: createHash('sha256').update(`${lat} ${lng}`).digest('hex').slice(0, 8),
  centerLat: lat,
  centerLng: lng,
});

/**
 * The further centres that bring all of a dong within 2 km of one, each `{ id, centerLat,
 * centerLng }`. They follow from the outline alone, so every node finds the same. If a change here
 * moves them, raise TILE_FORMAT in editions.js.
 */
export function partsOf(geometry, center) {
  const polygons = polygonsOf(geometry);
  const isNear = ([lng, lat]) => distanceKm(center, { lat, lng }) <= PART_RADIUS_KM;
  if (polygons.every(([outerRing]) => outerRing.every(isNear))) return [];

  const step = { lat: latDegrees(STEP_KM), lng: lngDegrees(STEP_KM, center.lat) };
  const squaredSteps = (a, b) =>
    ((a.lat - b.lat) / step.lat) ** 2 + ((a.lng - b.lng) / step.lng) ** 2;
  const covers = (a, b) => squaredSteps(a, b) <= COVERED_STEPS ** 2;
  const nearestFirst = (points, to) =>
    points.sort((a, b) => squaredSteps(a, to) - squaredSteps(b, to));

  const samples = pointsInside(polygons, step).concat(pointsAlong(polygons, step));
  let uncovered = samples.filter((sample) => !covers(center, sample));
  const parts = [];
  while (uncovered.length > 0) {
    // Outward from the centre, each part goes in the middle of the next uncovered patch.
    const next = uncovered.reduce((a, b) =>
      squaredSteps(b, center) < squaredSteps(a, center) ? b : a
    );
    const patch = uncovered.filter((sample) => covers(next, sample));
    const part = firstInside(geometry, nearestFirst(patch, meanOf(patch)), (point) =>
      covers(point, next)
    );
    // A patch with no inside is a hairline of the outline, on which nobody stands.
    if (part) parts.push(toPart(part));
    uncovered = uncovered.filter((sample) => !covers(part ?? next, sample));
  }
  return parts;
}
