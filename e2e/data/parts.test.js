import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { boxContains, centerOf, distanceKm } from '../../rules/distance.js';
import { centersOf, nearestCenter } from '../../rules/neighborhood.js';
import { findDong, tileOf } from '../../rules/tiles.js';
import { importPlaces } from '../../server/places/importPlaces.js';
import { inspectPlaceFile, readPlaceFile } from '../../server/places/placeFile.js';
import { publicData } from '../../server/testing/publicData.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const NOHYEONG = { lat: 33.485, lng: 126.481 };
const JOURNEYS = 60;

let server;
const parks = [];
const tiles = {};

before(async () => {
  server = await startTestServer({ env: { BOUNDARIES: publicData('boundaries/2025') } });
  const source = await inspectPlaceFile(publicData('places/parks.csv'));
  for await (const { place } of readPlaceFile(source, () => {})) {
    const spot = place && (await standAt(place));
    if (spot) parks.push(spot);
  }
});
after(() => server.close());

/** What a phone at `point` finds, or null off the map. */
async function standAt(point) {
  tiles[tileOf(point)] ??= await server.caller().get(`/api/boundaries/${tileOf(point)}`);
  const dong = findDong(tiles[tileOf(point)], point)?.properties;
  if (!dong) return null;
  const center = nearestCenter(dong, point);
  return { point, dong, center, km: distanceKm(centerOf(center), point) };
}

test('every park is within 2 km of a centre of its dong', () => {
  assert.ok(parks.length > 18_000);
  assert.deepEqual(
    parks.filter(({ km }) => km > 2).map(({ point }) => point.name),
    []
  );
});

test('every centre of those dongs lies in its dong, well apart from the others', async () => {
  for (const dong of new Map(parks.map(({ dong }) => [dong.code, dong])).values()) {
    const centers = centersOf(dong).map(centerOf);
    for (const center of centers) {
      assert.equal((await standAt(center)).dong.code, dong.code);
      assert.ok(centers.every((other) => other === center || distanceKm(center, other) > 1.8));
    }
  }
});

test("at the parks furthest from their dong's own centre, people verify, host, find and join", async () => {
  const remoteness = ({ dong, point }) => distanceKm(centerOf(dong), point);
  const furthest = parks.toSorted((a, b) => remoteness(b) - remoteness(a)).slice(0, JOURNEYS);
  for (const { point, dong, center } of [await standAt(NOHYEONG), ...furthest]) {
    const [host, guest] = [
      await server.person({ neighborhoods: [] }),
      await server.person({ neighborhoods: [] }),
    ];
    for (const person of [host, guest]) {
      await person.post('/api/me/neighborhoods', {
        code: dong.code,
        part: center.id,
        accuracyM: 9,
      });
    }
    const meetup = await host.host({ placeLat: point.lat, placeLng: point.lng });
    const { items } = await guest.get(`/api/meetups?area=${dong.code}`);
    assert.ok(items.some(({ id }) => id === meetup.id));
    await guest.join(meetup);
  }
});

test("a dong's landmarks name every park and station that brute force finds in its reach", async () => {
  await importPlaces(server.db, ['places/parks.csv', 'places/stations.csv'].map(publicData));
  const places = await server.db.selectFrom('places').select(['name', 'lat', 'lng']).execute();
  const person = await server.person();
  for (const { dong } of parks.filter((_, index) => index % 200 === 0)) {
    const { box } = server.services.boundaryIndex.dongByCode(dong.code);
    const { items } = await person.get(`/api/landmarks?area=${dong.code}`);
    const isDrawn = (place) =>
      items.some((one) => place.name.startsWith(one.name) && distanceKm(one, place) < 1);
    const inBox = places.filter((place) => boxContains(box, place));
    assert.ok(inBox.length > 0);
    assert.deepEqual(
      inBox.filter((place) => !isDrawn(place)),
      []
    );
  }
});
