import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { centerOf, distanceKm } from '../../rules/distance.js';
import { centersOf, nearestCenter } from '../../rules/neighborhood.js';
import { findDong, geometryContains, tileOf } from '../../rules/tiles.js';
import { storePlaces } from '../places/storePlaces.js';
import { collection, feature, file, ring } from '../testing/outlines.js';
import { startTestServer } from '../testing/startTestServer.js';
import { storeEdition } from './editions.js';
import { parseDongs } from './parseDongs.js';
import { partsOf } from './parts.js';

// About 16 × 4 km, with a place at each end and a small dong to the north.
const code = '4100000001';
const LONG = feature(code, [ring('00 90 92 02 00', 0.02)], { sggnm: '수원시팔달구' });
const SMALL = feature('4100000002', [ring('05 15 16 06 05')]);
const WEST = { lat: 37.505, lng: 126.905 };
const EAST = { lat: 37.535, lng: 127.075 };

let server;
before(async () => {
  const shop = (name, point) => ({ name, kind: 'cafe', address: '', ...point });
  server = await startTestServer({
    env: { RATE_LIMIT_SCALE: '1' },
    async prepare(db) {
      await storeEdition(db, [file(collection(LONG, SMALL))]);
      await storePlaces(db, [shop('찻집 서', WEST), shop('찻집 동', EAST)]);
    },
  });
});
after(() => server.close());

const dongAt = async (point) =>
  findDong(await server.caller().get(`/api/boundaries/${tileOf(point)}`), point).properties;
const bodyAt = async (fix) => ({
  code,
  part: nearestCenter(await dongAt(fix), fix).id,
  accuracyM: 20,
});
const verifyAt = async (person, fix) => person.post('/api/me/neighborhoods', await bodyAt(fix));
const venueAt = ({ lat, lng }) => ({ placeLat: lat, placeLng: lng });

test('in any outline, parts lie inside, well apart, and within 2 km of every point', () => {
  const star = fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 4, maxLength: 12 });
  fc.assert(
    fc.property(star, (radii) => {
      const corners = radii.map((radius, index) => {
        const angle = (2 * Math.PI * index) / radii.length;
        return [127 + (radius * Math.cos(angle)) / 1000, 36 + (radius * Math.sin(angle)) / 1000];
      });
      const islet = [ring('00 10 01 00', 0.0003).map(([lng, lat]) => [lng, lat - 1.35])];
      const outline = { type: 'MultiPolygon', coordinates: [[corners], islet] };
      const [dong] = parseDongs([file(collection({ ...feature(code), geometry: outline }))]);
      const geometry = JSON.parse(dong.geometry);
      const parts = partsOf(geometry, centerOf(dong));
      const centers = centersOf({ ...dong, parts }).map(centerOf);

      for (const center of centers) {
        assert.ok(geometryContains(geometry, center));
        assert.ok(centers.every((other) => other === center || distanceKm(center, other) > 1.8));
      }
      const spokes = corners.flatMap(([lng, lat]) =>
        [0.2, 0.45, 0.7, 1].map((share) => [127 + (lng - 127) * share, 36 + (lat - 36) * share])
      );
      for (const [lng, lat] of [...spokes, ...islet[0]]) {
        assert.ok(centers.some((center) => distanceKm(center, { lat, lng }) <= 2));
      }
    }),
    { seed: 1, numRuns: 40 }
  );
});

test('someone at the far end of a large dong hosts, joins and searches there', async () => {
  assert.equal((await dongAt({ lat: 37.555, lng: 126.905 })).parts, undefined);
  const { name, centerLat, centerLng } = await dongAt(EAST);
  const host = await server.person({ neighborhoods: [{ code, name, centerLat, centerLng }] });
  await assert.rejects(host.host(venueAt(EAST)), /venue_too_far/);

  const renewed = await verifyAt(host, EAST);
  assert.equal(renewed.district, '수원시 팔달구');
  const guest = await server.person({ neighborhoods: [] });
  await verifyAt(guest, EAST);
  await guest.join(await host.host(venueAt(EAST)));

  const nearest = async () => (await guest.get(`/api/places?q=찻집&area=${code}`)).items[0].name;
  assert.equal(await nearest(), '찻집 동');
  await verifyAt(guest, WEST);
  assert.equal(await nearest(), '찻집 서');
});

test('another part counts as a new neighborhood, the same one does not, and a stale one is refused', async () => {
  const person = await server.person({ neighborhoods: [] });
  const refusalOf = (body) => person.refusalOf('POST', '/api/me/neighborhoods', body);
  assert.equal(await refusalOf({ code, part: 'gone', accuracyM: 20 }), 'dong_not_found');
  for (const fix of [EAST, WEST, EAST, WEST, EAST, EAST]) await verifyAt(person, fix);
  assert.equal(await refusalOf(await bodyAt(WEST)), 'neighborhood_daily_limit');
});

test("a guest's search marks the host's range, and is the same whichever part the host holds", async () => {
  const dong = await dongAt(EAST);
  const venue = { lat: 37.52, lng: 127.05 };
  const shops = Array.from({ length: 15 }, (_, n) => ({ lat: 37.52, lng: 126.94 + n / 100 }));
  await storePlaces(
    server.db,
    shops.map((point) => ({ name: '국숫집', kind: 'restaurant', address: '', ...point }))
  );
  const reaching = centersOf(dong).filter((center) => distanceKm(centerOf(center), venue) <= 3);
  const marks = { guest: new Set(), host: new Set() };
  for (const center of reaching) {
    const [host, guest] = await Promise.all(
      [center, reaching[0]].map((at) => server.person({ neighborhoods: [{ ...dong, ...at }] }))
    );
    const meetup = await host.host(venueAt(venue));
    await guest.join(meetup);
    for (const [role, person] of Object.entries({ host, guest })) {
      const { items } = await person.get(`/api/meetups/${meetup.id}/places?q=국숫집`);
      marks[role].add(items.map(({ inHostRange }) => Number(inHostRange)).join(''));
    }
  }
  assert.ok(marks.host.size > 1);
  assert.equal(marks.guest.size, 1);
  assert.match([...marks.guest][0], /^1.*0$/);
});
