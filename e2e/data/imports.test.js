import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { centerOf, distanceKm } from '../../rules/distance.js';
import { findDong, tileOf } from '../../rules/tiles.js';
import { importBoundaries } from '../../server/boundaries/importBoundaries.js';
import { SCENES } from '../../server/demo/sampleScenes.js';
import { importPlaces } from '../../server/places/importPlaces.js';
import { MANGWON } from '../../server/testing/people.js';
import { publicData } from '../../server/testing/publicData.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const RETIRED_BY_2025 = ['1168074000', '1174052000'];

let server, person;
before(async () => {
  const env = { BOUNDARIES: publicData('boundaries/2021') };
  server = await startTestServer({ env, samples: true });
  person = await server.person();
});
after(() => server.close());

const listAt = async (area) => (await person.get(`/api/meetups?area=${area}`)).items;
const search = async (q, area = MANGWON.code) =>
  (await person.get(`/api/places?${new URLSearchParams({ q, area })}`)).items;

test('every scene of the demo is staged on a real map', async () => {
  assert.equal((await listAt(MANGWON.code)).length, SCENES.length);
  assert.equal((await person.get('/api/demo')).spots.length, 4);
});

test('2025 over 2021: no meetup or neighborhood stops working', async () => {
  const { boundaryIndex } = server.services;
  const stories = [];
  for (const dong of RETIRED_BY_2025.map(boundaryIndex.dongByCode)) {
    const host = await server.person({ neighborhoods: [dong] });
    const guest = await server.person({ neighborhoods: [dong] });
    const venue = { placeLat: dong.centerLat, placeLng: dong.centerLng };
    stories.push({ dong, guest, venue, meetup: await host.host(venue) });
  }

  const outcome = await importBoundaries(server.db, [publicData('boundaries/2025')]);
  assert.deepEqual(outcome, { stored: 3554, retired: 2, kept: 0 });
  await server.runJobs();

  for (const { dong, guest, venue, meetup } of stories) {
    const successor = boundaryIndex.dongAt(centerOf(dong));
    assert.notEqual(successor.code, dong.code);
    await guest.join(meetup);
    const later = await guest.host(venue);
    for (const area of [dong.code, successor.code]) {
      const ids = (await listAt(area)).map(({ id }) => id);
      assert.deepEqual(ids, [meetup.id, later.id]);
    }
  }
});

test("every dong's centre lies in that dong, in the tile that the phone gets", async () => {
  const dongs = await server.db
    .selectFrom('dongs')
    .select(['code', 'centerLat', 'centerLng'])
    .where('code', 'not in', RETIRED_BY_2025)
    .execute();
  assert.equal(dongs.length, 3554);
  const tiles = {};
  for (const dong of dongs) {
    const tile = tileOf(centerOf(dong));
    tiles[tile] ??= await server.caller().get(`/api/boundaries/${tile}`);
    assert.equal(findDong(tiles[tile], centerOf(dong))?.properties.code, dong.code);
  }
});

test('one province over the whole country leaves the rest, unless it is to replace it', async () => {
  const jeju = [publicData('boundaries/2025/jeju.geojson')];
  assert.deepEqual(await importBoundaries(server.db, jeju), { stored: 43, retired: 0, kept: 3511 });
  await server.runJobs();
  await person.post('/api/me/neighborhoods', { code: MANGWON.code, accuracyM: 20 });

  const replaced = await importBoundaries(server.db, jeju, { replace: true });
  assert.deepEqual(replaced, { stored: 43, retired: 3511, kept: 0 });
});

test('every place file imports as it is, and adds nothing a second time', async () => {
  const folder = publicData('places');
  const files = (await readdir(folder)).sort().map((name) => path.join(folder, name));
  const counts = (await importPlaces(server.db, files)).map((report) => [
    path.basename(report.file, '.csv'),
    { rows: report.added + report.known + report.unsuitable + report.skipped, ...report },
  ]);
  assert.deepEqual(
    counts.map(([name, { rows, skipped }]) => [name, rows, skipped]),
    [
      ['parks', 18_304, 4],
      ['shops-2020-cafes-fewer-columns', 19_102, 0],
      ['shops-2023-cafes', 3222, 1],
      ['shops-2023-food', 3901, 0],
      ['shops-2023-study', 731, 0],
      ['shops-older-layout', 471, 0],
      ['stations', 1015, 1],
    ]
  );
  assert.ok(counts.every(([, { added }]) => added > 0));
  assert.ok((await importPlaces(server.db, files)).every(({ added }) => added === 0));
});

test('a station comes first and once, however it is typed', async () => {
  const stations = {
    합정역: ['합정', '합정역', '합정 역', 'ㅎㅈ', '합저'],
    홍대입구역: ['홍대'],
    신촌역: ['신촌'],
    '망원역 2번 출구': ['망원역 2번 출구'],
  };
  for (const [station, queries] of Object.entries(stations)) {
    for (const q of queries) {
      const names = (await search(q)).map(({ name }) => name.split('(')[0]);
      assert.deepEqual([names.indexOf(station), names.lastIndexOf(station)], [0, 0], q);
    }
  }
});

test('shops are found by their street and number', async () => {
  const shops = await server.db
    .selectFrom('places')
    .select(['name', 'address'])
    .where('kind', '=', 'cafe')
    .where('address', '~', '^서울.*[로길] [0-9-]+$')
    .orderBy('id')
    .limit(200)
    .execute();
  assert.equal(shops.length, 200);
  for (const { name, address } of shops) {
    const found = await search(address.split(' ').slice(-2).join(' '));
    // A mall has more shops than a page holds.
    assert.ok(found.length > 15 || found.some((place) => place.name === name), address);
  }
});

test('search holds the match that brute force finds nearest', async () => {
  const places = await server.db.selectFrom('places').select(['name', 'lat', 'lng']).execute();
  const words = ['스타벅스', '어린이', '곱창', '해운대', '요가'];
  for (const area of [MANGWON.code, ...RETIRED_BY_2025, '2611051000']) {
    const center = centerOf(server.services.boundaryIndex.dongByCode(area));
    for (const word of words) {
      const matching = (some) => some.filter(({ name }) => name.replaceAll(' ', '').includes(word));
      const distances = (some) => matching(some).map((place) => distanceKm(center, place));
      const nearest = Math.min(...distances(places));
      assert.equal(
        Math.min(...distances(await search(word, area))),
        nearest,
        `${word} from ${area}`
      );
    }
  }
});
