import { endOfPath, LETTER } from './linkPath.js';

// One pass, with patterns that never backtrack far: a message is a stranger's text.

// A word takes in letters of every alphabet, and characters that draw nothing, so that no piece of a
// host passes for all of it. A dot counts only between two labels: "wait...naver.me." is two words.
const WORD = new RegExp(
  `${LETTER}(?:${LETTER}|-|[._](?=${LETTER})|\\.?\\p{Cf}+\\.?(?=${LETTER}))*`,
  'gu'
);
const SCHEME = /(?:^|[^a-z0-9])(https?)$/i;
const HOST = new RegExp(
  `(?:www\\.)?[가-힣][가-힣0-9-]*\\.(?:한국|${WORD.source})|${WORD.source}`,
  'uy'
);
// Any other letter may be there to look like a Latin one, as in "nàver.com".
const PLAIN_HOST = /^[a-zA-Z0-9가-힣.-]+$/;
// The rest of a host that mixes Hangul and Latin letters in one label.
const MIXED_HOST = /\.?[가-힣][가-힣a-z0-9-]{0,62}(?:\.[a-z0-9-]+|\.한국)+/iy;
// In "https://naver.com:80@other.net", the host is what follows.
const REST_OF_LOGIN = /(?::[^\s/?#@]{0,64})?@/y;
const PORT = /:\d{1,5}/y;
// Without a scheme or "www.", only these endings tell an address from "photo.jpg" or "ok.see".
const COMMON_ENDING =
  /\.(?:com|net|org|kr|me|io|co|app|dev|ly|gl|be|to|tv|gg|jp|link|site|info|한국)$/i;
// What is left of "망원시장.co.kr".
const ONLY_AN_ENDING = /^(?:co|or|go|ne|re|pe|ac)\.(?:kr|jp)$/i;
const INSIDE_ANOTHER_NAME = /[@/\\_]/;

function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}

function endOfAddress(text, hostEnd) {
  const end = hostEnd + matchAt(PORT, text, hostEnd).length;
  return /[/?#]/.test(text[end] ?? '') ? endOfPath(text, end) : end;
}

/** The `start` and `end` of the address that this word begins, and its `url` if it is safe to open. */
function addressAt(text, { 0: word, index }) {
  const wordEnd = index + word.length;
  const scheme = text.startsWith('://', wordEnd) && SCHEME.exec(word.slice(-6))?.[1];
  const start = scheme ? wordEnd - scheme.length : index;
  const hostStart = scheme ? wordEnd + '://'.length : start;
  const host = matchAt(HOST, text, hostStart);
  const hasCommonEnding = COMMON_ENDING.test(host);
  if (!scheme && !hasCommonEnding && !/^www\.[^.]+\./i.test(host)) return null;

  const rest = hasCommonEnding ? '' : matchAt(MIXED_HOST, text, hostStart + host.length);
  const hostEnd = hostStart + host.length + rest.length;
  const end = endOfAddress(text, hostEnd);
  const isWhole =
    !rest &&
    !matchAt(REST_OF_LOGIN, text, hostEnd) &&
    !ONLY_AN_ENDING.test(host) &&
    (scheme || !INSIDE_ANOTHER_NAME.test(text[start - 1] ?? ''));
  if (!isWhole || !host.includes('.') || !PLAIN_HOST.test(host)) return { start, end };
  return { start, end, url: (scheme ? '' : 'https://') + text.slice(start, end) };
}

/** Splits text into `{ text, url? }` parts. A `url` is http or https, and is a whole address. */
export function splitLinks(text) {
  if (!text.includes('.')) return [{ text }];
  const parts = [];
  let done = 0;
  let scanned = 0;
  for (const word of text.matchAll(WORD)) {
    const { start, end = scanned, url } = (word.index >= scanned && addressAt(text, word)) || {};
    scanned = end;
    if (!url) continue;
    parts.push({ text: text.slice(done, start) }, { text: text.slice(start, end), url });
    done = end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}
