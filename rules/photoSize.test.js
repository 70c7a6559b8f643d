import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fitPhoto, MAX_SIDE_PX } from './photoSize.js';

test('a photo is limited by its area, tall and wide alike, and is fitted only once', () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = fitPhoto({ width, height });
      assert.ok(fitted.width <= width && fitted.height <= height);
      assert.ok(fitted.width * fitted.height <= 6_000_000);
      assert.ok(Math.max(fitted.width, fitted.height) <= MAX_SIDE_PX);
      assert.equal(fitPhoto({ width: height, height: width }).height, fitted.width);
      assert.deepEqual(fitPhoto(fitted), fitted);
    }),
    { seed: 20270106, numRuns: 5000 }
  );
});
