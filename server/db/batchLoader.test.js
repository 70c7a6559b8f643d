import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { startTestServer } from '../testing/startTestServer.js';
import { batchLoader, sharedQuery } from './batchLoader.js';

test('callers who share a query each get their own rows, in order, also none', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const select = sharedQuery(
    server.db,
    { count: 'integer', word: 'text' },
    ({ count, word }) =>
      sql`select coalesce(${word}, ${'nothing'}) || n as text from generate_series(1, ${count}) n order by n desc`
  );
  const calls = [
    { count: 2, word: '{"가,\\' },
    { count: 0 },
    { count: 1 },
    { count: 1, word: 'NULL' },
  ];
  const answers = await Promise.all(calls.map(select));
  assert.deepEqual(
    answers.map((rows) => rows.map(({ text }) => text)),
    [['{"가,\\2', '{"가,\\1'], [], ['nothing1'], ['NULL1']]
  );
});

test('nobody is answered by a read that began earlier, or waits for one that is stuck', async () => {
  const batches = [];
  const read = batchLoader((keys) =>
    batches.push(keys) === 1 ? new Promise(() => {}) : Promise.resolve(keys)
  );
  read('a');
  while (batches.length === 0) await nextTurn();
  assert.deepEqual(await Promise.all([read('a'), read('b')]), ['a', 'b']);
  assert.deepEqual(batches, [['a'], ['a', 'b']]);
});

test('a read that fails is refused to its callers only', async () => {
  const read = batchLoader(async (keys) => (keys[0] ? keys : assert.fail('no database')));
  await assert.rejects(read(0), /no database/);
  assert.equal(await read(1), 1);
});
