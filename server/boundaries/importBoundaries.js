import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { readInstallationValue, writeInstallationValue } from '../db/installationValues.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { editionOf, storeEdition } from './editions.js';

const SETTING_NAME = 'boundariesSetting';
const GEOJSON_NAME = /^[^.].*\.(geo)?json$/i;

async function filesAt(location) {
  if (!(await stat(location)).isDirectory()) return [location];
  const names = (await readdir(location)).filter((name) => GEOJSON_NAME.test(name)).sort();
  if (names.length === 0) throw new OperatorError(`${location} holds no .geojson or .json file.`);
  return names.map((name) => path.join(location, name));
}

async function readFiles(locations) {
  const names = new Set((await Promise.all(locations.map(filesAt))).flat());
  const files = [];
  for (const name of names) files.push({ name, bytes: await readFile(name) });
  return files;
}

/** Stores GeoJSON files, and folders of them. Takes `storeEdition`'s options. */
export const importBoundaries = async (db, locations, options) =>
  storeEdition(db, await readFiles(locations), options);

/** Imports what BOUNDARIES names only when that has changed, so a restart undoes no later import. */
export async function importChangedBoundaries(db, location) {
  const files = await readFiles([location]);
  const name = editionOf(files);
  if ((await readInstallationValue(db, SETTING_NAME)) === name) return null;
  const counts = await storeEdition(db, files, { name });
  await writeInstallationValue(db, SETTING_NAME, name);
  return counts;
}
