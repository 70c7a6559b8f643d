import { downloadBoundaries } from '../boundaries/download.js';
import { hasRealBoundaries, storeEdition } from '../boundaries/editions.js';
import { importBoundaries } from '../boundaries/importBoundaries.js';
import { storeSampleMap } from '../boundaries/sampleMap.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { withEnvironment } from './environment.js';

function describe({ stored, retired }) {
  const retirement = retired > 0 ? ` Retired ${retired} that this edition lacks.` : '';
  return `Imported ${stored} dongs.${retirement}`;
}

const importDownload = async ({ db, settings }) =>
  storeEdition(db, [await downloadBoundaries(settings.boundariesUrl)]);

export const importBoundariesCommand = (paths) =>
  withEnvironment(async (environment) => {
    const outcome = await (paths.length > 0
      ? importBoundaries(environment.db, paths)
      : importDownload(environment));
    console.log(outcome ? describe(outcome) : 'These boundaries are already imported.');
  });

/** Imports BOUNDARIES, if it is set and differs from what is stored. */
export async function applyBoundariesSetting({ db, settings }) {
  const outcome = settings.boundaries && (await importBoundaries(db, [settings.boundaries]));
  if (outcome) console.log(describe(outcome));
}

/** Each start tries for the real map until it has it, and makes do with the sample meanwhile. */
export async function prepareDemoMap(environment) {
  await applyBoundariesSetting(environment);
  if (await hasRealBoundaries(environment.db)) return;
  try {
    console.log(describe(await importDownload(environment)));
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.log(`${error.message} Using a small sample map around Mangwon, Seoul.`);
    await storeSampleMap(environment.db);
  }
}
