import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeQuery } from '../../rules/schemas/place.js';
import { addressIn, exitIn } from './queryParts.js';
import { searchColumns, searchTerm } from './spelling.js';

const cpuMs = () => process.cpuUsage().user / 1000;

test('a name is taken for neither an exit nor an address', () => {
  for (const name of ['스타벅스', '2번 출구', '카페 24', '을지로3가역', 'GS25']) {
    assert.deepEqual([exitIn(name), addressIn(name)?.number], [null, undefined], name);
  }
});

// The bound is on processor time and far above the usual, so it catches only runaway work.
test('the parsers neither throw nor stall on the longest texts that a search accepts', () => {
  const piece = fc.constantFrom(
    ...'가역로길번출ㅄ2 -(a\u0301\u0323\u1112\u1161ｱ😀',
    ' exit ',
    '지하'
  );
  const run = fc
    .tuple(fc.array(piece, { minLength: 1, maxLength: 4 }), fc.constantFrom(1, 20, 50, 400, 1500))
    .map(([pieces, times]) => pieces.join('').repeat(times));
  const accepted = fc
    .sample(fc.array(run, { minLength: 1, maxLength: 3 }), { seed: 1, numRuns: 1500 })
    .flatMap((runs) => placeQuery.safeParse(runs.join('')).data ?? []);
  assert.ok(accepted.length > 200);
  for (const typed of accepted) {
    const start = cpuMs();
    for (const parse of [exitIn, addressIn, searchTerm, searchColumns]) parse(typed);
    assert.ok(cpuMs() - start < 500, typed);
  }
});
