// A phone and the server compare a dong's list without sending it. Each sorts its meetups into
// buckets by id and sums a hash of id and version in each; the server sends the buckets that differ.

export const DIGEST_BUCKETS = 64;

export const bucketOf = (id) => parseInt(id.slice(0, 2), 16) & (DIGEST_BUCKETS - 1);

function hashOf({ id, version }) {
  const mixed = Math.imul(parseInt(id.slice(-8), 16) ^ Math.imul(version, 0x9e3779b1), 0x85ebca6b);
  return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35);
}

/** One unsigned 32-bit number for each bucket of `meetups`, whatever their order. */
export function digestOf(meetups) {
  const sums = new Uint32Array(DIGEST_BUCKETS);
  for (const meetup of meetups) sums[bucketOf(meetup.id)] += hashOf(meetup);
  return [...sums];
}

/** Whether one place in a list, `[start in milliseconds, id]`, comes after another. */
export const sortsAfter = ([start, id], [otherStart, otherId]) =>
  start > otherStart || (start === otherStart && id > otherId);
