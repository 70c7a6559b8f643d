import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { centerOf } from '../../rules/distance.js';
import { DAY_MS } from '../../rules/time.js';
import { findDong, tileOf } from '../../rules/tiles.js';
import { collection, feature, file, ring } from '../testing/outlines.js';
import { MANGWON } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';
import { downloadBoundaries } from './download.js';
import { readEdition, storeEdition } from './editions.js';
import { parseDongs } from './parseDongs.js';
import { storeSampleMap } from './sampleMap.js';
import { sampleDongs } from '../testing/sampleDongs.js';

let server;
before(async () => (server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } })));
after(() => server.close());

const GOOD = collection(feature('1100000001'));

const verify = (person, code, more) =>
  person.refusalOf('POST', '/api/me/neighborhoods', { code, accuracyM: 20, ...more });
const heldBy = async (person) =>
  (await person.get('/api/me')).neighborhoods.map(({ code }) => code).sort();

test("a point's tile holds the dong that the server finds there", async () => {
  const degrees = (from) => fc.integer({ min: 0, max: 1200 }).map((step) => from + step / 1e4);
  const { boundaryIndex } = server.services;
  fc.assert(
    fc.property(fc.record({ lat: degrees(37.49), lng: degrees(126.85) }), (point) => {
      const tile = JSON.parse(boundaryIndex.tileJson(tileOf(point)));
      assert.equal(findDong(tile, point)?.properties.code, boundaryIndex.dongAt(point)?.code);
    }),
    { seed: 1, numRuns: 300 }
  );
  assert.equal(boundaryIndex.dongAt(centerOf(MANGWON)).code, MANGWON.code);
});

test('a tile is compressed, cached for its edition only, and never logged', async () => {
  const address = `${server.url}/api/boundaries/375_1269`;
  const current = await fetch(`${address}?edition=${await readEdition(server.db)}`);
  assert.equal(current.headers.get('content-encoding'), 'gzip');
  assert.match(current.headers.get('cache-control'), /immutable/);
  assert.deepEqual(findDong(await current.json(), centerOf(MANGWON)).properties, {
    ...MANGWON,
    district: '마포구',
  });
  assert.equal((await fetch(`${address}?edition=old`)).headers.get('cache-control'), 'no-cache');
  const headers = { 'if-none-match': current.headers.get('etag') };
  assert.equal((await fetch(address, { headers })).status, 304);

  assert.deepEqual((await server.caller().get('/api/boundaries/-339_1512')).features, []);
  assert.equal(await server.caller().refusalOf('GET', '/api/boundaries/seoul'), 'invalid_input');
  assert.doesNotMatch(server.logLines.join(), /375_1269/);
});

test('the centre of a horseshoe or a ring lies inside it', () => {
  const horseshoe = [ring('00 90 99 89 81 11 19 09 00')];
  const withHole = [ring('00 90 99 09 00'), ring('22 72 77 27 22')];
  for (const rings of [horseshoe, withHole]) {
    const shape = feature('1100000001', rings);
    const [dong] = parseDongs([file(collection(shape))]);
    assert.equal(findDong({ features: [shape] }, centerOf(dong)), shape);
  }
});

test('a file gives the same dongs however it was saved', () => {
  const saved = [
    `\ufeff${GOOD}`,
    GOOD.normalize('NFD'),
    GOOD.replace('"1100000001"', '1100000001').replace('adm_nm', 'ADM_NM'),
    iconv.encode(GOOD, 'cp949'),
    iconv.encode(GOOD, 'utf-16'),
  ];
  for (const one of saved) assert.deepEqual(parseDongs([file(one)]), parseDongs([file(GOOD)]));
});

test('a fault in any file is named, and changes nothing', async () => {
  const edition = await readEdition(server.db);
  const moved = (move) => collection(feature('1100000002', [ring('00 10 11 00').map(move)]));
  const faults = [
    [moved(([x, y]) => [x * 7500, y * 52_000]), /bad\.json: feature 1 .* projected coordinates/],
    [moved(([x, y]) => [y, x]), /swapped/],
    [collection(feature('11440690')), /10-digit code/],
    [collection({ ...feature('1100000002'), geometry: null }), /no valid Polygon/],
    [GOOD, /repeats the code 1100000001 of new\.geojson/],
    [GOOD.slice(0, -9), /cut short/],
    [collection(), /no features/],
    [gzipSync(GOOD), /gzip/],
    [GOOD.replace('새동', '\u0301\u0323'.repeat(60_000)), /over 200 characters in adm_nm/],
  ];
  for (const [text, cause] of faults) {
    await assert.rejects(storeEdition(server.db, [file(GOOD), file(text, 'bad.json')]), cause);
  }
  assert.equal(await readEdition(server.db), edition);
});

test('a download arrives whole, or says why not', async (t) => {
  const replies = {
    '/plain': (response) => response.end(GOOD),
    '/gzip': (response) => response.setHeader('content-encoding', 'gzip').end(gzipSync(GOOD)),
    '/gone': (response) => response.writeHead(404).end(),
    '/stalled': (response) => response.write('{'),
  };
  const host = createServer((request, response) => replies[request.url](response));
  await once(host.listen(0, '127.0.0.1'), 'listening');
  t.after(() => host.close().closeAllConnections());
  t.mock.method(process.stderr, 'write', () => true);
  const download = (path, limitMs) =>
    downloadBoundaries(`http://127.0.0.1:${host.address().port}${path}`, limitMs);

  for (const path of ['/plain', '/gzip']) assert.equal(String((await download(path)).bytes), GOOD);
  await assert.rejects(download('/gone'), /HTTP 404/);
  await assert.rejects(download('/stalled', 200), /no data for 0.2 s/);
});

test('verifying needs 200 m, stores only the centre, and renews when repeated', async () => {
  const person = await server.person({ neighborhoods: [] });
  const socket = await person.connect();
  assert.equal(await verify(person, MANGWON.code, { accuracyM: 200.5 }), 'accuracy_too_low');
  assert.equal(await verify(person, '9999999999'), 'dong_not_found');
  assert.deepEqual(await heldBy(person), []);

  const body = { code: MANGWON.code, accuracyM: 200 };
  const first = await person.post('/api/me/neighborhoods', body);
  assert.deepEqual(centerOf(first), centerOf(MANGWON));
  assert.equal(new Date(first.expiresAt) - new Date(first.verifiedAt), 30 * DAY_MS);
  await socket.hears('account:changed');
  socket.close();

  server.clock.advance(DAY_MS);
  const renewed = await person.post('/api/me/neighborhoods', body);
  assert.equal(renewed.id, first.id);
  assert.ok(new Date(renewed.expiresAt) - new Date(first.expiresAt) >= DAY_MS);
});

test('a third dong must replace one, and a sixth new dong must wait a day', async () => {
  const person = await server.person({ neighborhoods: [] });
  const [a, b, c, d, e, f] = Object.values(sampleDongs()).map(({ code }) => code);
  await verify(person, a);
  const outcomes = await Promise.all([verify(person, b), verify(person, b)]);
  assert.deepEqual(outcomes, [undefined, undefined]);
  assert.equal(await verify(person, c), 'neighborhood_limit');
  assert.equal(await verify(person, c, { replace: d }), 'neighborhood_limit');
  await verify(person, c, { replace: b });
  await person.delete(`/api/me/neighborhoods/${c}`);
  await verify(person, d);
  await verify(person, e, { replace: d });

  assert.equal(await verify(person, f, { replace: e }), 'neighborhood_daily_limit');
  assert.equal(await verify(person, a), undefined);
  assert.deepEqual(await heldBy(person), [a, e].sort());
  server.clock.advance(DAY_MS);
  assert.equal(await verify(person, f, { replace: e }), undefined);
});

test('a running node takes up a new edition, in which retired codes go on working', async () => {
  const [host, guest] = [await server.person(), await server.person()];
  const meetup = await host.host();
  assert.deepEqual(await storeEdition(server.db, [file(GOOD)]), {
    stored: 1,
    retired: 18,
    kept: 0,
  });
  assert.equal(await storeEdition(server.db, [file(GOOD, 'renamed.json')]), null);
  await server.runJobs();

  const { features } = await guest.get('/api/boundaries/375_1269');
  assert.deepEqual(
    features.map(({ properties }) => properties.name),
    ['새동']
  );
  for (const area of [MANGWON.code, '1100000001']) {
    assert.equal((await guest.get(`/api/meetups?area=${area}`)).items[0].id, meetup.id);
  }
  await guest.join(meetup);
  assert.equal(await verify(guest, MANGWON.code), 'dong_not_found');
  assert.deepEqual(await storeSampleMap(server.db), { stored: 18, retired: 1, kept: 0 });
});
