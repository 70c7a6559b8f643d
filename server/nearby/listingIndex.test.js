import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boxContains, venueOf } from '../../rules/distance.js';
import { MINUTE_MS } from '../../rules/time.js';
import { plantMeetups } from '../testing/plantMeetups.js';
import { startTestServer } from '../testing/startTestServer.js';
import { createListingIndex } from './listingIndex.js';

// On the borders of the index's cells, a hair to either side, and well inside.
const degreesFrom = (origin) =>
  fc
    .tuple(fc.nat(4), fc.constantFrom(0, -1e-9, 1e-9, 0.02))
    .map(([cells, offset]) => Number((origin + cells * 0.05).toFixed(2)) + offset);
const point = fc.record({ lat: degreesFrom(37.45), lng: degreesFrom(126.85) });

const change = fc.oneof(
  point.map(({ lat, lng }) => ({ placeLat: lat, placeLng: lng })),
  fc.nat(9).map((minutes) => ({ startAt: new Date(Date.now() + minutes * MINUTE_MS) })),
  fc.record({ hiddenAt: fc.constantFrom(null, new Date()) })
);

test('a list is the earliest meetups of its box, as they move across cells, times and out', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const plan = fc.record({ at: point, inMinutes: fc.nat(9) });
  const meetups = await plantMeetups(server, fc.sample(plan, { seed: 1, numRuns: 300 }));
  const { findListings } = createListingIndex(server.services, () => {});
  const changes = fc.array(fc.tuple(fc.nat(29), change), { maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(
      point,
      point,
      fc.constantFrom(1, 7, 300),
      changes,
      async (a, b, limit, made) => {
        for (const [at, columns] of made) {
          const { id } = Object.assign(meetups[at], columns);
          await server.db
            .updateTable('meetups')
            .set((eb) => ({ ...columns, version: eb('version', '+', 1) }))
            .where('id', '=', id)
            .execute();
        }
        const [[minLat, maxLat], [minLng, maxLng]] = ['lat', 'lng'].map((axis) =>
          [a[axis], b[axis]].sort((x, y) => x - y)
        );
        const box = { minLat, maxLat, minLng, maxLng };
        const expected = meetups
          .filter((meetup) => !meetup.hiddenAt && boxContains(box, venueOf(meetup)))
          .sort((x, y) => x.startAt - y.startAt || (x.id < y.id ? -1 : 1));
        assert.deepEqual(
          (await findListings({ box, limit })).map(({ id }) => id),
          expected.slice(0, limit).map(({ id }) => id)
        );
      }
    ),
    { seed: 1, numRuns: 100 }
  );
});
