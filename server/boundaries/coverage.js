import whichPolygon from 'which-polygon';
import { pointsInside } from './ground.js';
import { areaOf } from './shape.js';

// Editions draw one coast or border a little differently.
const COVERED_SHARE = 0.95;
const SAMPLES = 400;

const overlap = (a, b) =>
  a.minLat <= b.maxLat && b.minLat <= a.maxLat && a.minLng <= b.maxLng && b.minLng <= a.maxLng;

/** Those of the `stored` dongs whose ground the `imported` ones cover. */
export function coveredBy(imported, stored) {
  const boxes = imported.map(({ bounds }) => JSON.parse(bounds));
  return stored.filter(({ bounds, geometry }) => {
    const features = imported
      .filter((_, index) => overlap(boxes[index], bounds))
      .map((dong) => ({ geometry: JSON.parse(dong.geometry), properties: {} }));
    if (features.length === 0) return false;
    const { coordinates } = JSON.parse(geometry);
    const step = Math.max(1e-5, Math.sqrt(areaOf(coordinates) / SAMPLES));
    const samples = pointsInside(coordinates, { lat: step, lng: step });
    const importedAt = whichPolygon({ features });
    const covered = samples.filter(({ lat, lng }) => importedAt([lng, lat]));
    return covered.length >= samples.length * COVERED_SHARE;
  });
}
