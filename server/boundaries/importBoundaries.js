import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../runtime/OperatorError.js';
import { storeEdition } from './editions.js';

const GEOJSON_NAME = /^[^.].*\.(geo)?json$/i;

async function filesAt(location) {
  if (!(await stat(location)).isDirectory()) return [location];
  const names = (await readdir(location)).filter((name) => GEOJSON_NAME.test(name)).sort();
  if (names.length === 0) throw new OperatorError(`${location} holds no .geojson or .json file.`);
  return names.map((name) => path.join(location, name));
}

/** Stores GeoJSON files, and folders of them, as one edition. */
export async function importBoundaries(db, locations) {
  const names = new Set((await Promise.all(locations.map(filesAt))).flat());
  const files = [];
  for (const name of names) files.push({ name, bytes: await readFile(name) });
  return storeEdition(db, files);
}
