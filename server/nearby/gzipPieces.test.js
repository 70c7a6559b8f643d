import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { compressedPiece, joinAsGzip, storedPiece } from './gzipPieces.js';

const text = fc.string({ unit: 'grapheme' });
const part = fc.oneof(
  text.map((plain) => [plain, storedPiece(plain)]),
  fc
    .tuple(text, fc.nat(5000))
    .map(([unit, times]) => unit.repeat(times))
    .map((plain) => [plain, compressedPiece(Buffer.from(plain))])
);

test('any pieces join into one gzip stream whose length and checksum zlib accepts', () => {
  const joins = fc.property(fc.array(part), (parts) => {
    const joined = joinAsGzip(parts.map(([, piece]) => piece));
    assert.equal(gunzipSync(joined).toString(), parts.map(([plain]) => plain).join(''));
  });
  fc.assert(joins, { seed: 1, numRuns: 200 });
});
