import { countGraphemes } from 'unicode-segmenter/grapheme';

// The longest emoji takes 15 UTF-16 units.
const MAX_UNITS_PER_CHARACTER = 16;
// Twice what the longest field can hold, which leaves room for what cleaning takes out.
const MAX_CLEANED_UNITS = 32_000;
// normalize() is quadratic in a run of combining marks. No writing needs over 30 (UAX #15).
const PILE_OF_MARKS = /\p{M}{31}/u;
// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

// The blank Braille cell is the one empty character that Unicode files as a symbol. An emoji may
// end in a variation selector or tags, which draw nothing by themselves.
const FIRST_TO_LAST_VISIBLE =
  /[^\s\p{DI}\u2800](?:.*[^\s\p{DI}\u2800])?[\p{VS}\u{e0020}-\u{e007f}]*/su;

const isQuickToClean = (text) => text.length <= MAX_CLEANED_UNITS && !PILE_OF_MARKS.test(text);

/** NFC, trimmed. What would be slow to clean comes back as it is, and `textFault` refuses it. */
export const cleanText = (text) =>
  isQuickToClean(text) ? (text.normalize('NFC').match(FIRST_TO_LAST_VISIBLE)?.[0] ?? '') : text;

/** For text that is set inside a sentence, which it may neither break nor turn around. */
export const cleanLine = (text) =>
  isQuickToClean(text)
    ? cleanText(text.replace(/\p{Bidi_Control}/gu, '').replace(/[\t-\r\x85\u2028\u2029]+/g, ' '))
    : text;

/** Past what any field holds, the count is only "too many". */
export const countCharacters = (text) =>
  countGraphemes(cleanText(text.slice(0, MAX_CLEANED_UNITS)));

/** What is wrong with already cleaned text under `{ min, max }`, or null. */
export function textFault(text, { min, max }) {
  if (text.length > max * MAX_UNITS_PER_CHARACTER) return 'too_long';
  if (UNSTORABLE.test(text) || PILE_OF_MARKS.test(text)) return 'invalid_characters';
  if (min > 0 && text === '') return 'required';
  if (min > 1 && countGraphemes(text) < min) return 'too_short';
  if (text.length > max && countGraphemes(text) > max) return 'too_long';
  return null;
}
