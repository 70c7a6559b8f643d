import { LRUCache } from 'lru-cache';
import { compressedPiece, joinAsGzip, storedPiece } from './gzipPieces.js';
import { joinWithCommas, LIST_CLOSING, listOpening } from './jsonBytes.js';

const MAX_CACHED_BYTES = 64 * 2 ** 20;
const BYTES_BESIDE_A_PIECE = 800;
// Shorter runs are quicker to compress again, and longer ones make a smaller page.
const SHORTEST_RUN = 6;
const MARKED_ONE_IN = 16;

const NOTHING = Buffer.alloc(0);
const CLOSING = storedPiece(LIST_CLOSING);

/**
 * Content-defined chunking: a run ends before a marked meetup that is far enough from the mark
 * before it. Marks follow from ids, so a change or another cursor seldom moves an end.
 */
function endOfRun(listings, from) {
  for (let at = from + 1, lastMark = from; at < listings.length; at++) {
    if (listings[at].bucket % MARKED_ONE_IN !== 0) continue;
    if (at - lastMark >= SHORTEST_RUN) return at;
    lastMark = at;
  }
  return listings.length;
}

const countOngoing = (run, now) =>
  run[0].start > now ? 0 : run.filter(({ start }) => start <= now).length;

const isSame = (run, other) =>
  run.length === other.length && run.every((listing, at) => listing === other[at]);

/**
 * `compressPage(fields, listings, now)` resolves to the gzip of `{ …fields, items }`. It caches runs
 * of meetups and not pages, so a change, a block or a moved cursor compresses only a run or two.
 */
export function createPageCompressor(itemJson) {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ piece }) => piece.deflated.length + BYTES_BESIDE_A_PIECE,
  });

  async function itemsOf(run, listings, now) {
    const items = run.map((listing) => itemJson.recall(listing, now));
    if (items.every(Boolean)) return items;
    // One query also reads what the runs after this one lack.
    const rest = await itemJson.read(listings.slice(listings.indexOf(run[0])), now);
    return rest.slice(0, run.length).filter(Boolean);
  }

  return async (fields, listings, now) => {
    const pieces = [storedPiece(listOpening(JSON.stringify(fields), 'items'))];
    // A run is compressed against the item before it, which spares it spelling out the field names.
    let itemBefore;
    for (let from = 0; from < listings.length;) {
      const run = listings.slice(from, endOfRun(listings, from));
      const key = run.reduce((sum, { hash }) => (sum + hash) | 0, listings[from - 1]?.hash ?? 1);
      const ongoingCount = countOngoing(run, now);
      from += run.length;

      let entry = cache.get(key);
      if (
        entry?.ongoingCount !== ongoingCount ||
        entry.itemBefore !== itemBefore ||
        !isSame(run, entry.run)
      ) {
        const items = await itemsOf(run, listings, now);
        if (items.length === 0) continue;
        // Every run but the first begins with a comma.
        const bytes = joinWithCommas(itemBefore ? [NOTHING, ...items] : items);
        const piece = compressedPiece(bytes, itemBefore);
        entry = { run, ongoingCount, itemBefore, lastItem: items.at(-1), piece };
        if (items.length === run.length) cache.set(key, entry);
      }
      pieces.push(entry.piece);
      itemBefore = entry.lastItem;
    }
    return joinAsGzip([...pieces, CLOSING]);
  };
}
