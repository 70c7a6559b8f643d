import { disassemble } from 'es-hangul';

// A name is searched in two forms. Its spelling is the keys that type it (합정: ㅎㅏㅂㅈㅓㅇ), so
// that a syllable still being typed matches. Its initials are each syllable's first key (ㅎㅈ).

export const FRAGMENT_LENGTH = 5;

// A phone's 천지인 keyboard shows ㆍ and ᆢ while a vowel is half made.
const IGNORED = /[^\p{L}\p{N}]|[ㆍᆢ]/gu;
const FULL_WIDTH = /[！-～]/g;
const HAS_VOWEL = /[가-힣ㅏ-ㅣ]/;

// An import asks for the same few thousand syllables millions of times.
const keysBySyllable = new Map();

export function keysOf(character) {
  if (!keysBySyllable.has(character)) keysBySyllable.set(character, [...disassemble(character)]);
  return keysBySyllable.get(character);
}

const searchable = (text) =>
  text
    .normalize('NFC')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .toLowerCase()
    .replace(IGNORED, '');

const keyGroupsOf = (text) => Array.from(searchable(text), keysOf);

/** For each group of keys, the first keys from there on. */
function fragmentsOf(groups) {
  const keys = groups.flat();
  let start = 0;
  return groups.map(({ length }) => {
    start += length;
    return keys.slice(start - length, start - length + FRAGMENT_LENGTH).join('');
  });
}

/** `fragments` are for the index: wherever a match starts, one of them starts there too. */
export function searchColumns(name) {
  const groups = keyGroupsOf(name);
  const initials = groups.map(([first]) => [first]);
  return {
    spelling: groups.flat().join(''),
    initials: initials.join(''),
    fragments: [...fragmentsOf(groups), ...fragmentsOf(initials)].join(' '),
  };
}

/**
 * What was typed, as the `keys` to find in `column`, and the `prefixes` that a matching place's
 * fragments must have. Null when it holds nothing to search for.
 */
export function searchTerm(text) {
  const isSpelled = HAS_VOWEL.test(searchable(text));
  // A keyboard joins the initials ㅂ and ㅅ into ㅄ.
  const groups = isSpelled
    ? keyGroupsOf(text)
    : keyGroupsOf(text)
        .flat()
        .map((key) => [key]);
  if (groups.length === 0) return null;
  const [first, ...rest] = fragmentsOf(groups);
  // The index skips through whole fragments, but reads every place under a shorter one.
  const whole = rest.filter(({ length }) => length === FRAGMENT_LENGTH);
  const tail = rest.filter(({ length }) => length === FRAGMENT_LENGTH - 1);
  return {
    column: isSpelled ? 'spelling' : 'initials',
    keys: groups.flat().join(''),
    prefixes: [first, ...(whole.length > 0 ? whole : tail)],
  };
}
