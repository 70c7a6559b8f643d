import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import whichPolygon from 'which-polygon';
import { createClient } from '../../app/api/createClient.js';
import { createLiveApi } from '../../app/api/live.js';
import { createMeetupCopies, listedIn } from '../../app/stores/meetups/sync/meetupCopies.js';
import { createAreaFeed } from '../../app/stores/nearby/sync/areaFeed.js';
import {
  defaultFilters,
  filterRows,
  nearbyRows,
  scopeOf,
} from '../../app/stores/nearby/nearbyRows.js';
import { distanceKm, venueOf } from '../../rules/distance.js';
import { findDong, polygonsOf, tileOf } from '../../rules/tiles.js';
import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const BOUNDARIES = path.resolve(import.meta.dirname, '../../../shared/data/boundaries/2025');
const SEED = 20270106;

const sources = readdirSync(BOUNDARIES).flatMap(
  (file) => JSON.parse(readFileSync(path.join(BOUNDARIES, file))).features
);
const sourceAt = whichPolygon({ type: 'FeatureCollection', features: sources });
const trueCodeAt = ({ lat, lng }) => sourceAt([lng, lat])?.adm_cd2;

const unbiased = (max) => fc.noBias(fc.nat(max));

/** A point on land, up to `km` from a corner of some dong. */
const nearBorder = (dongs, km) =>
  fc
    .tuple(unbiased(dongs.length - 1), unbiased(1e6), unbiased(km * 1000), unbiased(359))
    .map(([dong, corner, meters, bearing]) => {
      const corners = polygonsOf(dongs[dong].geometry).flat(2);
      const [lng, lat] = corners[corner % corners.length];
      return pointAt({ lat, lng }, meters / 1000, bearing);
    })
    .filter((point) => trueCodeAt(point) !== undefined);

let server;
let viewer;
before(async () => {
  server = await startTestServer({ env: { BOUNDARIES } });
  setClockToNoon(server);
  viewer = await server.person();
});
after(() => server.close());

const tiles = new Map();
async function dongOnPhone(fix) {
  const tile = tileOf(fix);
  if (!tiles.has(tile)) tiles.set(tile, await viewer.get(`/api/boundaries/${tile}`));
  return findDong(tiles.get(tile), fix)?.properties;
}

/** The ids under Today and then Upcoming, by the phone's own code against the real server. */
async function homeAt(fix) {
  const dong = await dongOnPhone(fix);
  assert.ok(dong, 'the phone finds a dong');
  let list;
  const copies = createMeetupCopies();
  const { client, setToken } = createClient(server.url, { proxy: false });
  setToken(viewer.token);
  const feed = createAreaFeed(dong.code, {
    api: createLiveApi(client),
    copies,
    cache: { get: async () => null, set: () => {} },
    now: server.clock.now,
    onChange: (changed) => (list = changed),
  });
  do {
    feed.wantMore();
    await feed.fill();
  } while (list.next);

  const rows = nearbyRows(
    listedIn(copies.store.getState().records),
    [list],
    scopeOf(null, { fix, dong }, []).origins
  );
  const context = { blockedIds: new Set(), now: server.clock.now() };
  return ['today', 'upcoming']
    .flatMap((day) => filterRows(rows, { ...defaultFilters, day }, context))
    .map(({ id }) => id);
}

test('for any fix, Home shows exactly what brute force finds within 3 km, in order', async () => {
  const seoul = sources.filter(({ properties }) => properties.adm_cd2.startsWith('11'));
  const anywhere = fc.oneof(
    nearBorder(sources, 0.02),
    nearBorder(sources, 3),
    nearBorder(seoul, 0.5)
  );
  const fixes = fc.sample(anywhere, { seed: SEED, numRuns: 150 });
  // Few start times, so that pages break inside ties. Two are running and ended meetups.
  const inMinutes = fc.constantFrom(-300, -20, 60, 120, 2000);
  const crowd = fc.sample(fc.record({ at: nearBorder(seoul, 0.5), inMinutes }), {
    seed: SEED,
    numRuns: 5000,
  });
  const onTheLimit = fixes.flatMap((fix) =>
    [0, 45, 90, 135, 180, 225, 270, 315].flatMap((bearing) =>
      [2.998, 3.002].map((km) => ({ at: pointAt(fix, km, bearing) }))
    )
  );
  const planted = await plantMeetups(server, [...crowd, ...onTheLimit]);

  for (const fix of fixes) {
    const expected = planted
      .map((meetup) => ({ ...meetup, km: distanceKm(fix, venueOf(meetup)) }))
      .filter(({ km, endAt }) => km <= 3 && endAt > server.clock.now())
      .sort((a, b) => a.startAt - b.startAt || a.km - b.km || (a.id < b.id ? -1 : 1));
    assert.ok(expected.length >= 8);
    assert.deepEqual(
      await homeAt(fix),
      expected.map(({ id }) => id),
      JSON.stringify(fix)
    );
  }
});

test("the phone's lookup agrees with the source at 99.5% of points within 300 m of a border", async (t) => {
  const points = fc.sample(nearBorder(sources, 0.3), { seed: SEED, numRuns: 10_000 });
  let agreeing = 0;
  for (const point of points) {
    if ((await dongOnPhone(point))?.code === trueCodeAt(point)) agreeing += 1;
  }
  t.diagnostic(`${agreeing} of ${points.length} agree`);
  assert.ok(agreeing / points.length >= 0.995);
});
