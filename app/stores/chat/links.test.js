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
    ['https://example.com@other.net/a', 'https://example.com'],
    ['https://example.com/a\u202egpj.exe', 'https://example.com/a'],
    ['me@example.com first.me@example.com photo.jpg 7.30 3.5km https:// https://x'],
    ['javascript://example.com ftp://example.com //example.com'],
  ]) {
    assert.deepEqual(linksIn(text), urls, text);
  }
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
].concat(['망', 'ㅋ', '@', ':', '?', ' ', '\n', '😀', 'javascript:']);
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
