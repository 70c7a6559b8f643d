import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { splitLinks } from './links.js';

const linksIn = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

test('a link begins and ends where its address does', () => {
  for (const [text, ...urls] of [
    ['https://naver.me/abc123입니다', 'https://naver.me/abc123'],
    ['https://example.com에서', 'https://example.com'],
    ['https://example.com.그리고', 'https://example.com'],
    ['https://ko.wikipedia.org/wiki/망원동 봐요', 'https://ko.wikipedia.org/wiki/망원동'],
    ['여기예요https://naver.me/abc', 'https://naver.me/abc'],
    ['naver.me/abc', 'https://naver.me/abc'],
    ['wait...naver.me/abcㅋㅋ', 'https://naver.me/abc'],
    ['www.example.museum, example.com.', 'https://www.example.museum', 'https://example.com'],
    ['(http://example.com:8080/a_(b)?c=1#d)에서', 'http://example.com:8080/a_(b)?c=1#d'],
    [
      '「https://example.com/a」 https://example.com/b😀',
      'https://example.com/a',
      'https://example.com/b',
    ],
    ['https://example.com/Café?!', 'https://example.com/Café'],
    ['https://망원시장.한국/길', 'https://망원시장.한국/길'],
    ['https://example.com/a\u202egpj.exe', 'https://example.com/a'],
    ['me@example.com first.me@example.com photo.jpg 7.30 3.5km https:// https://x'],
    ['javascript://example.com ftp://example.com //example.com'],
  ]) {
    assert.deepEqual(linksIn(text), urls, text);
  }
});

test('Hangul inside an address stays in it', () => {
  for (const url of [
    'https://map.naver.com/p/search/망원역2번출구',
    'https://map.kakao.com/?q=GS25망원점',
    'https://map.kakao.com/?q=CU이태원점',
    'https://map.naver.com/p/search/을지로3가',
    'https://map.naver.com/p/search/emart24망원점/place/1234567?c=15.00',
    'https://example.com/shops/GS25망원점',
    'https://example.com/2027년계획',
    'https://example.com/files/20270106메뉴.pdf',
    'https://example.com/?query=iPhone15케이스',
    'https://ru.wikipedia.org/wiki/Сеул',
    'https://vi.wikipedia.org/wiki/Phở',
    'https://www.망원시장.com/길',
  ]) {
    assert.deepEqual(linksIn(`여기 ${url} 어때요`), [url]);
  }
});

test('a Korean ending stays outside a plain address', () => {
  const endings = '입니다 이에요 예요 에서 에서요 으로 로 요 를 는 이랑 인데요 여기로 보세요 참고';
  for (const url of [
    'https://example.com',
    'https://example.com/menu',
    'https://naver.me/5xYz12Ab',
    'https://place.map.kakao.com/1234567',
    'https://youtube.com/watch?v=dQw4w9WgXcQ',
    'https://example.com/?id=3',
  ]) {
    for (const ending of endings.split(' ')) assert.deepEqual(linksIn(url + ending), [url], ending);
  }
  assert.deepEqual(linksIn('map.kakao.com/?q=GS25에서'), ['https://map.kakao.com/?q=GS25']);
  assert.deepEqual(linksIn('a.com이랑b.com'), ['https://a.com', 'https://b.com']);
});

test('no piece of a host becomes a link, and a look-alike is plain text', () => {
  for (const host of [
    'crêperie.com',
    'cre\u0302perie.com',
    'www.café.example.com',
    'n\u0430ver.com',
    'naver.c\u03bfm',
    'naver.co\u043c',
    '\uff4eaver.com',
    '\u24ddaver.com',
    '\u{1d427}aver.com',
    'na\u200bver.com',
    'na\u00adver.com',
    'evil.\u200bnaver.com',
    'my.own_site.com',
    'example.com@other.net',
    'example.com:80@other.net',
  ]) {
    for (const text of [host, `https://${host}/a?next=naver.com`, `여기${host}/a에서`]) {
      assert.deepEqual(linksIn(text), [], text);
    }
  }
  assert.deepEqual(linksIn('망원시장.co.kr https://망원cafe.com https://shop.my망원.com'), []);
});

const PIECES = [
  'https://',
  'http',
  '://',
  'www.',
  'a',
  '1',
  '.',
  '-',
  '.com',
  '/',
  '(',
  ')',
].concat([
  '망',
  'ㅋ',
  '@',
  ':',
  '?',
  ' ',
  '\n',
  '😀',
  'javascript:',
  'ê',
  '\u200b',
  '_',
  '에서',
  '?q=',
]);
const texts = (maxLength) =>
  fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength }).map((all) => all.join(''));

test('any text comes out whole, and links only to what it shows', () => {
  const holds = fc.property(texts(30), (text) => {
    const parts = splitLinks(text);
    assert.equal(parts.map((part) => part.text).join(''), text);
    for (const { text: shown, url } of parts.filter((part) => part.url)) {
      assert.match(url, /^https?:\/\/\S+$/);
      assert.ok(url === shown || url === `https://${shown}`);
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 3000 });
});

test('no repeated pattern makes it slow', () => {
  // Quadratic work on this length takes many seconds of CPU, and linear work a few hundredths.
  const isQuick = fc.property(texts(3), texts(4), (head, pattern) => {
    const text = head + pattern.repeat(200_000 / pattern.length);
    const before = process.cpuUsage();
    splitLinks(text);
    assert.ok(process.cpuUsage(before).user < 2e6);
  });
  fc.assert(isQuick, { seed: 1, numRuns: 150, endOnFailure: true });
});
