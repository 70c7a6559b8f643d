import { PGlite } from '@electric-sql/pglite';
import { asPool, parsers } from '../db/embeddedPool.js';

/** A database in memory, started from `dump` when one is given. */
export async function openMemoryPool(dump) {
  const pglite = await PGlite.create({ parsers, loadDataDir: dump });
  return { ...asPool(pglite), dump: () => pglite.dumpDataDir('none') };
}
