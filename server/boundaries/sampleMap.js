import { readFileSync } from 'node:fs';
import { editionOf, storeEdition } from './editions.js';
import { parseDongs } from './parseDongs.js';

const files = [
  { name: 'the sample map', bytes: readFileSync(new URL('./sampleMap.geojson', import.meta.url)) },
];

export const storeSampleMap = (db) =>
  storeEdition(db, files, { replace: true, name: `sample-${editionOf(files)}` });

/** The sample map's dongs by name, each `{ code, name, centerLat, centerLng }`. */
export const sampleDongs = () =>
  Object.fromEntries(
    parseDongs(files).map(({ code, name, centerLat, centerLng }) => [
      name,
      { code, name, centerLat, centerLng },
    ])
  );
