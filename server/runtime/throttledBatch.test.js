import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { throttledBatch } from './throttledBatch.js';

test('jobs that come during a round share the next, in order, even if that one fails', async () => {
  const rounds = [];
  let failFirst;
  const submit = throttledBatch((jobs) =>
    rounds.push(jobs) === 1
      ? new Promise((resolve, reject) => (failFirst = reject))
      : Promise.resolve('done')
  );
  const first = submit('a');
  while (!failFirst) await nextTurn();
  const later = [submit('b')];
  await nextTurn();
  later.push(submit('c'));
  await nextTurn();
  assert.deepEqual(rounds, [['a']]);

  failFirst(new Error('no database'));
  await assert.rejects(first, /no database/);
  assert.deepEqual(await Promise.all(later), ['done', 'done']);
  assert.deepEqual(rounds, [['a'], ['b', 'c']]);
});
