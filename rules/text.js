import { countGraphemes } from 'unicode-segmenter/grapheme';

// The longest emoji takes 15 UTF-16 units. The cap stops endless stacks of combining marks.
const MAX_UNITS_PER_CHARACTER = 16;
// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

// Spaces, and what shows as one or as nothing: zero-width and direction marks, Hangul's fillers.
const BLANKS =
  '\\s\\u00ad\\u115f\\u1160\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\u2800\\u3164\\uffa0';
const FIRST_TO_LAST_VISIBLE = new RegExp(`[^${BLANKS}](?:[\\s\\S]*[^${BLANKS}])?`);

export const cleanText = (text) => text.normalize('NFC').match(FIRST_TO_LAST_VISIBLE)?.[0] ?? '';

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
