// Arrays of listings in the order of a list: by start, then by id.

/** A place in a list, from the pair that a cursor holds. */
export const toPlace = ([start, id]) => ({ start, id });

export const comesAfter = (a, b) => a.start > b.start || (a.start === b.start && a.id > b.id);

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

export const insertSorted = (sorted, listing) =>
  sorted.splice(indexAfter(sorted, listing), 0, listing);

/** `listing` must be in `sorted`. */
export const removeSorted = (sorted, listing) => sorted.splice(indexAfter(sorted, listing) - 1, 1);

/** Merges sorted arrays into one, of the first `limit` listings `after` a place that `accepts` takes. */
export function mergeSorted(arrays, { after, limit, accepts }) {
  function advance(reader) {
    do reader.head = reader.sorted[reader.at++];
    while (reader.head && !accepts(reader.head));
    return reader.head;
  }
  let readers = arrays
    .map((sorted) => ({ sorted, at: indexAfter(sorted, after), head: undefined }))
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
