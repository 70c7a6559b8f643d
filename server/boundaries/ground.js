// A dong's ground as evenly spread points. A step is `{ lat, lng }`, in degrees.

function crossingsByRow(rings, step) {
  const rows = new Map();
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [[fromLng, fromLat], [toLng, toLat]] = [ring[index - 1], ring[index]];
      const endRow = Math.ceil(Math.max(fromLat, toLat) / step.lat);
      for (let row = Math.ceil(Math.min(fromLat, toLat) / step.lat); row < endRow; row++) {
        const share = (row * step.lat - fromLat) / (toLat - fromLat);
        if (!rows.has(row)) rows.set(row, []);
        rows.get(row).push(fromLng + (toLng - fromLng) * share);
      }
    }
  }
  return rows;
}

/** The nodes of a grid that lie inside `polygons`. */
export function pointsInside(polygons, step) {
  const points = [];
  for (const rings of polygons) {
    for (const [row, crossings] of crossingsByRow(rings, step)) {
      crossings.sort((a, b) => a - b);
      for (let index = 1; index < crossings.length; index += 2) {
        const endColumn = crossings[index] / step.lng;
        for (
          let column = Math.ceil(crossings[index - 1] / step.lng);
          column < endColumn;
          column++
        ) {
          points.push({ lat: row * step.lat, lng: column * step.lng });
        }
      }
    }
  }
  return points;
}

/** Points on the borders of `polygons`, such that all of a border is within half a step of one. */
export function pointsAlong(polygons, step) {
  const points = [];
  for (const ring of polygons.flat()) {
    for (let index = 1; index < ring.length; index++) {
      const [fromLng, fromLat] = ring[index - 1];
      const [east, north] = [ring[index][0] - fromLng, ring[index][1] - fromLat];
      const count = Math.ceil(Math.hypot(east / step.lng, north / step.lat));
      for (let piece = 0.5; piece < count; piece++) {
        const share = piece / count;
        points.push({ lat: fromLat + north * share, lng: fromLng + east * share });
      }
    }
  }
  return points;
}
