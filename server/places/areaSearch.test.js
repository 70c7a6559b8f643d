import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { centerOf } from '../../rules/distance.js';
import { MANGWON } from '../testing/people.js';
import { sampleDongs } from '../testing/sampleDongs.js';
import { startTestServer } from '../testing/startTestServer.js';
import { storePlaces } from './storePlaces.js';

const STATION = { lat: 37.5496, lng: 126.9141 };
const inDong = (name) => centerOf(sampleDongs()[name]);
const PLACES = [
  ['합정역', 'station', STATION],
  ['별다방 메세나점', 'cafe', { ...STATION, lng: 126.916 }],
  ['별다방 상암점', 'cafe', { lat: 37.578, lng: 126.893 }],
  ['느린 오후', 'cafe', inDong('망원1동')],
  ['보드게임카페 주사위', 'leisure', inDong('망원2동')],
  ['칼국수집', 'restaurant', inDong('망원1동')],
  ['골목 찻집', 'cafe', { lat: 37.557, lng: 126.927 }, '서울특별시 마포구 동교동 1-1'],
];

const server = await startTestServer();
after(() => server.close());
const person = await server.person();
await storePlaces(
  server.db,
  PLACES.map(([name, kind, point, address = '']) => ({ name, kind, address, ...point }))
);
const search = async (q) =>
  (await person.get(`/api/places?${new URLSearchParams({ q, area: MANGWON.code })}`)).items;
const namesFor = async (q) => (await search(q)).map(({ name }) => name);

test('a station and a name find those near that station', async () => {
  for (const q of [
    '합정역 별다방',
    '별다방 합정역',
    '합정 별다방',
    '합정역 근처 별다방',
    '합정역별다방',
  ]) {
    assert.deepEqual(await namesFor(q), ['별다방 메세나점'], q);
  }
});

test('a dong and a kind find those in that dong, by kind or by name', async () => {
  assert.deepEqual(await namesFor('망원동 카페'), ['느린 오후', '보드게임카페 주사위']);
  assert.deepEqual(await namesFor('망원1동 카페'), ['느린 오후']);
  assert.deepEqual(await namesFor('망원동 맛집'), ['칼국수집']);
  assert.deepEqual(await namesFor('동교동 카페'), ['골목 찻집']);
});

test('an exit that no station has is not offered, and any other is marked as typed', async () => {
  for (const exit of [99, 24, 0]) assert.deepEqual(await search(`합정역 ${exit}번 출구`), []);
  assert.equal((await search('합정역 9번 출구'))[0].exitAsTyped, true);
});
