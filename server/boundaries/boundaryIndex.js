import { boxContains, centerOf, nearbyBoxOf } from '../../rules/distance.js';
import { geometryContains } from '../../rules/tiles.js';
import { readEdition } from './editions.js';
import { partsOf } from './parts.js';

const CHECK_EVERY_MS = 5000;

// Outlines stay JSON text: that takes a third of the memory, and a tile is joined from it.
function indexDongs(edition, rows) {
  const byCode = new Map();
  const byTile = new Map();
  const outlines = new Map();
  for (const { bounds, tiles, geometry, importNumber, ...properties } of rows) {
    // With the spread first, each would get a shape of its own, and be slow to read.
    const dong = { box: nearbyBoxOf(bounds), retired: geometry === null, ...properties };
    byCode.set(dong.code, dong);
    if (dong.retired) continue;
    const outline = { dong, properties, bounds, geometry };
    outlines.set(dong.code, outline);
    for (const tile of tiles) byTile.set(tile, [...(byTile.get(tile) ?? []), outline]);
  }
  return {
    edition,
    byCode,
    byTile,
    outlines,
    outlineList: [...outlines.values()],
    dongs: [...byCode.values()],
  };
}

const loadDongs = (db) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) =>
      indexDongs(
        await readEdition(snapshot),
        await snapshot
          .selectFrom('dongs')
          .selectAll()
          .orderBy('importNumber', 'desc')
          .orderBy('code')
          .execute()
      )
    );

// Worked out when first asked for: a dong takes milliseconds, and the country seconds.
const partsOfOutline = (outline) =>
  (outline.parts ??= partsOf(JSON.parse(outline.geometry), centerOf(outline.dong)));

function featureJson(outline) {
  const parts = partsOfOutline(outline);
  const properties = JSON.stringify({ ...outline.properties, ...(parts.length > 0 && { parts }) });
  return `{"type":"Feature","properties":${properties},"geometry":${outline.geometry}}`;
}

/**
 * The dongs, in memory. A dong is `{ code, name, district, centerLat, centerLng, box, retired }`,
 * where `box` is its bounding box widened by 3 km. A retired one has no outline, and is still found
 * by its code and its box.
 */
export async function createBoundaryIndex({ db, jobs }) {
  let index = await loadDongs(db);

  async function refresh() {
    if ((await readEdition(db)) !== index.edition) index = await loadDongs(db);
  }
  jobs.add('load a new boundary edition', CHECK_EVERY_MS, refresh);

  return {
    refresh,
    edition: () => index.edition,
    dongByCode: (code) => index.byCode.get(code),
    currentDongs: () => index.outlineList.map(({ dong }) => dong),
    partsOf: (code) => (index.outlines.has(code) ? partsOfOutline(index.outlines.get(code)) : []),
    dongAt: (point) =>
      index.outlineList.find(
        ({ bounds, geometry }) =>
          boxContains(bounds, point) && geometryContains(JSON.parse(geometry), point)
      )?.dong,
    dongsListing: (point) => index.dongs.filter(({ box }) => boxContains(box, point)),
    tileJson(tile) {
      const features = (index.byTile.get(tile) ?? []).map(featureJson);
      return `{"type":"FeatureCollection","features":[${features.join(',')}]}`;
    },
  };
}
