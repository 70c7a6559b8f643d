import { stat } from 'node:fs/promises';
import { startProgress } from '../importing/progress.js';
import { importPlaces } from '../places/importPlaces.js';
import { withEnvironment } from './environment.js';

function printReport({ file, added, known, unsuitable, skipped, firstSkips }) {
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

export async function importPlacesCommand(files) {
  const sizes = await Promise.all(files.map(async (file) => (await stat(file)).size));
  const totalBytes = sizes.reduce((sum, size) => sum + size);
  await withEnvironment(async ({ db }) => {
    const progress = startProgress('places', totalBytes);
    const reports = await importPlaces(db, files, (bytes) => progress.increment(bytes)).finally(
      () => progress.stop()
    );
    reports.forEach(printReport);
  });
}
