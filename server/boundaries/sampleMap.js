import { readFileSync } from 'node:fs';
import { editionOf, storeEdition } from './editions.js';

export const sampleFiles = [
  { name: 'the sample map', bytes: readFileSync(new URL('./sampleMap.geojson', import.meta.url)) },
];

export const storeSampleMap = (db) =>
  storeEdition(db, sampleFiles, { replace: true, name: `sample-${editionOf(sampleFiles)}` });
