import polylabel from 'polylabel';
import whichPolygon from 'which-polygon';
import { boundsOf, boxOfTile, polygonContains, polygonsOf, tilesOfBox } from '../../rules/tiles.js';

const LABEL_PRECISION_DEGREES = 0.0001;

// Six decimals are 11 cm.
export const roundDegrees = (degrees) => Math.round(degrees * 1e6) / 1e6;

function tidyRing(ring) {
  const points = ring.map(([lng, lat]) => [roundDegrees(lng), roundDegrees(lat)]);
  const isClosed = String(points[0]) === String(points.at(-1));
  return isClosed ? points : [...points, points[0]];
}

function measure(rings) {
  const [ring] = rings;
  const [originLng, originLat] = ring[0];
  let [area, lng, lat] = [0, 0, 0];
  for (let index = 1; index < ring.length; index++) {
    const [fromX, fromY] = [ring[index - 1][0] - originLng, ring[index - 1][1] - originLat];
    const [toX, toY] = [ring[index][0] - originLng, ring[index][1] - originLat];
    const slice = fromX * toY - toX * fromY;
    area += slice;
    lng += (fromX + toX) * slice;
    lat += (fromY + toY) * slice;
  }
  const centroid = { lat: originLat + lat / (3 * area), lng: originLng + lng / (3 * area) };
  return { rings, area: Math.abs(area) / 2, centroid };
}

/** In square degrees, holes included. */
export const areaOf = (polygons) => polygons.reduce((sum, rings) => sum + measure(rings).area, 0);

/** The centroid of the largest piece or, where that falls outside, its innermost point. */
function centerWithin(polygons) {
  const { rings, centroid } = polygons.map(measure).reduce((a, b) => (b.area > a.area ? b : a));
  const [lng, lat] = polygonContains(rings, centroid)
    ? [centroid.lng, centroid.lat]
    : polylabel(rings, LABEL_PRECISION_DEGREES);
  return { centerLat: roundDegrees(lat), centerLng: roundDegrees(lng) };
}

function tilesTouching(geometry, bounds) {
  const candidates = tilesOfBox(bounds);
  if (candidates.length === 1) return candidates;
  const index = whichPolygon({ features: [{ geometry, properties: {} }] });
  return candidates.filter((tile) => {
    const { minLng, minLat, maxLng, maxLat } = boxOfTile(tile);
    return index.bbox([minLng, minLat, maxLng, maxLat]).length > 0;
  });
}

/** The columns of `dongs` that follow from a dong's outline. */
export function describeShape(outline) {
  const coordinates = polygonsOf(outline).map((rings) => rings.map(tidyRing));
  const geometry = { type: 'MultiPolygon', coordinates };
  const bounds = boundsOf(geometry);
  return {
    ...centerWithin(coordinates),
    bounds: JSON.stringify(bounds),
    tiles: JSON.stringify(tilesTouching(geometry, bounds)),
    geometry: JSON.stringify(geometry),
  };
}
