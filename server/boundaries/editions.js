import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { readFact, writeFact } from '../db/facts.js';
import { parseDongs } from './parseDongs.js';

const EDITION_FACT = 'boundariesEdition';
const ROWS_PER_INSERT = 200;

const digest = (data) => createHash('sha256').update(data).digest('hex');

/** An edition is named after its files' contents, whatever their names and order. */
export const editionOf = (files) =>
  digest(String(files.map(({ bytes }) => digest(bytes)).sort())).slice(0, 16);

export const readEdition = (db) => readFact(db, EDITION_FACT);

export const isSampleEdition = (edition) => edition?.startsWith('sample') ?? false;

export async function hasRealBoundaries(db) {
  const edition = await readEdition(db);
  return edition !== undefined && !isSampleEdition(edition);
}

async function replaceDongs(db, dongs) {
  const codes = dongs.map(({ code }) => code);
  await db
    .deleteFrom('dongs')
    .where(sql`code = any(${codes})`)
    .execute();
  const retired = await db
    .updateTable('dongs')
    .set({ geometry: null, tiles: '[]' })
    .where('geometry', 'is not', null)
    .returning('code')
    .execute();
  for (let start = 0; start < dongs.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto('dongs')
      .values(dongs.slice(start, start + ROWS_PER_INSERT))
      .execute();
  }
  return { stored: dongs.length, retired: retired.length };
}

/**
 * Makes `files` (each `{ name, bytes }`) the current edition, all or nothing. Returns
 * `{ stored, retired }`, or null when they already are.
 */
export async function storeEdition(db, files, edition = editionOf(files)) {
  if ((await readEdition(db)) === edition) return null;
  const dongs = parseDongs(files);
  return db.transaction().execute(async (transaction) => {
    // Of two nodes that start together, the second waits here and then finds the work done.
    await sql`lock table dongs in exclusive mode`.execute(transaction);
    if ((await readEdition(transaction)) === edition) return null;
    await writeFact(transaction, EDITION_FACT, edition);
    return replaceDongs(transaction, dongs);
  });
}
