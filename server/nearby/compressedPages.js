import { LRUCache } from 'lru-cache';
import { compressedPiece, joinAsGzip, storedPiece } from './gzipPieces.js';
import { joinWithCommas, LIST_CLOSING, listOpening } from './jsonBytes.js';

const MAX_CACHED_BYTES = 64 * 2 ** 20;
const BYTES_BESIDE_A_PIECE = 800;
// Shorter runs are quicker to compress again, and longer ones make a smaller page.
const MEAN_RUN_LENGTH = 32;

const COMMA = storedPiece(',');
const CLOSING = storedPiece(LIST_CLOSING);

/** Where a run ends depends on a meetup's id alone, so a change disturbs only its own run. */
function splitIntoRuns(listings, now) {
  const runs = [];
  let [from, key, ongoingCount] = [0, 0, 0];
  for (let at = 0; at < listings.length; at++) {
    const { hash, start, bucket } = listings[at];
    key = (key + hash) | 0;
    if (start <= now) ongoingCount += 1;
    if (bucket % MEAN_RUN_LENGTH !== 0 && at < listings.length - 1) continue;
    runs.push({ key, ongoingCount, listings: listings.slice(from, at + 1), piece: null });
    [from, key, ongoingCount] = [at + 1, 0, 0];
  }
  return runs;
}

const isSameRun = (a, b) =>
  a.ongoingCount === b?.ongoingCount &&
  a.listings.length === b.listings.length &&
  a.listings.every((listing, at) => listing === b.listings[at]);

/**
 * `compressPage(fields, listings, now)` resolves to the gzip of `{ …fields, items }`. It caches runs
 * of meetups and not pages, so a change, a block or a moved cursor compresses only a run or two.
 */
export function createPageCompressor(itemJson) {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ piece }) => piece.deflated.length + BYTES_BESIDE_A_PIECE,
  });

  function cachedOr(run) {
    const cached = cache.get(run.key);
    return isSameRun(run, cached) ? cached : run;
  }

  async function compress(runs, now) {
    const unused = await itemJson.read([].concat(...runs.map(({ listings }) => listings)), now);
    for (const run of runs) {
      const items = unused.splice(0, run.listings.length).filter(Boolean);
      if (items.length > 0) run.piece = compressedPiece(joinWithCommas(items));
      if (items.length === run.listings.length) cache.set(run.key, run);
    }
  }

  return async (fields, listings, now) => {
    const runs = splitIntoRuns(listings, now).map(cachedOr);
    await compress(
      runs.filter(({ piece }) => !piece),
      now
    );
    const pieces = runs.flatMap(({ piece }) => (piece ? [COMMA, piece] : [])).slice(1);
    return joinAsGzip([
      storedPiece(listOpening(JSON.stringify(fields), 'items')),
      ...pieces,
      CLOSING,
    ]);
  };
}
