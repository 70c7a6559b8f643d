import { boxContains } from './distance.js';
import { toMs } from './time.js';

// A phone and the server compare a dong's list without sending it. Each sorts its meetups into
// buckets by id and sums a hash of id and version in each; the server mends the buckets that differ.

export const DIGEST_BUCKETS = 64;
const VERSIONS_BACK = 10;

export const bucketOf = (id) => parseInt(id.slice(0, 2), 16) & (DIGEST_BUCKETS - 1);

function hashOf(id, version) {
  const mixed = Math.imul(parseInt(id.slice(-8), 16) ^ Math.imul(version, 0x9e3779b1), 0x85ebca6b);
  return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35);
}

/** All that a comparison needs of a meetup. It is worked out once, since each goes through thousands. */
export const listingOf = ({ id, version, startAt, placeLat, placeLng }) => ({
  id,
  start: toMs(startAt),
  lat: placeLat,
  lng: placeLng,
  bucket: bucketOf(id),
  hash: hashOf(id, version),
});

/** One unsigned 32-bit number for each bucket of `listings`, whatever their order. */
export function digestOf(listings) {
  const sums = new Uint32Array(DIGEST_BUCKETS);
  for (const { bucket, hash } of listings) sums[bucket] += hash;
  return [...sums];
}

/**
 * Whether a bucket's sums, `ours` and `theirs`, differ by this one meetup alone: they lack it, or
 * have it as it was a few versions ago. Most do, and then the rest of the bucket need not be sent.
 */
function explainsDifference({ id, version, hash }, ours, theirs) {
  const theirHash = (theirs - ours + hash) | 0;
  for (let former = version - 1; former >= Math.max(1, version - VERSIONS_BACK); former--) {
    if (theirHash === hashOf(id, former)) return true;
  }
  return theirHash === 0;
}

/**
 * What mends a list that has `digest`, where `listings` (each with its `version`) are right: it takes
 * in those `wanted`, and drops all else that it has in `buckets`.
 */
export function differenceOf(listings, digest) {
  const sums = digestOf(listings);
  const suspects = listings.filter(({ bucket }) => sums[bucket] !== digest[bucket]);
  const [buckets, wanted] = [[], []];
  sums.forEach((sum, bucket) => {
    if (sum === digest[bucket]) return;
    const inBucket = suspects.filter((listing) => listing.bucket === bucket);
    const cause = inBucket.find((listing) => explainsDifference(listing, sum, digest[bucket]));
    if (!cause) buckets.push(bucket);
    wanted.push(...(cause ? [cause] : inBucket));
  });
  return { buckets, wanted };
}

/** Whether one place in a list, `[start in milliseconds, id]`, comes after another. */
export const sortsAfter = ([start, id], [otherStart, otherId]) =>
  start > otherStart || (start === otherStart && id > otherId);

/** Whether a list that covers `box`, up to the place `last` if any, would hold `listing`. */
export const isInRange = ({ box, last }, listing) =>
  boxContains(box, listing) &&
  (!last || listing.start < last[0] || !sortsAfter([listing.start, listing.id], last));
