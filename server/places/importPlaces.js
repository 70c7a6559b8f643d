import { sql } from 'kysely';
import { PROJECTED } from '../importing/coordinates.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { inspectPlaceFile, readPlaceFile } from './placeFile.js';
import { storePlaces } from './storePlaces.js';

const BATCH_SIZE = 1000;
const MAX_LISTED_SKIPS = 1000;

async function importFile(db, source, onBytes) {
  const { file } = source;
  const report = {
    file,
    nameHeading: source.layout.nameHeading,
    added: 0,
    known: 0,
    unsuitable: 0,
    skipped: 0,
    firstSkips: [],
  };
  let batch = [];
  let storing;
  let projectedLine;

  /** Waits only for the batch before, so the next is read while the database stores this one. */
  async function storeBatch() {
    const [earlier, { length }] = [storing, batch];
    storing = storePlaces(db, batch).then((added) => {
      report.added += added;
      report.known += length - added;
    });
    // Its failure is thrown where it is waited for.
    storing.catch(() => {});
    batch = [];
    await earlier;
  }

  try {
    for await (const { line, place, fault, found } of readPlaceFile(source, onBytes)) {
      if (place) batch.push(place);
      else if (!fault) report.unsuitable++;
      else if (++report.skipped <= MAX_LISTED_SKIPS) {
        report.firstSkips.push({ line, reason: found ? `${fault}: ${found}` : fault });
      }
      if (fault === PROJECTED) projectedLine ??= line;
      if (batch.length === BATCH_SIZE) await storeBatch();
    }
    await storeBatch();
  } finally {
    // Also after a failure, or that batch could be stored behind the rollback.
    await Promise.allSettled([storing]);
  }
  await storing;

  if (projectedLine && report.added + report.known === 0) {
    throw new OperatorError(
      `${file} has ${PROJECTED}, from line ${projectedLine}. Nothing was imported.`
    );
  }
  return report;
}

/** Adds the places of all `files` or, if one cannot be read, of none. Returns a report a file. */
export async function importPlaces(db, files, { nameColumn, onBytes = () => {} } = {}) {
  const sources = [];
  for (const file of files) sources.push(await inspectPlaceFile(file, nameColumn));
  const reports = await db.transaction().execute(async (transaction) => {
    // Two imports at once could deadlock on the rows that they share. Searches go on.
    await sql`lock table places in exclusive mode`.execute(transaction);
    const done = [];
    for (const source of sources) done.push(await importFile(transaction, source, onBytes));
    return done;
  });
  // Until a vacuum, search cannot answer from its indexes alone.
  if (reports.some(({ added }) => added > 0)) await sql`vacuum analyze places`.execute(db);
  return reports;
}
