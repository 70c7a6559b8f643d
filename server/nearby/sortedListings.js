// Arrays of listings in the order of a list: by start, then by id.

/** A place in a list, from the pair that a cursor holds. */
export const toPlace = ([start, id]) => ({ start, id });

const comesAfter = (a, b) => a.start > b.start || (a.start === b.start && a.id > b.id);

/** The index of the first of `sorted` that comes after `place`. */
export function indexAfter(sorted, place) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (comesAfter(sorted[middle], place)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Merges sorted arrays into one, of the first `limit` listings that `accepts` takes. They come
 * `after` one place, and go `upTo` another if that is given.
 */
export function mergeSorted(arrays, { after, upTo, limit = Infinity, accepts }) {
  function advance(reader) {
    const { sorted, end } = reader;
    let { at } = reader;
    while (at < end && !accepts(sorted[at])) at += 1;
    reader.head = at < end ? sorted[at] : null;
    reader.at = at + 1;
    return reader.head;
  }
  let readers = arrays
    .map((sorted) => {
      const end = upTo ? indexAfter(sorted, upTo) : sorted.length;
      return { sorted, at: indexAfter(sorted, after), end, head: null };
    })
    .filter(advance);

  const merged = [];
  while (readers.length > 0 && merged.length < limit) {
    let first = readers[0];
    for (let at = 1; at < readers.length; at++) {
      if (comesAfter(first.head, readers[at].head)) first = readers[at];
    }
    merged.push(first.head);
    if (!advance(first)) readers = readers.filter(({ head }) => head);
  }
  return merged;
}
