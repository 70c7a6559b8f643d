import { keysOf } from '../places/spelling.js';

// Words are compared by the keys that type them, so 시발 and ㅅㅣ바ㄹ are one word.

// Not the loose jamo that NFC leaves, which no keyboard types.
const LETTERS = /[^\P{L}\p{DI}\u1100-\u11ff]+/gu;
// NFKD would change a lone ㅅ, and make 18 letters of one Arabic sign.
const FOLDABLE = /[^\p{sc=Hangul}\p{sc=Arabic}]+/gu;
// More than this between two letters parts them, as in "다시... 발표".
const LONGEST_GAP = 3;

/** Without invisible marks, and with plain letters for fancy ones. */
const plain = (text) =>
  text.replace(FOLDABLE, (run) => run.normalize('NFKD').replace(/[\p{DI}\p{M}]+/gu, ''));

/** Each letter of `text` with its place, and the `gap` of other characters that stands before it. */
function lettersOf(text) {
  const letters = [];
  for (const { 0: word, index } of text.matchAll(LETTERS)) {
    let gap =
      letters.length > 0 ? text.slice(letters.at(-1).end, index) : ` ${text.slice(0, index)}`;
    let start = index;
    for (const letter of word) {
      const end = start + letter.length;
      letters.push({ keys: keysOf(letter.toLowerCase()), start, end, gap, isInnocent: false });
      [gap, start] = ['', end];
    }
  }
  return letters;
}

/** A tree with a branch for each key. A node that ends a word has `isWord`. */
function trieOf(words) {
  const root = new Map();
  for (const word of words) {
    let node = root;
    for (const key of lettersOf(plain(word)).flatMap(({ keys }) => keys)) {
      if (!node.has(key)) node.set(key, new Map());
      node = node.get(key);
    }
    node.isWord = true;
  }
  return root;
}

/** Every run of whole letters that spells a word, as the indexes of its first and last. */
function* runsIn(letters, trie) {
  for (let first = 0; first < letters.length; first++) {
    let node = trie;
    for (let last = first; node && last < letters.length; last++) {
      if (last > first && letters[last].gap.length > LONGEST_GAP) break;
      for (const key of letters[last].keys) node = node?.get(key);
      if (node?.isWord) yield { first, last };
    }
  }
}

const isSpaced = ({ gap }) => /\s/.test(gap);
const isSyllable = (letter) => letter?.keys.length > 1;

/**
 * Korean runs words and endings together, so a word counts inside a longer one. But letters that
 * meet across a space ("다시 발표") count only where they were plainly spaced out.
 */
function isMeant(letters, { first, last }) {
  const run = letters.slice(first, last + 1);
  const startsWord = run[0].gap !== '' && !/\d$/.test(run[0].gap);
  const endsWord = letters[last + 1]?.gap !== '';
  // English has no such endings, and "Essex" holds no bad word.
  if (run.every(({ keys }) => /[a-z]/.test(keys[0]))) {
    return (
      (startsWord || isSyllable(letters[first - 1])) && (endsWord || isSyllable(letters[last + 1]))
    );
  }
  const inner = run.slice(1);
  if (!inner.some(({ gap }) => /[\s,/()&·]/.test(gap))) return true;
  return startsWord && (endsWord || (run.length > 2 && inner.some(isSpaced)));
}

/**
 * Makes the function that lists the `blocked` words in a text, as they were typed there. One that
 * shares a letter with an `innocent` word does not count.
 */
export function createMatcher({ blocked, innocent }) {
  const [blockedTrie, innocentTrie] = [blocked, innocent].map(trieOf);
  return (typed) => {
    const text = plain(typed);
    const letters = lettersOf(text);
    for (const { first, last } of runsIn(letters, innocentTrie)) {
      const run = letters.slice(first, last + 1);
      // Two letters meet by chance, as 전시 does in "완전 시발".
      if (run.length > 2 || run[1].gap === '') for (const letter of run) letter.isInnocent = true;
    }
    return [...runsIn(letters, blockedTrie)]
      .filter(({ first, last }) => !letters[first].isInnocent && !letters[last].isInnocent)
      .filter((run) => isMeant(letters, run))
      .sort((a, b) => a.first - b.first || b.last - a.last)
      .map(({ first, last }) => text.slice(letters[first].start, letters[last].end));
  };
}
