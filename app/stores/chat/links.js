// One pass, with patterns that never backtrack: a message is a stranger's text.

// A dot counts only between two labels, so "wait...naver.me." is two words.
const WORD = /[a-z0-9](?:[a-z0-9-]|\.(?=[a-z0-9]))*/gi;
const SCHEME = /(?:^|[.-])(https?)$/i;
const HOST = new RegExp(`${WORD.source}|[가-힣][가-힣0-9-]*\\.(?:한국|${WORD.source})`, 'iy');
const PORT = /:\d{1,5}/y;
// Without a scheme or "www.", only these endings tell an address from "photo.jpg" or "ok.see".
const COMMON_ENDING = /\.(?:com|net|org|kr|me|io|co|app|dev|ly|gl|be|to|tv|gg|jp|link|site|info)$/i;
const INSIDE_ANOTHER_NAME = /[@/\\_]/;

const ASCII_ALPHANUMERIC = /[a-z0-9]/i;
const PATH_CHARACTER = /[!#-;=?-[\]-_a-~À-ÖØ-öø-ɏ]/;
// Hangul syllables, kana and hanja. Loose jamo, as in "ㅋㅋ", are never part of an address.
const EAST_ASIAN_LETTER = /[가-힣ぁ-ゖァ-ヺ一-鿿]/;
const CLOSING_PUNCTUATION = /[.,!?;:'*~^([{]/;

function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}

function endOfPath(text, start) {
  let openBrackets = 0;
  let end = start;
  for (; end < text.length; end += 1) {
    const character = text[end];
    if ('([{'.includes(character)) openBrackets += 1;
    if (')]}'.includes(character)) openBrackets -= 1;
    // Straight after a letter or digit, Hangul is the sentence going on: "…/abc123입니다".
    const belongs = EAST_ASIAN_LETTER.test(character)
      ? !ASCII_ALPHANUMERIC.test(text[end - 1])
      : PATH_CHARACTER.test(character);
    if (!belongs || openBrackets < 0) break;
  }
  while (CLOSING_PUNCTUATION.test(text[end - 1])) end -= 1;
  return end;
}

function endOfAddress(text, hostEnd) {
  const end = hostEnd + matchAt(PORT, text, hostEnd).length;
  return /[/?#]/.test(text[end] ?? '') ? endOfPath(text, end) : end;
}

function linkAt(text, { 0: word, index }) {
  const wordEnd = index + word.length;
  const scheme = text.startsWith('://', wordEnd) && SCHEME.exec(word.slice(-6))?.[1];
  const start = scheme ? wordEnd - scheme.length : index;
  const hostStart = scheme ? wordEnd + '://'.length : start;
  const host = matchAt(HOST, text, hostStart);
  const hostEnd = hostStart + host.length;
  const standsAlone = !INSIDE_ANOTHER_NAME.test(text[start - 1] ?? '') && text[hostEnd] !== '@';
  const looksLikeOne = COMMON_ENDING.test(host) || /^www\.[^.]+\./i.test(host);
  if (!host.includes('.') || !(scheme || (standsAlone && looksLikeOne))) return null;
  return { start, end: endOfAddress(text, hostEnd), prefix: scheme ? '' : 'https://' };
}

/** Splits text into `{ text, url? }` parts. Every `url` is http or https. */
export function splitLinks(text) {
  const parts = [];
  let done = 0;
  for (const word of text.matchAll(WORD)) {
    const link = word.index >= done && linkAt(text, word);
    if (!link) continue;
    const address = text.slice(link.start, link.end);
    parts.push(
      { text: text.slice(done, link.start) },
      { text: address, url: link.prefix + address }
    );
    done = link.end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}
