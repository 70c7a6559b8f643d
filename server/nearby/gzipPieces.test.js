import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { compressedPiece, joinAsGzip, storedPiece } from './gzipPieces.js';

const short = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('{"title":"번개"}'));
const long = fc.tuple(short, fc.nat(5000)).map(([unit, times]) => unit.repeat(times));
const alone = (text) => compressedPiece(Buffer.from(text));
const following = (text, before = '') => compressedPiece(Buffer.from(text), Buffer.from(before));
const part = fc.oneof(
  fc.record({ text: short, toPiece: fc.constant(storedPiece) }),
  fc.record({ text: long, toPiece: fc.constantFrom(alone, following) })
);

test('any pieces join into one gzip stream whose length and checksum zlib accepts', () => {
  const joins = fc.property(fc.array(part), (parts) => {
    const pieces = parts.map(({ text, toPiece }, at) => toPiece(text, parts[at - 1]?.text));
    assert.equal(gunzipSync(joinAsGzip(pieces)).toString(), parts.map(({ text }) => text).join(''));
  });
  fc.assert(joins, { seed: 1, numRuns: 200 });
});
