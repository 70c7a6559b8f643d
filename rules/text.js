import { countGraphemes } from 'unicode-segmenter/grapheme';

// The longest emoji takes 15 UTF-16 units. The cap stops endless stacks of combining marks.
const MAX_UNITS_PER_CHARACTER = 16;
// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const cleanText = (text) => text.normalize('NFC').trim();

export const countCharacters = (text) => countGraphemes(cleanText(text));

/** What is wrong with already cleaned text under `{ min, max }`, or null. */
export function textFault(text, { min, max }) {
  if (text.length > max * MAX_UNITS_PER_CHARACTER) return 'too_long';
  if (UNSTORABLE.test(text)) return 'invalid_characters';
  if (min > 0 && text === '') return 'required';
  if (min > 1 && countGraphemes(text) < min) return 'too_short';
  if (text.length > max && countGraphemes(text) > max) return 'too_long';
  return null;
}
