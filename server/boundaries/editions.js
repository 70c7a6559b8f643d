import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { readInstallationValue, writeInstallationValue } from '../db/installationValues.js';
import { coveredBy } from './coverage.js';
import { parseDongs } from './parseDongs.js';

// The name of the whole map, and of the files that were imported last.
const EDITION_NAME = 'boundariesEdition';
const LAST_IMPORT_NAME = 'boundariesLastImport';
// Phones keep a tile for as long as its edition lasts. Raise this when a tile's content changes.
const TILE_FORMAT = 2;
const ROWS_PER_INSERT = 200;

const digest = (data) => createHash('sha256').update(data).digest('hex');
const nameOf = (values) => digest(String(values)).slice(0, 16);

/** Files are named after their contents, whatever their names and order. */
export const editionOf = (files) => nameOf(files.map(({ bytes }) => digest(bytes)).sort());

export async function readEdition(db) {
  const edition = await readInstallationValue(db, EDITION_NAME);
  return edition && `${edition}.${TILE_FORMAT}`;
}

export const isSampleEdition = (edition) => edition?.startsWith('sample') ?? false;

export async function hasRealBoundaries(db) {
  const edition = await readEdition(db);
  return edition !== undefined && !isSampleEdition(edition);
}

const isImported = async (db, { name, replace }) =>
  (await readInstallationValue(db, EDITION_NAME)) === name ||
  (!replace && (await readInstallationValue(db, LAST_IMPORT_NAME)) === name);

const hasCodeOf = (dongs) => sql`code = any(${dongs.map(({ code }) => code)})`;

async function storeDongs(db, dongs, replace) {
  await db.deleteFrom('dongs').where(hasCodeOf(dongs)).execute();
  const others = await db
    .selectFrom('dongs')
    .selectAll()
    .where('geometry', 'is not', null)
    .execute();
  const retired = replace ? others : coveredBy(dongs, others);
  await db
    .updateTable('dongs')
    .set({ geometry: null, tiles: '[]' })
    .where(hasCodeOf(retired))
    .execute();
  const importNumber = Math.max(0, ...others.map((dong) => dong.importNumber)) + 1;
  const rows = dongs.map((dong) => ({ ...dong, importNumber }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto('dongs')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
  return { stored: dongs.length, retired: retired.length, kept: others.length - retired.length };
}

/**
 * Lays `files` (each `{ name, bytes }`) over the stored map, all or nothing; with `replace` they
 * become the whole map. Counts the dongs as `{ stored, retired, kept }`, or returns null when the
 * files are already imported.
 */
export async function storeEdition(db, files, { replace = false, name = editionOf(files) } = {}) {
  if (await isImported(db, { name, replace })) return null;
  const dongs = parseDongs(files);
  return db.transaction().execute(async (transaction) => {
    // Of two nodes that start together, the second waits here and then finds the work done.
    await sql`lock table dongs in exclusive mode`.execute(transaction);
    if (await isImported(transaction, { name, replace })) return null;
    const before = await readInstallationValue(transaction, EDITION_NAME);
    // Nothing of the sample map's invented outlines may stay beside real ones.
    const counts = await storeDongs(transaction, dongs, replace || isSampleEdition(before));
    await writeInstallationValue(
      transaction,
      EDITION_NAME,
      counts.kept === 0 ? name : nameOf([before, name])
    );
    await writeInstallationValue(transaction, LAST_IMPORT_NAME, name);
    return counts;
  });
}
