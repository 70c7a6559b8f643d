import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boxContains, venueOf } from '../../rules/distance.js';
import { plantMeetups } from '../testing/plantMeetups.js';
import { startTestServer } from '../testing/startTestServer.js';
import { readNearby, toCriteria } from './nearbyQuery.js';

// On the borders of the index's cells, a hair to either side, and well inside.
const degreesFrom = (origin) =>
  fc
    .tuple(fc.nat(4), fc.constantFrom(0, -1e-9, 1e-9, 0.02))
    .map(([cells, offset]) => Number((origin + cells * 0.05).toFixed(2)) + offset);
const point = fc.record({ lat: degreesFrom(37.45), lng: degreesFrom(126.85) });

test('a page is the earliest meetups of its box, however the box lies across the cells', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const plans = fc.sample(fc.record({ at: point, inMinutes: fc.nat(9) }), {
    seed: 1,
    numRuns: 300,
  });
  const inOrder = (await plantMeetups(server, plans)).toSorted(
    (a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1)
  );

  await fc.assert(
    fc.asyncProperty(point, point, fc.constantFrom(1, 7, 300), async (a, b, limit) => {
      const [[minLat, maxLat], [minLng, maxLng]] = ['lat', 'lng'].map((axis) =>
        [a[axis], b[axis]].sort((x, y) => x - y)
      );
      const reach = { minLat, maxLat, minLng, maxLng };
      const now = server.clock.now();
      const { rows, next } = await readNearby(
        server.db,
        toCriteria({ reach }, { limit }, now),
        now
      );
      const inside = inOrder.filter((meetup) => boxContains(reach, venueOf(meetup)));
      assert.deepEqual(
        rows.map(({ id }) => id),
        inside.slice(0, limit).map(({ id }) => id)
      );
      assert.equal(next !== null, inside.length > limit);
    }),
    { seed: 1, numRuns: 60 }
  );
});
