import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { createAreaFeed, MEETUPS_PER_LOAD } from './areaFeed.js';

const meetup = (id, start, rest) => ({
  id,
  startAt: new Date(start).toISOString(),
  version: 1,
  status: 'open',
  ...rest,
});
const positionOf = ({ startAt, id }) => `${startAt} ${id}`;
const inOrder = (items) => items.toSorted((a, b) => (positionOf(a) < positionOf(b) ? -1 : 1));
const listed = (items) => inOrder(Object.values(items).filter(({ status }) => status === 'open'));

/** A feed on `table`. A page is read when it is asked for, and arrives on `answer()`. */
function harness(table, { pageSize = 2, stored = null } = {}) {
  const rig = { stored, waiting: [] };
  rig.feed = createAreaFeed({
    fetchPage(cursor = '') {
      const rest = listed(table).filter((item) => positionOf(item) > cursor);
      const items = rest.slice(0, pageSize);
      const page = { items, next: rest.length > pageSize ? positionOf(items.at(-1)) : null };
      return new Promise((resolve, reject) =>
        rig.waiting.push((error) => (error ? reject(error) : resolve(page)))
      );
    },
    cache: {
      get: async () => rig.stored,
      set: (list) => (rig.stored = JSON.parse(JSON.stringify(list))),
    },
    now: () => 7,
    onChange: (list) => (rig.list = list),
  });
  rig.answer = async (error) => {
    await settle();
    rig.waiting.shift()?.(error);
    await settle();
  };
  rig.finish = async () => {
    do await rig.answer();
    while (rig.waiting.length > 0);
  };
  rig.load = () => Promise.all([rig.feed.refresh(), rig.finish()]);
  return rig;
}

const tableOf = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

test('pages and live changes, in any order, end as a fresh fetch would', async () => {
  const change = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    start: fc.nat(3),
    status: fc.constantFrom('open', 'open', 'cancelled'),
  });
  const steps = fc.array(fc.oneof(change, fc.constantFrom('page', 'page', 'refresh')), {
    maxLength: 40,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const table = tableOf([...'abcde'].map((id, index) => meetup(id, index % 2)));
      const rig = harness(table);
      rig.feed.refresh();
      for (const step of script) {
        if (step === 'page') await rig.answer();
        else if (step === 'refresh') rig.feed.refresh();
        else {
          const version = (table[step.id]?.version ?? 0) + 1;
          table[step.id] = meetup(step.id, step.start, { status: step.status, version });
          rig.feed.applyChanges([table[step.id]]);
        }
      }
      await rig.finish();
      assert.deepEqual(listed(rig.list.items), listed(table));
      assert.equal(rig.list.knownUntil, Infinity);
    }),
    { seed: 20270106, numRuns: 200 }
  );
});

test('a page that ends inside a tie does not vouch for that start time', async () => {
  const rig = harness(tableOf([meetup('a', 1), meetup('b', 5), meetup('c', 5)]));
  rig.feed.refresh();
  await rig.answer();
  assert.equal(rig.list.knownUntil, 5);
});

test('the cached list shows first, outlasts a failure, and loses what is no longer listed', async () => {
  const table = tableOf([meetup('a', 1), meetup('b', 2), meetup('c', 3)]);
  const earlier = harness(table);
  await earlier.load();
  delete table.b;

  const rig = harness(table, { stored: earlier.stored });
  rig.feed.refresh();
  await rig.answer(new Error('offline'));
  assert.deepEqual(Object.keys(rig.list.items), ['a', 'b', 'c']);
  assert.deepEqual(
    [rig.list.error.message, rig.list.loadedAt, rig.list.knownUntil],
    ['offline', 7, Infinity]
  );

  await rig.load();
  assert.deepEqual(Object.keys(rig.list.items), ['a', 'c']);
  assert.equal(rig.list.error, null);
});

test('a load stops at 1,000 meetups, and goes on when asked', async () => {
  const many = Array.from({ length: MEETUPS_PER_LOAD + 70 }, (_, index) =>
    meetup(`m${index}`, index)
  );
  const rig = harness(tableOf(many), { pageSize: 250 });
  await rig.load();
  assert.equal(listed(rig.list.items).length, MEETUPS_PER_LOAD);
  await Promise.all([rig.feed.loadMore(), rig.finish()]);
  assert.deepEqual([listed(rig.list.items).length, rig.list.next], [many.length, null]);
});
