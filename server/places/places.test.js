import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { sql } from 'kysely';
import { MANGWON } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';
import { importPlaces } from './importPlaces.js';
import { searchColumns, searchTerm } from './spelling.js';

const SHOP_HEADER = '상호명,지점명,상권업종대분류명,상권업종소분류명,도로명주소,경도,위도';
const SHOPS = `${SHOP_HEADER}
똠얌집,NA,음식,태국식,"망원로 1, 2층",126.901,37.554
별커피,망원역점,음식,카페,월드컵로 2,126.910,37.556
별커피합정점,합정점,음식,카페,양화로 3,126.913,37.550
Blue Door's,,음식,생맥주 전문,양화로 4,126.915,37.549
별커피,해운대점,음식,카페,해운대로 5,129.160,35.163
수학학원,,교육,입시·교과학원,양화로 6,126.914,37.551
별밤,,음식,일반 유흥 주점,양화로 7,126.914,37.552
`;
const STATIONS = `역사명,노선명,역위도,역경도
합정,2호선,37.5496,126.9141
합 정역(6호선),6호선,37.5499,126.9144
광흥창(서강)역,6호선,37.5474,126.9319
`;

let server, person, folder;
let fileCount = 0;

async function importText(...contents) {
  const files = contents.map(() => path.join(folder, `${++fileCount}.csv`));
  await Promise.all(files.map((file, index) => writeFile(file, contents[index])));
  return importPlaces(server.db, files);
}

const search = async (q) =>
  (await person.get(`/api/places?${new URLSearchParams({ q, area: MANGWON.code })}`)).items;
const namesFor = async (q) => (await search(q)).map(({ name }) => name);

before(async () => {
  server = await startTestServer();
  person = await server.person();
  folder = await mkdtemp(path.join(tmpdir(), 'beongae-places-'));
});
after(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

test('with nothing imported, search finds nothing', async () => {
  assert.deepEqual(await search('합정'), []);
  assert.equal(await person.refusalOf('GET', '/api/places?q=a&area=9999999999'), 'dong_not_found');
});

test('an import keeps the places where people meet', async () => {
  const parks =
    '공원명,공원구분,위도,경도\n샛별,어린이공원,37.56,126.9\n추모,묘지공원,37.57,126.9\n옛터(폐지),소공원,37.58,126.9';
  const reports = await importText(iconv.encode(SHOPS, 'cp949'), STATIONS, parks);
  assert.deepEqual(
    reports.map(({ added, unsuitable, skipped }) => [added, unsuitable, skipped]),
    [
      [5, 2, 0],
      [3, 0, 0],
      [1, 2, 0],
    ]
  );
  const [{ id, ...place }] = await search('똠');
  const address = '망원로 1, 2층';
  assert.deepEqual(place, {
    name: '똠얌집',
    kind: 'restaurant',
    address,
    lat: 37.554,
    lng: 126.901,
  });
  assert.deepEqual(await namesFor('샛별'), ['샛별 어린이공원']);
});

test('the same list adds nothing again, however it was saved', async () => {
  const separatedBy = (mark) => SHOPS.replace(/,(?! )/g, mark);
  const reports = await importText(
    `\ufeff${SHOPS.replaceAll('\n', '\r\n')}`,
    SHOPS.normalize('NFD'),
    SHOPS.replace('위도', '위도,').replace(/\d$/gm, '$&,unnamed'),
    SHOPS.replace('똠얌집', '똠얌집\0\0').replace('37.554', '３７.５５４'),
    iconv.encode(separatedBy('\t'), 'utf-16'),
    separatedBy(';').replace(/(\d)\.(\d)/g, '$1,$2'),
    `마포구 상가 목록\n\n${SHOPS.replaceAll('\n', ',,\n')}\n,,,\n`
  );
  for (const { added, known, skipped } of reports) {
    assert.deepEqual({ added, known, skipped }, { added: 0, known: 5, skipped: 0 });
  }
});

test('skipped rows are listed with their line and reason', async () => {
  const rows = [
    '"두\r\n줄",37.5,126.9',
    '빈칸,,',
    '',
    '쉼,표,37.5,126.9',
    '도쿄,35.7,139.7',
    ',37.5,126.9',
    `a${'\u0301\u0323'.repeat(15_000)},37.5,126.9`,
  ];
  const [{ added, firstSkips }] = await importText(['도서관명,위도,경도', ...rows].join('\r\n'));
  assert.equal(added, 1);
  assert.deepEqual(firstSkips, [
    { line: 4, reason: 'no coordinates' },
    { line: 6, reason: '4 columns where the header has 3' },
    { line: 7, reason: 'coordinates outside Korea: 35.7, 139.7' },
    { line: 8, reason: 'no name' },
    { line: 9, reason: 'a cell of over 1000 characters' },
  ]);
});

test('a file that cannot be read is refused by its cause, and nothing is imported', async () => {
  const faults = [
    ['상호명,x,y\n카페,946000.5,1951000.5', /projected coordinates/],
    ['상호명,경도\n카페,126.9', /no column for latitude/],
    ['상호명,위도,경도\n"카페,37.5,126.9\n식당,37.5,126.9', /quote that is never closed/],
    ['PK\x03\x04\x14\x00', /Excel workbook/],
    [`name,lat,lng\na${'\u0301\u0323'.repeat(60_000)},37.5,126.9`, /row of over 64 KB/],
    ['\u0301\u0323'.repeat(15_000), /no column for name/],
    ['', /is empty/],
  ];
  for (const [text, cause] of faults) {
    await assert.rejects(importText('name,lat,lng\n유령,37.55,126.9', text), cause);
  }
  assert.deepEqual(await search('유령'), []);
});

test('search takes a name as people type it, with a station first and once', async () => {
  for (const q of ['합정', 'ㅎㅈ', '합저', '합ㅈ', ' 합 정 ', '합정'.normalize('NFD')]) {
    assert.deepEqual(await namesFor(q), ['합정역', '별커피합정점'], q);
  }
  assert.deepEqual(await namesFor('합정역'), ['합정역']);
  assert.deepEqual(await namesFor('광흥창역'), ['광흥창역(서강)']);
  assert.deepEqual(await namesFor('별컾'), ['별커피 망원역점', '별커피합정점', '별커피 해운대점']);
  assert.deepEqual(await namesFor('망원 별커피'), ['별커피 망원역점']);
  assert.deepEqual(await namesFor('ＢＬＵＥ door’s'), ["Blue Door's"]);
  for (const q of ['', '%', "':* | _", '없는곳']) assert.deepEqual(await search(q), []);
});

test('a station or park that is named comes before a full page of nearer shops', async () => {
  const shops = Array.from({ length: 40 }, (_, n) => `합정분식 ${n}호,37.553,${126.9 + n / 1e4}`);
  await importText(
    ['상호명,위도,경도', ...shops].join('\n'),
    '공원명,위도,경도\n합정나루공원,37.546,126.912'
  );
  const names = await namesFor('합정');
  assert.equal(names.length, 22);
  assert.deepEqual(names.slice(0, 2), ['합정역', '합정나루공원']);
  assert.deepEqual((await namesFor('ㅎㅈ')).slice(0, 2), names.slice(0, 2));
});

test('an exit stays in the name of its station, at every key of typing it', async () => {
  const typed = ['2', '2ㅂ', '2버', '2번', '2번 ㅊ', '2번 출', '2번 출구', '2번출구 앞', 'exit 2'];
  for (const q of [...typed.map((rest) => `합정역 ${rest}`), '합정 2번 출구', '합정역2번출구']) {
    assert.equal((await namesFor(q))[0], '합정역 2번 출구', q);
  }
  assert.deepEqual(await namesFor('광흥창역 10-1번 출구'), ['광흥창역 10-1번 출구']);
});

test('an address finds its places', async () => {
  await importText(`상호명,도로명주소,위도,경도
가집,서울특별시 마포구 월드컵로 74,37.556,126.91
나집,"서울특별시 마포구 월드컵로 74, 2층",37.557,126.912
다집,서울특별시 마포구 월드컵로 745,37.558,126.92
라집,서울특별시 마포구 월드컵로13길 74(망원동),37.556,126.91
마집,서울특별시 마포구 망원동 57-1,37.556,126.91`);
  for (const q of ['월드컵로 74', '월드컵로74', '서울 마포구 월드컵로 74, 3층 (서교동)']) {
    assert.deepEqual(await namesFor(q), ['가집', '나집'], q);
  }
  assert.deepEqual(await namesFor('월드컵로 13길 74'), ['라집']);
  assert.deepEqual(await namesFor('망원동 57-1번지'), ['마집']);
  assert.equal((await namesFor('월드컵로')).length, 4);
});

test('no query is a server error', async () => {
  const piece = fc.oneof(
    fc.constantFrom(...'합정역로길번출구ㅎㅘㅄ27 -(,\'\\:*&{}"%İ㎒ﬃ\u0301\u1112', ' exit '),
    fc.string({ unit: 'binary', maxLength: 2 })
  );
  const query = fc
    .tuple(fc.array(piece, { maxLength: 12 }), fc.constantFrom(1, 1, 5, 16, 60))
    .map(([pieces, times]) => pieces.join('').repeat(times));
  for (const q of [...fc.sample(query, { seed: 1, numRuns: 150 }), '뷁'.repeat(200)]) {
    const address = `/api/places?${new URLSearchParams({ q, area: MANGWON.code })}`;
    assert.ok([undefined, 'invalid_input'].includes(await person.refusalOf('GET', address)), q);
  }
});

test('a map gets each station and park around a dong once, and other places thinned', async () => {
  const layer = async (name) =>
    (await person.get(`/api/landmarks?area=${MANGWON.code}&layer=${name}`)).items;
  assert.deepEqual(
    (await layer('wide')).map(({ name }) => name),
    ['합정역', '광흥창역', '샛별 어린이공원', '합정나루공원']
  );
  const close = (await layer('close')).map(({ name }) => name);
  assert.ok(close.includes('똠얌집') && !close.includes('별커피 해운대점'));
  const shops = close.filter((name) => name.startsWith('합정분식')).length;
  assert.ok(shops > 3 && shops < 10, `${shops} of 40 shops along 350 m`);
});

test('recent venues are those of my meetups, latest first, once each, and never a hidden one', async () => {
  const [host, guest] = [await server.person(), await server.person()];
  const at = (placeName, hours) => ({
    placeName,
    startAt: new Date(server.clock.now() + hours * 3_600_000).toISOString(),
  });
  const venuesOf = async (one) => (await one.get('/api/me/venues')).items.map(({ name }) => name);
  await guest.join(await host.host(at('시장', 1)));
  const hidden = await host.host(at('공원', 3));
  await host.host(at('시장', 5));
  assert.deepEqual([await venuesOf(host), await venuesOf(guest)], [['시장', '공원'], ['시장']]);
  await server.db
    .updateTable('meetups')
    .set({ hiddenAt: new Date() })
    .where('id', '=', hidden.id)
    .execute();
  assert.deepEqual(await venuesOf(host), ['시장']);
});

test('any part of a name matches it, and the index lets that match through', () => {
  const name = fc.array(fc.constantFrom(...'가닭과의똠값쌍a7 ('), { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(name, fc.nat(8), fc.nat(30), (characters, from, keyCount) => {
      const columns = searchColumns(characters.join(''));
      const rest = characters.slice(from).join('').normalize('NFD');
      // Cut after a vowel or a final consonant, the rest is a syllable in the making.
      const term = searchTerm(rest.slice(0, keyCount).replace(/[ᄀ-ᄒ]$/, ''));
      fc.pre(term !== null);
      assert.ok(columns[term.column].includes(term.keys));
      const fragments = columns.fragments.split(' ');
      assert.ok(term.prefixes.every((prefix) => fragments.some((one) => one.startsWith(prefix))));
    }),
    { seed: 1, numRuns: 500 }
  );
});

test('an import that the database refuses midway adds nothing, not even its later batches', async () => {
  const rows = Array.from({ length: 3500 }, (_, at) => `거절${at},,음식,카페,길,126.9,37.55`);
  await sql`alter table places add constraint refused check (name <> '거절1500')`.execute(
    server.db
  );
  await assert.rejects(importText([SHOP_HEADER, ...rows].join('\n')), { code: '23514' });
  await sql`alter table places drop constraint refused`.execute(server.db);
  assert.deepEqual(await search('거절'), []);
});
