import { createHash } from 'node:crypto';

/** The same seed gives the same draws. */
export function seededRandom(seed) {
  let drawn = 0;
  const next = () =>
    createHash('md5').update(`${seed}:${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (bound) => Math.floor(next() * bound);
  return { below, chance: (odds) => next() < odds, pick: (items) => items[below(items.length)] };
}
