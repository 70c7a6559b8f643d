import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { differenceOf, digestOf, listingOf } from './listDigest.js';

// In three buckets only, so that most differences share theirs with other meetups.
const idOf = (number) => `0${number % 3}${createHash('md5').update(`${number}`).digest('hex')}`;

/** A list from each meetup's version, where 0 leaves it out. */
const listOf = (versions) =>
  versions
    .map((version, number) => ({ ...listingOf({ id: idOf(number), version }), version }))
    .filter(({ version }) => version > 0);

test('a list that takes its difference is right, whatever it held', () => {
  const version = fc.nat(14);
  const pair = fc.oneof(
    { arbitrary: version.map((same) => [same, same]), weight: 5 },
    fc.tuple(version, version)
  );
  fc.assert(
    fc.property(fc.array(pair, { maxLength: 30, size: 'max' }), (pairs) => {
      const [held, right] = [0, 1].map((side) => listOf(pairs.map((versions) => versions[side])));
      const { buckets, wanted } = differenceOf(right, digestOf(held));
      const kept = held.filter(({ bucket }) => !buckets.includes(bucket));
      const byId = (listings) => new Map(listings.map((listing) => [listing.id, listing]));
      assert.deepEqual(byId([...kept, ...wanted]), byId(right));
    }),
    { seed: 20270106, numRuns: 1000 }
  );
});

test('a meetup that is new or newer is sent without the rest of its bucket', () => {
  const right = listOf([3, 1, 1, 7, 1, 1]);
  const { buckets, wanted } = differenceOf(right, digestOf(listOf([3, 0, 1, 2, 1, 1])));
  assert.deepEqual([buckets, wanted], [[], [right[3], right[1]]]);
});
