// Boundaries travel in fixed 0.1° tiles (about 9 × 11 km), so that a phone can find its own dong
// and tell the server no more than which tile it is in.

const TILES_PER_DEGREE = 10;
const indexOf = (degrees) => Math.floor(degrees * TILES_PER_DEGREE);

export const TILE_PATTERN = /^-?\d{1,3}_-?\d{1,4}$/;

export const tileOf = ({ lat, lng }) => `${indexOf(lat)}_${indexOf(lng)}`;

export function tilesOfBox({ minLat, minLng, maxLat, maxLng }) {
  const tiles = [];
  for (let row = indexOf(minLat); row <= indexOf(maxLat); row++) {
    for (let column = indexOf(minLng); column <= indexOf(maxLng); column++) {
      tiles.push(`${row}_${column}`);
    }
  }
  return tiles;
}

export function boxOfTile(tile) {
  const [row, column] = tile.split('_').map(Number);
  return {
    minLat: row / TILES_PER_DEGREE,
    minLng: column / TILES_PER_DEGREE,
    maxLat: (row + 1) / TILES_PER_DEGREE,
    maxLng: (column + 1) / TILES_PER_DEGREE,
  };
}

/** A GeoJSON geometry's polygons, each a list of rings of `[lng, lat]`, the outer ring first. */
export const polygonsOf = ({ type, coordinates }) =>
  type === 'Polygon' ? [coordinates] : coordinates;

export function boundsOf(geometry) {
  const box = { minLat: Infinity, minLng: Infinity, maxLat: -Infinity, maxLng: -Infinity };
  for (const [outerRing] of polygonsOf(geometry)) {
    for (const [lng, lat] of outerRing) {
      box.minLat = Math.min(box.minLat, lat);
      box.minLng = Math.min(box.minLng, lng);
      box.maxLat = Math.max(box.maxLat, lat);
      box.maxLng = Math.max(box.maxLng, lng);
    }
  }
  return box;
}

/** A point is inside when a ray to the east crosses the rings an odd number of times. */
export function polygonContains(rings, { lat, lng }) {
  let inside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      if (from[1] > lat === to[1] > lat) continue;
      const crossing = from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]);
      if (lng < crossing) inside = !inside;
    }
  }
  return inside;
}

export const geometryContains = (geometry, point) =>
  polygonsOf(geometry).some((rings) => polygonContains(rings, point));

/** The feature of the dong that holds `point`, among a tile's features, or undefined. */
export const findDong = ({ features }, point) =>
  features.find(({ geometry }) => geometryContains(geometry, point));
