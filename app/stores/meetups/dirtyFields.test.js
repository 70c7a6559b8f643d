import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { trackDirtyFields } from './dirtyFields.js';

test('a form follows the meetup where nothing was typed, and keeps a venue whole', () => {
  const base = { title: 'a', startAt: 1, venue: { placeName: 'here', placeLat: 1 } };
  const dirtyFields = trackDirtyFields(base);
  const renamed = { ...base.venue, placeName: 'here, upstairs' };
  const values = { ...base, title: 'b', venue: renamed };
  const latest = { ...base, startAt: 2, venue: { placeName: 'there', placeLat: 2 } };

  assert.deepEqual(dirtyFields.follow(values, latest), {
    updates: { startAt: 2 },
    contested: ['venue'],
  });
  assert.deepEqual(dirtyFields.dirtyIn({ ...values, startAt: 2 }), { title: 'b', venue: renamed });
});

test('whatever answers were lost, a save leaves the server with what the form shows', () => {
  const step = fc.record({
    act: fc.constantFrom('type', 'lost answer', 'lost request', 'refused', 'hear'),
    field: fc.constantFrom('seats', 'title'),
    value: fc.integer({ min: 6, max: 8 }),
  });
  const property = fc.property(fc.array(step), (steps) => {
    const server = { seats: 6, title: 6 };
    const values = { ...server };
    const dirtyFields = trackDirtyFields({ ...server });
    for (const { act, field, value } of steps) {
      if (act === 'type') values[field] = value;
      else if (act === 'hear')
        Object.assign(values, dirtyFields.follow(values, { ...server }).updates);
      else {
        const unmark = dirtyFields.markSent(values);
        if (act === 'lost answer') Object.assign(server, dirtyFields.dirtyIn(values));
        if (act === 'refused') unmark();
      }
    }
    assert.deepEqual({ ...server, ...dirtyFields.dirtyIn(values) }, values);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
