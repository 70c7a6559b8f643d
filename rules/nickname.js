import { TEXT_LENGTH } from './limits.js';
import { cleanText, textFault } from './text.js';

// An emoji with the joiners, selectors and tags that belong to it.
const EMOJI =
  /\u{1f3f4}[\u{e0020}-\u{e007e}]{2,7}\u{e007f}|\p{Emoji}\p{VS}?(?:\u200d(?=\p{ExtPict}))?/gu;
// Unicode files the last five as symbols or letters, but they are blank too.
const DRAWS_NOTHING = /[\p{Cc}\p{Cf}\p{DI}\p{Zl}\p{Zp}\u2800\ufffc\u{1d159}\u{13441}\u{13442}]/u;

/** What is wrong with a nickname as it was typed, or null. The server also reserves some names. */
export function nicknameFault(typed) {
  const fault = textFault(cleanText(typed), TEXT_LENGTH.nickname);
  if (fault) return fault;
  return DRAWS_NOTHING.test(typed.trim().replace(EMOJI, '')) ? 'hidden_characters' : null;
}
