import { createHash } from 'node:crypto';
import { distanceKm, latDegrees, lngDegrees } from '../../rules/distance.js';
import { PART_RADIUS_KM } from '../../rules/neighborhood.js';
import { geometryContains, polygonsOf } from '../../rules/tiles.js';
import { pointsAlong, pointsInside } from './ground.js';
import { roundDegrees } from './shape.js';

const STEP_KM = 0.1;
// No ground is more than 121 m from a sample. The rest allows for measuring on a flat map.
const COVERED_STEPS = (PART_RADIUS_KM - 0.14) / STEP_KM;
// A sample, or else a point 2 m beside it: one on a border may count as outside.
const NUDGES = [0, 2e-5, -2e-5].flatMap((lat, _, all) => all.map((lng) => ({ lat, lng })));

const meanOf = (points) => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
});

function firstInside(geometry, samples) {
  for (const sample of samples) {
    const inside = NUDGES.map(({ lat, lng }) => ({
      lat: roundDegrees(sample.lat + lat),
      lng: roundDegrees(sample.lng + lng),
    })).find((point) => geometryContains(geometry, point));
    if (inside) return inside;
  }
  return samples[0];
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
    const part = firstInside(geometry, nearestFirst(patch, meanOf(patch)));
    parts.push(toPart(part));
    uncovered = uncovered.filter((sample) => sample !== next && !covers(part, sample));
  }
  return parts;
}
