import { TEXT_LENGTH } from './limits.js';
import { cleanText, textFault } from './text.js';

// An emoji with the joiners, selectors and tags that belong to it.
const EMOJI =
  /\u{1f3f4}[\u{e0020}-\u{e007e}]{2,7}\u{e007f}|\p{Emoji}\p{VS}?(?:\u200d(?=\p{ExtPict}))?/gu;
const DRAWS_NOTHING = /[\p{Cc}\p{Cf}\p{DI}\p{Zl}\p{Zp}\u2800]/u;

// What the app itself calls people, in either language.
const APP_WORDS = /탈퇴한사용자|운영자|운영팀|관리자|deleteduser|moderator/;
const SAMPLE_MARK = /[\p{Ps}<](샘플|sample)[\p{Pe}>]*$/u;

/** What is wrong with a nickname as it was typed, or null. */
export function nicknameFault(typed) {
  const name = cleanText(typed);
  const fault = textFault(name, TEXT_LENGTH.nickname);
  if (fault) return fault;
  if (DRAWS_NOTHING.test(typed.trim().replace(EMOJI, ''))) return 'hidden_characters';
  const folded = name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const isReserved = SAMPLE_MARK.test(folded) || APP_WORDS.test(folded.replace(/\P{L}/gu, ''));
  return isReserved ? 'name_reserved' : null;
}
