import { downloadBoundaries } from '../boundaries/download.js';
import { hasRealBoundaries, storeEdition } from '../boundaries/editions.js';
import { importBoundaries, importChangedBoundaries } from '../boundaries/importBoundaries.js';
import { storeSampleMap } from '../boundaries/sampleMap.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { withEnvironment } from './environment.js';

function describe({ stored, retired, kept }) {
  return [
    `Imported ${stored} dongs.`,
    retired > 0 && `Retired ${retired} that they replace.`,
    kept > 0 && `Kept ${kept} whose ground they do not cover.`,
  ]
    .filter(Boolean)
    .join(' ');
}

const importDownload = async ({ db, settings }, options) =>
  storeEdition(db, [await downloadBoundaries(settings.boundariesUrl)], options);

export const importBoundariesCommand = (paths, { replace }) =>
  withEnvironment(async (environment) => {
    const outcome = await (paths.length > 0
      ? importBoundaries(environment.db, paths, { replace })
      : importDownload(environment, { replace }));
    console.log(outcome ? describe(outcome) : 'These boundaries are already imported.');
  });

/** Imports BOUNDARIES, if it is set and has changed. */
export async function applyBoundariesSetting({ db, settings }) {
  const outcome = settings.boundaries && (await importChangedBoundaries(db, settings.boundaries));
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
