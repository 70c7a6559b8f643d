import { stat } from 'node:fs/promises';
import { startProgress } from '../importing/progress.js';
import { importPlaces } from '../places/importPlaces.js';
import { withEnvironment } from './environment.js';

function printReport({ file, nameHeading, added, known, unsuitable, skipped, firstSkips }) {
  console.log(`${file}: names are from the column ${nameHeading}`);
  for (const { line, reason } of firstSkips) {
    console.log(`${file}: skipped line ${line}: ${reason}`);
  }
  const unlisted = skipped - firstSkips.length;
  if (unlisted > 0) console.log(`${file}: skipped ${unlisted} more lines`);
  console.log(
    `${file}: ${added} added, ${known} already there, ` +
      `${unsuitable} not places to meet, ${skipped} skipped`
  );
}

export async function importPlacesCommand(files, { nameColumn }) {
  const sizes = await Promise.all(files.map(async (file) => (await stat(file)).size));
  const totalBytes = sizes.reduce((sum, size) => sum + size);
  await withEnvironment(async ({ db }) => {
    const progress = startProgress('places', totalBytes);
    const onBytes = (bytes) => progress.increment(bytes);
    const reports = await importPlaces(db, files, { nameColumn, onBytes }).finally(() =>
      progress.stop()
    );
    reports.forEach(printReport);
  });
}
